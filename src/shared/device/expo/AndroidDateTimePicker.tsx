import { DateTimePickerAndroid, type AndroidNativeProps } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import type { DateTimePickerProps } from '../contracts/system';
import { clampDate } from './clampDate';

/** Resolves with null when the dialog is dismissed or cannot open. */
function openDialog(options: AndroidNativeProps): Promise<Date | null> {
  return new Promise((resolve) => {
    DateTimePickerAndroid.open({
      ...options,
      onValueChange: (_event, date) => resolve(date),
      onDismiss: () => resolve(null),
      onError: () => resolve(null),
    });
  });
}

/** Android has no combined picker, so this opens a date dialog and then a time dialog. */
export function AndroidDateTimePicker({
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactNode {
  const pickDateTime = useEffectEvent(async () => {
    const date = await openDialog({ mode: 'date', value, minimumDate, maximumDate });
    return date && openDialog({ mode: 'time', value: date, is24Hour: true });
  });

  const reportSelection = useEffectEvent((selection: Date | null) => {
    if (selection) {
      // The time dialog does not support limits.
      onConfirm(clampDate(selection, minimumDate, maximumDate));
    } else {
      onCancel();
    }
  });

  useEffect(() => {
    let isMounted = true;
    void pickDateTime().then((selection) => isMounted && reportSelection(selection));
    return () => {
      isMounted = false;
      void Promise.allSettled([DateTimePickerAndroid.dismiss('date'), DateTimePickerAndroid.dismiss('time')]);
    };
  }, []);

  return null;
}
