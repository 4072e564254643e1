import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { useDeviceServices } from '../../device';
import { formatLongDate, formatTime } from '../../lib';
import { useThemedStyles, type Theme } from '../../theme';
import { AppText } from '../primitives/AppText';
import { Icon } from '../primitives/Icon';
import { Touchable } from '../primitives/Touchable';
import { FieldFrame, getFieldBoxStyle, type FieldProps } from './FieldFrame';

export interface DateTimeFieldProps extends FieldProps {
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
  const styles = useThemedStyles(createStyles);
  // The picker is open while this is set.
  const [initialPickerValue, setInitialPickerValue] = useState<Date | null>(null);
  const valueText = value ? `${formatLongDate(value)} · ${formatTime(value)}` : t('dates.choose');

  const openPicker = (): void => {
    Keyboard.dismiss();
    setInitialPickerValue(value ?? new Date());
  };

  const confirmValue = (pickedValue: Date): void => {
    setInitialPickerValue(null);
    onChange(pickedValue);
  };

  return (
    <FieldFrame {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}: ${valueText}`}
        onPress={openPicker}
        style={[styles.box, !!fieldProps.error && styles.invalid]}
      >
        <Icon name="calendar" size={18} tone="brand" />
        <AppText tone={value ? 'default' : 'muted'} style={styles.value}>
          {valueText}
        </AppText>
        <Icon name="chevron-down" size={18} tone="muted" />
      </Touchable>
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
    </FieldFrame>
  );
}

const createStyles = (theme: Theme) =>
  StyleSheet.create({
    box: { ...getFieldBoxStyle(theme), gap: theme.spacing.md, padding: theme.spacing.md },
    invalid: { borderColor: theme.tones.negative.color },
    value: { flex: 1 },
  });
