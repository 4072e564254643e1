import type { DocumentRecord } from '../../../shared/api';
import { selectUploadEntry, type AppThunk, type Change } from '../../../store';
import { saveChanges } from '../../../sync';
import type { DocumentInput } from './documentForm';

/** Queues the upload, in place of any earlier entry for `documentId`. */
export function attachDocument(
  documentId: string,
  leadId: string,
  { attachment, category, title }: DocumentInput,
): AppThunk {
  return (dispatch, getState) => {
    const change: Change = {
      op: 'uploadDocument',
      recordId: documentId,
      title,
      payload: { leadId, category, title, fileName: attachment.fileName },
      file: attachment.file,
    };
    return dispatch(
      saveChanges([change], { replacesEntryId: selectUploadEntry(getState(), documentId)?.id }),
    );
  };
}

export function deleteDocument({ id, title }: DocumentRecord): AppThunk {
  return saveChanges([{ op: 'deleteDocument', recordId: id, title }]);
}
