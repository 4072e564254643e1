import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import type { UserRecord } from '../../shared/api';
import { isInEffect, OPERATIONS, type OutboxEntry } from '../outbox/entry';
import { hasParentIn } from '../records/delta';
import type { CollectionName, RecordOf } from '../records/recordsState';
import type { RootState } from '../types';
import { selectCurrentUser } from './session';

/** Returns `record` as it will be once the server has applied `entry`, or undefined if it will not exist. */
export type EntryProjection<Name extends CollectionName> = (
  record: RecordOf<Name> | undefined,
  entry: OutboxEntry,
  user: UserRecord,
) => RecordOf<Name> | undefined;

type RecordsById<Name extends CollectionName> = ReadonlyMap<string, RecordOf<Name>>;

const selectParentDeletions = createEntriesSelector(({ op }) => op === 'deleteLead' || op === 'deleteVisit');

/** Builds the selector of a collection as screens show it: confirmed records with the outbox applied. */
export function createOverlaySelector<Name extends CollectionName>(
  collection: Name,
  projectEntry: EntryProjection<Name>,
): (state: RootState) => RecordsById<Name> {
  // An unchanged record keeps its identity, so that its row does not render again.
  const projectMemoizedEntry = weakMapMemoize(projectEntry);
  return createSelector(
    [
      (state: RootState): RecordsById<Name> => state.records.collections[collection],
      createEntriesSelector(({ op }) => OPERATIONS[op].collection === collection),
      selectParentDeletions,
      selectCurrentUser,
    ],
    (confirmedRecords, entries, parentDeletions, user) => {
      const records = new Map(confirmedRecords);
      for (const entry of entries) {
        const record = projectMemoizedEntry(records.get(entry.recordId), entry, user);
        if (record) {
          records.set(record.id, record);
        } else {
          records.delete(entry.recordId);
        }
      }
      return omitChildren(records, parentDeletions);
    },
  );
}

/** The selected array keeps its identity while other entries come and go. */
function createEntriesSelector(
  isIncluded: (entry: OutboxEntry) => boolean,
): (state: RootState) => OutboxEntry[] {
  return createSelector(
    [(state: RootState) => state.outbox.entries],
    (entries) => entries.filter((entry) => isIncluded(entry) && isInEffect(entry)),
    { memoizeOptions: { resultEqualityCheck: shallowEqual } },
  );
}

function omitChildren<Name extends CollectionName>(
  records: RecordsById<Name>,
  parentDeletions: OutboxEntry[],
): RecordsById<Name> {
  if (parentDeletions.length === 0) {
    return records;
  }
  const parentIds = new Set(parentDeletions.map((entry) => entry.recordId));
  return new Map([...records].filter(([, record]) => !hasParentIn(record, parentIds)));
}
