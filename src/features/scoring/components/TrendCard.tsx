import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useThemedStyles, type Theme } from '../../../shared/theme';
import { AppText, Badge, Card } from '../../../shared/ui';
import {
  computeLatestChange,
  describeRatio,
  formatChange,
  formatRatio,
  type RatioSeries,
} from '../model/ratios';
import { TrendChart } from './TrendChart';

const DIRECTION_ICONS = { up: 'trending-up', down: 'trending-down', unchanged: 'minus' } as const;

export function TrendCard({ series }: { series: RatioSeries }): ReactNode {
  const { t } = useTranslation('scoring');
  const styles = useThemedStyles(createStyles);
  const { latestRatio } = series;
  const change = computeLatestChange(series);
  const summary = change
    ? t(`ratios.trend.${change.direction}`, {
        value: formatRatio(change.previousRatio),
        year: change.previousRatio.period,
      })
    : t('ratios.trend.none');

  return (
    <Card>
      <View accessible aria-live="polite">
        <AppText variant="secondary" tone="muted">
          {`${latestRatio.name} · ${latestRatio.period}`}
        </AppText>
        <View style={styles.valueRow}>
          <AppText variant="title" tone={latestRatio.value === null ? 'muted' : 'default'}>
            {describeRatio(latestRatio)}
          </AppText>
          {change && (
            <Badge tone={change.tone} icon={DIRECTION_ICONS[change.direction]} label={formatChange(change)} />
          )}
        </View>
        <AppText variant="secondary" tone="muted">
          {summary}
        </AppText>
      </View>
      <TrendChart series={series} />
    </Card>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    valueRow: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      columnGap: spacing.sm,
    },
  });
