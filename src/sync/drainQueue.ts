import { convertToAppError, type AppError } from '../shared/api';
import {
  findSendableEntry,
  OPERATIONS,
  outboxActions,
  selectCanSendRequests,
  type AppThunk,
  type OutboxEntry,
  type RootState,
  type ServerRecord,
} from '../store';
import { storeDeletion, storeRecord } from './recordWrites';

interface OutboxQueue<Entry extends OutboxEntry> {
  isInQueue(entry: OutboxEntry): entry is Entry;
  /** No request starts after this duration. */
  timeLimitMs?: number;
  /** Resolves with the response body. */
  sendEntry(entry: Entry): AppThunk<Promise<unknown>>;
  onAcknowledged(entry: Entry): Promise<void> | void;
}

/** Sends the queue's entries in order until none is sendable. */
export function drainQueue<Entry extends OutboxEntry>(queue: OutboxQueue<Entry>): AppThunk {
  return async (dispatch, getState) => {
    const deadlineMs = Date.now() + (queue.timeLimitMs ?? Infinity);
    while (Date.now() < deadlineMs) {
      const entry = findNextEntry(getState(), queue.isInQueue);
      if (!entry) {
        return;
      }
      try {
        const response = await dispatch(queue.sendEntry(entry));
        await dispatch(acknowledgeEntry(entry, response));
        await queue.onAcknowledged(entry);
      } catch (error) {
        await dispatch(recordFailure(entry, convertToAppError(error)));
      }
    }
  };
}

export function findNextEntry<Entry extends OutboxEntry>(
  state: RootState,
  isInQueue: OutboxQueue<Entry>['isInQueue'],
): Entry | undefined {
  const canSend = selectCanSendRequests(state) && !state.outbox.isSaving;
  return canSend ? findSendableEntry(state.outbox.entries, isInQueue, Date.now()) : undefined;
}

/** Stores the outcome before removing the entry, so that a restart in between loses neither. */
function acknowledgeEntry(entry: OutboxEntry, response: unknown): AppThunk {
  return async (dispatch) => {
    const operation = OPERATIONS[entry.op];
    if (operation.kind === 'delete') {
      await dispatch(storeDeletion({ collection: operation.collection, id: entry.recordId }));
      dispatch(outboxActions.entryAcknowledged({ entry }));
      return;
    }
    const record = response as ServerRecord;
    await dispatch(storeRecord(operation.collection, record));
    dispatch(
      outboxActions.entryAcknowledged({ entry, version: 'version' in record ? record.version : undefined }),
    );
  };
}

function recordFailure(entry: OutboxEntry, error: AppError): AppThunk {
  return async (dispatch, getState) => {
    const { kind, collection } = OPERATIONS[entry.op];
    if (!selectCanSendRequests(getState()) || error.code === 'authentication_required') {
      return;
    }
    if (kind === 'delete' && error.code === 'not_found') {
      await dispatch(acknowledgeEntry(entry, null));
    } else if (error.isTransient && error.code !== 'file_missing') {
      dispatch(outboxActions.attemptFailed({ entryId: entry.id, error: error.body, nowMs: Date.now() }));
    } else {
      if (error.body.currentRecord) {
        await dispatch(storeRecord(collection, error.body.currentRecord as ServerRecord));
      }
      dispatch(outboxActions.entryRefused({ entryId: entry.id, error: error.body }));
    }
  };
}
