import { waitFor } from '@testing-library/react-native';
import { draftChanged, selectDraft, selectSyncState, type Change } from '../../src/store';
import { discardEntry, syncRecords } from '../../src/sync';
import {
  buildDeletion,
  buildLeadCreation,
  buildLeadUpdate,
  buildTaskCreation,
  buildVisitChanges,
} from '../support/changes';
import { FaultInjector } from './support/FaultInjector';
import { server } from './support/server';
import {
  createPhoneSession,
  fetchServerRecords,
  SimulatedPhone,
  type PhoneSession,
} from './support/SimulatedPhone';

let session: PhoneSession;
let faultInjector: FaultInjector;
let phone: SimulatedPhone;

beforeAll(async () => {
  session = await createPhoneSession(server, 'agent');
});

beforeEach(async () => {
  faultInjector = new FaultInjector();
  phone = await SimulatedPhone.signIn(session);
  phone.setOnline(false);
});

function getSeededLead() {
  return [...phone.state.records.collections.leads.values()][0];
}

async function saveVisit(photoCount: number, leadId = getSeededLead().id) {
  const changes = buildVisitChanges(leadId, phone.services.fileStore, photoCount);
  await phone.saveChanges(...changes);
  return changes[0].recordId;
}

/** Starts an upload that makes no progress until the returned function is called. */
async function startStalledUpload() {
  const { fileUploader } = phone.services;
  const sendRequest = fileUploader.sendRequest;
  let resumeUpload = () => {};
  const uploadResumed = new Promise<void>((resolve) => (resumeUpload = resolve));
  fileUploader.sendRequest = (request) => uploadResumed.then(() => sendRequest(request));
  phone.setOnline(true);
  await saveVisit(1);
  await waitFor(() => expect(fileUploader.requests).toHaveLength(1), { timeout: 30_000 });
  return resumeUpload;
}

test('a lead, its visit and its task created offline sync after a restart', async () => {
  const leadCreation = buildLeadCreation();
  const taskCreation = buildTaskCreation({ leadId: leadCreation.recordId });
  await phone.saveChanges(leadCreation);
  const visitId = await saveVisit(2, leadCreation.recordId);
  await phone.saveChanges(taskCreation);

  await phone.restartApp();
  await phone.syncAll();

  const { visits, tasks } = await fetchServerRecords(session);
  expect(visits.get(visitId)).toMatchObject({ leadId: leadCreation.recordId, syncState: 'synced' });
  expect(tasks.get(taskCreation.recordId)).toMatchObject({ leadId: leadCreation.recordId });
});

test('a retry after a lost response makes one record', async () => {
  await phone.saveChanges(buildTaskCreation({ title: 'Sent twice' }));
  faultInjector.queueFaults(['lostResponse'], /tasks/);

  await phone.syncAll();
  await phone.syncAll();

  const { tasks } = await fetchServerRecords(session);
  expect([...tasks.values()].filter((task) => task.title === 'Sent twice')).toHaveLength(1);
  expect(phone.state.outbox.entries).toEqual([]);
});

test('a retry after a lost response makes one file', async () => {
  const visitId = await saveVisit(1);
  faultInjector.queueFaults(['lostResponse'], /media/);

  await phone.syncAll();
  await phone.syncAll();

  const { mediaItems } = await fetchServerRecords(session);
  expect([...mediaItems.values()].filter((mediaItem) => mediaItem.parentId === visitId)).toHaveLength(1);
  expect(phone.state.outbox.entries).toEqual([]);
});

test('two offline edits to one lead both apply', async () => {
  const { id, version } = getSeededLead();
  await phone.saveChanges(buildLeadUpdate(id, { version, notes: 'First edit' }));
  await phone.saveChanges(buildLeadUpdate(id, { version, contactName: 'Second edit' }));

  await phone.syncAll();

  const { leads } = await fetchServerRecords(session);
  expect(leads.get(id)).toMatchObject({ notes: 'First edit', contactName: 'Second edit' });
});

test('five failures and a restart keep the visit and its photos', async () => {
  const visitId = await saveVisit(2);
  for (let attemptCount = 0; attemptCount < 5; attemptCount += 1) {
    faultInjector.queueFaults(['serverError'], /visits/);
    await phone.syncAll();
  }
  expect(selectSyncState(phone.state, visitId)).toBe('failed');

  await phone.restartApp();
  await phone.syncAll();

  const { visits } = await fetchServerRecords(session);
  expect(visits.get(visitId)).toMatchObject({ syncState: 'synced', mediaIds: { length: 2 } });
});

test('a visit saved during another upload syncs unaided', async () => {
  const resumeUpload = await startStalledUpload();

  const visitId = await saveVisit(1);
  resumeUpload();

  await waitFor(() => expect(selectSyncState(phone.state, visitId)).toBe('synced'), { timeout: 30_000 });
});

test('a stalled upload delays no task', async () => {
  const resumeUpload = await startStalledUpload();
  const taskCreation = buildTaskCreation();

  await phone.saveChanges(taskCreation);
  await phone.store.dispatch(syncRecords());

  expect(selectSyncState(phone.state, taskCreation.recordId)).toBe('synced');
  resumeUpload();
  await phone.syncAll();
});

test('an edit made after an interrupted upload arrives', async () => {
  const visitId = await saveVisit(1);
  faultInjector.queueFaults(['droppedRequest'], /media/);
  await phone.syncAll();
  const correction: Change = {
    op: 'updateVisit',
    recordId: visitId,
    title: '',
    payload: { version: 1, findings: 'Corrected' },
  };

  await phone.saveChanges(correction);
  await phone.syncAll();

  const { visits } = await fetchServerRecords(session);
  expect(visits.get(visitId)).toMatchObject({ findings: 'Corrected', syncState: 'synced' });
});

test('a visit is not synced while one of its files is missing', async () => {
  const visitId = await saveVisit(2);
  faultInjector.queueFaults(['none', 'droppedRequest'], /media/);

  await phone.syncAll();

  expect(selectSyncState(phone.state, visitId)).toBe('uploading');
});

test('discarding its last missing file makes a visit synced', async () => {
  const visitId = await saveVisit(2);
  faultInjector.queueFaults(['none', 'droppedRequest'], /media/);
  await phone.syncAll();

  await phone.store.dispatch(discardEntry(phone.state.outbox.entries[0].id));
  await phone.syncAll();

  expect(selectSyncState(phone.state, visitId)).toBe('synced');
});

test('a task deleted after its creation lost its response is deleted on the server', async () => {
  const taskCreation = buildTaskCreation();
  await phone.saveChanges(taskCreation);
  faultInjector.queueFaults(['lostResponse'], /tasks/);
  await phone.syncAll();

  await phone.saveChanges(buildDeletion('deleteTask', taskCreation.recordId));
  await phone.syncAll();

  expect((await fetchServerRecords(session)).tasks.has(taskCreation.recordId)).toBe(false);
});

test('the outbox and the drafts survive a 401 and a restart', async () => {
  phone.store.dispatch(draftChanged({ key: 'visit', value: 'Half a sentence' }));
  const visitId = await saveVisit(1);
  faultInjector.queueFaults(['unauthorized']);
  await phone.syncAll();

  await phone.restartApp();
  await phone.syncAll();

  expect((await fetchServerRecords(session)).visits.get(visitId)?.syncState).toBe('synced');
  expect(selectDraft(phone.state, 'visit')).toBe('Half a sentence');
});
