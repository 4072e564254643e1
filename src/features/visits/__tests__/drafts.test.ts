import { createPhoto } from '../../../../tests/support/capturedFiles';
import { createSignedInStore } from '../../../../tests/support/createSignedInStore';
import { FAKE_SERVER_URL } from '../../../../tests/support/FakeServer';
import { buildLead } from '../../../../tests/support/records';
import { connectivityChanged, flushDrafts, loadStore, selectEntries } from '../../../store';
import { removeSavedDrafts, selectUnfinishedDrafts, storeDraft } from '../../drafts/model/formDrafts';
import { importMedia } from '../../media/model/fileImport';
import { loadVisitDraft, VISIT_DRAFT_TYPE } from '../model/drafts';
import { saveVisit } from '../model/visitWrites';

const LEAD = buildLead();

async function createStoreWithDraft() {
  const { store, services } = await createSignedInStore({ records: { leads: [LEAD] } });
  store.dispatch(connectivityChanged(false));
  const photo = await store.dispatch(importMedia(createPhoto(services.fileStore)));
  const draft = {
    ...store.dispatch(loadVisitDraft(LEAD.id)),
    purpose: 'Plant inspection',
    mediaItems: [photo],
  };
  store.dispatch(storeDraft(VISIT_DRAFT_TYPE, draft));
  await store.dispatch(flushDrafts());
  return { store, services, draft };
}

/** Restarts after a termination between the write of the outbox and the removal of the draft. */
async function restartAfterInterruptedSave() {
  const { store, services, draft } = await createStoreWithDraft();
  const storedDrafts = String(await services.keyValueStore.getItem('persist:drafts'));
  await store.dispatch(saveVisit(draft));
  await services.keyValueStore.setItem('persist:drafts', storedDrafts);
  return { store: await loadStore(services, FAKE_SERVER_URL), services };
}

test('a draft survives a restart with its files', async () => {
  const { services, draft } = await createStoreWithDraft();

  const restartedStore = await loadStore(services, FAKE_SERVER_URL);

  expect(restartedStore.dispatch(loadVisitDraft(LEAD.id))).toEqual(draft);
});

test('saving replaces the draft with outbox entries and keeps its files', async () => {
  const { store, services, draft } = await createStoreWithDraft();

  await store.dispatch(saveVisit(draft));

  expect(selectEntries(store.getState()).map(({ op }) => op)).toEqual(['createVisit', 'uploadMedia']);
  expect(store.getState().drafts.values).toEqual({});
  expect(services.fileStore.listStorageNames()).toHaveLength(1);
});

test('a failed save keeps the draft', async () => {
  const { store, services, draft } = await createStoreWithDraft();
  services.keyValueStore.failsWrites = true;

  await expect(store.dispatch(saveVisit(draft))).rejects.toMatchObject({ code: 'storage_write_failed' });

  expect(selectUnfinishedDrafts(store.getState(), VISIT_DRAFT_TYPE)).toEqual([draft]);
});

test('the draft of a queued visit is not restored', async () => {
  const { store } = await restartAfterInterruptedSave();

  expect(store.dispatch(loadVisitDraft(LEAD.id))).toMatchObject({ purpose: '', mediaItems: [] });
});

test('removing the draft of a queued visit keeps the queued files', async () => {
  const { store, services } = await restartAfterInterruptedSave();

  await store.dispatch(removeSavedDrafts(VISIT_DRAFT_TYPE));

  expect(store.getState().drafts.values).toEqual({});
  expect(services.fileStore.listStorageNames()).toHaveLength(1);
});
