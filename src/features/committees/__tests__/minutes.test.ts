import { createSignedInStore } from '../../../../tests/support/createSignedInStore';
import { FAKE_SERVER_URL } from '../../../../tests/support/FakeServer';
import { buildCommittee, SECRETARY, VOTER } from '../../../../tests/support/records';
import type { CommitteeRecord } from '../../../shared/api';
import {
  connectivityChanged,
  flushDrafts,
  loadStore,
  selectEntries,
  selectHasUnsentWork,
} from '../../../store';
import { discardEntry, syncRecords } from '../../../sync';
import {
  discardUnsentMinutes,
  editMinutes,
  flushMinutes,
  MAX_MINUTES_LENGTH,
  mergeMinutes,
  queueMinutes,
  resolveMinutesConflict,
  selectUnsentMinutes,
} from '../model/minutes';

const MEETING = buildCommittee({ status: 'in_session', minutes: 'Opened.' });
const CHANGED_MEETING = { ...MEETING, version: 2, minutes: 'Theirs' };
const ROUTE = `PATCH /committees/${MEETING.id}`;

async function createMeetingStore() {
  const { store, server, services } = await createSignedInStore({
    user: SECRETARY,
    records: { committees: [MEETING] },
  });
  server.setResponse(ROUTE, { ...MEETING, version: 3 });

  async function receiveMeeting(committee: CommitteeRecord): Promise<void> {
    server.publishChanges({ committees: [committee] });
    await store.dispatch(syncRecords());
  }

  async function sendDraft(): Promise<void> {
    await store.dispatch(queueMinutes(MEETING.id));
    await store.dispatch(syncRecords());
  }

  const typeText = (text: string) => store.dispatch(editMinutes(MEETING, text));
  return { store, server, services, typeText, receiveMeeting, sendDraft };
}

async function createConflictedStore() {
  const context = await createMeetingStore();
  context.server.setError(ROUTE, 409, { code: 'version_conflict', currentRecord: CHANGED_MEETING });
  context.typeText('Mine');
  await context.sendDraft();
  context.server.setResponse(ROUTE, { ...MEETING, version: 3 });
  return context;
}

describe('typed minutes', () => {
  it('survive a restart before they are queued', async () => {
    const { store, services, typeText } = await createMeetingStore();
    typeText('Mine');
    await store.dispatch(flushDrafts());

    const restartedStore = await loadStore(services, FAKE_SERVER_URL);

    expect(selectUnsentMinutes(restartedStore.getState(), MEETING.id)).toBe('Mine');
  });

  it('wait in the outbox while offline', async () => {
    const { store, typeText, sendDraft } = await createMeetingStore();
    store.dispatch(connectivityChanged(false));
    typeText('Mine');

    await sendDraft();

    expect(selectEntries(store.getState())).toMatchObject([{ payload: { minutes: 'Mine' }, attempts: 0 }]);
  });

  it('keep a keystroke made while the previous text is being queued', async () => {
    const { store, typeText, sendDraft } = await createMeetingStore();
    typeText('Min');

    const sendPromise = sendDraft();
    typeText('Mine');
    await sendPromise;

    expect(selectUnsentMinutes(store.getState(), MEETING.id)).toBe('Mine');
  });

  it('take the new version after a change of attendance', async () => {
    const { server, typeText, receiveMeeting, sendDraft } = await createMeetingStore();
    typeText('Mine');
    await receiveMeeting({ ...MEETING, version: 2, attendeeIds: [VOTER.id] });

    await sendDraft();

    expect(server.listRequestBodies(ROUTE)).toEqual([{ version: 2, minutes: 'Mine' }]);
  });

  it("keep the old version after another secretary's text arrives", async () => {
    const { server, typeText, receiveMeeting, sendDraft } = await createMeetingStore();
    typeText('Mine');
    await receiveMeeting(CHANGED_MEETING);

    await sendDraft();

    expect(server.listRequestBodies(ROUTE)).toEqual([{ version: 1, minutes: 'Mine' }]);
  });

  it('are not sent while they exceed the maximum length', async () => {
    const { server, typeText, sendDraft } = await createMeetingStore();
    typeText('x'.repeat(MAX_MINUTES_LENGTH + 1));

    await sendDraft();

    expect(server.listRequestBodies(ROUTE)).toEqual([]);
  });
});

describe('a conflict', () => {
  it('makes flushMinutes reject', async () => {
    const { store } = await createConflictedStore();

    await expect(store.dispatch(flushMinutes(MEETING.id))).rejects.toMatchObject({
      code: 'minutes_not_stored',
    });
  });

  it('is resolved against the reviewed version, even if a newer text has arrived', async () => {
    const { store, server, receiveMeeting } = await createConflictedStore();
    await receiveMeeting({ ...MEETING, version: 3, minutes: 'Theirs, extended' });

    await store.dispatch(resolveMinutesConflict(CHANGED_MEETING, 'Both'));
    await store.dispatch(syncRecords());

    expect(server.listRequestBodies(ROUTE).at(-1)).toEqual({ version: 2, minutes: 'Both' });
  });

  it('keeps the old version for text typed after it, even if its entry is discarded', async () => {
    const { store, server, sendDraft } = await createConflictedStore();
    store.dispatch(editMinutes(CHANGED_MEETING, 'Mine, extended'));
    await Promise.all(selectEntries(store.getState()).map(({ id }) => store.dispatch(discardEntry(id))));

    await sendDraft();

    expect(server.listRequestBodies(ROUTE).at(-1)).toEqual({ version: 1, minutes: 'Mine, extended' });
  });

  it("leaves no unsent work once the user's text is discarded", async () => {
    const { store, typeText } = await createConflictedStore();
    typeText('Mine, extended');

    await store.dispatch(discardUnsentMinutes(MEETING.id));

    expect(selectHasUnsentWork(store.getState())).toBe(false);
  });
});

test.each([
  ['Opened.\nTheirs', 'Opened.\nMine', 'Opened.\nTheirs\n\nMine'],
  ['Opened.\nTheirs', 'Opened.', 'Opened.\nTheirs'],
  ['Item 1\nApproved', 'Item 2\nApproved', 'Item 1\nApproved\n\nItem 2\nApproved'],
  ['', 'Mine', 'Mine'],
])('mergeMinutes(%j, %j) returns %j', (savedText, ownText, expected) => {
  expect(mergeMinutes(savedText, ownText)).toBe(expected);
});
