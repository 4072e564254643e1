import { createSelector } from '@reduxjs/toolkit';
import type { LeadRecord } from '../../../shared/api';
import { selectCurrentUser, selectLeadsById, type RootState } from '../../../store';

const RECENT_LEAD_COUNT = 8;

/** Every lead, the most recently updated first. */
export const selectLeadsByRecency = createSelector([selectLeadsById], (leadsById) =>
  [...leadsById.values()].sort(compareByRecency),
);

/** The user's most recently updated leads, or the organization's for a user who owns none. */
export const selectRecentLeads = createSelector([selectLeadsByRecency, selectCurrentUser], (leads, user) => {
  const ownLeads = leads.filter((lead) => lead.ownerId === user.id);
  return (ownLeads.length > 0 ? ownLeads : leads).slice(0, RECENT_LEAD_COUNT);
});

// Reversed, so that a confirmed lead replaces a queued lead with the same number, which follows it in `leadsById`.
const selectLeadsByDocumentNumber = createSelector(
  [selectLeadsById],
  (leadsById) => new Map([...leadsById.values()].reverse().map((lead) => [lead.documentNumber, lead])),
);

/** Returns the lead that has `documentNumber`, unless it is the lead `leadId`. */
export function selectDuplicateLead(
  state: RootState,
  documentNumber: string,
  leadId: string,
): LeadRecord | undefined {
  const existingLead = selectLeadsByDocumentNumber(state).get(documentNumber);
  return existingLead?.id === leadId ? undefined : existingLead;
}

// `updatedAt` is ISO 8601 in UTC, so string order is time order to the second, without a `Date.parse` per lead.
function compareByRecency(
  { updatedAt: firstTimestamp }: LeadRecord,
  { updatedAt: secondTimestamp }: LeadRecord,
): number {
  if (firstTimestamp > secondTimestamp) {
    return -1;
  }
  return firstTimestamp === secondTimestamp ? 0 : 1;
}
