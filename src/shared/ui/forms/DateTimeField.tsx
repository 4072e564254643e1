import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDeviceServices } from '../../device';
import { formatLongDate, formatTime } from '../../lib';
import type { FieldProps } from './FieldFrame';
import { PickerField } from './PickerField';

interface DateTimeFieldProps extends FieldProps {
  value: Date | null;
  onChange(value: Date): void;
  minimumDate?: Date;
  maximumDate?: Date;
}

export function DateTimeField({
  value,
  onChange,
  minimumDate,
  maximumDate,
  ...fieldProps
}: DateTimeFieldProps): ReactNode {
  const { t } = useTranslation();
  const { DateTimePicker } = useDeviceServices();
  // The picker is open while this is set.
  const [initialPickerValue, setInitialPickerValue] = useState<Date | null>(null);

  const confirmValue = (pickedValue: Date): void => {
    setInitialPickerValue(null);
    onChange(pickedValue);
  };

  return (
    <View>
      <PickerField
        {...fieldProps}
        icon="calendar"
        valueText={value && `${formatLongDate(value)} · ${formatTime(value)}`}
        placeholder={t('dates.choose')}
        onPress={() => setInitialPickerValue(value ?? new Date())}
      />
      {initialPickerValue && (
        <DateTimePicker
          title={fieldProps.label}
          value={initialPickerValue}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onConfirm={confirmValue}
          onCancel={() => setInitialPickerValue(null)}
        />
      )}
    </View>
  );
}
