import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion, type CSSAnimationProperties } from 'react-native-reanimated';
import { useThemedStyles, type Theme } from '../../theme';
import { ListGroup } from '../lists/ListGroup';

const ROW_COUNT = 4;
const PULSE_ANIMATION: CSSAnimationProperties = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.45 } },
  animationDuration: 800,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
};

/** A card of row-shaped placeholders for a first load. */
export function Skeleton(): ReactNode {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const isMotionReduced = useReducedMotion();
  return (
    <View accessible role="progressbar" aria-label={t('loading')} aria-busy>
      <ListGroup>
        {Array.from({ length: ROW_COUNT }, (_, index) => (
          <Animated.View key={index} style={[styles.row, !isMotionReduced && PULSE_ANIMATION]}>
            <View style={[styles.shape, styles.circle]} />
            <View style={styles.lines}>
              <View style={[styles.shape, styles.titleLine]} />
              <View style={[styles.shape, styles.subtitleLine]} />
            </View>
          </Animated.View>
        ))}
      </ListGroup>
    </View>
  );
}

const createStyles = ({ colors, radius, sizes, spacing }: Theme) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
    },
    lines: { flex: 1, gap: spacing.sm },
    shape: { borderRadius: radius.pill, backgroundColor: colors.divider },
    circle: { width: sizes.touchTarget, height: sizes.touchTarget },
    titleLine: { width: '72%', height: spacing.md },
    subtitleLine: { width: '44%', height: spacing.sm },
  });
