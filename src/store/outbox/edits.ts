import {
  getParentId,
  INITIAL_DELIVERY_STATE,
  isCreateEntry,
  isInEffect,
  isTaskMove,
  isUpdateEntry,
  mergePayload,
  type OutboxEntry,
  type UpdateEntry,
} from './entry';
import type { OutboxState } from './outboxSlice';

export function omitEntries(
  entries: readonly OutboxEntry[],
  omittedEntries: readonly OutboxEntry[],
): OutboxEntry[] {
  const omittedIds = new Set(omittedEntries.map((entry) => entry.id));
  return entries.filter((entry) => !omittedIds.has(entry.id));
}

export function appendUpdate(
  entries: readonly OutboxEntry[],
  update: UpdateEntry,
  ownVersionRanges: OutboxState['ownVersionRanges'],
): OutboxEntry[] {
  const [firstEntry, ...unsentEntries] = entries.filter(
    (entry) => entry.recordId === update.recordId && isInEffect(entry),
  );

  if (firstEntry && isCreateEntry(firstEntry) && shouldMergeUpdate(entries, firstEntry, update)) {
    const updates = [...unsentEntries, update].filter(isUpdateEntry);
    const correctedEntry = {
      ...updates.reduce(applyUpdate, firstEntry),
      ...INITIAL_DELIVERY_STATE,
      id: update.id,
      title: update.title,
    };
    return omitEntries(entries, unsentEntries).map((entry) =>
      entry === firstEntry ? correctedEntry : entry,
    );
  }

  const { version } = update.payload;
  const ownRange = ownVersionRanges[update.recordId];
  const isBehindOwnEdits = ownRange && ownRange.from <= version && version < ownRange.to;
  const rebasedUpdate = isBehindOwnEdits ? mergePayload(update, { version: ownRange.to }) : update;

  // Each entry holds the whole text. The first may already have reached the server, so it stays.
  const supersededEntries = update.op === 'updateMinutes' ? unsentEntries : [];
  return [...omitEntries(entries, supersededEntries), rebasedUpdate];
}

/**
 * Returns true if `update` could wait indefinitely behind `creation`, which the server has not stored:
 * `creation` was refused, or it depends on a queued lead that `update` unlinks.
 */
function shouldMergeUpdate(
  entries: readonly OutboxEntry[],
  creation: OutboxEntry,
  update: UpdateEntry,
): boolean {
  const isParentQueued = entries.some(
    (entry) => isCreateEntry(entry) && entry.recordId === getParentId(creation),
  );
  return creation.status === 'refused' || (isParentQueued && isTaskMove(update));
}

/** Attaches the queued children of one lead to another, and drops the entries of the first lead itself. */
export function reassignEntries(
  entries: readonly OutboxEntry[],
  sourceLeadId: string,
  targetLeadId: string,
  generateId: () => string,
): OutboxEntry[] {
  return entries
    .filter((entry) => entry.recordId !== sourceLeadId)
    .map((entry) => {
      if (getParentId(entry) !== sourceLeadId) {
        return entry;
      }
      return {
        ...reassignEntry(entry, targetLeadId, generateId),
        ...INITIAL_DELIVERY_STATE,
        id: generateId(),
      };
    });
}

function reassignEntry(entry: OutboxEntry, leadId: string, generateId: () => string): OutboxEntry {
  if (entry.op === 'saveStatement') {
    // The id and the version belonged to the other lead's statement; version 0 expects none.
    return { ...mergePayload(entry, { leadId, version: 0 }), recordId: generateId() };
  }
  return mergePayload(entry, entry.op === 'uploadMedia' ? { parentId: leadId } : { leadId });
}

function applyUpdate(creation: OutboxEntry, update: UpdateEntry): OutboxEntry {
  const { version: _version, ...fieldValues } = update.payload;
  if (creation.op === 'createVisit' && update.op === 'updateVisit') {
    const { version: _visitVersion, discardedMediaIds = [], ...visitValues } = update.payload;
    const mediaIds = creation.payload.mediaIds.filter((mediaId) => !discardedMediaIds.includes(mediaId));
    return mergePayload(creation, { ...visitValues, mediaIds });
  }
  return mergePayload(creation, fieldValues);
}
