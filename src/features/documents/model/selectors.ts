import type { DocumentRecord } from '../../../shared/api';
import {
  selectCurrentUser,
  selectHasRole,
  selectLeadsById,
  selectSyncState,
  selectUploadEntry,
  type RootState,
} from '../../../store';

/** `deferred` waits for a connection or a retry; `refused` waits for the user. */
type UploadPhase = 'sending' | 'deferred' | 'refused' | 'stored';

export function selectUploadPhase(state: RootState, documentId: string): UploadPhase | null {
  const entry = selectUploadEntry(state, documentId);
  if (!entry) {
    return state.records.collections.documents.has(documentId) ? 'stored' : null;
  }
  if (entry.status === 'refused') {
    return 'refused';
  }
  return !entry.lastError && selectSyncState(state, documentId) === 'uploading' ? 'sending' : 'deferred';
}

/** `locked` applies while the lead is in committee, except to a document whose upload is still queued. */
export function selectDeletePermission(
  state: RootState,
  document: DocumentRecord,
): 'allowed' | 'locked' | 'denied' {
  const isUploader = selectHasRole(state, 'agent') && document.uploadedBy === selectCurrentUser(state).id;
  if (!isUploader || document.isGenerated) {
    return 'denied';
  }
  const isLeadLocked = selectLeadsById(state).get(document.leadId)?.isLocked;
  return isLeadLocked && !selectUploadEntry(state, document.id) ? 'locked' : 'allowed';
}
