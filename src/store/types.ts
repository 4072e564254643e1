import type { Store, ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import type { CoalescingQueue } from '../shared/async/CoalescingQueue';
import type { SerialQueue } from '../shared/async/SerialQueue';
import type { DeviceServices } from '../shared/device';
import type { DraftsState } from './draftsSlice';
import type { OutboxState } from './outbox/outboxSlice';
import type { PersistedKey } from './persistence';
import type { Preferences } from './preferencesSlice';
import type { RecordsState } from './records/recordsState';
import type { SessionState } from './sessionSlice';
import type { SyncStatusState } from './syncStatusSlice';

export interface RootState {
  session: SessionState;
  records: RecordsState;
  outbox: OutboxState;
  drafts: DraftsState;
  preferences: Preferences;
  syncStatus: SyncStatusState;
  serverUrl: string;
}

export interface ThunkDependencies {
  services: DeviceServices;
  /** Writes the slice now. Rejects with `storage_write_failed` unless its current state is on disk. */
  flushSlice(key: PersistedKey): Promise<void>;
  queues: {
    outboxWrites: SerialQueue;
    recordWrites: SerialQueue;
    recordSync: CoalescingQueue;
    fileUploads: CoalescingQueue;
  };
}

export type AppDispatch = ThunkDispatch<RootState, ThunkDependencies, UnknownAction>;
export type AppThunk<Result = Promise<void>> = ThunkAction<
  Result,
  RootState,
  ThunkDependencies,
  UnknownAction
>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };
