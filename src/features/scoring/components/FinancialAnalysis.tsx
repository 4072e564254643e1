import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { AgendaItemRecord } from '../../../shared/api';
import { useThemedStyles, type Theme } from '../../../shared/theme';
import { AppText } from '../../../shared/ui';
import { useAppSelector } from '../../../store';
import { describeSeries, formatRatio, groupRatios } from '../model/ratios';
import { selectPendingReason } from '../model/selectors';
import { LeadStatements } from './LeadStatements';
import { NoStatementsView } from './NoStatementsView';
import { StatementAttribution } from './StatementAttribution';
import { StatementFigures } from './StatementFigures';
import { TrendCard } from './TrendCard';
import { YearTable } from './YearTable';

export function FinancialAnalysis({ item }: { item: AgendaItemRecord }): ReactNode {
  const { t } = useTranslation('scoring');
  const styles = useThemedStyles(createStyles);
  const isFrozen = useAppSelector((state) => selectPendingReason(state, item) === 'frozen');
  const [selectedKey, setSelectedKey] = useState<string>();
  const seriesList = groupRatios(item.ratios);
  const selectedSeries =
    seriesList.find(({ latestRatio }) => latestRatio.key === selectedKey) ?? seriesList[0];

  if (!selectedSeries) {
    return isFrozen ? <NoStatementsView /> : <LeadStatements leadId={item.leadId} />;
  }
  return (
    <>
      <TrendCard series={selectedSeries} />
      <YearTable
        title={t('table.ratio')}
        years={selectedSeries.ratios.map(({ period }) => period)}
        rows={seriesList.map((series) => ({
          key: series.latestRatio.key,
          label: series.latestRatio.name,
          values: series.ratios.map(formatRatio),
          accessibleName: describeSeries(series),
        }))}
        selectedKey={selectedSeries.latestRatio.key}
        onSelect={setSelectedKey}
      />
      <View style={styles.footnotes}>
        {item.ratios.some(({ value }) => value === null) && (
          <AppText variant="secondary" tone="muted">
            {t('ratios.unavailableLegend')}
          </AppText>
        )}
        {item.statements.map((statement) => (
          <AppText key={statement.id} variant="secondaryStrong" tone="muted">
            {`${statement.fiscalYear} · `}
            <StatementAttribution statement={statement} />
          </AppText>
        ))}
      </View>
      <StatementFigures statements={item.statements} />
    </>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({ footnotes: { gap: spacing.xs, paddingHorizontal: spacing.xs } });
