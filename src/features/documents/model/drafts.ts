import type { DocumentCategory } from '../../../shared/api';
import { selectUploadEntry, type AppThunk } from '../../../store';
import { buildDraftIdentity, selectUnfinishedDrafts, type DraftType, type FormDraft } from '../../drafts';
import type { ImportedFile } from '../../media';
import { selectUploadPhase } from './selectors';

export interface DocumentDraft extends FormDraft {
  attachment: ImportedFile | null;
  category: DocumentCategory | null;
  title: string;
}

export const DOCUMENT_DRAFT_TYPE: DraftType<DocumentDraft> = {
  keyPrefix: 'document:',
  hasUserInput: ({ attachment, title }) => attachment !== null || title.trim() !== '',
  listFiles: ({ attachment }) => (attachment ? [attachment.file] : []),
  // A refused upload can be edited, and that edit needs a draft too.
  selectIsSaved: (state, documentId) => {
    const uploadPhase = selectUploadPhase(state, documentId);
    return uploadPhase !== null && uploadPhase !== 'refused';
  },
};

/** Returns the draft or the refused upload of `documentId`; without one, the draft of `leadId` or a blank one. */
export function loadDocumentDraft(
  leadId: string,
  documentId?: string,
): AppThunk<{ initialDraft: DocumentDraft; isRestored: boolean }> {
  return (dispatch, getState) => {
    const storedDraft = selectUnfinishedDrafts(getState(), DOCUMENT_DRAFT_TYPE).find((draft) =>
      documentId ? draft.recordId === documentId : draft.leadId === leadId,
    );
    return {
      initialDraft: storedDraft ?? dispatch(buildDocumentDraft(leadId, documentId)),
      isRestored: storedDraft !== undefined,
    };
  };
}

function buildDocumentDraft(leadId: string, documentId: string | undefined): AppThunk<DocumentDraft> {
  return (dispatch, getState) => {
    const identity = dispatch(buildDraftIdentity(leadId));
    const entry = documentId ? selectUploadEntry(getState(), documentId) : undefined;
    if (entry?.op !== 'uploadDocument') {
      return { ...identity, attachment: null, category: null, title: '' };
    }
    const { fileName, category, title } = entry.payload;
    const attachment = { fileName: fileName ?? title, file: entry.file };
    return { ...identity, recordId: entry.recordId, attachment, category, title };
  };
}
