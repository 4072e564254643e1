import type { ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { DecisionInput } from '../../../../shared/api';
import { formatAmount } from '../../../../shared/lib';
import { useThemedStyles, type Theme } from '../../../../shared/theme';
import { AppText, FormAmountField, FormTextField, Notice, SectionTitle } from '../../../../shared/ui';
import type { DecisionFormValues } from '../../model/decisionForm';
import { maskDate } from '../../model/termsParsing';

interface TermsFieldsProps {
  control: Control<DecisionFormValues, unknown, DecisionInput>;
  requestedAmount: number;
}

export function TermsFields({ control, requestedAmount }: TermsFieldsProps): ReactNode {
  const { t } = useTranslation('meeting');
  const styles = useThemedStyles(createStyles);
  const approvedAmount = useWatch({ control, name: 'terms.approvedAmount' });
  const excessAmount = (approvedAmount ?? 0) - requestedAmount;
  return (
    <>
      <FormAmountField
        control={control}
        name="terms.approvedAmount"
        label={t('terms.approvedAmount')}
        hint={t('terms.requestedAmount', { amount: formatAmount(requestedAmount) })}
      />
      {excessAmount > 0 && (
        <Notice tone="warning" message={t('terms.exceedsRequest', { amount: formatAmount(excessAmount) })} />
      )}
      <SectionTitle variant="card" title={t('terms.title')} />
      <View style={styles.row}>
        <View style={styles.column}>
          <FormTextField
            control={control}
            name="terms.monthlyRate"
            label={t('terms.monthlyRate')}
            keyboardType="decimal-pad"
            accessory={<AppText tone="muted">%</AppText>}
          />
        </View>
        <View style={styles.column}>
          <FormTextField
            control={control}
            name="terms.termMonths"
            label={t('terms.termMonths')}
            keyboardType="number-pad"
          />
        </View>
      </View>
      <FormTextField
        control={control}
        name="terms.validUntil"
        label={t('terms.validUntil')}
        placeholder={t('terms.datePlaceholder')}
        icon="calendar"
        keyboardType="number-pad"
        mask={maskDate}
      />
      <FormTextField control={control} name="terms.guarantees" label={t('terms.guarantees')} multiline />
      <FormTextField control={control} name="terms.conditions" label={t('terms.conditions')} multiline />
    </>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    row: { flexDirection: 'row', gap: spacing.md },
    column: { flex: 1 },
  });
