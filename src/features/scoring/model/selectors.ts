import { createSelector } from '@reduxjs/toolkit';
import { selectHasRole, selectLeadStatements, type RootState } from '../../../store';

export const selectStatementsNewestFirst = createSelector([selectLeadStatements], (statements) =>
  [...statements].sort((first, second) => second.fiscalYear - first.fiscalYear),
);

export function selectCanEnterStatements(state: RootState): boolean {
  return selectHasRole(state, 'agent', 'member', 'secretary');
}
