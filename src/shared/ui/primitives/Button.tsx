import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme, useThemedStyles, type Theme } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'outline' | 'tinted' | 'destructive' | 'text';

export interface LabeledAction {
  label: string;
  onPress(): void;
}

interface ButtonProps extends LabeledAction {
  variant?: ButtonVariant;
  icon?: IconName;
  trailingIcon?: IconName;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  isDisabled?: boolean;
  isCompact?: boolean;
  isPill?: boolean;
  /** Replaces `label` as the accessible name, where several buttons share one label. */
  'aria-label'?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  trailingIcon,
  isLoading = false,
  isDisabled = false,
  isCompact,
  isPill,
  'aria-label': accessibleName = label,
}: ButtonProps): ReactNode {
  const theme = useTheme();
  const styles = useThemedStyles(createStyles);
  const { color, ...surfaceColors } = isDisabled
    ? getDisabledColors(theme, variant)
    : getEnabledColors(theme, variant);
  const iconSize = isCompact ? 16 : 18;

  return (
    <Touchable
      aria-label={accessibleName}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        surfaceColors,
        isCompact && styles.compact,
        isPill && styles.pill,
        variant === 'text' && styles.textOnly,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={color} />}
      {icon && !isLoading && <Icon name={icon} size={iconSize} color={color} />}
      <AppText
        variant={isCompact ? 'secondaryStrong' : 'bodyStrong'}
        isCentered
        style={[styles.label, { color }]}
      >
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={iconSize} color={color} />}
    </Touchable>
  );
}

interface ButtonColors {
  color: string;
  backgroundColor?: string;
  borderColor?: string;
}

function getEnabledColors({ colors, tones }: Theme, variant: ButtonVariant): ButtonColors {
  switch (variant) {
    case 'primary':
      return { color: colors.textOnBrand, backgroundColor: tones.brand.color };
    case 'outline':
      return { color: tones.brand.color, borderColor: tones.brand.color };
    case 'tinted':
      return { color: tones.brand.color, backgroundColor: tones.brand.tint };
    case 'destructive':
      return { color: tones.negative.color, backgroundColor: tones.negative.tint };
    case 'text':
      return { color: tones.brand.color };
  }
}

function getDisabledColors({ colors }: Theme, variant: ButtonVariant): ButtonColors {
  const color = colors.textPlaceholder;
  return variant === 'text' ? { color } : { color, backgroundColor: colors.field };
}

const createStyles = ({ radius, sizes, spacing }: Theme) =>
  StyleSheet.create({
    button: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      minHeight: sizes.control,
      minWidth: sizes.touchTarget,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.sm,
      borderRadius: radius.button,
      borderWidth: 1,
      borderColor: 'transparent',
    },
    compact: { minHeight: sizes.touchTarget, borderRadius: radius.field },
    pill: { paddingHorizontal: spacing.lg + spacing.xs, borderRadius: sizes.control / 2 },
    textOnly: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.xs },
    label: { flexShrink: 1 },
  });
