import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme, useThemedStyles, type Theme, type Tone } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface BadgeProps {
  label: string;
  /** `accent` is for a badge on the summary card. */
  tone?: Tone | 'accent';
  icon?: IconName;
  trailingIcon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon, trailingIcon }: BadgeProps): ReactNode {
  const { colors, tones } = useTheme();
  const styles = useThemedStyles(createStyles);
  const { color, tint } =
    tone === 'accent' ? { color: colors.textOnAccent, tint: colors.summaryAccent } : tones[tone];

  return (
    <View style={styles.container}>
      <View style={[styles.pill, { backgroundColor: tint }]}>
        {icon && <Icon name={icon} size={12} color={color} />}
        <AppText variant="badge" style={[styles.label, { color }]}>
          {label}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} size={12} color={color} />}
      </View>
    </View>
  );
}

const createStyles = ({ radius, spacing }: Theme) =>
  StyleSheet.create({
    // Keeps the pill at its content size in both row and column parents.
    container: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
    pill: {
      flexDirection: 'row',
      alignItems: 'center',
      flexShrink: 1,
      gap: spacing.xs,
      paddingHorizontal: spacing.sm,
      paddingVertical: spacing.xs,
      borderRadius: radius.pill,
    },
    label: { flexShrink: 1 },
  });
