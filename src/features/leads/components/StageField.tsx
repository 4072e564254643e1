import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormChipGroup } from '../../../shared/ui';
import { selectCurrentUser, useAppSelector } from '../../../store';
import type { LeadForm } from '../hooks/useLeadForm';
import { findStageRestriction, listSelectableStages } from '../model/permissions';

export function StageField({ control, lead }: Pick<LeadForm, 'control' | 'lead'>): ReactNode {
  const { t } = useTranslation('leads');
  const user = useAppSelector(selectCurrentUser);
  const restriction = lead && findStageRestriction(user, lead);

  return (
    <FormChipGroup
      control={control}
      name="stage"
      label={t('fields.stage')}
      options={listSelectableStages(user, lead).map((stage) => ({
        value: stage,
        label: t(`stages.${stage}`),
      }))}
      hint={restriction && t(`form.restrictions.${restriction}`)}
      isDisabled={lead?.isLocked}
    />
  );
}
