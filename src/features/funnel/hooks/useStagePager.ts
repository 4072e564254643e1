import { useEffectEvent, useLayoutEffect, useRef, useState, type RefObject } from 'react';
import { useWindowDimensions, type ScrollView, type ScrollViewProps } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import type { Stage } from '../../../shared/api';
import { STAGES } from '../../leads';

// The edge of the next column shows that the pager scrolls.
const NEXT_COLUMN_VISIBLE_WIDTH = 40;

interface StagePager {
  selectedStage: Stage;
  columnWidth: number;
  scrollViewProps: ScrollViewProps & { ref: RefObject<ScrollView | null> };
  scrollToStage(stage: Stage): void;
}

/** Synchronizes `selectedStage` with a horizontal `ScrollView` that has one column for each stage. */
export function useStagePager(): StagePager {
  const isMotionReduced = useReducedMotion();
  const columnWidth = useWindowDimensions().width - NEXT_COLUMN_VISIBLE_WIDTH;
  const [selectedStage, setSelectedStage] = useState<Stage>(STAGES[0]);
  const scrollViewRef = useRef<ScrollView>(null);
  // Set during `scrollToStage`, so that scroll events do not select the intermediate stages.
  const targetStageRef = useRef<Stage | null>(null);

  const alignColumn = (stage: Stage, isAnimated: boolean): void => {
    scrollViewRef.current?.scrollTo({ x: STAGES.indexOf(stage) * columnWidth, animated: isAnimated });
  };

  // The window width changes in split screen and when a phone unfolds.
  const realignSelectedColumn = useEffectEvent(() => alignColumn(selectedStage, false));
  useLayoutEffect(() => realignSelectedColumn(), [columnWidth]);

  const scrollToStage = (stage: Stage): void => {
    targetStageRef.current = stage === selectedStage ? null : stage;
    setSelectedStage(stage);
    alignColumn(stage, !isMotionReduced);
  };

  const trackVisibleStage: ScrollViewProps['onScroll'] = ({ nativeEvent }) => {
    const visibleStage = STAGES[Math.round(nativeEvent.contentOffset.x / columnWidth)];
    if (visibleStage && (targetStageRef.current === null || targetStageRef.current === visibleStage)) {
      targetStageRef.current = null;
      setSelectedStage(visibleStage);
    }
  };

  const scrollViewProps: StagePager['scrollViewProps'] = {
    ref: scrollViewRef,
    horizontal: true,
    pagingEnabled: true,
    snapToInterval: columnWidth,
    disableIntervalMomentum: true,
    decelerationRate: 'fast',
    showsHorizontalScrollIndicator: false,
    scrollEventThrottle: 16,
    contentContainerStyle: { paddingRight: NEXT_COLUMN_VISIBLE_WIDTH },
    onScroll: trackVisibleStage,
    onScrollBeginDrag: () => {
      targetStageRef.current = null;
    },
  };

  return { selectedStage, columnWidth, scrollViewProps, scrollToStage };
}
