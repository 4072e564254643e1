import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { useTheme, useThemedStyles, type Theme } from '../../../shared/theme';

interface CollapsibleHeaderProps {
  isCollapsed: boolean;
  height: number;
  onHeightChange(height: number): void;
  children: ReactNode;
}

export function CollapsibleHeader({
  isCollapsed,
  height,
  onHeightChange,
  children,
}: CollapsibleHeaderProps): ReactNode {
  const { motion } = useTheme();
  const styles = useThemedStyles(createStyles);
  const isMotionReduced = useReducedMotion();

  return (
    <View aria-hidden={isCollapsed} style={styles.viewport}>
      <Animated.View
        onLayout={(event) => onHeightChange(event.nativeEvent.layout.height)}
        style={[
          styles.content,
          {
            marginTop: isCollapsed ? -height : 0,
            opacity: isCollapsed ? 0 : 1,
            transitionProperty: ['marginTop', 'opacity'],
            transitionDuration: isMotionReduced ? 0 : motion.durationMs,
          },
        ]}
      >
        {children}
      </Animated.View>
    </View>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    viewport: { overflow: 'hidden' },
    content: { paddingHorizontal: spacing.gutter, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  });
