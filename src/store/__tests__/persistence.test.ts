import { connectivityChanged, draftChanged, flushDrafts, loadStore, OPERATIONS, selectDraft } from '..';
import { buildLeadCreation, buildTaskCreation, buildVisitChanges } from '../../../tests/support/changes';
import { createSignedInStore } from '../../../tests/support/createSignedInStore';
import { createFakeDeviceServices } from '../../../tests/support/device';
import { FAKE_SERVER_URL } from '../../../tests/support/FakeServer';
import { buildLead } from '../../../tests/support/records';
import { saveChanges } from '../../sync';
import storedOutboxVersion1 from './fixtures/outbox-v1.json';

async function createOfflineStoreWithTask() {
  const { store, services } = await createSignedInStore({ records: { leads: [buildLead()] } });
  store.dispatch(connectivityChanged(false));
  await store.dispatch(saveChanges([buildTaskCreation()]));
  return { store, services };
}

/** Stores `outbox` as redux-persist does: each field serialized, and then the whole. */
function createDeviceWithOutbox(outbox: object) {
  const services = createFakeDeviceServices();
  const serializedFields = Object.entries(outbox).map(([name, value]) => [name, JSON.stringify(value)]);
  services.keyValueStore.items.set('persist:outbox', JSON.stringify(Object.fromEntries(serializedFields)));
  return services;
}

beforeEach(() => jest.useFakeTimers());

test('a saved change is in storage when the save resolves', async () => {
  const { store, services } = await createOfflineStoreWithTask();

  const restartedStore = await loadStore(services, FAKE_SERVER_URL);

  expect(restartedStore.getState().outbox.entries).toEqual([store.getState().outbox.entries[0]]);
});

test('the records and the cursor survive a restart', async () => {
  const { store, services } = await createOfflineStoreWithTask();

  const restartedStore = await loadStore(services, FAKE_SERVER_URL);

  expect(restartedStore.getState().records).toEqual(store.getState().records);
});

test('a failed read does not erase the outbox', async () => {
  const { services } = await createOfflineStoreWithTask();
  services.keyValueStore.failsReads = true;

  await expect(loadStore(services, FAKE_SERVER_URL)).rejects.toMatchObject({ code: 'storage_read_failed' });
  await jest.advanceTimersByTimeAsync(60_000);

  expect(services.keyValueStore.items.get('persist:outbox')).toContain('createTask');
});

test('a slow read does not erase the outbox', async () => {
  const { services } = await createOfflineStoreWithTask();
  const resumeReads = services.keyValueStore.pauseReads();

  const pendingStore = loadStore(services, FAKE_SERVER_URL);
  await jest.advanceTimersByTimeAsync(60_000);
  resumeReads();

  expect((await pendingStore).getState().outbox.entries).toHaveLength(1);
});

test('a failed write is not reported or shown as saved', async () => {
  const { store, services } = await createOfflineStoreWithTask();
  services.keyValueStore.failsWrites = true;

  const save = store.dispatch(saveChanges([buildLeadCreation()]));

  await expect(save).rejects.toMatchObject({ code: 'storage_write_failed' });
  expect(store.getState().outbox.entries).toMatchObject([{ op: 'createTask' }]);
});

test('a draft whose write failed is stored by the next flush', async () => {
  const { store, services } = await createOfflineStoreWithTask();
  services.keyValueStore.failsWrites = true;
  store.dispatch(draftChanged({ key: 'visit', value: 'Typed text' }));
  await jest.advanceTimersByTimeAsync(1_000);
  services.keyValueStore.failsWrites = false;

  await store.dispatch(flushDrafts());

  expect(selectDraft((await loadStore(services, FAKE_SERVER_URL)).getState(), 'visit')).toBe('Typed text');
});

test('the outbox refuses to outgrow what Android can read back', async () => {
  const { store } = await createOfflineStoreWithTask();
  const changes = Array.from({ length: 150 }, () => buildLeadCreation({ notes: 'x'.repeat(10_000) }));

  await expect(store.dispatch(saveChanges(changes))).rejects.toMatchObject({ code: 'outbox_full' });
});

test('a corrupt record cache is reset without touching the outbox', async () => {
  const { services } = await createOfflineStoreWithTask();
  services.recordStore.isCorrupt = true;

  const restartedStore = await loadStore(services, FAKE_SERVER_URL);

  expect(restartedStore.getState()).toMatchObject({
    records: { checkpoint: { cursor: '' } },
    outbox: { entries: [{ op: 'createTask' }] },
  });
});

test('a restart deletes only the files that no entry or draft references', async () => {
  const { store, services } = await createOfflineStoreWithTask();
  const { fileStore } = services;
  await store.dispatch(saveChanges(buildVisitChanges('lead-id', fileStore, 1)));
  fileStore.writeBytes(fileStore.getUri('draft.jpg'), new Uint8Array(1));
  store.dispatch(draftChanged({ key: 'visit', value: { files: [{ storageName: 'draft.jpg' }] } }));
  await store.dispatch(flushDrafts());
  const expectedNames = fileStore.listStorageNames();
  fileStore.writeBytes(fileStore.getUri('unreferenced.jpg'), new Uint8Array(1));

  await loadStore(services, FAKE_SERVER_URL);

  expect(fileStore.listStorageNames()).toEqual(expectedNames);
});

// The fixture is what phones hold. Never edit it: add a migration and a fixture for the new version.
test('an outbox stored with version 1 loads whole', async () => {
  const store = await loadStore(createDeviceWithOutbox(storedOutboxVersion1), FAKE_SERVER_URL);

  expect(store.getState().outbox).toMatchObject(storedOutboxVersion1);
});

test('the latest outbox fixture holds every operation', () => {
  expect(storedOutboxVersion1.entries.map((entry) => entry.op)).toEqual(Object.keys(OPERATIONS));
});

test('an outbox from a newer release is refused instead of being rewritten', async () => {
  const services = createDeviceWithOutbox({ ...storedOutboxVersion1, _persist: { version: 99 } });

  await expect(loadStore(services, FAKE_SERVER_URL)).rejects.toMatchObject({ code: 'storage_read_failed' });
});
