import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useThemedStyles, type Theme } from '../../../shared/theme';

/** Centers an empty or error state, and scrolls when large text makes it taller than its parent. */
export function CenteredMessage({ children }: { children: ReactNode }): ReactNode {
  const styles = useThemedStyles(createStyles);
  return <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>;
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    content: { flexGrow: 1, justifyContent: 'center', padding: spacing.gutter },
  });
