import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStackNavigation } from '../../../shared/navigation';
import { Chip, Notice, TextField } from '../../../shared/ui';
import { useAppSelector } from '../../../store';
import type { LeadForm } from '../hooks/useLeadForm';
import { useMaskedField } from '../hooks/useMaskedField';
import { normalizeDocumentNumber } from '../model/documentNumber';
import { selectDuplicateLead } from '../model/selectors';

interface DocumentNumberFieldProps extends Pick<LeadForm, 'control' | 'leadId'> {
  /** Disables the field and is shown as its hint. */
  disabledReason?: string;
}

export function DocumentNumberField({
  control,
  leadId,
  disabledReason,
}: DocumentNumberFieldProps): ReactNode {
  const { t } = useTranslation('leads');
  const navigation = useStackNavigation();
  const fieldProps = useMaskedField(control, 'documentNumber');
  const [usesLetterKeyboard, setUsesLetterKeyboard] = useState(/[A-Z]/.test(fieldProps.value));
  const existingLead = useAppSelector((state) =>
    selectDuplicateLead(state, normalizeDocumentNumber(fieldProps.value), leadId),
  );

  return (
    <>
      <TextField
        {...fieldProps}
        label={t('fields.documentNumber')}
        placeholder="00.000.000/0000-00"
        keyboardType={usesLetterKeyboard ? 'default' : 'number-pad'}
        autoCapitalize={usesLetterKeyboard ? 'characters' : 'none'}
        hint={disabledReason}
        error={existingLead ? undefined : fieldProps.error}
        isInvalid={!!existingLead}
        isDisabled={!!disabledReason}
        accessory={
          <Chip
            role="checkbox"
            label={t('form.letterKeyboardKey')}
            aria-label={t('form.letterKeyboard')}
            isSelected={usesLetterKeyboard}
            onPress={() => setUsesLetterKeyboard(!usesLetterKeyboard)}
          />
        }
      />
      {existingLead && (
        <Notice
          tone="negative"
          message={t('validation.documentNumberDuplicate')}
          action={{
            label: t('form.openExistingLead', { name: existingLead.companyName }),
            onPress: () => navigation.push('LeadDetail', { leadId: existingLead.id }),
          }}
        />
      )}
    </>
  );
}
