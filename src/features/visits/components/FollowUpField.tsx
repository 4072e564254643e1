import type { ReactNode } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CheckboxRow, DateTimeField } from '../../../shared/ui';
import type { VisitDraft } from '../model/drafts';
import { getDefaultFollowUpAt } from '../model/followUp';

export function FollowUpField({ control }: { control: Control<VisitDraft> }): ReactNode {
  const { t } = useTranslation('visits');
  const { value, onChange } = useController({ control, name: 'followUpAt' }).field;
  const hasNextSteps = useWatch({ control, name: 'nextSteps' }).trim() !== '';
  const dueAt = hasNextSteps && value ? new Date(value) : null;

  return (
    <>
      <CheckboxRow
        label={t('followUp.create')}
        hint={t(hasNextSteps ? 'followUp.hint' : 'followUp.disabledHint')}
        value={dueAt !== null}
        isDisabled={!hasNextSteps}
        onChange={(isChecked) => onChange(isChecked ? getDefaultFollowUpAt(new Date()).toISOString() : null)}
      />
      {dueAt && (
        <DateTimeField
          label={t('followUp.dueAt')}
          value={dueAt}
          minimumDate={new Date()}
          onChange={(date) => onChange(date.toISOString())}
        />
      )}
    </>
  );
}
