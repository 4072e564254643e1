import type { ComponentProps } from 'react';
import { useController } from 'react-hook-form';
import type { TextField } from '../../../shared/ui';
import { isPartialDocumentNumber, maskDocumentNumber } from '../model/documentNumber';
import { isPartialPhoneNumber, maskPhoneNumber } from '../model/phoneNumber';
import type { LeadFormControl } from './useLeadForm';

const MASKS = {
  documentNumber: { applyMask: maskDocumentNumber, isPartial: isPartialDocumentNumber },
  contactPhone: { applyMask: maskPhoneNumber, isPartial: isPartialPhoneNumber },
};

type MaskedFieldProps = Omit<ComponentProps<typeof TextField>, 'label'> & { value: string };

/** Binds a `TextField` to the masked field `name`. A partial value shows no error before a blur or a submit. */
export function useMaskedField(control: LeadFormControl, name: keyof typeof MASKS): MaskedFieldProps {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error, isTouched },
    formState: { isSubmitted },
  } = useController({ control, name });
  const { applyMask, isPartial } = MASKS[name];
  const showsError = isTouched || isSubmitted || !isPartial(value);

  return {
    ref,
    value,
    error: showsError ? error?.message : undefined,
    autoComplete: 'off',
    autoCorrect: false,
    onChangeText: (text) => onChange(applyMask(text, value)),
    onBlur,
  };
}
