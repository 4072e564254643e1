import { configureStore } from '@reduxjs/toolkit';
import { persistStore, type Persistor } from 'redux-persist';
import { createLocalError, parseServerUrl } from '../shared/api';
import { CoalescingQueue } from '../shared/async/CoalescingQueue';
import { SerialQueue } from '../shared/async/SerialQueue';
import type { DeviceServices, FileStore, RecordStore } from '../shared/device';
import { draftsSlice } from './draftsSlice';
import { outboxSlice } from './outbox/outboxSlice';
import { Persistence, type PersistedKey } from './persistence';
import { preferencesSlice } from './preferencesSlice';
import { EMPTY_RECORDS, recordsChanged, reduceRecords, type RecordsState } from './records/recordsState';
import { parseRows } from './records/rows';
import { sessionSlice, sessionStarted } from './sessionSlice';
import { connectivityChanged, syncStatusSlice } from './syncStatusSlice';
import type { AppStore, RootState, ThunkDependencies } from './types';

/** Restores the store from the phone without using the network. A failed read rejects and erases nothing. */
export async function loadStore(services: DeviceServices, serverUrl: string): Promise<AppStore> {
  const httpsServerUrl = parseServerUrl(serverUrl);
  try {
    const [token, records, isOnline] = await Promise.all([
      services.tokenStore.readToken(),
      loadRecords(services.recordStore),
      services.networkMonitor.isOnline(),
    ]);
    const store = await createPersistedStore(services, httpsServerUrl);
    store.dispatch(connectivityChanged(isOnline));
    // A failed cleanup must not block the start, and the next start repeats it.
    await deleteUnreferencedFiles(services.fileStore, store.getState()).catch(() => undefined);

    const { session, outbox } = store.getState();
    if (token && session.profile && session.profile.user.id === outbox.userId) {
      store.dispatch(recordsChanged(records));
      store.dispatch(sessionStarted({ token }));
    }
    return store;
  } catch (error) {
    throw createLocalError('storage_read_failed', error);
  }
}

async function loadRecords(recordStore: RecordStore): Promise<RecordsState> {
  try {
    return parseRows(await recordStore.readRows());
  } catch {
    // The rows are only a cache: with no cursor, the next pull downloads them again.
    await recordStore.clearRows();
    return EMPTY_RECORDS;
  }
}

/** Safe only before the first render, because an open form holds files that `state` does not reference. */
async function deleteUnreferencedFiles(fileStore: FileStore, state: RootState): Promise<void> {
  // Each feature defines its own draft shape, so the search covers the serialized values.
  const unsentWorkJson = JSON.stringify([state.outbox.entries, state.drafts.values]);
  const storageNames = await fileStore.listFiles();
  const unreferencedNames = storageNames.filter((storageName) => !unsentWorkJson.includes(storageName));
  await Promise.all(unreferencedNames.map((storageName) => fileStore.deleteFile(storageName)));
}

async function createPersistedStore(services: DeviceServices, serverUrl: string): Promise<AppStore> {
  const persistence = new Persistence(services.keyValueStore);
  const [session, outbox, drafts, preferences] = await Promise.all([
    persistence.loadReducer('session', sessionSlice.reducer),
    persistence.loadReducer('outbox', outboxSlice.reducer),
    persistence.loadReducer('drafts', draftsSlice.reducer),
    persistence.loadReducer('preferences', preferencesSlice.reducer),
  ]);

  async function flushSlice(key: PersistedKey): Promise<void> {
    try {
      await Promise.all([persistor.flush(), persistence.waitForWrite(key)]);
    } catch (error) {
      throw createLocalError('storage_write_failed', error);
    }
  }

  const extraArgument: ThunkDependencies = {
    services,
    flushSlice,
    queues: {
      outboxWrites: new SerialQueue(),
      recordWrites: new SerialQueue(),
      recordSync: new CoalescingQueue(),
      fileUploads: new CoalescingQueue(),
    },
  };
  const store = configureStore({
    reducer: {
      session,
      outbox,
      drafts,
      preferences,
      records: reduceRecords,
      syncStatus: syncStatusSlice.reducer,
      serverUrl: () => serverUrl,
    },
    // Both checks traverse every record after each action, and the records are held in Maps.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ thunk: { extraArgument }, immutableCheck: false, serializableCheck: false }),
  });
  const persistor = await new Promise<Persistor>((resolve) => {
    const rehydratingPersistor = persistStore(store, null, () => resolve(rehydratingPersistor));
  });
  return store;
}
