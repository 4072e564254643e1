import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useThemedStyles, type Theme } from '../../theme';
import { AppText } from '../primitives/AppText';
import { IconButton } from '../primitives/IconButton';

// The largest scale at which a one-word title fits beside a button on a 320-point screen.
const MAX_LARGE_TITLE_FONT_SCALE = 1.15;

interface TopBarProps {
  title: string;
  subtitle?: string;
  /** Forms use `close`. Both variants go back in the navigator. */
  variant?: 'back' | 'close';
  actions?: ReactNode;
}

export function TopBar({ title, subtitle, variant = 'back', actions }: TopBarProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useThemedStyles(createStyles);
  return (
    <View style={styles.bar}>
      <IconButton
        icon={variant === 'back' ? 'chevron-left' : 'x'}
        label={t(variant)}
        onPress={() => navigation.goBack()}
      />
      <View style={styles.titles}>
        <AppText role="heading" variant="heading" numberOfLines={2}>
          {title}
        </AppText>
        {!!subtitle && (
          <AppText variant="secondary" tone="muted" numberOfLines={2}>
            {subtitle}
          </AppText>
        )}
      </View>
      {actions && <View style={styles.actions}>{actions}</View>}
    </View>
  );
}

interface LargeTopBarProps {
  title: string;
  /** The line above the title. */
  eyebrow?: string;
  actions?: ReactNode;
}

/** The top bar of a tab's root screen. */
export function LargeTopBar({ title, eyebrow, actions }: LargeTopBarProps): ReactNode {
  const styles = useThemedStyles(createStyles);
  return (
    <View style={styles.bar}>
      <View style={styles.titles}>
        {!!eyebrow && (
          <AppText variant="secondary" tone="muted" numberOfLines={1}>
            {eyebrow}
          </AppText>
        )}
        <AppText role="heading" variant="title" maxFontSizeMultiplier={MAX_LARGE_TITLE_FONT_SCALE}>
          {title}
        </AppText>
      </View>
      {actions && <View style={styles.actions}>{actions}</View>}
    </View>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingHorizontal: spacing.gutter,
      paddingVertical: spacing.sm,
    },
    titles: { flex: 1 },
    actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  });
