import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import type { SyncPage } from '../../shared/api';
import { sessionEnded } from '../sessionSlice';

export type CollectionName = Exclude<keyof SyncPage, 'cursor' | 'changeSequence' | 'hasMore' | 'deletions'>;
export type RecordOf<Name extends CollectionName> = SyncPage[Name][number];
export type ServerRecord = RecordOf<CollectionName>;
export type Collections = { [Name in CollectionName]: ReadonlyMap<string, RecordOf<Name>> };

export interface Checkpoint extends Pick<SyncPage, 'cursor' | 'changeSequence'> {
  /** When a pull last reached the end of the feed; null until the first one does. */
  syncedAt: string | null;
}

/** The records that the server has confirmed. Selectors overlay the outbox on them. */
export interface RecordsState {
  collections: Collections;
  checkpoint: Checkpoint;
  /** False after a failed write to `RecordStore`, which must then be rewritten whole. */
  isStored: boolean;
}

export const EMPTY_RECORDS: RecordsState = {
  collections: {
    organizations: new Map(),
    users: new Map(),
    leads: new Map(),
    stageChanges: new Map(),
    tasks: new Map(),
    visits: new Map(),
    documents: new Map(),
    mediaItems: new Map(),
    financialStatements: new Map(),
    committees: new Map(),
    agendaItems: new Map(),
  },
  checkpoint: { cursor: '', changeSequence: 0, syncedAt: null },
  isStored: false,
};

export const COLLECTION_NAMES = Object.keys(EMPTY_RECORDS.collections) as CollectionName[];

export const recordsChanged = createAction<RecordsState>('records/changed');

// A plain reducer, because Immer would traverse and freeze every record.
export function reduceRecords(state: RecordsState = EMPTY_RECORDS, action: UnknownAction): RecordsState {
  if (recordsChanged.match(action)) {
    return action.payload;
  }
  return sessionEnded.match(action) ? EMPTY_RECORDS : state;
}
