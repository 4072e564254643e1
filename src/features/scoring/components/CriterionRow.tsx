import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Criterion } from '../../../shared/api';
import { formatPercent } from '../../../shared/lib';
import { useThemedStyles, type Theme } from '../../../shared/theme';
import { AppText, Badge, SectionTitle } from '../../../shared/ui';
import { CRITERION_RESULT_STYLES } from '../model/grades';

export function CriterionRow({ criterion }: { criterion: Criterion }): ReactNode {
  const { t } = useTranslation('scoring', { keyPrefix: 'criteria' });
  const styles = useThemedStyles(createStyles);
  const { name, result, rationale, source, weight } = criterion;
  return (
    <View accessible style={styles.row}>
      <SectionTitle
        variant="card"
        title={name}
        trailing={<Badge label={t(`results.${result}`)} {...CRITERION_RESULT_STYLES[result]} />}
      />
      <AppText variant="secondary">{rationale}</AppText>
      <AppText variant="caption" tone="muted">
        {t(`sources.${source}`, { weight: formatPercent(weight, 0) })}
      </AppText>
    </View>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({ row: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.md } });
