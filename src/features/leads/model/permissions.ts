// These rules mirror server/alcada/leads, so that the app does not queue a change that the server will refuse.
import type { LeadRecord, Stage, UserRecord } from '../../../shared/api';
import { isBackwardMove, isClosedStage, STAGES } from './stages';

type MoveRestriction = 'leadLocked' | 'committeeReserved' | 'ownerRequired' | 'leadRejected';

const COMMITTEE_LOCKED_FIELDS: (keyof LeadRecord)[] = [
  'stage',
  'lostReason',
  'requestedAmount',
  'product',
  'documentNumber',
];

export function canEditLeads(user: UserRecord): boolean {
  return user.roles.includes('agent');
}

export function canDeleteLead(user: UserRecord, lead: LeadRecord): boolean {
  return canEditLeads(user) && lead.ownerId === user.id && lead.stage === 'prospect' && !lead.hasAgendaItems;
}

export function canEditField(agent: UserRecord, lead: LeadRecord, fieldName: keyof LeadRecord): boolean {
  if (lead.isLocked && COMMITTEE_LOCKED_FIELDS.includes(fieldName)) {
    return false;
  }
  if (fieldName === 'documentNumber') {
    return lead.latestDecision === null;
  }
  return fieldName !== 'lostReason' || lead.ownerId === agent.id;
}

/** Returns why `agent` cannot set the stage of `lead` to `targetStage`, or null if that is allowed. */
export function findMoveRestriction(
  agent: UserRecord,
  lead: LeadRecord,
  targetStage: Stage,
): MoveRestriction | null {
  if (targetStage === lead.stage) {
    return null;
  }
  if (lead.isLocked) {
    return 'leadLocked';
  }
  if (targetStage === 'committee') {
    return 'committeeReserved';
  }
  const requiresOwner = isBackwardMove(lead.stage, targetStage) || isClosedStage(targetStage);
  if (requiresOwner && lead.ownerId !== agent.id) {
    return 'ownerRequired';
  }
  const isWin = targetStage === 'won' || targetStage === 'client';
  return isWin && lead.latestDecision === 'rejected' ? 'leadRejected' : null;
}

/** Returns the stages that `agent` can give `lead`, or a new lead if it is undefined. */
export function listSelectableStages(agent: UserRecord, lead: LeadRecord | undefined): Stage[] {
  return STAGES.filter((stage) =>
    lead ? findMoveRestriction(agent, lead, stage) === null : stage !== 'committee',
  );
}

/** Returns why `agent` has fewer stages to choose from for `lead` than for a new lead. */
export function findStageRestriction(
  agent: UserRecord,
  lead: LeadRecord,
): Exclude<MoveRestriction, 'committeeReserved'> | undefined {
  return STAGES.map((stage) => findMoveRestriction(agent, lead, stage)).find(
    (restriction) => restriction !== null && restriction !== 'committeeReserved',
  );
}
