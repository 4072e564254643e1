import { useRef, useState, type RefObject } from 'react';
import { Keyboard, type ScrollView, type ScrollViewProps } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import {
  computeSectionOffset,
  findSectionAtOffset,
  type SectionHeights,
  type SectionKey,
} from '../model/sections';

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

  function scrollToSection(key: SectionKey): void {
    Keyboard.dismiss();
    if (key !== currentSection) {
      targetSectionRef.current = key;
      setCurrentSection(key);
    }
    const y = computeSectionOffset(heightsRef.current, key);
    scrollViewRef.current?.scrollTo({ y, animated: !isMotionReduced });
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
    setSectionHeight: (key, height) => {
      heightsRef.current[key] = height;
    },
    scrollToSection,
  };
}
