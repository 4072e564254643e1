import { createSelector } from '@reduxjs/toolkit';
import {
  findSendableEntry,
  isFileEntry,
  isInEffect,
  isRecordEntry,
  selectEntries,
  selectParentMediaItems,
  type RootState,
  type SyncState,
} from '../../../store';
import { needsAttention, type PendingUpload } from './pendingUploads';

type WaitReason = 'lead' | 'earlierChange' | 'backoff' | 'queue';

export interface FileProgress {
  /** One-based. */
  fileNumber: number;
  fileCount: number;
  sentBytes: number;
  totalBytes: number;
}

// The sync engine resets `nextAttemptAtMs` to 0 when a backoff expires, so no clock is needed.
const DUE_AT_MS = 0;

const selectNextRecordEntry = createSelector([selectEntries], (entries) =>
  findSendableEntry(entries, isRecordEntry, DUE_AT_MS),
);

const selectNextFileEntry = createSelector([selectEntries], (entries) =>
  findSendableEntry(entries, isFileEntry, DUE_AT_MS),
);

/** Falls back to the next file, so that a progress bar stays mounted between two transfers. */
function selectIsSendingFile(state: RootState, upload: PendingUpload): boolean {
  const entryId = state.syncStatus.upload?.entryId ?? selectNextFileEntry(state)?.id;
  return state.syncStatus.isOnline && upload.entries.some(({ id }) => id === entryId);
}

export function selectUploadState(state: RootState, upload: PendingUpload): SyncState {
  if (needsAttention(upload)) {
    return 'failed';
  }
  const isSendingRecord =
    state.syncStatus.isOnline && selectNextRecordEntry(state)?.id === upload.primaryEntry.id;
  return isSendingRecord || selectIsSendingFile(state, upload) ? 'uploading' : 'local';
}

/** Returns null while `upload` is being sent, needs attention, or lacks only a connection. */
export function selectWaitReason(state: RootState, upload: PendingUpload): WaitReason | null {
  const { primaryEntry, leadId } = upload;
  if (selectUploadState(state, upload) !== 'local') {
    return null;
  }
  const entries = selectEntries(state);
  if (entries.some(({ op, recordId }) => op === 'createLead' && recordId === leadId)) {
    return 'lead';
  }
  const firstEntry = entries.find((entry) => entry.recordId === primaryEntry.recordId && isInEffect(entry));
  if (firstEntry && firstEntry.id !== primaryEntry.id) {
    return 'earlierChange';
  }
  if (!state.syncStatus.isOnline) {
    return null;
  }
  return primaryEntry.nextAttemptAtMs > DUE_AT_MS ? 'backoff' : 'queue';
}

/** Covers all the files of a visit, stored ones included. Returns null unless one is being sent. */
export function selectFileProgress(state: RootState, upload: PendingUpload): FileProgress | null {
  if (!selectIsSendingFile(state, upload)) {
    return null;
  }
  const queuedEntries = upload.entries.filter(isFileEntry);
  const storedItems = selectParentMediaItems(state, upload.key).filter(
    ({ id }) => !queuedEntries.some(({ recordId }) => recordId === id),
  );
  const storedBytes = sumSizeBytes(storedItems);
  const totalBytes = storedBytes + sumSizeBytes(queuedEntries.map(({ file }) => file));
  return {
    fileNumber: storedItems.length + 1,
    fileCount: storedItems.length + queuedEntries.length,
    // The transferred bytes include the multipart headers.
    sentBytes: Math.min(storedBytes + (state.syncStatus.upload?.sentBytes ?? 0), totalBytes),
    totalBytes,
  };
}

export function sumSizeBytes(files: { sizeBytes: number }[]): number {
  return files.reduce((total, { sizeBytes }) => total + sizeBytes, 0);
}
