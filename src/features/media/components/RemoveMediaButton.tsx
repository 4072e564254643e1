import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme, useThemedStyles, type Theme } from '../../../shared/theme';
import { Icon, Touchable, type LabeledAction } from '../../../shared/ui';

/** Covers the top right corner of a thumbnail. */
export function RemoveMediaButton({ label, onPress }: LabeledAction): ReactNode {
  const { colors } = useTheme();
  const styles = useThemedStyles(createStyles);
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.touchTarget}>
      <View style={styles.circle}>
        <Icon name="x" size={14} color={colors.textOnMedia} />
      </View>
    </Touchable>
  );
}

const createStyles = ({ colors, radius, sizes, spacing }: Theme) =>
  StyleSheet.create({
    touchTarget: {
      position: 'absolute',
      top: 0,
      right: 0,
      width: sizes.touchTarget,
      height: sizes.touchTarget,
      alignItems: 'flex-end',
      padding: spacing.sm,
    },
    circle: {
      width: spacing.xl,
      height: spacing.xl,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.pill,
      backgroundColor: colors.mediaScrim,
    },
  });
