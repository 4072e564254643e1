import { createSelector } from '@reduxjs/toolkit';
import type { LeadRecord } from '../../../shared/api';
import { selectCurrentUser, selectLeadsById, type RootState } from '../../../store';

const RECENT_LEAD_COUNT = 8;

/** Every lead, the most recently updated first. */
export const selectLeadsByRecency = createSelector([selectLeadsById], (leadsById) =>
  Array.from(leadsById.values(), (lead) => ({ lead, updatedAtMs: Date.parse(lead.updatedAt) }))
    .sort((first, second) => second.updatedAtMs - first.updatedAtMs)
    .map(({ lead }) => lead),
);

/** The user's most recently updated leads, or the organization's for a user who owns none. */
export const selectRecentLeads = createSelector([selectLeadsByRecency, selectCurrentUser], (leads, user) => {
  const ownLeads = leads.filter((lead) => lead.ownerId === user.id);
  return (ownLeads.length > 0 ? ownLeads : leads).slice(0, RECENT_LEAD_COUNT);
});

// Confirmed leads precede queued ones, so a number belongs to the confirmed lead if a refused copy shares it.
const selectLeadByDocumentNumber = createSelector(
  [selectLeadsById, (_state: RootState, documentNumber: string) => documentNumber],
  (leadsById, documentNumber) =>
    [...leadsById.values()].find((lead) => lead.documentNumber === documentNumber),
);

/** Returns the lead that has `documentNumber`, unless it is the lead `leadId`. */
export function selectDuplicateLead(
  state: RootState,
  documentNumber: string,
  leadId: string,
): LeadRecord | undefined {
  const existingLead = selectLeadByDocumentNumber(state, documentNumber);
  return existingLead?.id === leadId ? undefined : existingLead;
}
