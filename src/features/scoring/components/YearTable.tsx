import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { clamp } from 'react-native-reanimated';
import { useTheme, useThemedStyles, type Theme } from '../../../shared/theme';
import { AppText, Card, IconButton, Touchable } from '../../../shared/ui';

// Both are for the `secondary` text variant at a font scale of 1.
const DIGIT_WIDTH = 8.5;
const MIN_LABEL_WIDTH = 100;

interface YearTableRow {
  key: string;
  label: string;
  /** One formatted value for each of the table's `years`. */
  values: string[];
  accessibleName: string;
}

interface YearTableProps {
  title: string;
  /** Oldest first. */
  years: string[];
  rows: YearTableRow[];
  selectedKey?: string;
  /** Makes each row a radio button. */
  onSelect?(key: string): void;
}

/** Shows the latest years that fit the screen, and pages through the others. */
export function YearTable({ title, years, rows, selectedKey, onSelect }: YearTableProps): ReactNode {
  const { t } = useTranslation('scoring');
  const styles = useThemedStyles(createStyles);
  const { columnWidth, columnCount } = useColumnLayout(years, rows);
  const [laterYearCount, setLaterYearCount] = useState(0);
  const startIndex = Math.max(0, years.length - laterYearCount - columnCount);
  const endIndex = startIndex + columnCount;
  const sliceVisible = (values: string[]): string[] => values.slice(startIndex, endIndex);

  return (
    <Card style={styles.card}>
      <View aria-hidden style={styles.row}>
        <RowCells label={title} values={sliceVisible(years)} columnWidth={columnWidth} variant="header" />
      </View>
      {rows.map(({ key, label, values, accessibleName }) => {
        const isSelected = key === selectedKey;
        const cells = (
          <RowCells
            label={label}
            values={sliceVisible(values)}
            columnWidth={columnWidth}
            variant={isSelected ? 'selected' : 'default'}
          />
        );
        const rowProps = { 'aria-label': accessibleName, style: [styles.row, styles.bordered] };
        return onSelect ? (
          <Touchable
            key={key}
            {...rowProps}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(key)}
          >
            {cells}
          </Touchable>
        ) : (
          <View key={key} {...rowProps} accessible role="group">
            {cells}
          </View>
        );
      })}
      {years.length > columnCount && (
        <View style={[styles.pager, styles.bordered]}>
          <IconButton
            variant="plain"
            icon="chevron-left"
            label={t('table.earlierYears')}
            isDisabled={startIndex === 0}
            onPress={() => setLaterYearCount(years.length - endIndex + 1)}
          />
          <AppText variant="secondary" tone="muted" isCentered style={styles.label}>
            {t('table.visibleYears', { visible: columnCount, total: years.length })}
          </AppText>
          <IconButton
            variant="plain"
            icon="chevron-right"
            label={t('table.laterYears')}
            isDisabled={endIndex === years.length}
            onPress={() => setLaterYearCount(years.length - endIndex - 1)}
          />
        </View>
      )}
    </Card>
  );
}

function useColumnLayout(
  years: string[],
  rows: YearTableRow[],
): { columnWidth: number; columnCount: number } {
  const { spacing } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const cellTexts = [...years, ...rows.flatMap(({ values }) => values)];
  const textWidth = Math.max(...cellTexts.map((text) => text.length)) * DIGIT_WIDTH * fontScale;
  const availableWidth = width - 2 * (spacing.gutter + spacing.lg) - MIN_LABEL_WIDTH * fontScale;
  const columnCount = clamp(Math.floor(availableWidth / (textWidth + spacing.sm)), 1, years.length);
  return { columnCount, columnWidth: Math.min(availableWidth / columnCount, textWidth + spacing.lg) };
}

const ROW_TONES = { default: 'default', header: 'muted', selected: 'brand' } as const;

interface RowCellsProps extends Pick<YearTableRow, 'label' | 'values'> {
  columnWidth: number;
  variant: keyof typeof ROW_TONES;
}

function RowCells({ label, values, columnWidth, variant }: RowCellsProps): ReactNode {
  const styles = useThemedStyles(createStyles);
  const tone = ROW_TONES[variant];
  const textVariant = variant === 'default' ? 'secondary' : 'secondaryStrong';
  return (
    <>
      {variant === 'selected' && <View style={styles.selectionMarker} />}
      <AppText variant={textVariant} tone={tone} style={styles.label}>
        {label}
      </AppText>
      {values.map((value, index) => (
        <AppText
          key={index}
          isTabular
          variant={index === values.length - 1 ? 'secondaryStrong' : textVariant}
          tone={tone}
          style={[styles.value, { minWidth: columnWidth }]}
        >
          {value}
        </AppText>
      ))}
    </>
  );
}

const createStyles = ({ colors, radius, sizes, spacing, tones }: Theme) =>
  StyleSheet.create({
    card: { gap: 0, paddingVertical: spacing.xs },
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      minHeight: sizes.touchTarget,
      paddingVertical: spacing.xs,
    },
    bordered: { borderTopWidth: 1, borderTopColor: colors.divider },
    pager: { flexDirection: 'row', alignItems: 'center' },
    label: { flex: 1 },
    value: { textAlign: 'right' },
    selectionMarker: {
      position: 'absolute',
      left: -spacing.md,
      width: spacing.xs,
      height: spacing.xl,
      borderRadius: radius.pill,
      backgroundColor: tones.brand.color,
    },
  });
