import { createSignedInStore } from '../../../../tests/support/createSignedInStore';
import {
  AGENT,
  buildCommittee,
  buildUser,
  ORGANIZATION,
  SECRETARY,
  VOTER,
} from '../../../../tests/support/records';
import { formatShortName, saveAttendanceChange, selectParticipants } from '../model/attendance';
import { selectQuorum } from '../model/quorum';

const VOTERS = [
  VOTER,
  ...['Denise Faria', 'Edu Matos', 'Rita Gomes'].map((name) => buildUser({ name, canVote: true })),
];
const FORMER_VOTER = buildUser({ name: 'Bruno Reis', canVote: true, isActive: false });
const users = [...VOTERS, FORMER_VOTER, SECRETARY, AGENT];

describe('selectQuorum', () => {
  it.each([
    { setting: null, presentCount: 2, requiredCount: 3, isMet: false },
    { setting: null, presentCount: 3, requiredCount: 3, isMet: true },
    { setting: 2, presentCount: 2, requiredCount: 2, isMet: true },
  ])('counts $presentCount active voters against the setting $setting', async ({ setting, ...expected }) => {
    const { store } = await createSignedInStore({
      records: { users, organizations: [{ ...ORGANIZATION, quorum: setting }] },
    });
    const attendees = [...VOTERS.slice(0, expected.presentCount), FORMER_VOTER, SECRETARY];

    const quorum = selectQuorum(
      store.getState(),
      buildCommittee({ attendeeIds: attendees.map(({ id }) => id) }),
    );

    expect(quorum).toEqual(expected);
  });

  it('keeps the quorum that a meeting closed with', async () => {
    const { store } = await createSignedInStore({ records: { users } });
    const quorum = { presentCount: 7, requiredCount: 5, isMet: true };

    expect(selectQuorum(store.getState(), buildCommittee({ status: 'closed', quorum }))).toEqual(quorum);
  });
});

test('participants are the active voters, followed by the other committee roles', async () => {
  const { store } = await createSignedInStore({ records: { users } });

  const participants = selectParticipants(store.getState(), buildCommittee());

  expect(participants.map(({ id }) => id)).toEqual([...VOTERS, SECRETARY].map(({ id }) => id));
});

test.each([
  ['Bruno', VOTERS],
  ['Bruno Lima', [VOTER, FORMER_VOTER]],
])('the shortest unambiguous name is %s', (expected, participants) => {
  expect(formatShortName(VOTER, participants)).toBe(expected);
});

test("an attendance change is applied to another secretary's newer list", async () => {
  const committee = buildCommittee({ status: 'in_session' });
  const { store, server } = await createSignedInStore({
    user: SECRETARY,
    records: { committees: [committee] },
  });
  const route = `PATCH /committees/${committee.id}`;
  const currentRecord = { ...committee, version: 2, attendeeIds: [SECRETARY.id] };
  server.setHandler(
    route,
    jest
      .fn()
      .mockReturnValueOnce({ status: 409, body: { code: 'version_conflict', message: '', currentRecord } })
      .mockReturnValueOnce({ status: 200, body: currentRecord }),
  );

  await store.dispatch(saveAttendanceChange(committee.id, { userId: VOTER.id, isPresent: true }));

  expect(server.listRequestBodies(route).at(-1)).toEqual({
    version: 2,
    attendeeIds: [SECRETARY.id, VOTER.id],
  });
});
