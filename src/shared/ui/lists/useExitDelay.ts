import { useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useTheme } from '../../theme';

/**
 * Returns the `data` of a list, or its previous value for one animation if `hasExitingRow` is true of that value.
 * Reanimated's `exiting` does not apply, because FlashList recycles a row instead of unmounting it.
 */
export function useExitDelay<Data>(data: Data, hasExitingRow: (previousData: Data) => boolean): Data {
  const { motion } = useTheme();
  const isMotionReduced = useReducedMotion();
  const [previousData, setPreviousData] = useState(data);
  const hasChanged = previousData !== data;
  const isExiting = hasChanged && !isMotionReduced && hasExitingRow(previousData);

  if (hasChanged && !isExiting) {
    setPreviousData(data);
  }

  useEffect(() => {
    if (!isExiting) {
      return undefined;
    }
    const timer = setTimeout(() => setPreviousData(data), motion.durationMs);
    return () => clearTimeout(timer);
  }, [data, isExiting, motion.durationMs]);

  return isExiting ? previousData : data;
}
