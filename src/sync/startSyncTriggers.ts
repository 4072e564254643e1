import type { DeviceServices, Unsubscribe } from '../shared/device';
import { connectivityChanged, flushDrafts, outboxActions, type AppStore, type RootState } from '../store';
import { connectEventSocket } from './eventSocket';
import { forceSync, syncRecords } from './synchronize';

const POLL_INTERVAL_MS = 60_000;

/** Syncs on sign-in, reconnection, foregrounding, server events, expired backoffs and a slow poll. */
export function startSyncTriggers(store: AppStore, { networkMonitor, system }: DeviceServices): Unsubscribe {
  const setOnline = (isOnline: boolean): void => void store.dispatch(connectivityChanged(isOnline));
  const startSync = (): void => void store.dispatch(syncRecords());

  async function refreshConnectivityAndSync(): Promise<void> {
    // A suspended app misses network events.
    setOnline(await networkMonitor.isOnline());
    startSync();
  }

  function connectToServer(token: string): Unsubscribe {
    void store.dispatch(forceSync());
    return connectEventSocket(store.getState().serverUrl, token, startSync);
  }

  function scheduleRetries(entries: RootState['outbox']['entries']): Unsubscribe {
    const timers = entries
      .filter((entry) => entry.nextAttemptAtMs > 0)
      .map((entry) =>
        setTimeout(
          () => {
            store.dispatch(outboxActions.backoffExpired({ entryId: entry.id }));
            startSync();
          },
          Math.max(0, entry.nextAttemptAtMs - Date.now()),
        ),
      );
    return () => timers.forEach(clearTimeout);
  }

  function applyForegroundChange(isForeground: boolean): void {
    if (isForeground) {
      store.dispatch(outboxActions.backoffCleared());
      void refreshConnectivityAndSync();
    } else {
      // Timers stop in the background. The screen that owns a draft reports a failed write.
      store.dispatch(flushDrafts()).catch(() => undefined);
    }
  }

  const pollTimer = setInterval(refreshConnectivityAndSync, POLL_INTERVAL_MS);
  const subscriptions = [
    () => clearInterval(pollTimer),
    networkMonitor.addListener(setOnline),
    system.addForegroundListener(applyForegroundChange),
    observeState(store, (state) => (state.syncStatus.isOnline ? state.session.token : null), connectToServer),
    observeState(store, (state) => state.outbox.entries, scheduleRetries),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}

/** Runs `startEffect` for each non-null value of `selectValue`, after stopping the previous run. */
function observeState<Value>(
  store: AppStore,
  selectValue: (state: RootState) => Value | null,
  startEffect: (value: Value) => Unsubscribe,
): Unsubscribe {
  let currentValue: Value | null = null;
  let stopEffect: Unsubscribe | undefined;

  function restartEffectIfChanged(): void {
    const value = selectValue(store.getState());
    if (value !== currentValue) {
      currentValue = value;
      stopEffect?.();
      stopEffect = value === null ? undefined : startEffect(value);
    }
  }

  const unsubscribe = store.subscribe(restartEffectIfChanged);
  restartEffectIfChanged();
  return () => {
    unsubscribe();
    stopEffect?.();
  };
}
