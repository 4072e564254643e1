import { createSignedInStore, type StoreOptions } from '../../../tests/support/createSignedInStore';
import type { Change } from '../../store';
import { saveChanges } from '../outboxWrites';
import { startSyncTriggers } from '../startSyncTriggers';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

/** Runs the timers that fall due within `durationMs`, and the requests that they start. */
export function advanceTime(durationMs = 0): Promise<void> {
  return jest.advanceTimersByTimeAsync(durationMs);
}

export async function startEngine(options?: StoreOptions) {
  const { store, services, server } = await createSignedInStore(options);
  startSyncTriggers(store, services);
  await advanceTime();

  async function queueChanges(...changes: Change[]): Promise<void> {
    await store.dispatch(saveChanges(changes));
    await advanceTime();
  }

  async function setOnline(isOnline: boolean): Promise<void> {
    services.networkMonitor.setOnline(isOnline);
    await advanceTime();
  }

  return {
    store,
    services,
    server,
    queueChanges,
    setOnline,
    getEntries: () => store.getState().outbox.entries,
  };
}
