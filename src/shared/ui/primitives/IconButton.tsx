import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme, useThemedStyles, type Theme } from '../../theme';
import type { TextTone } from './AppText';
import type { LabeledAction } from './Button';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps extends LabeledAction {
  icon: IconName;
  /** `active` marks a setting that is in effect, such as a filter. `plain` has no surface. */
  variant?: 'card' | 'active' | 'plain';
  tone?: TextTone;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'card',
  tone,
  isDisabled = false,
}: IconButtonProps): ReactNode {
  const { colors } = useTheme();
  const styles = useThemedStyles(createStyles);
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, styles[variant]]}
    >
      <Icon
        name={icon}
        tone={variant === 'active' ? 'brand' : tone}
        color={isDisabled ? colors.inactive : undefined}
      />
    </Touchable>
  );
}

const createStyles = ({ colors, radius, sizes, tones }: Theme) =>
  StyleSheet.create({
    button: {
      width: sizes.touchTarget,
      height: sizes.touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.button,
      borderWidth: 1,
    },
    card: { backgroundColor: colors.card, borderColor: colors.divider },
    active: { backgroundColor: tones.brand.tint, borderColor: tones.brand.color },
    plain: { borderColor: 'transparent' },
  });
