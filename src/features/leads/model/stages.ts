import type { Stage } from '../../../shared/api';

/** In funnel order. */
export const STAGES = [
  'prospect',
  'qualified',
  'proposal',
  'committee',
  'won',
  'lost',
  'client',
] as const satisfies Stage[];

export function isClosedStage(stage: Stage): boolean {
  return stage === 'won' || stage === 'lost' || stage === 'client';
}

export function isBackwardMove(currentStage: Stage, targetStage: Stage): boolean {
  return STAGES.indexOf(targetStage) < STAGES.indexOf(currentStage);
}
