import { useCallback, useState } from 'react';
import type { Stage } from '../../../shared/api';

/**
 * Collapses the header once the column of `selectedStage` has scrolled further than `headerHeight`, and
 * restores it at the top. With a lower threshold, the taller viewport could return a short column to the top.
 */
export function useHeaderCollapse(
  selectedStage: Stage,
  headerHeight: number,
): { isCollapsed: boolean; trackColumnOffset(stage: Stage, offset: number): void } {
  const [isCollapsedByStage, setIsCollapsedByStage] = useState<Partial<Record<Stage, boolean>>>({});

  const trackColumnOffset = useCallback(
    (stage: Stage, offset: number): void => {
      setIsCollapsedByStage((previous) => {
        const wasCollapsed = previous[stage] ?? false;
        const isCollapsed = offset > (wasCollapsed ? 0 : headerHeight);
        return isCollapsed === wasCollapsed ? previous : { ...previous, [stage]: isCollapsed };
      });
    },
    [headerHeight],
  );

  return { isCollapsed: isCollapsedByStage[selectedStage] ?? false, trackColumnOffset };
}
