import { createSelector } from '@reduxjs/toolkit';
import type { AgendaItemRecord, MediaItemRecord, VisitRecord } from '../../../shared/api';
import {
  selectLeadAgendaItems,
  selectLeadVisits,
  selectMediaItemsById,
  selectParentMediaItems,
  type RootState,
} from '../../../store';
import { formatCoordinates } from '../../visits';

/** A change made after an item's evaluation was frozen, which the committee may not have seen. */
export type LateChange = 'added' | 'corrected';

export interface MediaGroup {
  /** Null for the photos and videos attached to the lead itself. */
  visit: VisitRecord | null;
  mediaItems: readonly MediaItemRecord[];
}

export function isAfterFreeze(timestamp: string | null, frozenAt: string | null): boolean {
  return timestamp !== null && frozenAt !== null && Date.parse(timestamp) > Date.parse(frozenAt);
}

export function getLateChange(visit: VisitRecord, frozenAt: string | null): LateChange | null {
  if (isAfterFreeze(visit.createdAt, frozenAt)) return 'added';
  return isAfterFreeze(visit.correctedAt, frozenAt) ? 'corrected' : null;
}

export function describeVisitLocation({ address, lat, lng }: VisitRecord): string | null {
  return address || (lat !== null && lng !== null ? formatCoordinates({ lat, lng }) : null);
}

export const selectVisitsNewestFirst = createSelector([selectLeadVisits], (visits) =>
  [...visits].sort((first, second) => Date.parse(second.visitedAt) - Date.parse(first.visitedAt)),
);

export const selectMediaGroups = createSelector(
  [selectVisitsNewestFirst, selectParentMediaItems, selectMediaItemsById],
  (visits, leadMediaItems, mediaItemsById): MediaGroup[] => {
    const visitGroups = visits.map((visit) => ({
      visit,
      mediaItems: visit.mediaIds.flatMap((mediaId) => mediaItemsById.get(mediaId) ?? []),
    }));
    const groups = [...visitGroups, { visit: null, mediaItems: leadMediaItems }];
    return groups.filter(({ mediaItems }) => mediaItems.length > 0);
  },
);

/** The lead's decided items that precede `item`, newest first. */
export const selectEarlierDecisions = createSelector(
  [
    (state: RootState, item: AgendaItemRecord) => selectLeadAgendaItems(state, item.leadId),
    (_state: RootState, item: AgendaItemRecord) => Date.parse(item.createdAt),
  ],
  (items, createdAtMs) =>
    items
      .filter(({ status, createdAt }) => status === 'decided' && Date.parse(createdAt) < createdAtMs)
      .sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt)),
);
