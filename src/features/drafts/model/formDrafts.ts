import { z } from 'zod';
import {
  draftChanged,
  draftRemoved,
  flushDrafts,
  selectDraft,
  selectLeadsById,
  type AppThunk,
  type RootState,
  type StoredFile,
} from '../../../store';
import { deleteUnqueuedFile } from '../../media';

/** The values of a form that adds a record to a lead. Phones store them, so a new shape needs a migration. */
export interface FormDraft {
  /** The id of the record that saving the form creates. */
  recordId: string;
  leadId: string;
  /** A copy, so that the draft has a label after its lead is deleted. */
  companyName: string;
}

export const DRAFT_IDENTITY_SHAPE = { recordId: z.string(), leadId: z.string(), companyName: z.string() };

/** What differs between the drafts of one form and those of another. */
export interface DraftType<Draft extends FormDraft> {
  keyPrefix: string;
  hasUserInput(draft: Draft): boolean;
  listFiles(draft: Draft): StoredFile[];
  selectIsSaved(state: RootState, recordId: string): boolean;
}

export function buildDraftIdentity(leadId: string): AppThunk<FormDraft> {
  return (_dispatch, getState, { services }) => ({
    recordId: services.crypto.generateUuid(),
    leadId,
    companyName: selectLeadsById(getState()).get(leadId)?.companyName ?? '',
  });
}

export function selectStoredDraft<Draft extends FormDraft>(
  state: RootState,
  draftType: DraftType<Draft>,
  recordId: string,
): Draft | undefined {
  return selectDraft(state, draftType.keyPrefix + recordId);
}

/** Returns a new array. */
export function selectUnfinishedDrafts<Draft extends FormDraft>(
  state: RootState,
  draftType: DraftType<Draft>,
): Draft[] {
  return selectStoredDrafts(state, draftType).filter(
    ({ recordId }) => !draftType.selectIsSaved(state, recordId),
  );
}

/** Stores `draft` if it has user input, and otherwise removes its stored copy. */
export function storeDraft<Draft extends FormDraft>(
  draftType: DraftType<Draft>,
  draft: Draft,
): AppThunk<void> {
  return (dispatch, getState) => {
    // A value, such as the position, can still change while the saved form is closing.
    if (draftType.selectIsSaved(getState(), draft.recordId)) {
      return;
    }
    const key = draftType.keyPrefix + draft.recordId;
    // The store freezes its values, and react-hook-form mutates its own.
    const value = structuredClone(draft);
    dispatch(draftType.hasUserInput(draft) ? draftChanged({ key, value }) : draftRemoved({ key }));
  };
}

/** Removes the draft of `recordId`, and those of its files that are not queued for upload. */
export function removeDraft<Draft extends FormDraft>(
  draftType: DraftType<Draft>,
  recordId: string,
): AppThunk {
  return async (dispatch, getState) => {
    const draft = selectStoredDraft(getState(), draftType, recordId);
    if (!draft) {
      return;
    }
    dispatch(draftRemoved({ key: draftType.keyPrefix + recordId }));
    // After a failed write, the next change of any draft writes the removal again.
    await dispatch(flushDrafts()).catch(() => undefined);
    await Promise.all(
      draftType.listFiles(draft).map((file) => dispatch(deleteUnqueuedFile(file.storageName))),
    );
  };
}

/** The outbox and the drafts are separate writes, so termination between them leaves a saved record's draft. */
export function removeSavedDrafts<Draft extends FormDraft>(draftType: DraftType<Draft>): AppThunk {
  return async (dispatch, getState) => {
    const savedDrafts = selectStoredDrafts(getState(), draftType).filter(({ recordId }) =>
      draftType.selectIsSaved(getState(), recordId),
    );
    await Promise.all(savedDrafts.map(({ recordId }) => dispatch(removeDraft(draftType, recordId))));
  };
}

function selectStoredDrafts<Draft extends FormDraft>(state: RootState, draftType: DraftType<Draft>): Draft[] {
  return Object.entries(state.drafts.values)
    .filter(([key]) => key.startsWith(draftType.keyPrefix))
    .map(([, value]) => value as Draft);
}
