import type { ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { AgendaItemRecord, Decision, DecisionInput, Quorum } from '../../../../shared/api';
import { FormChipGroup, FormTextField, Notice, type Choice } from '../../../../shared/ui';
import type { DecisionFormValues } from '../../model/decisionForm';
import { findJustificationCause } from '../../model/decisions';
import { TermsFields } from './TermsFields';

const DECISIONS: Decision[] = ['approved', 'rejected', 'postponed'];

interface DecisionFieldsProps {
  control: Control<DecisionFormValues, unknown, DecisionInput>;
  item: AgendaItemRecord;
  quorum: Quorum;
}

export function DecisionFields({ control, item, quorum }: DecisionFieldsProps): ReactNode {
  const { t } = useTranslation('meeting');
  const decision = useWatch({ control, name: 'decision' });
  const justificationCause = findJustificationCause(decision, item.tally, quorum);
  const options = DECISIONS.map((value): Choice<Decision> => ({
    value,
    label: t(`decision.choices.${value}`),
  }));

  return (
    <>
      <FormChipGroup control={control} name="decision" label={t('decision.outcome')} options={options} />
      {(decision === 'rejected' || decision === 'postponed') && (
        <FormTextField
          control={control}
          name="reason"
          label={t(`decision.reasonLabels.${decision}`)}
          hint={t('decision.reasonHint')}
          multiline
        />
      )}
      {justificationCause && (
        <>
          <Notice tone="warning" message={t(`decision.justificationCauses.${justificationCause}`)} />
          <FormTextField
            control={control}
            name="justification"
            label={t('decision.justification')}
            multiline
          />
        </>
      )}
      {decision === 'approved' && <TermsFields control={control} requestedAmount={item.requestedAmount} />}
    </>
  );
}
