import { useRef, useState, type RefObject } from 'react';
import { Keyboard, type ScrollView, type ScrollViewProps } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import {
  computeSectionOffset,
  findSectionAtOffset,
  type SectionHeights,
  type SectionKey,
} from '../model/sections';

// `maintainVisibleContentPosition` anchors to the first partly visible section. Without this margin,
// a rounding error could make the preceding section the anchor.
const ANCHOR_MARGIN = 1;

interface SectionScroll {
  currentSection: SectionKey;
  scrollHandlers: Pick<ScrollViewProps, 'onScroll' | 'onScrollBeginDrag'>;
  setSectionHeight(key: SectionKey, height: number): void;
  scrollToSection(key: SectionKey): void;
}

export function useSectionScroll(scrollViewRef: RefObject<ScrollView | null>): SectionScroll {
  const isMotionReduced = useReducedMotion();
  const [currentSection, setCurrentSection] = useState<SectionKey>('client');
  const heightsRef = useRef<SectionHeights>({});
  // Set during an animated scroll, so that the menu does not select each section on the way.
  const targetSectionRef = useRef<SectionKey | null>(null);

  function startScroll(key: SectionKey): void {
    const offset = computeSectionOffset(heightsRef.current, key) + ANCHOR_MARGIN;
    scrollViewRef.current?.scrollTo({ y: offset, animated: !isMotionReduced });
  }

  function scrollToSection(key: SectionKey): void {
    Keyboard.dismiss();
    if (key !== currentSection) {
      targetSectionRef.current = key;
      setCurrentSection(key);
    }
    startScroll(key);
  }

  function setSectionHeight(key: SectionKey, height: number): void {
    heightsRef.current[key] = height;
    // The new `height` can change the offset of a scroll in progress.
    if (targetSectionRef.current !== null) {
      startScroll(targetSectionRef.current);
    }
  }

  function updateCurrentSection(scrollOffset: number): void {
    const visibleSection = findSectionAtOffset(heightsRef.current, scrollOffset);
    if (targetSectionRef.current === null || targetSectionRef.current === visibleSection) {
      targetSectionRef.current = null;
      setCurrentSection(visibleSection);
    }
  }

  return {
    currentSection,
    scrollHandlers: {
      onScroll: (event) => updateCurrentSection(event.nativeEvent.contentOffset.y),
      onScrollBeginDrag: () => {
        targetSectionRef.current = null;
      },
    },
    setSectionHeight,
    scrollToSection,
  };
}
