import {
  selectLeadDocuments,
  selectLeadStatements,
  selectLeadTasks,
  selectLeadVisits,
  type RootState,
} from '../../../store';

interface ChildCount {
  collection: 'visits' | 'documents' | 'statements' | 'tasks';
  count: number;
}

/** Counts the records that are deleted with the lead, and omits the collections that have none. */
export function countLeadChildren(state: RootState, leadId: string): ChildCount[] {
  const childCounts: ChildCount[] = [
    { collection: 'visits', count: selectLeadVisits(state, leadId).length },
    { collection: 'documents', count: selectLeadDocuments(state, leadId).length },
    { collection: 'statements', count: selectLeadStatements(state, leadId).length },
    { collection: 'tasks', count: selectLeadTasks(state, leadId).length },
  ];
  return childCounts.filter(({ count }) => count > 0);
}
