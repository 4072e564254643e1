import { createSelector } from '@reduxjs/toolkit';
import { isFileEntry, type FileEntry, type OutboxEntry } from '../outbox/entry';
import type { RootState } from '../types';
import { selectVisitsById } from './records';
import { selectIsSignedIn } from './session';

export type SyncState = 'local' | 'uploading' | 'synced' | 'failed';

export function selectEntries(state: RootState): OutboxEntry[] {
  return state.outbox.entries;
}

export function selectEntry(state: RootState, entryId: string | undefined): OutboxEntry | undefined {
  return selectEntries(state).find((entry) => entry.id === entryId);
}

export function selectHasUnsentWork(state: RootState): boolean {
  return selectEntries(state).length > 0 || Object.keys(state.drafts.values).length > 0;
}

export function selectCanSendRequests(state: RootState): boolean {
  return selectIsSignedIn(state) && state.syncStatus.isOnline;
}

/** False until the first pull has reached the end of the feed; an empty list means nothing before then. */
export function selectHasSynced(state: RootState): boolean {
  return state.records.checkpoint.syncedAt !== null;
}

/** The uploads of a visit's files count as entries of that visit too. */
const selectEntriesByRecordId = createSelector([selectEntries], (entries) => {
  const entriesByRecordId = new Map<string, OutboxEntry[]>();
  for (const entry of entries) {
    const isVisitFile = entry.op === 'uploadMedia' && entry.payload.parentType === 'visit';
    for (const recordId of isVisitFile ? [entry.recordId, entry.payload.parentId] : [entry.recordId]) {
      entriesByRecordId.set(recordId, [...(entriesByRecordId.get(recordId) ?? []), entry]);
    }
  }
  return entriesByRecordId;
});

export function selectSyncState(state: RootState, recordId: string): SyncState {
  const entries = selectEntriesByRecordId(state).get(recordId);
  if (!entries) {
    // A file that this phone has just uploaded stays in this list until the next pull.
    const pendingMediaIds = selectVisitsById(state).get(recordId)?.pendingMediaIds ?? [];
    return pendingMediaIds.every((id) => state.records.collections.mediaItems.has(id))
      ? 'synced'
      : 'uploading';
  }
  if (entries.some((entry) => entry.status !== 'pending')) {
    return 'failed';
  }
  return state.syncStatus.isOnline && !state.syncStatus.pullError ? 'uploading' : 'local';
}

/** Returns the queued upload of the media item or document `recordId`. */
export function selectUploadEntry(state: RootState, recordId: string): FileEntry | undefined {
  return selectEntriesByRecordId(state).get(recordId)?.find(isFileEntry);
}
