import { createSelector } from '@reduxjs/toolkit';
import {
  getParentId,
  selectEntries,
  selectVisitsById,
  type OutboxEntry,
  type RootState,
} from '../../../store';

/** What the user counts as one change: a visit with its files, or any other single entry. */
export interface PendingUpload {
  /** The id of the visit, or else of the entry. */
  key: string;
  title: string;
  leadId: string | null;
  entries: OutboxEntry[];
  /** Determines the state and the actions: the first entry that needs attention, or else the first. */
  primaryEntry: OutboxEntry;
}

type EntryGroup = [OutboxEntry, ...OutboxEntry[]];

export const selectPendingUploads = createSelector([selectEntries, selectVisitsById], (entries, visitsById) =>
  [...groupEntries(entries)].map(([key, group]): PendingUpload => {
    const visit = visitsById.get(key);
    return {
      key,
      title: visit?.purpose ?? group[0].title,
      leadId: visit?.leadId ?? getParentLeadId(group[0]),
      entries: group,
      primaryEntry: group.find((entry) => entry.status !== 'pending') ?? group[0],
    };
  }),
);

export function selectPendingUpload(state: RootState, key: string | undefined): PendingUpload | undefined {
  return selectPendingUploads(state).find((upload) => upload.key === key);
}

export function needsAttention(upload: PendingUpload): boolean {
  return upload.primaryEntry.status !== 'pending';
}

/** Returns the entries that Retry and Discard apply to, which for a refused file exclude the visit's other files. */
export function listTargetEntries({ entries, primaryEntry }: PendingUpload): OutboxEntry[] {
  if (primaryEntry.op === 'createVisit') {
    return [primaryEntry];
  }
  if (primaryEntry.status === 'pending') {
    // Without a media removal the discarded file would stay in the visit's `pendingMediaIds`.
    return entries.filter((entry) => !isMediaRemoval(entry));
  }
  return entries.filter(
    ({ status, lastError }) =>
      status === primaryEntry.status && lastError?.code === primaryEntry.lastError?.code,
  );
}

export function getParentLeadId(entry: OutboxEntry): string | null {
  return entry.op === 'uploadMedia' && entry.payload.parentType !== 'lead' ? null : getParentId(entry);
}

/** Returns the id of the visit whose report `entry` is part of. A text correction is a separate change. */
export function getReportVisitId(entry: OutboxEntry): string | null {
  if (entry.op === 'uploadMedia' && entry.payload.parentType === 'visit') {
    return entry.payload.parentId;
  }
  return entry.op === 'createVisit' || isMediaRemoval(entry) ? entry.recordId : null;
}

/** `discardEntry` queues such an update for each discarded file of a visit. */
function isMediaRemoval(entry: OutboxEntry): boolean {
  return entry.op === 'updateVisit' && entry.payload.discardedMediaIds !== undefined;
}

function groupEntries(entries: OutboxEntry[]): Map<string, EntryGroup> {
  const groups = new Map<string, EntryGroup>();
  for (const entry of entries) {
    const key = getReportVisitId(entry) ?? entry.id;
    const group = groups.get(key);
    groups.set(key, group ? [...group, entry] : [entry]);
  }
  return groups;
}
