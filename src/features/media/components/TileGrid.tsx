import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useThemedStyles, type Theme } from '../../../shared/theme';

/** Lays out `TileCell` children in three columns. */
export function TileGrid({ children }: { children: ReactNode }): ReactNode {
  return <View style={useThemedStyles(createStyles).grid}>{children}</View>;
}

export function TileCell({ children }: { children: ReactNode }): ReactNode {
  return <View style={useThemedStyles(createStyles).cell}>{children}</View>;
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
    cell: { width: '33.33%', padding: spacing.xs },
  });
