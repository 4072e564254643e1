import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Criterion, RiskBand } from '../../../shared/api';
import { useThemedStyles, type Theme } from '../../../shared/theme';
import { AppText, Card, Icon } from '../../../shared/ui';
import { CRITERION_RESULT_STYLES, CRITERION_RESULTS, RISK_BAND_TONES } from '../model/grades';
import { ScoreGauge } from './ScoreGauge';

// With less room than this, at a font scale of 1, the text moves below the gauge.
const MIN_TEXT_WIDTH = 145;

interface ScoreCardProps {
  score: number;
  riskBand: RiskBand;
  criteria: Criterion[];
}

export function ScoreCard({ score, riskBand, criteria }: ScoreCardProps): ReactNode {
  const { t } = useTranslation('scoring');
  const styles = useThemedStyles(createStyles);
  const { fontScale } = useWindowDimensions();
  return (
    <Card style={styles.card}>
      <ScoreGauge score={score} tone={RISK_BAND_TONES[riskBand]} />
      <View accessible style={[styles.texts, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
        <AppText variant="heading">{t(`riskBands.${riskBand}`)}</AppText>
        {CRITERION_RESULTS.map((result) => (
          <View key={result} style={styles.resultCount}>
            <Icon
              size={14}
              name={CRITERION_RESULT_STYLES[result].icon}
              tone={CRITERION_RESULT_STYLES[result].tone}
            />
            <AppText variant="secondary" tone="muted">
              {t(`criteria.counts.${result}`, {
                count: criteria.filter((criterion) => criterion.result === result).length,
              })}
            </AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    card: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-around',
      columnGap: spacing.sm,
    },
    texts: { flexShrink: 1 },
    resultCount: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  });
