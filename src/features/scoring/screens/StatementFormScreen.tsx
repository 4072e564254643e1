import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../shared/navigation';
import {
  ActionFooter,
  Button,
  Card,
  FormBody,
  FormTextField,
  Notice,
  Screen,
  SectionTitle,
  TopBar,
} from '../../../shared/ui';
import { selectLeadsById, useAppSelector } from '../../../store';
import { EquitySummary } from '../components/EquitySummary';
import { FigureFields } from '../components/FigureFields';
import { StatementAttribution } from '../components/StatementAttribution';
import { useStatementForm } from '../hooks/useStatementForm';
import { BALANCE_SHEET_FIGURES, INCOME_STATEMENT_FIGURES } from '../model/statementForm';

export function StatementFormScreen({ route: { params } }: ScreenProps<'StatementForm'>): ReactNode {
  const { t } = useTranslation('scoring', { keyPrefix: 'form' });
  const lead = useAppSelector((state) => selectLeadsById(state).get(params.leadId));
  const companyName = lead?.companyName ?? '';
  const { control, originalStatement, isSaving, submitForm } = useStatementForm(params, companyName);
  const savedFigures = params.entryId ? originalStatement : undefined;

  return (
    <Screen
      topBar={<TopBar variant="close" title={t('title')} subtitle={companyName} />}
      footer={
        <ActionFooter hint={lead ? undefined : t('leadMissing')}>
          <Button label={t('save')} isLoading={isSaving} isDisabled={!lead} onPress={submitForm} />
        </ActionFooter>
      }
    >
      <FormBody>
        {savedFigures && <Notice tone="warning" message={t('review')} />}
        <Card>
          <FormTextField
            control={control}
            name="fiscalYear"
            label={t('fiscalYear')}
            keyboardType="number-pad"
            isDisabled={!!originalStatement}
          />
          {originalStatement && <StatementAttribution statement={originalStatement} />}
          <Notice message={t('unitHint')} />
        </Card>
        <SectionTitle title={t('incomeStatement')} />
        <Card>
          <FigureFields control={control} names={INCOME_STATEMENT_FIGURES} savedFigures={savedFigures} />
        </Card>
        <SectionTitle title={t('balanceSheet')} />
        <Card>
          <FigureFields control={control} names={BALANCE_SHEET_FIGURES} savedFigures={savedFigures} />
          <EquitySummary control={control} />
        </Card>
      </FormBody>
    </Screen>
  );
}
