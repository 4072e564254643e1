import type { HttpRequest } from '../shared/api';
import { isRecordEntry, outboxActions, type AppThunk, type CollectionName, type RecordOf } from '../store';
import { findNextEntry } from './drainQueue';
import { pullChanges } from './pullChanges';
import { pushOutbox } from './pushOutbox';
import { storeRecord } from './recordWrites';
import { sendRequest } from './requests';
import { uploadFiles } from './uploadFiles';

/** Pushes records and then pulls. Files upload alongside and are not awaited. Failures go to the store. */
export function syncRecords(): AppThunk {
  return (dispatch, getState, { queues }) => {
    void dispatch(uploadFiles());
    return queues.recordSync.runTask(async () => {
      const previousPullError = getState().syncStatus.pullError;
      await dispatch(pushOutbox());
      await dispatch(pullChanges());
      // On a weak signal the phone stays online throughout, so this is the only sign of a reconnection.
      if (previousPullError && !getState().syncStatus.pullError) {
        void dispatch(forceSync());
      } else if (findNextEntry(getState(), isRecordEntry)) {
        // The push reached its time limit.
        void dispatch(syncRecords());
      }
    });
  };
}

/** Like `syncRecords`, but skips every backoff and requeues the entries whose attempts ran out. */
export function forceSync(): AppThunk {
  return (dispatch) => {
    dispatch(outboxActions.failedEntriesRequeued());
    dispatch(outboxActions.backoffCleared());
    return dispatch(syncRecords());
  };
}

export function retryEntry(entryId: string): AppThunk {
  return (dispatch) => {
    dispatch(outboxActions.entryRequeued({ entryId }));
    return dispatch(syncRecords());
  };
}

/** Sends a write that is never queued, such as a vote, and stores the record that it returns. */
export function sendOnlineWrite<Name extends CollectionName>(
  collection: Name,
  request: HttpRequest<RecordOf<Name>>,
): AppThunk<Promise<RecordOf<Name>>> {
  return async (dispatch) => {
    try {
      const record = await dispatch(sendRequest(request));
      await dispatch(storeRecord(collection, record));
      return record;
    } finally {
      // A write changes other records too, and one that timed out may still have been applied.
      void dispatch(syncRecords());
    }
  };
}
