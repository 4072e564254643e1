import type { LeadRecord } from '../../../shared/api';
import type { StackRoutes } from '../../../shared/navigation';
import {
  findRelatedEntries,
  OPERATIONS,
  selectCommitteesById,
  selectEntries,
  selectHasSynced,
  selectLeadsById,
  selectTasksById,
  selectVisitsById,
  type CollectionName,
  type OutboxEntry,
  type RootState,
} from '../../../store';
import { getParentLeadId } from './pendingUploads';

/** The action offered beside Discard. `view` opens the contents, to be copied or shared. */
export type Recovery = 'retry' | 'edit' | 'review' | 'move' | 'view';

type Route = { [Name in keyof StackRoutes]: [name: Name, params: StackRoutes[Name]] }[keyof StackRoutes];
type CollectionSelector = (state: RootState) => ReadonlyMap<string, unknown>;

/** The forms of the other collections need only their lead. */
const FORM_RECORD_SELECTORS: Partial<Record<CollectionName, CollectionSelector>> = {
  leads: selectLeadsById,
  tasks: selectTasksById,
  visits: selectVisitsById,
  committees: selectCommitteesById,
};

/** An admin can resolve these, after which the same payload is accepted. */
const RETRYABLE_ERROR_CODES = ['permission_denied', 'storage_full', 'server_error'];

export function selectRecovery(state: RootState, entry: OutboxEntry): Recovery {
  const isDeletion = OPERATIONS[entry.op].kind === 'delete';
  const hasRetryableError = RETRYABLE_ERROR_CODES.some((code) => code === entry.lastError?.code);
  if (entry.status === 'failed' || isDeletion || hasRetryableError) {
    return 'retry';
  }
  // Until the first sync after a sign-in, an absent record may still exist.
  if (!selectHasSynced(state)) {
    return 'view';
  }
  const leadId = getParentLeadId(entry);
  if (leadId && !selectLeadsById(state).has(leadId)) {
    return 'move';
  }
  if (!getEditRoute(entry) || selectIsRecordMissing(state, entry)) {
    return 'view';
  }
  return entry.status === 'conflict' ? 'review' : 'edit';
}

export function getEditRoute(entry: OutboxEntry): Route | null {
  const { id: entryId, recordId } = entry;
  switch (entry.op) {
    case 'createLead':
    case 'updateLead':
      return ['LeadForm', { leadId: recordId, entryId }];
    case 'createTask':
    case 'updateTask':
      return ['TaskForm', { taskId: recordId, entryId }];
    case 'createVisit':
    case 'updateVisit':
      return ['VisitCorrection', { visitId: recordId, entryId }];
    case 'uploadDocument':
      return ['DocumentForm', { leadId: entry.payload.leadId, documentId: recordId }];
    case 'saveStatement':
      return [
        'StatementForm',
        { leadId: entry.payload.leadId, fiscalYear: entry.payload.fiscalYear, entryId },
      ];
    case 'updateMinutes':
      return ['Meeting', { committeeId: recordId }];
    default:
      return null;
  }
}

/** Returns the lead that already has the document number for which `entry` was refused. */
export function selectExistingLead(state: RootState, { lastError }: OutboxEntry): LeadRecord | undefined {
  const leadId = lastError?.code === 'duplicate_document_number' ? lastError.currentRecord?.id : undefined;
  return typeof leadId === 'string' ? selectLeadsById(state).get(leadId) : undefined;
}

/** Returns the entries that `moveEntriesToLead` keeps: those of the lead's children and their files. */
export function selectMovableEntries(state: RootState, leadId: string): OutboxEntry[] {
  return findRelatedEntries(selectEntries(state), [leadId]).filter(({ recordId }) => recordId !== leadId);
}

function selectIsRecordMissing(state: RootState, entry: OutboxEntry): boolean {
  const selectRecordsById = FORM_RECORD_SELECTORS[OPERATIONS[entry.op].collection];
  return selectRecordsById !== undefined && !selectRecordsById(state).has(entry.recordId);
}
