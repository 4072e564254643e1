import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme, useThemedStyles, type Theme } from '../../theme';
import type { LabeledAction } from '../primitives/Button';
import { Icon } from '../primitives/Icon';
import { Touchable } from '../primitives/Touchable';

/** The round button for the `floatingButton` slot of a `Screen`. */
export function CreateButton({ label, onPress }: LabeledAction): ReactNode {
  const { colors } = useTheme();
  const styles = useThemedStyles(createStyles);
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.button}>
      <Icon name="plus" size={28} color={colors.textOnBrand} />
    </Touchable>
  );
}

const createStyles = ({ radius, shadows, sizes, tones }: Theme) =>
  StyleSheet.create({
    button: {
      width: sizes.floatingButton,
      height: sizes.floatingButton,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.pill,
      backgroundColor: tones.brand.color,
      boxShadow: shadows.floating,
    },
  });
