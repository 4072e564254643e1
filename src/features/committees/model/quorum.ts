import { createSelector } from '@reduxjs/toolkit';
import type { CommitteeRecord, Quorum } from '../../../shared/api';
import { selectOrganization, selectUsersById, type RootState } from '../../../store';

/** Duplicates the server's rule, so that `attendeeIds` can include changes that are still in flight. */
const selectAttendanceQuorum = createSelector(
  [selectUsersById, selectOrganization, (_state: RootState, attendeeIds: string[]) => attendeeIds],
  (usersById, organization, attendeeIds): Quorum => {
    const voters = [...usersById.values()].filter((user) => user.isActive && user.canVote);
    const presentCount = voters.filter((voter) => attendeeIds.includes(voter.id)).length;
    const requiredCount = organization.quorum ?? Math.floor(voters.length / 2) + 1;
    return { presentCount, requiredCount, isMet: presentCount >= requiredCount };
  },
);

/** A closed meeting keeps the quorum that it had at the close. */
export function selectQuorum(state: RootState, committee: CommitteeRecord): Quorum {
  return committee.quorum ?? selectAttendanceQuorum(state, committee.attendeeIds);
}
