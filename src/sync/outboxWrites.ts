import { createLocalError, type Deletion } from '../shared/api';
import {
  findEntriesToDiscard,
  findRelatedEntries,
  INITIAL_DELIVERY_STATE,
  isFileEntry,
  isUpdateEntry,
  OPERATIONS,
  outboxActions,
  selectTasksById,
  selectVisitsById,
  type AppThunk,
  type Change,
  type OutboxEntry,
  type RootState,
} from '../store';
import { appendUpdate, omitEntries, reassignEntries } from '../store/outbox/edits';
import { findChildren } from '../store/records/delta';
import { syncRecords } from './synchronize';

// Android can write a larger AsyncStorage row, but cannot read it back.
const MAX_OUTBOX_BYTES = 1_500_000;

/**
 * Queues `changes` in one durable write, and resolves only when they are on disk.
 * A deletion also drops the queued entries of its record and of that record's children.
 */
export function saveChanges(changes: Change[], options: { replacesEntryId?: string } = {}): AppThunk {
  return commitEntries((state, generateId) =>
    changes.reduce(
      (entries, change) => appendEntry(state, entries, buildEntry(change, generateId())),
      state.outbox.entries.filter((entry) => entry.id !== options.replacesEntryId),
    ),
  );
}

/** Drops the entry, those that depend on it and their files, so the caller asks first. */
export function discardEntry(entryId: string): AppThunk {
  return commitEntries((state, generateId) => {
    const { entries } = state.outbox;
    const entry = entries.find(({ id }) => id === entryId);
    if (!entry) {
      return entries;
    }
    const remainingEntries = omitEntries(entries, findEntriesToDiscard(entries, entry));
    const visit =
      entry.op === 'uploadMedia' ? selectVisitsById(state).get(entry.payload.parentId) : undefined;
    if (!visit) {
      return remainingEntries;
    }
    // Otherwise the server would wait for this file forever, and never count the visit as synced.
    const payload = { version: visit.version, discardedMediaIds: [entry.recordId] };
    const change: Change = { op: 'updateVisit', recordId: visit.id, title: visit.purpose, payload };
    return appendEntry(state, remainingEntries, buildEntry(change, generateId()));
  });
}

/** Rescues the work queued under a lead that turned out to be a duplicate, or was deleted. */
export function moveEntriesToLead(sourceLeadId: string, targetLeadId: string): AppThunk {
  return commitEntries((state, generateId) =>
    reassignEntries(state.outbox.entries, sourceLeadId, targetLeadId, generateId),
  );
}

function buildEntry(change: Change, id: string): OutboxEntry {
  // The round trip drops undefined fields, as storage and the request body do.
  const storedChange = JSON.parse(JSON.stringify(change)) as Change;
  return { ...storedChange, ...INITIAL_DELIVERY_STATE, id, createdAt: new Date().toISOString() };
}

function appendEntry(state: RootState, entries: OutboxEntry[], entry: OutboxEntry): OutboxEntry[] {
  if (isUpdateEntry(entry)) {
    return appendUpdate(entries, entry, state.outbox.ownVersionRanges);
  }
  const operation = OPERATIONS[entry.op];
  if (operation.kind !== 'delete') {
    return [...entries, entry];
  }
  const deletion = { collection: operation.collection, id: entry.recordId };
  // The deletion is sent even for a queued creation, which may have been stored with its response lost.
  return [...omitEntries(entries, findObsoleteEntries(state, entries, deletion)), entry];
}

/** Returns the entries of the deleted record and of its children, except a task that moved to another lead. */
function findObsoleteEntries(state: RootState, entries: OutboxEntry[], deletion: Deletion): OutboxEntry[] {
  const childIds = findChildren(state.records.collections, [deletion]).map(({ id }) => id);
  return findRelatedEntries(entries, [deletion.id, ...childIds]).filter(({ recordId }) => {
    const task = selectTasksById(state).get(recordId);
    return !task || task.id === deletion.id || task.leadId === deletion.id;
  });
}

function commitEntries(
  buildEntries: (state: RootState, generateId: () => string) => OutboxEntry[],
): AppThunk {
  return (dispatch, getState, { services, queues, flushSlice }) =>
    queues.outboxWrites.runTask(async () => {
      const previousEntries = getState().outbox.entries;
      const nextEntries = buildEntries(getState(), () => services.crypto.generateUuid());
      const sizeBytes = measureStoredBytes(nextEntries);
      if (sizeBytes > MAX_OUTBOX_BYTES && sizeBytes > measureStoredBytes(previousEntries)) {
        throw createLocalError('outbox_full');
      }

      dispatch(outboxActions.saveStarted(nextEntries));
      try {
        await flushSlice('outbox');
        dispatch(outboxActions.saveCommitted());
      } catch (error) {
        dispatch(outboxActions.saveRolledBack(previousEntries));
        throw error;
      } finally {
        void dispatch(syncRecords());
      }

      const retainedNames = new Set(listStorageNames(nextEntries));
      const droppedNames = listStorageNames(previousEntries).filter((name) => !retainedNames.has(name));
      // The save has succeeded. A file that cannot be deleted is removed at the next start.
      await Promise.allSettled(droppedNames.map((name) => services.fileStore.deleteFile(name)));
    });
}

function listStorageNames(entries: OutboxEntry[]): string[] {
  return entries.filter(isFileEntry).map((entry) => entry.file.storageName);
}

// redux-persist serializes each field, and then the object of serialized fields.
function measureStoredBytes(entries: OutboxEntry[]): number {
  return new TextEncoder().encode(JSON.stringify(JSON.stringify(entries))).length;
}
