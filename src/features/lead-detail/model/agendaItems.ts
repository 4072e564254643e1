import { createSelector } from '@reduxjs/toolkit';
import type { AgendaItemRecord, LeadRecord } from '../../../shared/api';
import { selectAgendaItemsById, selectLeadAgendaItems, type RootState } from '../../../store';

export const selectItemsLatestFirst = createSelector([selectLeadAgendaItems], (items) =>
  [...items].sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt)),
);

export function selectOpenItem(state: RootState, leadId: string): AgendaItemRecord | undefined {
  return selectLeadAgendaItems(state, leadId).find((item) => item.status === 'open');
}

/** Returns undefined unless the lead's current win came from the committee. */
export function selectApprovedItem(state: RootState, lead: LeadRecord): AgendaItemRecord | undefined {
  return lead.approvedItemId === null ? undefined : selectAgendaItemsById(state).get(lead.approvedItemId);
}
