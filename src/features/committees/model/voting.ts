import { createSelector } from '@reduxjs/toolkit';
import type {
  AgendaItemRecord,
  CommitteeRecord,
  Decision,
  Tally,
  UserRecord,
  VoteChoice,
  VoteCreate,
  VoteRecord,
} from '../../../shared/api';
import type { Tone } from '../../../shared/theme';
import { selectCommitteesById, selectCurrentUser, selectUsersById, type RootState } from '../../../store';

export const VOTE_CHOICES: readonly VoteChoice[] = ['approve', 'reject', 'abstain'];

export const VOTE_TONES: Record<VoteChoice, Tone> = {
  approve: 'positive',
  reject: 'negative',
  abstain: 'neutral',
};

/** `closed` shows the vote buttons disabled. Every other restriction hides them. */
type VoteRestriction =
  'noVotingRights' | 'closed' | 'withdrawn' | 'didNotAttend' | 'notStarted' | 'decided' | 'notAttending';

/** Returns null when `user` may vote on `item` now. */
export function getVoteRestriction(
  user: UserRecord,
  committee: CommitteeRecord,
  item: AgendaItemRecord,
): VoteRestriction | null {
  const isAttending = committee.attendeeIds.includes(user.id);
  if (!user.canVote) return 'noVotingRights';
  if (committee.status === 'closed' && isAttending) return 'closed';
  if (item.status === 'withdrawn') return 'withdrawn';
  if (committee.status === 'closed') return 'didNotAttend';
  if (committee.status === 'scheduled') return 'notStarted';
  if (item.status === 'decided') return 'decided';
  return isAttending ? null : 'notAttending';
}

export function listPermittedChoices(hasConflictOfInterest: boolean): readonly VoteChoice[] {
  return hasConflictOfInterest ? ['abstain'] : VOTE_CHOICES;
}

/** Returns how `vote` differs from `recordedVote`, or null if only the comment can differ. */
export function findVoteChange(
  recordedVote: VoteRecord | undefined,
  vote: VoteCreate,
): VoteChoice | 'declareConflict' | 'clearConflict' | null {
  if (vote.conflictOfInterest && !recordedVote?.conflictOfInterest) return 'declareConflict';
  if (!vote.conflictOfInterest && recordedVote?.conflictOfInterest) return 'clearConflict';
  return vote.choice === recordedVote?.choice ? null : vote.choice;
}

/** The item's status, with `decided` replaced by the decision. */
export function getItemStatus(item: AgendaItemRecord): Decision | 'open' | 'withdrawn' {
  return item.status === 'withdrawn' ? 'withdrawn' : (item.decision ?? 'open');
}

export function countVotes({ approve, reject, abstain }: Tally): number {
  return approve + reject + abstain;
}

export function selectOwnVote(state: RootState, item: AgendaItemRecord): VoteRecord | undefined {
  const { id } = selectCurrentUser(state);
  return item.votes?.find((vote) => vote.userId === id);
}

const selectAttendingVoters = createSelector(
  [
    (state: RootState, item: AgendaItemRecord) =>
      selectCommitteesById(state).get(item.committeeId)?.attendeeIds,
    selectUsersById,
  ],
  (attendeeIds = [], usersById) =>
    attendeeIds.flatMap((id) => usersById.get(id) ?? []).filter((user) => user.canVote && user.isActive),
);

/** The attending voters without a vote on `item`. Empty unless it is open and its `votes` are readable. */
export const selectAwaitedVoters = createSelector(
  [selectAttendingVoters, (_state: RootState, item: AgendaItemRecord) => item],
  (voters, { status, votes }) =>
    status === 'open' && votes ? voters.filter(({ id }) => !votes.some((vote) => vote.userId === id)) : [],
);

/** The votes cast plus those awaited. A vote still counts after its author loses voting rights. */
export function selectExpectedVoteCount(state: RootState, item: AgendaItemRecord): number {
  const voteCount = countVotes(item.tally);
  if (item.status !== 'open') {
    // `item.quorum` dates from the decision, so later attendance and voting rights do not change the count.
    return Math.max(voteCount, item.quorum?.presentCount ?? 0);
  }
  return item.votes
    ? voteCount + selectAwaitedVoters(state, item).length
    : Math.max(voteCount, selectAttendingVoters(state, item).length);
}
