import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useThemedStyles, type Theme } from '../../theme';
import { AppText } from '../primitives/AppText';
import type { LabeledAction } from '../primitives/Button';
import { Icon, type IconName } from '../primitives/Icon';
import { Touchable } from '../primitives/Touchable';

// Fits the five product chips on one line of a card on a 390-point screen.
const RADIO_HORIZONTAL_PADDING = 9;

export interface Choice<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

interface ChipProps extends LabeledAction, Pick<ViewProps, 'aria-label' | 'onLayout'> {
  role?: 'button' | 'checkbox' | 'radio' | 'tab';
  icon?: IconName;
  isSelected?: boolean;
  isDisabled?: boolean;
}

export function Chip({
  label,
  onPress,
  role = 'button',
  icon,
  isSelected = false,
  isDisabled = false,
  ...viewProps
}: ChipProps): ReactNode {
  const styles = useThemedStyles(createStyles);
  const tone = isSelected ? 'brand' : 'muted';
  return (
    <Touchable
      {...viewProps}
      role={role}
      aria-checked={role === 'checkbox' || role === 'radio' ? isSelected : undefined}
      aria-selected={role === 'tab' ? isSelected : undefined}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.touchTarget}
    >
      <View
        style={[
          styles.chip,
          role === 'radio' && styles.radio,
          isSelected && styles.selected,
          isDisabled && !isSelected && styles.disabled,
        ]}
      >
        {icon && <Icon name={icon} size={14} tone={tone} />}
        <AppText variant="secondaryStrong" tone={tone} style={styles.label}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const createStyles = ({ colors, radius, sizes, spacing, tones }: Theme) =>
  StyleSheet.create({
    touchTarget: {
      justifyContent: 'center',
      minHeight: sizes.touchTarget,
      minWidth: sizes.touchTarget,
      flexShrink: 1,
    },
    chip: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xs,
      minHeight: sizes.chip,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.xs,
      borderRadius: radius.pill,
      borderWidth: 1,
      borderColor: colors.divider,
      backgroundColor: colors.card,
    },
    radio: { paddingHorizontal: RADIO_HORIZONTAL_PADDING },
    selected: { borderColor: tones.brand.color, backgroundColor: tones.brand.tint },
    disabled: { opacity: 0.45 },
    label: { flexShrink: 1 },
  });
