import { createSelector } from '@reduxjs/toolkit';
import type { AgendaItemRecord, FinancialStatementRecord, PendingReason } from '../../../shared/api';
import type { StackRoutes } from '../../../shared/navigation';
import { selectEntry, selectHasRole, selectLeadStatements, type RootState } from '../../../store';
import { buildFormValues, suggestFiscalYear, type StatementFormValues } from './statementForm';

export const selectStatementsNewestFirst = createSelector([selectLeadStatements], (statements) =>
  [...statements].sort((first, second) => second.fiscalYear - first.fiscalYear),
);

export function selectStatementByYear(
  state: RootState,
  leadId: string,
  fiscalYear: number,
): FinancialStatementRecord | undefined {
  return selectLeadStatements(state, leadId).find((statement) => statement.fiscalYear === fiscalYear);
}

export function selectCanEnterStatements(state: RootState): boolean {
  return selectHasRole(state, 'agent', 'member', 'secretary');
}

export function selectInitialFormState(
  state: RootState,
  { leadId, fiscalYear, entryId }: StackRoutes['StatementForm'],
): { originalStatement: FinancialStatementRecord | undefined; defaultValues: StatementFormValues } {
  const entry = selectEntry(state, entryId);
  const refusedValues = entry?.op === 'saveStatement' ? entry.payload : undefined;
  const year =
    refusedValues?.fiscalYear ??
    fiscalYear ??
    suggestFiscalYear(selectLeadStatements(state, leadId), new Date().getFullYear());
  const originalStatement = selectStatementByYear(state, leadId, year);
  return { originalStatement, defaultValues: buildFormValues(year, refusedValues ?? originalStatement) };
}

/**
 * Why `item` has no score. The server's reason is refined to `frozen` when no score will follow, and to
 * `queued` when this phone holds statements that the server has yet to receive or evaluate.
 */
export function selectPendingReason(
  state: RootState,
  item: AgendaItemRecord,
): PendingReason | 'frozen' | 'queued' {
  if (item.frozenAt !== null || item.status !== 'open') return 'frozen';
  if (item.pendingReason === 'model_unavailable') return 'model_unavailable';
  return selectLeadStatements(state, item.leadId).length > 0 ? 'queued' : 'no_statements';
}
