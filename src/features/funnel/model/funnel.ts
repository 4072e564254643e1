import type { AgendaItemRecord, LeadRecord, Stage } from '../../../shared/api';
import { isClosedStage, STAGES } from '../../leads';

type AgendaItemsById = ReadonlyMap<string, AgendaItemRecord>;

export interface FunnelColumn {
  stage: Stage;
  leads: LeadRecord[];
  totalAmount: number;
}

interface FunnelTotals {
  openLeadCount: number;
  openAmount: number;
  committeeAmount: number;
  wonThisMonthAmount: number;
}

/** Returns a column for every stage, in funnel order. Each keeps the order of `leads`. */
export function groupLeadsByStage(leads: readonly LeadRecord[]): FunnelColumn[] {
  const leadsByStage = new Map<Stage, LeadRecord[]>(STAGES.map((stage) => [stage, []]));
  for (const lead of leads) {
    leadsByStage.get(lead.stage)?.push(lead);
  }
  return Array.from(leadsByStage, ([stage, stageLeads]) => ({
    stage,
    leads: stageLeads,
    totalAmount: sumRequestedAmounts(stageLeads),
  }));
}

/** The month is that of `now` in the phone's time zone. A won lead still counts after it becomes a client. */
export function computeFunnelTotals(
  leads: readonly LeadRecord[],
  agendaItemsById: AgendaItemsById,
  now: Date,
): FunnelTotals {
  const monthStartMs = new Date(now.getFullYear(), now.getMonth()).getTime();
  const openLeads = leads.filter((lead) => !isClosedStage(lead.stage));
  const wonLeads = leads.filter((lead) => lead.wonAt !== null && Date.parse(lead.wonAt) >= monthStartMs);
  return {
    openLeadCount: openLeads.length,
    openAmount: sumRequestedAmounts(openLeads),
    committeeAmount: sumRequestedAmounts(openLeads.filter((lead) => lead.stage === 'committee')),
    wonThisMonthAmount: wonLeads.reduce((total, lead) => total + getWonAmount(lead, agendaItemsById), 0),
  };
}

/** Returns the amount that the committee approved, or the requested amount for a win set by the owner. */
function getWonAmount(lead: LeadRecord, agendaItemsById: AgendaItemsById): number {
  const approvedItem = lead.approvedItemId === null ? undefined : agendaItemsById.get(lead.approvedItemId);
  return approvedItem?.terms?.approvedAmount ?? lead.requestedAmount;
}

function sumRequestedAmounts(leads: readonly LeadRecord[]): number {
  return leads.reduce((total, lead) => total + lead.requestedAmount, 0);
}
