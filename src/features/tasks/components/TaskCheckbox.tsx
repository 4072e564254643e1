import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme, useThemedStyles, type Theme, type Tone } from '../../../shared/theme';
import { Icon, Touchable, type LabeledAction } from '../../../shared/ui';

const RING_DIAMETER = 26;

interface TaskCheckboxProps extends LabeledAction {
  tone: Tone;
  isChecked: boolean;
  isDisabled: boolean;
}

export function TaskCheckbox({ label, onPress, tone, isChecked, isDisabled }: TaskCheckboxProps): ReactNode {
  const { colors, tones } = useTheme();
  const styles = useThemedStyles(createStyles);
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.touchTarget}
    >
      <View style={[styles.ring, isChecked ? styles.checked : { borderColor: tones[tone].color }]}>
        {isChecked && <Icon name="check" size={16} color={colors.textOnBrand} />}
      </View>
    </Touchable>
  );
}

const createStyles = ({ radius, sizes, spacing, tones }: Theme) =>
  StyleSheet.create({
    // Aligns the ring and the title with those of rows that start with a small icon circle.
    touchTarget: {
      width: sizes.touchTarget + spacing.xs,
      height: sizes.control,
      alignItems: 'center',
      justifyContent: 'center',
    },
    ring: {
      width: RING_DIAMETER,
      height: RING_DIAMETER,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.pill,
      borderWidth: 2,
    },
    checked: { borderColor: tones.brand.color, backgroundColor: tones.brand.color },
  });
