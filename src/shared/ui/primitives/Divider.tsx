import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useThemedStyles, type Theme } from '../../theme';

export function Divider({ isInset }: { isInset?: boolean }): ReactNode {
  const styles = useThemedStyles(createStyles);
  return <View style={[styles.line, isInset && styles.inset]} />;
}

const createStyles = ({ colors, spacing }: Theme) =>
  StyleSheet.create({
    line: { height: 1, backgroundColor: colors.divider },
    inset: { marginHorizontal: spacing.lg },
  });
