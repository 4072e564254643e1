import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatRelativeDay, formatTime, useNow } from '../../../../shared/lib';
import { useStackNavigation } from '../../../../shared/navigation';
import { EmptyView, GroupedList } from '../../../../shared/ui';
import { useAppSelector } from '../../../../store';
import { FirstSyncGate, useForceSync } from '../../../../sync';
import { isMeetingOverdue, selectMeetingsByStatus } from '../../model/meetings';
import { selectIsSecretary } from '../../model/permissions';
import { MeetingSummaryCard } from '../meeting/MeetingSummaryCard';
import { MeetingRow } from './MeetingRow';

export function UpcomingMeetings({ onSchedule }: { onSchedule(): void }): ReactNode {
  const { t } = useTranslation('committees');
  const navigation = useStackNavigation();
  const forceSync = useForceSync();
  const now = useNow();
  const isSecretary = useAppSelector(selectIsSecretary);
  const { inSession, scheduled } = useAppSelector(selectMeetingsByStatus);
  const sections = useMemo(
    () => [
      {
        key: 'overdue',
        title: t('sections.overdue'),
        items: scheduled.filter((committee) => isMeetingOverdue(committee, now)),
      },
      {
        key: 'scheduled',
        title: t('sections.scheduled'),
        items: scheduled.filter((committee) => !isMeetingOverdue(committee, now)),
      },
    ],
    [now, scheduled, t],
  );

  const sessionCards = inSession.map((committee) => (
    <MeetingSummaryCard
      key={committee.id}
      committee={committee}
      label={`${formatRelativeDay(committee.scheduledAt, now)} · ${formatTime(committee.scheduledAt)}`}
      onPress={() => navigation.navigate('Meeting', { committeeId: committee.id })}
    />
  ));

  return (
    <GroupedList
      sections={sections}
      getItemKey={(committee) => committee.id}
      renderItem={(committee) => <MeetingRow committee={committee} />}
      onRefresh={forceSync}
      header={sessionCards.length > 0 && sessionCards}
      empty={
        <FirstSyncGate>
          <EmptyView
            icon="calendar"
            title={t('empty.upcomingTitle')}
            message={t(isSecretary ? 'empty.secretaryMessage' : 'empty.upcomingMessage')}
            action={
              isSecretary ? { label: t('empty.newMeeting'), icon: 'plus', onPress: onSchedule } : undefined
            }
          />
        </FirstSyncGate>
      }
    />
  );
}
