import { createSelector } from '@reduxjs/toolkit';
import { selectCurrentUser, selectLeadsById } from '../../../store';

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
