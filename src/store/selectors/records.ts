import { createSelector } from '@reduxjs/toolkit';
import type { Collections } from '../records/recordsState';
import type { RootState } from '../types';
import { createOverlaySelector } from './overlay';
import {
  projectDocumentEntry,
  projectLeadEntry,
  projectMediaEntry,
  projectMinutesEntry,
  projectStatementEntry,
  projectTaskEntry,
  projectVisitEntry,
} from './projections';

export const selectLeadsById = createOverlaySelector('leads', projectLeadEntry);
export const selectTasksById = createOverlaySelector('tasks', projectTaskEntry);
export const selectVisitsById = createOverlaySelector('visits', projectVisitEntry);
const selectDocumentsById = createOverlaySelector('documents', projectDocumentEntry);
export const selectMediaItemsById = createOverlaySelector('mediaItems', projectMediaEntry);
export const selectCommitteesById = createOverlaySelector('committees', projectMinutesEntry);
const selectStatementsById = createOverlaySelector('financialStatements', projectStatementEntry);

export const selectUsersById = (state: RootState): Collections['users'] => state.records.collections.users;
export const selectAgendaItemsById = (state: RootState): Collections['agendaItems'] =>
  state.records.collections.agendaItems;
const selectStageChangesById = (state: RootState): Collections['stageChanges'] =>
  state.records.collections.stageChanges;

export const selectLeadTasks = createChildrenSelector(selectTasksById, 'leadId');
export const selectLeadVisits = createChildrenSelector(selectVisitsById, 'leadId');
export const selectLeadDocuments = createChildrenSelector(selectDocumentsById, 'leadId');
export const selectLeadStatements = createChildrenSelector(selectStatementsById, 'leadId');
export const selectLeadStageChanges = createChildrenSelector(selectStageChangesById, 'leadId');
export const selectLeadAgendaItems = createChildrenSelector(selectAgendaItemsById, 'leadId');
export const selectCommitteeAgendaItems = createChildrenSelector(selectAgendaItemsById, 'committeeId');
export const selectParentMediaItems = createChildrenSelector(selectMediaItemsById, 'parentId');

/** Builds a selector of one parent's children, in no particular order, from an index shared by all parents. */
function createChildrenSelector<Child>(
  selectChildrenById: (state: RootState) => ReadonlyMap<string, Child>,
  parentField: keyof Child,
): (state: RootState, parentId: string) => readonly Child[] {
  const noChildren: Child[] = [];
  const selectIndex = createSelector([selectChildrenById], (childrenById) => {
    const index = new Map<unknown, Child[]>();
    for (const child of childrenById.values()) {
      const siblings = index.get(child[parentField]) ?? [];
      siblings.push(child);
      index.set(child[parentField], siblings);
    }
    return index;
  });
  return (state, parentId) => selectIndex(state).get(parentId) ?? noChildren;
}
