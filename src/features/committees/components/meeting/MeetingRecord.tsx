import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { CommitteeRecord } from '../../../../shared/api';
import { formatDate, formatTime } from '../../../../shared/lib';
import { Notice } from '../../../../shared/ui';
import { useAppSelector } from '../../../../store';
import { selectMinutesRefusal } from '../../model/minutes';
import { selectCanReadDeliberations } from '../../model/permissions';
import { MinutesSection } from '../minutes/MinutesSection';
import { RecorderCard } from '../recording/RecorderCard';
import { RecorderNotice } from '../recording/RecorderNotice';
import { RecordingList } from '../recording/RecordingList';
import { AgendaSection } from './AgendaSection';
import { AttendanceCard } from './AttendanceCard';
import { FileList, MinutesPdfCard } from './MeetingFiles';
import { MeetingSummaryCard } from './MeetingSummaryCard';

interface MeetingRecordProps {
  committee: CommitteeRecord;
  isEditable: boolean;
}

/** The content of a meeting that is in session or was held. */
export function MeetingRecord({ committee, isEditable }: MeetingRecordProps): ReactNode {
  const { t } = useTranslation('meeting');
  const canReadDeliberations = useAppSelector(selectCanReadDeliberations);
  const { id, closedAt } = committee;
  const hasRefusedMinutes = useAppSelector((state) => selectMinutesRefusal(state, id) !== null);
  // Fixed at mount, because reordering the sections later would unmount the focused editor.
  const [showsMinutesFirst] = useState(hasRefusedMinutes);
  const minutesSection = <MinutesSection committee={committee} isEditable={isEditable} />;
  const attendanceCard = <AttendanceCard committee={committee} isEditable={isEditable} />;

  return (
    <>
      {isEditable ? (
        <RecorderCard committeeId={id} />
      ) : (
        <>
          <RecorderNotice committeeId={id} />
          <MeetingSummaryCard committee={committee} />
        </>
      )}
      {closedAt !== null && canReadDeliberations && <MinutesPdfCard committee={committee} />}
      {showsMinutesFirst && minutesSection}
      {isEditable && attendanceCard}
      <AgendaSection committee={committee} />
      {!isEditable && attendanceCard}
      {!showsMinutesFirst && minutesSection}
      {canReadDeliberations && (
        <>
          <RecordingList committeeId={id} />
          <FileList committeeId={id} />
        </>
      )}
      {closedAt !== null && (
        <Notice
          tone="neutral"
          icon="lock"
          message={t('closedNotice', { date: formatDate(closedAt), time: formatTime(closedAt) })}
        />
      )}
    </>
  );
}
