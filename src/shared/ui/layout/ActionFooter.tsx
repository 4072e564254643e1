import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useThemedStyles, type Theme } from '../../theme';
import { AppText } from '../primitives/AppText';
import { ButtonRow } from '../primitives/ButtonRow';

interface ActionFooterProps {
  /** A line above the buttons, such as why the action is disabled. */
  hint?: string;
  children: ReactNode;
}

export function ActionFooter({ hint, children }: ActionFooterProps): ReactNode {
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.footer, { paddingBottom: insets.bottom }]}>
      <View style={styles.content}>
        {!!hint && (
          <AppText variant="secondary" tone="muted" isCentered aria-live="polite">
            {hint}
          </AppText>
        )}
        <ButtonRow>{children}</ButtonRow>
      </View>
    </View>
  );
}

const createStyles = ({ colors, spacing }: Theme) =>
  StyleSheet.create({
    footer: { borderTopWidth: 1, borderTopColor: colors.divider, backgroundColor: colors.card },
    content: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
  });
