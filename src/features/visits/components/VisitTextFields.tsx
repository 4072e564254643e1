import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../../shared/ui';
import type { VisitText } from '../model/schemas';

// The report and its correction share these fields, which require a `FormProvider`.

export function ObservationFields(): ReactNode {
  const { t } = useTranslation('visits');
  const { control } = useFormContext<VisitText>();
  return (
    <>
      <FormTextField
        control={control}
        name="address"
        label={t('fields.address')}
        placeholder={t('placeholders.address')}
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="purpose"
        label={t('fields.purpose')}
        placeholder={t('placeholders.purpose')}
      />
      <FormTextField
        control={control}
        name="findings"
        label={t('fields.findings')}
        placeholder={t('placeholders.findings')}
        multiline
      />
    </>
  );
}

export function NextStepsField(): ReactNode {
  const { t } = useTranslation('visits');
  const { control } = useFormContext<VisitText>();
  return (
    <FormTextField
      control={control}
      name="nextSteps"
      label={t('fields.nextSteps')}
      placeholder={t('placeholders.nextSteps')}
      multiline
    />
  );
}
