import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { CommitteeRecord } from '../../../../shared/api';
import { ListGroup, ListItem, IconCircle } from '../../../../shared/ui';
import { useAppDispatch, useAppSelector } from '../../../../store';
import { useConfirmedWrite } from '../../hooks/useConfirmedWrite';
import { selectAgendaSummary } from '../../model/agenda';
import { cancelMeeting, updateMeeting } from '../../model/meetingWrites';
import { MeetingDateSheet } from './MeetingDateSheet';

export function ScheduledMeetingActions({ committee }: { committee: CommitteeRecord }): ReactNode {
  const { t } = useTranslation(['meeting', 'committees']);
  const dispatch = useAppDispatch();
  const { confirmWrite } = useConfirmedWrite();
  const hasItems = useAppSelector((state) => selectAgendaSummary(state, committee.id).itemCount > 0);
  const [isRescheduling, setIsRescheduling] = useState(false);
  const openedVersion = useRef<number>(null);

  function openRescheduleSheet(): void {
    openedVersion.current = committee.version;
    setIsRescheduling(true);
  }

  // Only the first attempt sends `openedVersion`; a retry follows the conflict message and overwrites.
  function saveDate(date: Date): Promise<unknown> {
    const version = openedVersion.current ?? committee.version;
    openedVersion.current = null;
    return dispatch(updateMeeting(committee.id, { version, scheduledAt: date.toISOString() }));
  }

  const confirmCancellation = () =>
    confirmWrite({
      confirmation: {
        title: t('cancel.title'),
        message: t('cancel.message'),
        confirmLabel: t('cancel.action'),
        cancelLabel: t('cancel.keep'),
        isDestructive: true,
      },
      thunk: cancelMeeting(committee.id),
    });

  return (
    <>
      <ListGroup>
        <ListItem
          leading={<IconCircle size="small" icon="calendar" />}
          title={t('committees:reschedule.title')}
          hasChevron
          onPress={openRescheduleSheet}
        />
        <ListItem
          leading={<IconCircle size="small" icon="x" tone={hasItems ? 'neutral' : 'negative'} />}
          title={t('cancel.action')}
          titleTone="negative"
          disabledReason={hasItems ? t('cancel.hasOpenItems') : undefined}
          onPress={confirmCancellation}
        />
      </ListGroup>
      <MeetingDateSheet
        action="reschedule"
        initialDate={new Date(committee.scheduledAt)}
        isVisible={isRescheduling}
        saveDate={saveDate}
        onClose={() => setIsRescheduling(false)}
      />
    </>
  );
}
