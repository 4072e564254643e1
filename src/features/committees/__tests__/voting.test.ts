import { createSignedInStore } from '../../../../tests/support/createSignedInStore';
import {
  buildAgendaItem,
  buildCommittee,
  buildLead,
  buildUser,
  buildVote,
  SECRETARY,
  VOTER,
} from '../../../../tests/support/records';
import {
  findVoteChange,
  getVoteRestriction,
  selectAwaitedVoters,
  selectExpectedVoteCount,
} from '../model/voting';

const LEAD = buildLead();

describe('getVoteRestriction', () => {
  it.each([
    ['in_session', 'open', true, null],
    ['in_session', 'open', false, 'notAttending'],
    ['in_session', 'decided', true, 'decided'],
    ['in_session', 'withdrawn', true, 'withdrawn'],
    ['scheduled', 'open', true, 'notStarted'],
    ['scheduled', 'open', false, 'notStarted'],
    ['closed', 'decided', true, 'closed'],
    ['closed', 'withdrawn', true, 'closed'],
    ['closed', 'decided', false, 'didNotAttend'],
  ] as const)(
    'with meeting %s, item %s and attendance %s returns %s',
    (meetingStatus, itemStatus, isAttending, expectedRestriction) => {
      const committee = buildCommittee({ status: meetingStatus, attendeeIds: isAttending ? [VOTER.id] : [] });
      const item = buildAgendaItem(committee, LEAD, { status: itemStatus });

      expect(getVoteRestriction(VOTER, committee, item)).toBe(expectedRestriction);
    },
  );

  it.each(['scheduled', 'in_session', 'closed'] as const)(
    'restricts an attendee without canVote in a %s meeting',
    (status) => {
      const committee = buildCommittee({ status, attendeeIds: [SECRETARY.id] });

      expect(getVoteRestriction(SECRETARY, committee, buildAgendaItem(committee, LEAD))).toBe(
        'noVotingRights',
      );
    },
  );
});

test.each([
  [undefined, 'approve', false, 'approve'],
  [{ choice: 'approve' }, 'reject', false, 'reject'],
  [{ choice: 'approve' }, 'approve', false, null],
  [{ choice: 'approve' }, 'abstain', true, 'declareConflict'],
  [{ choice: 'abstain', conflictOfInterest: true }, 'abstain', false, 'clearConflict'],
  [{ choice: 'abstain', conflictOfInterest: true }, 'abstain', true, null],
] as const)(
  'the change from %j to %s with conflictOfInterest=%s is %s',
  (recordedFields, choice, conflictOfInterest, expectedChange) => {
    const recordedVote = recordedFields && buildVote(recordedFields);

    expect(findVoteChange(recordedVote, { choice, conflictOfInterest })).toBe(expectedChange);
  },
);

describe('the voters of an item', () => {
  const awaitedVoter = buildUser({ canVote: true });
  const absentVoter = buildUser({ canVote: true });
  const inactiveVoter = buildUser({ canVote: true, isActive: false });
  const committee = buildCommittee({
    attendeeIds: [VOTER.id, awaitedVoter.id, inactiveVoter.id, SECRETARY.id],
  });
  const item = buildAgendaItem(committee, LEAD, {
    tally: { approve: 1, reject: 0, abstain: 0 },
    votes: [buildVote()],
  });

  async function createState() {
    const users = [VOTER, awaitedVoter, absentVoter, inactiveVoter, SECRETARY];
    const { store } = await createSignedInStore({ records: { users, committees: [committee] } });
    return store.getState();
  }

  it('awaits only the active attending voters without a vote', async () => {
    expect(selectAwaitedVoters(await createState(), item)).toMatchObject([{ id: awaitedVoter.id }]);
  });

  it('names nobody when the named votes are withheld', async () => {
    expect(selectAwaitedVoters(await createState(), { ...item, votes: null })).toEqual([]);
  });

  it('counts the attending voters when the named votes are withheld', async () => {
    expect(selectExpectedVoteCount(await createState(), { ...item, votes: null })).toBe(2);
  });

  it('awaits nobody once the item is decided', async () => {
    expect(selectAwaitedVoters(await createState(), { ...item, status: 'decided' })).toEqual([]);
  });

  it('does not count a voter who arrived after the decision', async () => {
    const quorum = { presentCount: 1, requiredCount: 1, isMet: true };

    expect(selectExpectedVoteCount(await createState(), { ...item, status: 'decided', quorum })).toBe(1);
  });

  it('counts the vote of a member who has since been deactivated', async () => {
    const votes = [buildVote({ userId: inactiveVoter.id })];

    expect(selectExpectedVoteCount(await createState(), { ...item, votes })).toBe(3);
  });
});
