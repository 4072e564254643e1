import moment from 'moment';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../../../shared/lib';
import { BottomSheet, DateTimeField, showToast } from '../../../../shared/ui';
import { useSubmission } from '../../hooks/useSubmission';
import { SubmitFooter } from '../SubmitFooter';

interface MeetingDateSheetProps {
  action: 'schedule' | 'reschedule';
  initialDate: Date;
  isVisible: boolean;
  saveDate(date: Date): Promise<unknown>;
  onClose(): void;
}

export function MeetingDateSheet({
  action,
  initialDate,
  isVisible,
  saveDate,
  onClose,
}: MeetingDateSheetProps): ReactNode {
  const { t } = useTranslation('committees');
  const now = useNow();
  const [selectedDate, setSelectedDate] = useState<Date | null>(null);
  const { isPending, errorMessage, submitRequest, clearError } = useSubmission();
  const date = selectedDate ?? initialDate;

  const submitDate = () =>
    submitRequest(async () => {
      await saveDate(date);
      showToast({ message: t(`${action}.done`) });
      onClose();
    });

  function resetSheet(): void {
    setSelectedDate(null);
    clearError();
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t(`${action}.title`)}
      onClose={onClose}
      onDismiss={resetSheet}
      footer={
        <SubmitFooter
          label={t(`${action}.submit`)}
          isPending={isPending}
          errorMessage={errorMessage}
          onPress={submitDate}
        />
      }
    >
      <DateTimeField
        label={t('schedule.dateTime')}
        hint={t(`${action}.hint`)}
        value={date}
        minimumDate={moment(now).startOf('day').toDate()}
        onChange={setSelectedDate}
      />
    </BottomSheet>
  );
}
