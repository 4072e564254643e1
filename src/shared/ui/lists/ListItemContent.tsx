import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useThemedStyles, type Theme, type Tone } from '../../theme';
import { AppText, type TextTone } from '../primitives/AppText';
import { IconCircle } from '../primitives/Circles';
import { Icon, type IconName } from '../primitives/Icon';

// Window widths, divided by the font scale, below which `trailing` and `icon` leave the title too narrow.
const MIN_INLINE_TRAILING_WIDTH = 340;
const MIN_ICON_WIDTH = 200;

export interface ListItemContentProps {
  title: string;
  titleTone?: TextTone;
  /** A string, or inline `AppText` spans. */
  subtitle?: ReactNode;
  /** Shorthand for an `IconCircle` as `leading`. */
  icon?: IconName;
  iconTone?: Tone;
  leading?: ReactNode;
  /** A badge or a value. It moves below the subtitle on narrow screens and at large text sizes. */
  trailing?: ReactNode;
  trailingIcon?: IconName;
}

export function ListItemContent({
  title,
  titleTone,
  subtitle,
  icon,
  iconTone,
  leading,
  trailing,
  trailingIcon,
}: ListItemContentProps): ReactNode {
  const styles = useThemedStyles(createStyles);
  const { width, fontScale } = useWindowDimensions();
  const isTrailingInline = width / fontScale >= MIN_INLINE_TRAILING_WIDTH;
  const hasIconSpace = width / fontScale >= MIN_ICON_WIDTH;
  const trailingNode = typeof trailing === 'string' ? <AppText tone="muted">{trailing}</AppText> : trailing;

  return (
    <>
      {icon && hasIconSpace ? <IconCircle icon={icon} tone={iconTone} /> : leading}
      <View style={styles.texts}>
        <AppText variant="bodyStrong" tone={titleTone} numberOfLines={3}>
          {title}
        </AppText>
        {!!subtitle && (
          <AppText variant="secondary" tone="muted">
            {subtitle}
          </AppText>
        )}
        {!!trailing && !isTrailingInline && <View style={styles.stackedTrailing}>{trailingNode}</View>}
      </View>
      {!!trailing && isTrailingInline && <View style={styles.inlineTrailing}>{trailingNode}</View>}
      {trailingIcon && <Icon name={trailingIcon} size={18} tone="muted" />}
    </>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    texts: { flex: 1 },
    inlineTrailing: { alignItems: 'flex-end', gap: spacing.xs, maxWidth: '45%' },
    stackedTrailing: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      gap: spacing.xs,
      paddingTop: spacing.xs,
    },
  });
