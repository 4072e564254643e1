import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useTheme } from '../../theme';

/** Fades and raises its children on mount. Reanimated skips the animation under reduced motion. */
export function EntranceAnimation(viewProps: ViewProps): ReactNode {
  const { motion } = useTheme();
  return <Animated.View {...viewProps} entering={FadeInDown.duration(motion.durationMs)} />;
}
