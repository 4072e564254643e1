import { createSignedInStore } from '../../../../tests/support/createSignedInStore';
import {
  buildAgendaItem,
  buildCommittee,
  buildLead,
  buildVote,
  VOTER,
} from '../../../../tests/support/records';
import type { AgendaItemRecord, CommitteeRecord } from '../../../shared/api';
import { selectAgenda, selectItemsAwaitingVote } from '../model/agenda';
import { selectNextMeeting, suggestMeetingDate } from '../model/meetings';

const NOW = new Date('2027-01-08T15:00:00-03:00');

function buildMeetings(localTimes: string[]): CommitteeRecord[] {
  return localTimes.map((localTime) => buildCommittee({ scheduledAt: `${localTime}:00-03:00` }));
}

test('the next meeting is the earliest one scheduled for today or later', async () => {
  const committees = buildMeetings(['2027-01-15T10:00', '2027-01-07T23:00', '2027-01-08T09:00']);
  const { store } = await createSignedInStore({ records: { committees } });

  expect(selectNextMeeting(store.getState(), NOW)?.scheduledAt).toBe('2027-01-08T09:00:00-03:00');
});

test.each([
  [['2027-01-15T14:30', '2027-01-08T10:00'], '2027-01-22T14:30'],
  [['2026-11-02T14:30'], '2027-01-09T10:00'],
  [[], '2027-01-09T10:00'],
])('after meetings at %j the suggested date is %s', (localTimes, expected) => {
  expect(suggestMeetingDate(buildMeetings(localTimes), NOW)).toEqual(new Date(`${expected}:00-03:00`));
});

test.each([
  [null, 'Serra Azul S.A.'],
  [NOW.toISOString(), 'Metalúrgica Serra Azul'],
])('an item with frozenAt=%s shows a renamed lead as %s', async (frozenAt, expected) => {
  const committee = buildCommittee();
  const lead = buildLead();
  const records = {
    leads: [{ ...lead, companyName: 'Serra Azul S.A.' }],
    agendaItems: [buildAgendaItem(committee, lead, { frozenAt })],
  };
  const { store } = await createSignedInStore({ records });

  expect(selectAgenda(store.getState(), committee.id)).toMatchObject([{ companyName: expected }]);
});

test.each<[number, string, Partial<CommitteeRecord>, Partial<AgendaItemRecord>]>([
  [1, 'it is open and the user attends', {}, {}],
  [0, 'the user has voted', {}, { votes: [buildVote()] }],
  [0, 'it is decided', {}, { status: 'decided' }],
  [0, 'the user is absent', { attendeeIds: [] }, {}],
  [0, 'the meeting has not started', { status: 'scheduled' }, {}],
])('%i item awaits a vote when %s', async (expectedCount, _condition, committeeFields, itemFields) => {
  const committee = buildCommittee({ status: 'in_session', attendeeIds: [VOTER.id], ...committeeFields });
  const records = {
    committees: [committee],
    agendaItems: [buildAgendaItem(committee, buildLead(), itemFields)],
  };
  const { store } = await createSignedInStore({ user: VOTER, records });

  expect(selectItemsAwaitingVote(store.getState())).toHaveLength(expectedCount);
});
