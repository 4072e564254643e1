import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet, Button } from '../../ui';
import type { DateTimePickerProps } from '../contracts/system';
import { clampDate } from './clampDate';

interface DateTimeSheetProps extends DateTimePickerProps {
  renderInput(selection: Date, setSelection: (selection: Date) => void): ReactNode;
}

export function DateTimeSheet({
  title,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
  renderInput,
}: DateTimeSheetProps): ReactNode {
  const { t } = useTranslation();
  const [selection, setSelection] = useState(clampDate(value, minimumDate, maximumDate));
  const [status, setStatus] = useState<'open' | 'confirmed' | 'cancelled'>('open');

  // The callbacks may close a parent sheet, which iOS cannot do while this one is still presented.
  function reportResult(): void {
    if (status === 'confirmed') {
      onConfirm(clampDate(selection, minimumDate, maximumDate));
    } else {
      onCancel();
    }
  }

  return (
    <BottomSheet
      isVisible={status === 'open'}
      title={title}
      footer={<Button label={t('done')} onPress={() => setStatus('confirmed')} />}
      onClose={() => setStatus('cancelled')}
      onDismiss={reportResult}
    >
      {renderInput(selection, setSelection)}
    </BottomSheet>
  );
}
