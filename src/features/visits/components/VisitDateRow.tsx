import { useState, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useDeviceServices } from '../../../shared/device';
import { formatRelativeDateTime } from '../../../shared/lib';
import { ListItem } from '../../../shared/ui';
import type { VisitDraft } from '../model/drafts';

// The server refuses earlier timestamps.
const EARLIEST_VISIT_DATE = new Date(2000, 0, 2);

export function VisitDateRow({ control }: { control: Control<VisitDraft> }): ReactNode {
  const { t } = useTranslation('visits');
  const { DateTimePicker } = useDeviceServices();
  const { value, onChange } = useController({ control, name: 'visitedAt' }).field;
  // The picker is open while this is set.
  const [pickerDates, setPickerDates] = useState<{ value: Date; maximumDate: Date } | null>(null);

  const openPicker = (): void => {
    Keyboard.dismiss();
    setPickerDates({ value: new Date(value), maximumDate: new Date() });
  };

  const confirmDate = (visitedAt: Date): void => {
    setPickerDates(null);
    onChange(visitedAt.toISOString());
  };

  return (
    <>
      <ListItem
        icon="calendar"
        title={formatRelativeDateTime(value)}
        subtitle={t('fields.visitedAt')}
        hasChevron
        onPress={openPicker}
      />
      {pickerDates && (
        <DateTimePicker
          {...pickerDates}
          title={t('fields.visitedAt')}
          minimumDate={EARLIEST_VISIT_DATE}
          onConfirm={confirmDate}
          onCancel={() => setPickerDates(null)}
        />
      )}
    </>
  );
}
