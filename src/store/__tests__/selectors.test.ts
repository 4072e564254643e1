import { connectivityChanged, selectLeadsById, selectSyncState, selectTasksById, type Change } from '..';
import {
  buildDeletion,
  buildLeadCreation,
  buildLeadUpdate,
  buildTaskCreation,
  buildVisitChanges,
} from '../../../tests/support/changes';
import { createSignedInStore } from '../../../tests/support/createSignedInStore';
import type { RecordLists } from '../../../tests/support/FakeServer';
import { AGENT, buildLead, buildTask, buildVisit } from '../../../tests/support/records';
import { saveChanges } from '../../sync';

const lead = buildLead({ stage: 'lost', lostReason: 'Rate' });

async function createOfflineStore(records: RecordLists = { leads: [lead] }) {
  const { store, services } = await createSignedInStore({ records });
  store.dispatch(connectivityChanged(false));
  async function saveAndGetState(...changes: Change[]) {
    await store.dispatch(saveChanges(changes));
    return store.getState();
  }
  return { store, services, saveAndGetState };
}

beforeEach(() => jest.useFakeTimers());

test('a queued lead is shown as owned by the current user', async () => {
  const { saveAndGetState } = await createOfflineStore();
  const creation = buildLeadCreation();

  const state = await saveAndGetState(creation);

  expect(selectLeadsById(state).get(creation.recordId)).toMatchObject({
    ...creation.payload,
    ownerId: AGENT.id,
  });
});

test('a queued move out of lost clears the reason', async () => {
  const { saveAndGetState } = await createOfflineStore();

  const state = await saveAndGetState(buildLeadUpdate(lead.id, { version: 1, stage: 'proposal' }));

  expect(selectLeadsById(state).get(lead.id)).toMatchObject({ stage: 'proposal', lostReason: null });
});

test("a lead's queued deletion hides its tasks", async () => {
  const { saveAndGetState } = await createOfflineStore({
    leads: [lead],
    tasks: [buildTask({ leadId: lead.id })],
  });

  const state = await saveAndGetState(buildDeletion('deleteLead', lead.id));

  expect(selectTasksById(state).size).toBe(0);
});

test('saving a task does not recompute the leads', async () => {
  const { saveAndGetState } = await createOfflineStore();
  const previousLeads = selectLeadsById(await saveAndGetState(buildLeadCreation()));

  const state = await saveAndGetState(buildTaskCreation());

  expect(selectLeadsById(state)).toBe(previousLeads);
});

test('a queued task keeps its identity when another is saved', async () => {
  const { saveAndGetState } = await createOfflineStore();
  const creation = buildTaskCreation();
  const previousTask = selectTasksById(await saveAndGetState(creation)).get(creation.recordId);

  const state = await saveAndGetState(buildTaskCreation());

  expect(selectTasksById(state).get(creation.recordId)).toBe(previousTask);
});

test('a visit saved offline is local', async () => {
  const { services, saveAndGetState } = await createOfflineStore();
  const changes = buildVisitChanges(lead.id, services.fileStore, 1);

  const state = await saveAndGetState(...changes);

  expect(selectSyncState(state, changes[0].recordId)).toBe('local');
});

test('a visit whose files are still on another phone is uploading', async () => {
  const visit = buildVisit({ mediaIds: ['photo'], pendingMediaIds: ['photo'] });
  const { store } = await createOfflineStore({ visits: [visit] });

  expect(selectSyncState(store.getState(), visit.id)).toBe('uploading');
});
