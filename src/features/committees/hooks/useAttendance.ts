import { useMemo, useState } from 'react';
import type { CommitteeRecord } from '../../../shared/api';
import { SerialQueue } from '../../../shared/async/SerialQueue';
import { showErrorToast } from '../../../shared/ui';
import { useAppDispatch } from '../../../store';
import { applyAttendanceChange, saveAttendanceChange, type AttendanceChange } from '../model/attendance';

interface Attendance {
  /** Includes the changes that are still being sent. */
  attendeeIds: string[];
  changeAttendance(change: AttendanceChange): Promise<void>;
}

export function useAttendance(committee: CommitteeRecord): Attendance {
  const dispatch = useAppDispatch();
  // Each request replaces the whole list, so it must build on the response to the previous one.
  const [queue] = useState(() => new SerialQueue());
  const [pendingChanges, setPendingChanges] = useState<AttendanceChange[]>([]);
  const attendeeIds = useMemo(
    () => pendingChanges.reduce(applyAttendanceChange, committee.attendeeIds),
    [committee.attendeeIds, pendingChanges],
  );

  async function changeAttendance(change: AttendanceChange): Promise<void> {
    setPendingChanges((changes) => [...changes, change]);
    try {
      await queue.runTask(() => dispatch(saveAttendanceChange(committee.id, change)));
    } catch (error) {
      showErrorToast(error);
    } finally {
      setPendingChanges((changes) => changes.filter((pendingChange) => pendingChange !== change));
    }
  }

  return { attendeeIds, changeAttendance };
}
