import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useThemedStyles, type Theme } from '../../theme';

export function Card({ style, ...viewProps }: ViewProps): ReactNode {
  const styles = useThemedStyles(createStyles);
  return <View {...viewProps} style={[styles.card, style]} />;
}

const createStyles = ({ colors, radius, shadows, spacing }: Theme) =>
  StyleSheet.create({
    card: {
      gap: spacing.md,
      padding: spacing.lg,
      borderRadius: radius.card,
      borderWidth: 1,
      borderColor: colors.cardBorder,
      backgroundColor: colors.card,
      boxShadow: shadows.card,
    },
  });
