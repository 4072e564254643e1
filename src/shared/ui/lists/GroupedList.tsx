import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View, type ScrollViewProps } from 'react-native';
import { useTheme, useThemedStyles, type Theme } from '../../theme';
import { useScreenLayout } from '../layout/Screen';
import { SectionTitle } from '../layout/SectionTitle';
import { useRefreshControl, type RefreshHandler } from '../layout/useRefreshControl';
import { Divider } from '../primitives/Divider';
import { ListCell } from './ListCell';

export interface ListSection<Item> {
  key: string;
  title?: string;
  items: readonly Item[];
}

type Row<Item> =
  | { type: 'title'; sectionKey: string; title: string }
  | { type: 'item'; sectionKey: string; item: Item; isFirst: boolean; isLast: boolean };

interface GroupedListProps<Item> {
  /** A section without items is omitted. */
  sections: readonly ListSection<Item>[];
  getItemKey(item: Item): string;
  /** Rows are recycled, so the result must keep no state that belongs to one item. */
  renderItem(item: Item): ReactNode;
  header?: ReactNode;
  footer?: ReactNode;
  /** Shown below `header` when no section has an item. */
  empty?: ReactNode;
  onRefresh?: RefreshHandler;
  onScroll?: ScrollViewProps['onScroll'];
}

/** A virtualized list that draws the rows of each section as one card. */
export function GroupedList<Item>({
  sections,
  getItemKey,
  renderItem,
  header,
  footer,
  empty,
  onRefresh,
  onScroll,
}: GroupedListProps<Item>): ReactNode {
  const { spacing } = useTheme();
  const styles = useThemedStyles(createStyles);
  const { contentBottomPadding } = useScreenLayout();
  const refreshControl = useRefreshControl(onRefresh);
  const rows = useMemo(() => sections.flatMap(flattenSection), [sections]);

  const renderRow = ({ item: row }: { item: Row<Item> }) =>
    row.type === 'title' ? (
      <View style={styles.title}>
        <SectionTitle title={row.title} />
      </View>
    ) : (
      <View style={[styles.item, row.isFirst && styles.firstItem, row.isLast && styles.lastItem]}>
        {!row.isFirst && <Divider isInset />}
        {renderItem(row.item)}
      </View>
    );

  return (
    <FlashList
      data={rows}
      renderItem={renderRow}
      keyExtractor={(row) =>
        row.type === 'title' ? row.sectionKey : `${row.sectionKey}:${getItemKey(row.item)}`
      }
      getItemType={(row) => row.type}
      CellRendererComponent={ListCell}
      ListHeaderComponent={header ? <View style={styles.block}>{header}</View> : null}
      ListFooterComponent={footer ? <View style={styles.block}>{footer}</View> : null}
      ListEmptyComponent={empty ? <View style={styles.block}>{empty}</View> : null}
      refreshControl={refreshControl}
      onScroll={onScroll}
      // By default FlashList anchors the first visible row, which hides a row inserted above it.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      tabIndex={0}
      contentContainerStyle={{
        paddingHorizontal: spacing.gutter,
        paddingTop: spacing.xs,
        paddingBottom: contentBottomPadding,
      }}
    />
  );
}

function flattenSection<Item>({ key: sectionKey, title, items }: ListSection<Item>): Row<Item>[] {
  const itemRows = items.map((item, index): Row<Item> => ({
    type: 'item',
    sectionKey,
    item,
    isFirst: index === 0,
    isLast: index === items.length - 1,
  }));
  return title && items.length > 0 ? [{ type: 'title', sectionKey, title }, ...itemRows] : itemRows;
}

const createStyles = ({ colors, radius, shadows, spacing }: Theme) =>
  StyleSheet.create({
    block: { gap: spacing.md, paddingBottom: spacing.md },
    title: { paddingBottom: spacing.sm },
    item: {
      overflow: 'hidden',
      borderLeftWidth: 1,
      borderRightWidth: 1,
      borderColor: colors.cardBorder,
      backgroundColor: colors.card,
    },
    firstItem: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
    lastItem: {
      marginBottom: spacing.md,
      borderBottomWidth: 1,
      borderBottomLeftRadius: radius.card,
      borderBottomRightRadius: radius.card,
      boxShadow: shadows.card,
    },
  });
