import { useState, type ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { useTheme } from '../../theme';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESSED_OPACITY = 0.82;

interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPressIn' | 'onPressOut'> {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A button that scales down and dims while pressed. With reduced motion it only dims. */
export function Touchable({ style, ...pressableProps }: TouchableProps): ReactNode {
  const { motion } = useTheme();
  const isMotionReduced = useReducedMotion();
  const [isPressed, setIsPressed] = useState(false);

  return (
    <AnimatedPressable
      role="button"
      {...pressableProps}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      style={[
        {
          opacity: 1,
          transform: [{ scale: isPressed && !isMotionReduced ? motion.pressScale : 1 }],
          transitionProperty: ['opacity', 'transform'],
          transitionDuration: motion.pressDurationMs,
        },
        style,
        isPressed && { opacity: PRESSED_OPACITY },
      ]}
    />
  );
}
