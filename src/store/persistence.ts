import type { Reducer } from '@reduxjs/toolkit';
import {
  createMigrate,
  getStoredState,
  persistReducer,
  type MigrationManifest,
  type PersistedState,
} from 'redux-persist';
import type { KeyValueStore } from '../shared/device';

const WRITE_THROTTLE_MS = 200;

/** To change a stored shape, increment its `version` and add a migration under the new number. */
const PERSISTED_SLICES = {
  outbox: { version: 1, migrations: {}, whitelist: ['userId', 'entries'] },
  drafts: { version: 1, migrations: {}, whitelist: ['values'] },
  session: { version: 1, migrations: {}, whitelist: ['profile'] },
  preferences: { version: 1, migrations: {}, whitelist: ['language', 'appearance'] },
} satisfies Record<string, { version: number; migrations: MigrationManifest; whitelist: string[] }>;

export type PersistedKey = keyof typeof PERSISTED_SLICES;

/**
 * Guards redux-persist, which overwrites storage with the initial state after a slow or failed read,
 * and resolves `flush` after a failed write.
 */
export class Persistence {
  private readonly latestWrites = new Map<
    PersistedKey,
    { result: Promise<void>; repeatWrite(): Promise<void> }
  >();

  constructor(private readonly keyValueStore: KeyValueStore) {}

  /** Reads and migrates `key` first, and rejects if either fails, so no reducer exists that could overwrite it. */
  async loadReducer<State>(key: PersistedKey, reducer: Reducer<State>): Promise<Reducer<State>> {
    const { version, migrations, whitelist } = PERSISTED_SLICES[key];
    const storage = this.createTrackedStorage(key);
    const storedState = (await getStoredState({ key, storage })) as PersistedState;
    if (storedState && storedState._persist.version > version) {
      throw new Error(
        `${key} has version ${storedState._persist.version}; this release reads up to ${version}`,
      );
    }
    const migratedState = await createMigrate(migrations)(storedState, version);
    const config = { key, storage, version, whitelist, timeout: 0, throttle: WRITE_THROTTLE_MS };
    // The cast hides the `_persist` field that redux-persist adds for its own use.
    return persistReducer(
      { ...config, getStoredState: async () => migratedState },
      reducer,
    ) as unknown as Reducer<State>;
  }

  /** Repeats the latest write of `key` if it failed, since space may have been freed. Rejects if it fails again. */
  async waitForWrite(key: PersistedKey): Promise<void> {
    const latestWrite = this.latestWrites.get(key);
    await latestWrite?.result.catch(() => this.latestWrites.get(key)?.repeatWrite());
  }

  private createTrackedStorage(key: PersistedKey): KeyValueStore {
    return {
      getItem: (storageKey) => this.keyValueStore.getItem(storageKey),
      removeItem: (storageKey) => this.keyValueStore.removeItem(storageKey),
      setItem: (storageKey, value) => {
        const writeValue = (): Promise<void> => this.keyValueStore.setItem(storageKey, value);
        const result = writeValue();
        this.latestWrites.set(key, { result, repeatWrite: writeValue });
        // `waitForWrite` reports the failure; redux-persist would only log it.
        return result.catch(() => undefined);
      },
    };
  }
}
