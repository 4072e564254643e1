import type { Deletion, SyncPage } from '../../shared/api';
import {
  COLLECTION_NAMES,
  type Checkpoint,
  type CollectionName,
  type Collections,
  type RecordsState,
  type ServerRecord,
} from './recordsState';

interface Upsert {
  collection: CollectionName;
  record: ServerRecord;
}

interface Removal {
  collection: CollectionName;
  id: string;
}

export interface RecordsDelta {
  upserts: Upsert[];
  removals: Removal[];
  checkpoint: Checkpoint;
}

export function buildPageDelta(state: RecordsState, page: SyncPage, receivedAt: string): RecordsDelta {
  const upserts = COLLECTION_NAMES.flatMap((collection) =>
    page[collection].map((record) => ({ collection, record })),
  );
  // A task in the page has moved to another lead, although `state` still holds it under the deleted one.
  const upsertedIds = new Set(upserts.map(({ record }) => record.id));
  const deletedChildren = findChildren(state.collections, page.deletions).filter(
    ({ id }) => !upsertedIds.has(id),
  );
  return {
    upserts: upserts.filter((upsert) => isNewer(state.collections, upsert)),
    removals: [...page.deletions, ...deletedChildren],
    checkpoint: {
      cursor: page.cursor,
      changeSequence: page.changeSequence,
      syncedAt: page.hasMore ? state.checkpoint.syncedAt : receivedAt,
    },
  };
}

export function buildResponseDelta(state: RecordsState, upsert: Upsert): RecordsDelta {
  // A replayed response may describe a record whose deletion a pull has already delivered.
  const isCoveredByPull = upsert.record.changeSequence <= state.checkpoint.changeSequence;
  const upserts = !isCoveredByPull && isNewer(state.collections, upsert) ? [upsert] : [];
  return { upserts, removals: [], checkpoint: state.checkpoint };
}

export function buildDeletionDelta(state: RecordsState, deletion: Deletion): RecordsDelta {
  return {
    upserts: [],
    removals: [deletion, ...findChildren(state.collections, [deletion])],
    checkpoint: state.checkpoint,
  };
}

/** Returns the children of each deleted lead or visit, which have no tombstones of their own. */
export function findChildren(collections: Collections, deletions: Deletion[]): Removal[] {
  const parents = deletions.filter(({ collection }) => collection === 'leads' || collection === 'visits');
  if (parents.length === 0) {
    return [];
  }
  const parentIds = new Set<string | null>(parents.map(({ id }) => id));
  return COLLECTION_NAMES.flatMap((collection) =>
    [...collections[collection].values()]
      .filter((record) => hasParentIn(record, parentIds))
      .map(({ id }) => ({ collection, id })),
  );
}

export function hasParentIn(record: ServerRecord, parentIds: ReadonlySet<string | null>): boolean {
  return (
    ('leadId' in record && parentIds.has(record.leadId)) ||
    ('parentId' in record && parentIds.has(record.parentId))
  );
}

/** Copies only the collections that `delta` touches, so that selectors over the others stay memoized. */
export function applyDelta(state: RecordsState, delta: RecordsDelta): RecordsState {
  const copies: Partial<Record<CollectionName, Map<string, ServerRecord>>> = {};
  const getCopy = (collection: CollectionName): Map<string, ServerRecord> =>
    (copies[collection] ??= new Map<string, ServerRecord>(state.collections[collection]));

  for (const { collection, record } of delta.upserts) {
    getCopy(collection).set(record.id, record);
  }
  for (const { collection, id } of delta.removals) {
    getCopy(collection).delete(id);
  }
  return {
    ...state,
    collections: { ...state.collections, ...copies } as Collections,
    checkpoint: delta.checkpoint,
  };
}

function isNewer(collections: Collections, { collection, record }: Upsert): boolean {
  return record.changeSequence > (collections[collection].get(record.id)?.changeSequence ?? 0);
}
