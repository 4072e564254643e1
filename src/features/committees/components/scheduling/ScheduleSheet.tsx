import { useState, type ReactNode } from 'react';
import { useDeviceServices } from '../../../../shared/device';
import { useNow } from '../../../../shared/lib';
import { selectCommitteesById, useAppDispatch, useAppSelector } from '../../../../store';
import { suggestMeetingDate } from '../../model/meetings';
import { scheduleMeeting } from '../../model/meetingWrites';
import { MeetingDateSheet } from './MeetingDateSheet';

interface ScheduleSheetProps {
  isVisible: boolean;
  onClose(): void;
}

export function ScheduleSheet({ isVisible, onClose }: ScheduleSheetProps): ReactNode {
  const dispatch = useAppDispatch();
  const { crypto } = useDeviceServices();
  const now = useNow();
  const committeesById = useAppSelector(selectCommitteesById);
  // One id for each opening, so that retrying after a lost response cannot schedule two meetings.
  const [committeeId, setCommitteeId] = useState(() => crypto.generateUuid());

  function closeSheet(): void {
    setCommitteeId(crypto.generateUuid());
    onClose();
  }

  return (
    <MeetingDateSheet
      action="schedule"
      initialDate={suggestMeetingDate(committeesById.values(), now)}
      isVisible={isVisible}
      saveDate={(date) => dispatch(scheduleMeeting(committeeId, date))}
      onClose={closeSheet}
    />
  );
}
