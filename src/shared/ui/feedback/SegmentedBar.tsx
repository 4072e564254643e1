import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { useTheme, useThemedStyles, type Theme, type Tone } from '../../theme';

const SEGMENT_GAP = 2;

interface SegmentedBarProps {
  /** The text summary that screen readers announce. */
  label: string;
  /** The value of the full width. The part that `segments` leave is drawn as an empty track. */
  total: number;
  segments: readonly { key: string; value: number; tone: Tone }[];
}

export function SegmentedBar({ label, total, segments }: SegmentedBarProps): ReactNode {
  const { colors, tones } = useTheme();
  const styles = useThemedStyles(createStyles);
  const filledValue = segments.reduce((sum, { value }) => sum + value, 0);
  // A `total` of 0 still draws the track.
  const remainingValue = Math.max(0, (total || 1) - filledValue);

  return (
    <View accessible role="img" aria-label={label} style={styles.bar}>
      {segments.map(({ key, value, tone }) => (
        <Segment key={key} value={value} color={tones[tone].color} />
      ))}
      <Segment value={remainingValue} color={colors.divider} />
    </View>
  );
}

// A segment whose `value` is 0 stays mounted, so that it can animate from there.
function Segment({ value, color }: { value: number; color: string }): ReactNode {
  const { motion, radius } = useTheme();
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      style={{
        flexGrow: value,
        marginRight: value > 0 ? SEGMENT_GAP : 0,
        borderRadius: radius.pill,
        backgroundColor: color,
        transitionProperty: 'flexGrow',
        transitionDuration: isMotionReduced ? 0 : motion.durationMs,
      }}
    />
  );
}

const createStyles = ({ sizes }: Theme) =>
  StyleSheet.create({
    bar: { flexDirection: 'row', height: sizes.progressBar, marginRight: -SEGMENT_GAP },
  });
