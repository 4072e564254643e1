import fc from 'fast-check';
import { findRelatedEntries, getParentId, OPERATIONS, type OutboxEntry } from '../../src/store';
import type { Collections } from '../../src/store/records/recordsState';
import { runSchedule, scheduleArbitrary, type SavedChange } from './support/faultSchedules';
import { server } from './support/server';
import { createPhoneSession, fetchServerRecords } from './support/SimulatedPhone';

const SCHEDULE_COUNT = Number(process.env.SCHEDULE_COUNT ?? 20);
const SCHEDULE_SEED = Number(process.env.SCHEDULE_SEED ?? 1);
const SCHEDULE_TIMEOUT_MS = 30_000;

function listChanges(savedChanges: SavedChange[], kind: string, recordId: string | null) {
  return savedChanges.filter(
    ({ change }) => OPERATIONS[change.op].kind === kind && change.recordId === recordId,
  );
}

/** Returns true if a user deleted the record, its parent or its grandparent. */
function isDeleted(savedChanges: SavedChange[], recordId: string | null): boolean {
  const [creation] = listChanges(savedChanges, 'create', recordId);
  if (!creation) {
    return false;
  }
  return (
    listChanges(savedChanges, 'delete', recordId).length > 0 ||
    isDeleted(savedChanges, getParentId(creation.change))
  );
}

/** Each applied edit adds one to the version, so the version shows an edit that was lost or repeated. */
function expectChangesAppliedOnce(
  savedChanges: SavedChange[],
  unsentEntries: OutboxEntry[],
  serverRecords: Collections,
) {
  for (const { change } of savedChanges) {
    const record = serverRecords[OPERATIONS[change.op].collection].get(change.recordId);
    const savedEditCount = listChanges(savedChanges, 'update', change.recordId).length;
    const unsentEditCount = unsentEntries.filter((entry) => entry.recordId === change.recordId).length;

    if (isDeleted(savedChanges, change.recordId)) {
      expect(record).toBeUndefined();
    } else if (change.op === 'uploadMedia') {
      expect(record).toMatchObject({ parentId: change.payload.parentId });
    } else {
      expect(record).toMatchObject({ version: 1 + savedEditCount - unsentEditCount });
    }
  }
}

/** An entry may remain only if the other phone caused its refusal, or if it waits for such an entry. */
function expectOnlyRefusalsRemain(savedChanges: SavedChange[], phoneIndex: number, entries: OutboxEntry[]) {
  const refusedEntries = entries.filter(({ status, recordId }) => {
    const hasOtherEditor = listChanges(savedChanges, 'update', recordId).some(
      (savedChange) => savedChange.phoneIndex !== phoneIndex,
    );
    return (
      (status === 'conflict' && hasOtherEditor) || (status === 'refused' && isDeleted(savedChanges, recordId))
    );
  });
  const refusedRecordIds = refusedEntries.map((entry) => entry.recordId);
  expect(entries).toEqual(findRelatedEntries(entries, refusedRecordIds));
}

test(
  'under random faults, two phones converge with the server and no saved change is lost or repeated',
  async () => {
    const session = await createPhoneSession(server, 'empty-org-agent');
    const property = fc.asyncProperty(scheduleArbitrary, async (steps) => {
      const { phones, savedChanges } = await runSchedule(session, steps);

      const serverRecords = await fetchServerRecords(session);
      expectChangesAppliedOnce(
        savedChanges,
        phones.flatMap((phone) => phone.state.outbox.entries),
        serverRecords,
      );
      phones.forEach(({ state }, phoneIndex) => {
        expectOnlyRefusalsRemain(savedChanges, phoneIndex, state.outbox.entries);
        expect(state.records.collections).toEqual(serverRecords);
      });
    });

    await fc.assert(property, { numRuns: SCHEDULE_COUNT, seed: SCHEDULE_SEED, endOnFailure: true });
  },
  SCHEDULE_COUNT * SCHEDULE_TIMEOUT_MS,
);
