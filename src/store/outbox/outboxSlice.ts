import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import type { ErrorBody } from '../../shared/api';
import { INITIAL_DELIVERY_STATE, isInEffect, isUpdateEntry, mergePayload, type OutboxEntry } from './entry';

const RETRY_DELAYS_MS = [5_000, 30_000, 300_000, 300_000];

export interface OutboxState {
  /** The user who owns the entries and the drafts. */
  userId: string | null;
  entries: OutboxEntry[];
  /** True while `entries` may still be rolled back; nothing is sent meanwhile. */
  isSaving: boolean;
  /** By record id, the latest run of versions that only this phone's edits produced. */
  ownVersionRanges: Record<string, { from: number; to: number }>;
}

const initialState: OutboxState = { userId: null, entries: [], isSaving: false, ownVersionRanges: {} };

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    outboxReset: (_state, action: PayloadAction<{ userId: string | null }>) => ({
      ...initialState,
      ...action.payload,
    }),
    saveStarted(state, action: PayloadAction<OutboxEntry[]>) {
      state.entries = action.payload;
      state.isSaving = true;
    },
    saveCommitted(state) {
      state.isSaving = false;
    },
    saveRolledBack(state, action: PayloadAction<OutboxEntry[]>) {
      state.entries = action.payload;
      state.isSaving = false;
    },
    entryAcknowledged(state, action: PayloadAction<{ entry: OutboxEntry; version?: number }>) {
      const { entry, version } = action.payload;
      // Reading through the Immer draft would create a proxy for every entry.
      const remainingEntries = (original(state.entries) ?? []).filter(({ id }) => id !== entry.id);
      if (!isUpdateEntry(entry) || version === undefined) {
        state.entries = remainingEntries;
        return;
      }
      const sentVersion = entry.payload.version;
      state.entries = remainingEntries.map((laterEntry) =>
        isBasedOn(laterEntry, entry.recordId, sentVersion)
          ? mergePayload(laterEntry, { version })
          : laterEntry,
      );
      const range = state.ownVersionRanges[entry.recordId];
      state.ownVersionRanges[entry.recordId] = {
        from: range?.to === sentVersion ? range.from : sentVersion,
        to: version,
      };
    },
    attemptFailed(state, action: PayloadAction<{ entryId: string; error: ErrorBody; nowMs: number }>) {
      const entry = state.entries.find(({ id }) => id === action.payload.entryId);
      if (entry) {
        const retryDelayMs = RETRY_DELAYS_MS[entry.attempts];
        entry.attempts += 1;
        entry.lastError = action.payload.error;
        entry.status = retryDelayMs === undefined ? 'failed' : 'pending';
        entry.nextAttemptAtMs = retryDelayMs === undefined ? 0 : action.payload.nowMs + retryDelayMs;
      }
    },
    entryRefused(state, action: PayloadAction<{ entryId: string; error: ErrorBody }>) {
      const entry = state.entries.find(({ id }) => id === action.payload.entryId);
      if (entry) {
        entry.lastError = action.payload.error;
        entry.status = action.payload.error.code === 'version_conflict' ? 'conflict' : 'refused';
      }
    },
    entryRequeued(state, action: PayloadAction<{ entryId: string }>) {
      const entry = state.entries.find(({ id }) => id === action.payload.entryId);
      if (entry) {
        Object.assign(entry, INITIAL_DELIVERY_STATE);
      }
    },
    failedEntriesRequeued(state) {
      for (const entry of state.entries.filter(({ status }) => status === 'failed')) {
        Object.assign(entry, INITIAL_DELIVERY_STATE);
      }
    },
    backoffExpired(state, action: PayloadAction<{ entryId: string }>) {
      const entry = state.entries.find(({ id }) => id === action.payload.entryId);
      if (entry) {
        entry.nextAttemptAtMs = 0;
      }
    },
    backoffCleared(state) {
      for (const entry of state.entries) {
        entry.nextAttemptAtMs = 0;
      }
    },
    ownVersionRangesCleared(state) {
      state.ownVersionRanges = {};
    },
  },
});

export const outboxActions = outboxSlice.actions;

function isBasedOn(entry: OutboxEntry, recordId: string, version: number): boolean {
  return (
    entry.recordId === recordId &&
    isInEffect(entry) &&
    isUpdateEntry(entry) &&
    entry.payload.version === version
  );
}
