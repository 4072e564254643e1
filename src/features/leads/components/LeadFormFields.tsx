import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card, FormAmountField, FormChipGroup, FormTextField, TextField } from '../../../shared/ui';
import { selectCurrentUser, useAppSelector } from '../../../store';
import type { LeadForm } from '../hooks/useLeadForm';
import { useMaskedField } from '../hooks/useMaskedField';
import { canEditField } from '../model/permissions';
import { PRODUCTS } from '../model/products';
import { DocumentNumberField } from './DocumentNumberField';
import { LostReasonField } from './LostReasonField';
import { StageField } from './StageField';

export function LeadFormFields({
  control,
  lead,
  leadId,
}: Pick<LeadForm, 'control' | 'lead' | 'leadId'>): ReactNode {
  const { t } = useTranslation('leads');
  const user = useAppSelector(selectCurrentUser);
  const stage = useWatch({ control, name: 'stage' });
  const lockHint = lead?.isLocked ? t('form.restrictions.leadLocked') : undefined;

  const getDisabledReason = (fieldName: 'documentNumber' | 'lostReason'): string | undefined =>
    !lead || canEditField(user, lead, fieldName)
      ? undefined
      : (lockHint ?? t(`form.restrictions.${fieldName}`));

  return (
    <>
      <Card>
        <FormTextField
          control={control}
          name="companyName"
          label={t('fields.companyName')}
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
        />
        <DocumentNumberField
          control={control}
          leadId={leadId}
          disabledReason={getDisabledReason('documentNumber')}
        />
      </Card>
      <Card>
        <FormAmountField
          control={control}
          name="requestedAmount"
          label={t('fields.requestedAmount')}
          hint={lockHint}
          isDisabled={lead?.isLocked}
        />
        <FormChipGroup
          control={control}
          name="product"
          label={t('fields.product')}
          options={PRODUCTS.map((product) => ({ value: product, label: t(`products.${product}`) }))}
          isDisabled={lead?.isLocked}
        />
        <StageField control={control} lead={lead} />
        {stage === 'lost' && (
          <LostReasonField
            control={control}
            name="lostReason"
            disabledReason={getDisabledReason('lostReason')}
          />
        )}
      </Card>
      <ContactFields control={control} />
    </>
  );
}

function ContactFields({ control }: Pick<LeadForm, 'control'>): ReactNode {
  const { t } = useTranslation('leads');
  const phoneFieldProps = useMaskedField(control, 'contactPhone');

  return (
    <Card>
      <FormTextField
        control={control}
        name="contactName"
        label={t('fields.contactName')}
        placeholder={t('form.optional')}
        autoCapitalize="words"
        autoComplete="off"
      />
      <TextField
        {...phoneFieldProps}
        label={t('fields.contactPhone')}
        placeholder={t('form.optional')}
        keyboardType="phone-pad"
      />
      <FormTextField
        control={control}
        name="notes"
        label={t('fields.notes')}
        placeholder={t('form.optional')}
        multiline
      />
    </Card>
  );
}
