import moment from 'moment';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { CommitteeRecord } from '../../../../shared/api';
import { formatDate } from '../../../../shared/lib';
import { ActionFooter, Button } from '../../../../shared/ui';
import { selectCanSendRequests, useAppSelector } from '../../../../store';
import { useConfirmedWrite } from '../../hooks/useConfirmedWrite';
import { startMeeting } from '../../model/meetingWrites';

export function StartMeetingFooter({ committee }: { committee: CommitteeRecord }): ReactNode {
  const { t } = useTranslation('meeting', { keyPrefix: 'start' });
  const isOnline = useAppSelector(selectCanSendRequests);
  const { isPending, confirmWrite } = useConfirmedWrite();

  function confirmStart(): Promise<void> {
    const isEarly = moment().isBefore(committee.scheduledAt, 'day');
    const message = isEarly ? t('earlyMessage', { date: formatDate(committee.scheduledAt) }) : t('message');
    return confirmWrite({
      confirmation: { title: t('title'), message, confirmLabel: t('confirm') },
      thunk: startMeeting(committee.id),
    });
  }

  return (
    <ActionFooter hint={isOnline ? undefined : t('offline')}>
      <Button
        icon="play"
        label={t('action')}
        isLoading={isPending}
        isDisabled={!isOnline}
        onPress={confirmStart}
      />
    </ActionFooter>
  );
}
