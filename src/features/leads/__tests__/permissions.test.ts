import { AGENT, buildLead, OTHER_AGENT } from '../../../../tests/support/records';
import type { LeadRecord, Stage } from '../../../shared/api';
import { canDeleteLead, canEditField, findMoveRestriction, listSelectableStages } from '../model/permissions';

const OTHER_OWNER = { ownerId: OTHER_AGENT.id };

test.each<[string, Partial<LeadRecord>, Stage, string | null]>([
  ["moving another agent's lead forward", OTHER_OWNER, 'proposal', null],
  ["moving another agent's lead back", { ...OTHER_OWNER, stage: 'proposal' }, 'qualified', 'ownerRequired'],
  ["winning another agent's lead", OTHER_OWNER, 'won', 'ownerRequired'],
  ["losing another agent's lead", OTHER_OWNER, 'lost', 'ownerRequired'],
  ["making another agent's lead a client", OTHER_OWNER, 'client', 'ownerRequired'],
  ['winning an own lead', {}, 'won', null],
  ['reopening an own client', { stage: 'client' }, 'prospect', null],
  ['choosing the committee stage', {}, 'committee', 'committeeReserved'],
  ['moving a lead in committee', { stage: 'committee', isLocked: true }, 'proposal', 'leadLocked'],
  [
    'moving a decided lead before its meeting closes',
    { stage: 'won', isLocked: true },
    'client',
    'leadLocked',
  ],
  ['winning a rejected lead', { latestDecision: 'rejected' }, 'won', 'leadRejected'],
  ['making a rejected lead a client', { latestDecision: 'rejected' }, 'client', 'leadRejected'],
  ['reopening a rejected lead', { stage: 'lost', latestDecision: 'rejected' }, 'proposal', null],
])('finds the restriction on %s', (_description, overrides, targetStage, expectedRestriction) => {
  expect(findMoveRestriction(AGENT, buildLead(overrides), targetStage)).toBe(expectedRestriction);
});

test('a new lead can take every stage except committee', () => {
  expect(listSelectableStages(AGENT, undefined)).toEqual([
    'prospect',
    'qualified',
    'proposal',
    'won',
    'lost',
    'client',
  ]);
});

test.each<[keyof LeadRecord, string, boolean, Partial<LeadRecord>]>([
  ['requestedAmount', 'a locked lead', false, { isLocked: true }],
  ['product', 'a locked lead', false, { isLocked: true }],
  ['documentNumber', 'a locked lead', false, { isLocked: true }],
  ['notes', 'a locked lead', true, { isLocked: true }],
  ['documentNumber', 'a decided lead', false, { latestDecision: 'approved' }],
  ['requestedAmount', 'a decided lead', true, { latestDecision: 'approved' }],
  ['lostReason', "another agent's lead", false, OTHER_OWNER],
  ['companyName', "another agent's lead", true, OTHER_OWNER],
])('permission to edit %s of %s is %s', (fieldName, _description, expectedResult, overrides) => {
  expect(canEditField(AGENT, buildLead(overrides), fieldName)).toBe(expectedResult);
});

test.each<[string, boolean, Partial<LeadRecord>]>([
  ['an own prospect', true, {}],
  ["another agent's prospect", false, OTHER_OWNER],
  ['a qualified lead', false, { stage: 'qualified' }],
  ['a prospect that has been to committee', false, { hasAgendaItems: true }],
])('permission to delete %s is %s', (_description, expectedResult, overrides) => {
  expect(canDeleteLead(AGENT, buildLead(overrides))).toBe(expectedResult);
});

test('an owner who is no longer an agent cannot delete the lead', () => {
  expect(canDeleteLead({ ...AGENT, roles: ['member'] }, buildLead())).toBe(false);
});
