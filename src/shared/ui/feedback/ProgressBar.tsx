import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { clamp, useReducedMotion } from 'react-native-reanimated';
import { useTheme, useThemedStyles, type Theme, type Tone } from '../../theme';

interface ProgressBarProps {
  /** From 0 to 1. NaN, the result of 0 / 0, counts as 0. */
  value: number;
  /** The accessible name. */
  label: string;
  /** `accent` is for a bar on the summary card. */
  tone?: Tone | 'accent';
}

export function ProgressBar({ value, label, tone = 'brand' }: ProgressBarProps): ReactNode {
  const { colors, motion, tones } = useTheme();
  const styles = useThemedStyles(createStyles);
  const isMotionReduced = useReducedMotion();
  const percent = Math.round(clamp(value || 0, 0, 1) * 100);
  const trackColor = tone === 'accent' ? colors.summaryTrack : colors.divider;
  const fillColor = tone === 'accent' ? colors.summaryAccent : tones[tone].color;

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: trackColor }]}
    >
      <Animated.View
        style={[
          styles.bar,
          {
            width: `${percent}%`,
            backgroundColor: fillColor,
            transitionProperty: 'width',
            transitionDuration: isMotionReduced ? 0 : motion.durationMs,
          },
        ]}
      />
    </View>
  );
}

const createStyles = ({ radius, sizes }: Theme) =>
  StyleSheet.create({
    bar: { height: sizes.progressBar, borderRadius: radius.pill },
  });
