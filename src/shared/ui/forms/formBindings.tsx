import type { ReactNode } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { AmountField, type AmountFieldProps } from './AmountField';
import { ChipGroup, type ChipGroupProps } from './ChipGroup';
import { TextField, type TextFieldProps } from './TextField';
import { SwitchRow, type ToggleRowProps } from './ToggleRows';

/** `Props` of a field, with `control` and `name` instead of those that react-hook-form supplies. */
type BoundProps<Props, Values extends FieldValues, Output> = Omit<
  Props,
  'ref' | 'value' | 'error' | 'onChange' | 'onChangeText' | 'onBlur'
> & {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
};

interface MaskedTextFieldProps extends TextFieldProps {
  /** Formats each edit before the form stores it. */
  mask?(text: string, previousText: string): string;
}

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  mask,
  ...fieldProps
}: BoundProps<MaskedTextFieldProps, Values, Output>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const currentText = value ?? '';
  return (
    <TextField
      {...fieldProps}
      ref={ref}
      value={currentText}
      error={fieldState.error?.message}
      onChangeText={(text) => onChange(mask ? mask(text, currentText) : text)}
      onBlur={onBlur}
    />
  );
}

export function FormAmountField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: BoundProps<AmountFieldProps, Values, Output>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <AmountField
      {...fieldProps}
      ref={ref}
      value={value ?? null}
      error={fieldState.error?.message}
      onChange={onChange}
      onBlur={onBlur}
    />
  );
}

export function FormChipGroup<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: BoundProps<ChipGroupProps<unknown>, Values, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <ChipGroup
      {...fieldProps}
      value={field.value}
      error={fieldState.error?.message}
      onChange={field.onChange}
    />
  );
}

export function FormSwitchRow<Values extends FieldValues, Output>({
  control,
  name,
  ...rowProps
}: BoundProps<ToggleRowProps, Values, Output>): ReactNode {
  const { field } = useController({ control, name });
  return <SwitchRow {...rowProps} value={field.value} onChange={field.onChange} />;
}
