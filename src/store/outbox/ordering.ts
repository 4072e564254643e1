import { getParentId, isCreateEntry, isInEffect, isTaskMove, type OutboxEntry } from './entry';

/** Returns the first entry of one queue that is due and depends on no unsent entry. */
export function findSendableEntry<Entry extends OutboxEntry>(
  entries: readonly OutboxEntry[],
  isInQueue: (entry: OutboxEntry) => entry is Entry,
  nowMs: number,
): Entry | undefined {
  const uncreatedIds = new Set<string | null>(entries.filter(isCreateEntry).map((entry) => entry.recordId));
  const blockedRecordIds = new Set<string>();
  let isNumberReleasePending = false;
  let isTaskMovePending = false;

  for (const entry of entries) {
    const isBlocked: boolean =
      blockedRecordIds.has(entry.recordId) ||
      uncreatedIds.has(getParentId(entry)) ||
      (isNumberReleasePending && setsDocumentNumber(entry)) ||
      // The server deletes a lead with the tasks that are still linked to it.
      (isTaskMovePending && entry.op === 'deleteLead');
    const isDue = entry.status === 'pending' && entry.nextAttemptAtMs <= nowMs;
    if (isDue && !isBlocked && isInQueue(entry)) {
      return entry;
    }
    if (isInEffect(entry)) {
      blockedRecordIds.add(entry.recordId);
      isNumberReleasePending ||= entry.status === 'pending' && releasesDocumentNumber(entry);
      isTaskMovePending ||= isTaskMove(entry) && !isBlocked;
    }
  }
  return undefined;
}

/** Returns the entries that write one of `recordIds` or, transitively, a child of one. */
export function findRelatedEntries(entries: readonly OutboxEntry[], recordIds: string[]): OutboxEntry[] {
  const relatedIds = new Set<string | null>(recordIds);
  const relatedEntries: OutboxEntry[] = [];
  for (const entry of entries) {
    if (relatedIds.has(entry.recordId) || relatedIds.has(getParentId(entry))) {
      relatedEntries.push(entry);
      if (isCreateEntry(entry)) {
        relatedIds.add(entry.recordId);
      }
    }
  }
  return relatedEntries;
}

/** Returns `entry` and the entries that cannot be sent without it. */
export function findEntriesToDiscard(entries: readonly OutboxEntry[], entry: OutboxEntry): OutboxEntry[] {
  return isCreateEntry(entry) ? findRelatedEntries(entries, [entry.recordId]) : [entry];
}

function setsDocumentNumber(entry: OutboxEntry): boolean {
  return 'payload' in entry && 'documentNumber' in entry.payload;
}

// A lead that reuses the number would be refused as a duplicate if it overtook this entry.
function releasesDocumentNumber(entry: OutboxEntry): boolean {
  return entry.op === 'deleteLead' || (entry.op === 'updateLead' && setsDocumentNumber(entry));
}
