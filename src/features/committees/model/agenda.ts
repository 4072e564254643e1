import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { buildRequest, type AgendaItemRecord, type Decision, type LeadRecord } from '../../../shared/api';
import {
  selectAgendaItemsById,
  selectCommitteeAgendaItems,
  selectCommitteesById,
  selectCurrentUser,
  selectLeadsById,
  type AppThunk,
  type RootState,
} from '../../../store';
import { sendOnlineWrite, syncRecords } from '../../../sync';
import { getVoteRestriction } from './voting';

/** Excludes withdrawn items. */
export interface AgendaSummary {
  itemCount: number;
  scoredCount: number;
  decidedCount: number;
  decisionCounts: Record<Decision, number>;
  requestedAmount: number;
  approvedAmount: number;
}

/** The server updates `item.companyName` only when it sets `frozenAt`, so `lead.companyName` can be newer. */
const applyLeadName = weakMapMemoize((item: AgendaItemRecord, lead: LeadRecord | undefined) =>
  lead && item.status === 'open' && item.frozenAt === null
    ? { ...item, companyName: lead.companyName }
    : item,
);

export function selectAgendaItem(state: RootState, itemId: string): AgendaItemRecord | undefined {
  const item = selectAgendaItemsById(state).get(itemId);
  return item && applyLeadName(item, selectLeadsById(state).get(item.leadId));
}

export const selectAgenda = createSelector(
  [selectCommitteeAgendaItems, selectLeadsById],
  (items, leadsById) => sortByOrder(items).map((item) => applyLeadName(item, leadsById.get(item.leadId))),
);

export const selectAgendaSummary = createSelector([selectCommitteeAgendaItems], summarizeAgenda);

/** The open items on which the current user can vote now and has not. */
export const selectItemsAwaitingVote = createSelector(
  [selectAgendaItemsById, selectCommitteesById, selectCurrentUser],
  (itemsById, committeesById, user) =>
    sortByOrder(
      [...itemsById.values()].filter((item) => {
        const committee = committeesById.get(item.committeeId);
        const hasVoted = item.votes?.some((vote) => vote.userId === user.id);
        return committee && getVoteRestriction(user, committee, item) === null && !hasVoted;
      }),
    ),
);

export function moveItem(item: AgendaItemRecord, order: number): AppThunk {
  return async (dispatch) => {
    const request = buildRequest('patch', '/agenda-items/{agenda_item_id}', {
      path: { agenda_item_id: item.id },
      body: { version: item.version, order },
    });
    await dispatch(sendOnlineWrite('agendaItems', request));
    // The response holds only the moved item; the new order of the others arrives with the next pull.
    await dispatch(syncRecords());
  };
}

export function withdrawItem(itemId: string): AppThunk<Promise<AgendaItemRecord>> {
  return sendOnlineWrite(
    'agendaItems',
    buildRequest('post', '/agenda-items/{agenda_item_id}/withdraw', { path: { agenda_item_id: itemId } }),
  );
}

function sortByOrder(items: readonly AgendaItemRecord[]): AgendaItemRecord[] {
  return [...items].sort((first, second) => first.order - second.order);
}

function summarizeAgenda(allItems: readonly AgendaItemRecord[]): AgendaSummary {
  const items = allItems.filter((item) => item.status !== 'withdrawn');
  const countDecisions = (decision: Decision) => items.filter((item) => item.decision === decision).length;
  return {
    itemCount: items.length,
    scoredCount: items.filter((item) => item.score !== null).length,
    decidedCount: items.filter((item) => item.status === 'decided').length,
    decisionCounts: {
      approved: countDecisions('approved'),
      rejected: countDecisions('rejected'),
      postponed: countDecisions('postponed'),
    },
    requestedAmount: items.reduce((total, item) => total + item.requestedAmount, 0),
    approvedAmount: items.reduce((total, item) => total + (item.terms?.approvedAmount ?? 0), 0),
  };
}
