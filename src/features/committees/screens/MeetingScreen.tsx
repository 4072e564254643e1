import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { CommitteeRecord } from '../../../shared/api';
import { formatDate, formatLongDate, formatRelativeDay, formatTime } from '../../../shared/lib';
import type { ScreenProps } from '../../../shared/navigation';
import {
  Badge,
  EmptyView,
  FormBody,
  MissingRecordScreen,
  Screen,
  ScrollBody,
  TopBar,
} from '../../../shared/ui';
import { selectCommitteesById, useAppSelector } from '../../../store';
import { useForceSync } from '../../../sync';
import { AgendaSection } from '../components/meeting/AgendaSection';
import { CloseMeetingSheet } from '../components/meeting/CloseMeetingSheet';
import { MeetingRecord } from '../components/meeting/MeetingRecord';
import { MeetingSummaryCard } from '../components/meeting/MeetingSummaryCard';
import { SessionFooter } from '../components/meeting/SessionFooter';
import { StartMeetingFooter } from '../components/meeting/StartMeetingFooter';
import { ScheduledMeetingActions } from '../components/scheduling/ScheduledMeetingActions';
import { selectIsSecretary } from '../model/permissions';

// Keeps the minutes editor stationary when a live update resizes a card above the viewport.
const SCROLL_ANCHOR = { minIndexForVisible: 0, autoscrollToTopThreshold: 0 };

interface MeetingProps {
  committee: CommitteeRecord;
}

export function MeetingScreen({ route }: ScreenProps<'Meeting'>): ReactNode {
  const { t } = useTranslation('meeting');
  const committee = useAppSelector((state) => selectCommitteesById(state).get(route.params.committeeId));

  if (!committee) {
    return <MissingRecordScreen title={t('title')} />;
  }
  if (committee.cancelledAt) {
    return (
      <Screen topBar={<TopBar title={t('title')} subtitle={formatSchedule(committee)} />}>
        <ScrollBody>
          <EmptyView
            icon="x-circle"
            tone="neutral"
            title={t('cancelled.title')}
            message={t('cancelled.message', { date: formatDate(committee.cancelledAt) })}
          />
        </ScrollBody>
      </Screen>
    );
  }
  return committee.status === 'scheduled' ? (
    <ScheduledMeeting committee={committee} />
  ) : (
    <StartedMeeting key={committee.id} committee={committee} />
  );
}

function ScheduledMeeting({ committee }: MeetingProps): ReactNode {
  const { t } = useTranslation('meeting');
  const forceSync = useForceSync();
  const isSecretary = useAppSelector(selectIsSecretary);
  return (
    <Screen
      topBar={<TopBar title={t('title')} subtitle={formatSchedule(committee)} />}
      footer={isSecretary && <StartMeetingFooter committee={committee} />}
    >
      <ScrollBody onRefresh={forceSync}>
        <MeetingSummaryCard committee={committee} />
        <AgendaSection committee={committee} />
        {isSecretary && <ScheduledMeetingActions committee={committee} />}
      </ScrollBody>
    </Screen>
  );
}

function StartedMeeting({ committee }: MeetingProps): ReactNode {
  const { t } = useTranslation(['meeting', 'committees']);
  const forceSync = useForceSync();
  const isEditable = useAppSelector(selectIsSecretary) && committee.status === 'in_session';
  const [isClosing, setIsClosing] = useState(false);

  function openCloseSheet(): void {
    Keyboard.dismiss();
    setIsClosing(true);
  }

  const topBar = isEditable ? (
    <TopBar
      title={t('recordTitle')}
      subtitle={`${formatRelativeDay(committee.scheduledAt)} · ${formatTime(committee.scheduledAt)}`}
      actions={<Badge tone="positive" icon="radio" label={t('committees:statuses.in_session')} />}
    />
  ) : (
    <TopBar title={t('title')} subtitle={formatSchedule(committee)} />
  );

  return (
    <Screen
      topBar={topBar}
      footer={isEditable && <SessionFooter committeeId={committee.id} onCloseMeeting={openCloseSheet} />}
    >
      {/* The key scrolls back to the top at the close, where the outcome and the PDF appear. */}
      <FormBody
        key={committee.status}
        tabIndex={0}
        maintainVisibleContentPosition={SCROLL_ANCHOR}
        onRefresh={forceSync}
      >
        <MeetingRecord committee={committee} isEditable={isEditable} />
      </FormBody>
      <CloseMeetingSheet
        committee={committee}
        isVisible={isClosing && isEditable}
        onClose={() => setIsClosing(false)}
      />
    </Screen>
  );
}

function formatSchedule({ scheduledAt }: CommitteeRecord): string {
  return `${formatLongDate(scheduledAt)} · ${formatTime(scheduledAt)}`;
}
