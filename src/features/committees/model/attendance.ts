import { createSelector } from '@reduxjs/toolkit';
import { AppError, createLocalError, type CommitteeRecord, type UserRecord } from '../../../shared/api';
import { selectUsersById, type AppThunk, type RootState } from '../../../store';
import { selectConfirmedMeeting } from './meetings';
import { updateMeeting } from './meetingWrites';

export interface AttendanceChange {
  userId: string;
  isPresent: boolean;
}

/** Everyone who attends or is expected to, voters first. A closed meeting lists only its attendees. */
export const selectParticipants = createSelector(
  [selectUsersById, (_state: RootState, committee: CommitteeRecord) => committee],
  (usersById, { attendeeIds, status }) =>
    [...usersById.values()]
      .filter((user) => attendeeIds.includes(user.id) || (status !== 'closed' && isExpectedToAttend(user)))
      .sort(
        (first, second) =>
          Number(second.canVote) - Number(first.canVote) || first.name.localeCompare(second.name),
      ),
);

/** Returns the first name of `user`, or the full name if another of `participants` shares it. */
export function formatShortName(user: UserRecord, participants: UserRecord[]): string {
  const firstName = getFirstName(user);
  const isAmbiguous = participants.some((other) => other.id !== user.id && getFirstName(other) === firstName);
  return isAmbiguous ? user.name : firstName;
}

export function applyAttendanceChange(attendeeIds: string[], change: AttendanceChange): string[] {
  const otherIds = attendeeIds.filter((id) => id !== change.userId);
  return change.isPresent ? [...otherIds, change.userId] : otherIds;
}

/** After a `version_conflict`, applies `change` to the server's current `attendeeIds` and retries once. */
export function saveAttendanceChange(committeeId: string, change: AttendanceChange): AppThunk {
  return async (dispatch, getState) => {
    const sendChange = ({ version, attendeeIds }: CommitteeRecord) =>
      dispatch(
        updateMeeting(committeeId, { version, attendeeIds: applyAttendanceChange(attendeeIds, change) }),
      );

    const committee = selectConfirmedMeeting(getState(), committeeId);
    if (!committee) {
      throw createLocalError('not_found');
    }
    try {
      await sendChange(committee);
    } catch (error) {
      if (!(error instanceof AppError && error.code === 'version_conflict')) {
        throw error;
      }
      await sendChange(error.body.currentRecord as CommitteeRecord);
    }
  };
}

function isExpectedToAttend({ isActive, canVote, roles }: UserRecord): boolean {
  return isActive && (canVote || roles.includes('member') || roles.includes('secretary'));
}

function getFirstName(user: UserRecord): string {
  return user.name.replace(/\s.*/, '');
}
