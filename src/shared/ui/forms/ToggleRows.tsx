import type { ReactNode } from 'react';
import { Platform, Pressable, StyleSheet, Switch, View } from 'react-native';
import { useTheme, useThemedStyles, type Theme } from '../../theme';
import { AppText } from '../primitives/AppText';
import { Icon } from '../primitives/Icon';
import { Touchable } from '../primitives/Touchable';

export interface ToggleRowProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange(value: boolean): void;
  isDisabled?: boolean;
}

export function SwitchRow({ label, hint, value, onChange, isDisabled = false }: ToggleRowProps): ReactNode {
  const { colors, tones } = useTheme();
  const styles = useThemedStyles(createStyles);
  // An iOS switch has a white thumb on a solid track; a Material switch has a solid thumb on a pale track.
  const colorProps =
    Platform.OS === 'ios'
      ? { trackColor: { true: tones.brand.color } }
      : {
          trackColor: { true: colors.switchTrack, false: colors.inactive },
          thumbColor: value ? tones.brand.color : colors.textPlaceholder,
        };

  return (
    <View style={styles.row}>
      {/* Extends the touch target to the label. Screen readers use the switch itself. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        disabled={isDisabled}
        onPress={() => onChange(!value)}
        style={styles.texts}
      >
        <ToggleLabel label={label} hint={hint} isDisabled={isDisabled} />
      </Pressable>
      <Switch
        aria-label={label}
        value={value}
        onValueChange={onChange}
        disabled={isDisabled}
        {...colorProps}
      />
    </View>
  );
}

export function CheckboxRow({ label, hint, value, onChange, isDisabled = false }: ToggleRowProps): ReactNode {
  const { colors } = useTheme();
  const styles = useThemedStyles(createStyles);
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <View style={[styles.checkbox, value && styles.checked, isDisabled && styles.disabled]}>
        {value && <Icon name="check" size={16} color={colors.textOnBrand} />}
      </View>
      <View style={styles.texts}>
        <ToggleLabel label={label} hint={hint} isDisabled={isDisabled} />
      </View>
    </Touchable>
  );
}

function ToggleLabel({
  label,
  hint,
  isDisabled,
}: Pick<ToggleRowProps, 'label' | 'hint' | 'isDisabled'>): ReactNode {
  return (
    <>
      <AppText variant="bodyStrong" tone={isDisabled ? 'muted' : 'default'}>
        {label}
      </AppText>
      {!!hint && (
        <AppText variant="secondary" tone="muted">
          {hint}
        </AppText>
      )}
    </>
  );
}

const createStyles = ({ colors, sizes, spacing, tones }: Theme) =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingHorizontal: spacing.xs },
    texts: { flex: 1, justifyContent: 'center', minHeight: sizes.touchTarget },
    checkbox: {
      width: spacing.xl,
      height: spacing.xl,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: spacing.sm,
      borderWidth: 2,
      borderColor: colors.textPlaceholder,
    },
    checked: { borderColor: tones.brand.color, backgroundColor: tones.brand.color },
    disabled: { opacity: 0.45 },
  });
