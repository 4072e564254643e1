import type { ReactNode } from 'react';
import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChipGroup, TextField } from '../../../shared/ui';

const COMMON_REASONS = ['rate', 'competitor', 'guarantees', 'withdrawal', 'noResponse'] as const;

interface LostReasonFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  /** Disables the field and is shown as its hint. */
  disabledReason?: string;
}

export function LostReasonField<Values extends FieldValues, Output>({
  control,
  name,
  disabledReason,
}: LostReasonFieldProps<Values, Output>): ReactNode {
  const { t } = useTranslation('leads');
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const commonReasons = COMMON_REASONS.map((reason) => t(`lostReason.common.${reason}`));
  // A chip replaces the whole text, so the chips are hidden once the user has typed their own.
  const showsCommonReasons = !disabledReason && (value === '' || commonReasons.includes(value));

  return (
    <>
      <TextField
        ref={ref}
        label={t('fields.lostReason')}
        value={value}
        error={fieldState.error?.message}
        hint={disabledReason}
        isDisabled={!!disabledReason}
        multiline
        onChangeText={onChange}
        onBlur={onBlur}
      />
      {showsCommonReasons && (
        <ChipGroup
          label={t('lostReason.commonLabel')}
          options={commonReasons.map((reason) => ({ value: reason, label: reason }))}
          value={value}
          onChange={onChange}
        />
      )}
    </>
  );
}
