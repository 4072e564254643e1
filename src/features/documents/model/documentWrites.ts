import type { DocumentRecord } from '../../../shared/api';
import { selectUploadEntry, type AppThunk, type Change } from '../../../store';
import { saveChanges } from '../../../sync';
import { removeDraft } from '../../drafts';
import type { DocumentInput } from './documentForm';
import { DOCUMENT_DRAFT_TYPE } from './drafts';

/** Queues the upload, replacing any earlier entry for `recordId`, and then removes the draft. */
export function attachDocument({ recordId, leadId, attachment, category, title }: DocumentInput): AppThunk {
  return async (dispatch, getState) => {
    const change: Change = {
      op: 'uploadDocument',
      recordId,
      title,
      payload: { leadId, category, title, fileName: attachment.fileName },
      file: attachment.file,
    };
    await dispatch(saveChanges([change], { replacesEntryId: selectUploadEntry(getState(), recordId)?.id }));
    await dispatch(removeDraft(DOCUMENT_DRAFT_TYPE, recordId));
  };
}

export function deleteDocument({ id, title }: DocumentRecord): AppThunk {
  return saveChanges([{ op: 'deleteDocument', recordId: id, title }]);
}
