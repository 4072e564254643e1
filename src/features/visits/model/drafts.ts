import { createSelector } from '@reduxjs/toolkit';
import {
  draftChanged,
  draftRemoved,
  flushDrafts,
  selectLeadsById,
  selectVisitsById,
  type AppThunk,
  type RootState,
} from '../../../store';
import { deleteUnqueuedFile, type ImportedMedia } from '../../media';
import type { Coordinates } from './coordinates';
import { TEXT_FIELD_NAMES, type VisitText } from './schemas';

const DRAFT_KEY_PREFIX = 'visit:';

export interface VisitLocation extends Coordinates {
  accuracyMeters: number | null;
  isManual: boolean;
}

/** The values of the visit form. This shape is stored on phones: changing it needs a migration. */
export interface VisitDraft extends VisitText {
  visitId: string;
  leadId: string;
  /** Names the draft after its lead is gone. */
  companyName: string;
  visitedAt: string;
  location: VisitLocation | null;
  /** The due time of the follow-up task, or null for none. */
  followUpAt: string | null;
  mediaItems: ImportedMedia[];
  /** Marks the draft that owns the selection, should Android destroy the app behind the picker. */
  isPickerOpen: boolean;
}

/** The time and the position are filled in automatically, so they do not count. */
export function hasUserInput(draft: VisitDraft): boolean {
  return (
    TEXT_FIELD_NAMES.some((fieldName) => draft[fieldName].trim() !== '') ||
    draft.mediaItems.length > 0 ||
    draft.isPickerOpen ||
    draft.location?.isManual === true
  );
}

const selectStoredDrafts = createSelector([(state: RootState) => state.drafts.values], (values) =>
  Object.entries(values)
    .filter(([key]) => key.startsWith(DRAFT_KEY_PREFIX))
    .map(([, value]) => value as VisitDraft),
);

export const selectUnfinishedDrafts = createSelector(
  [selectStoredDrafts, selectVisitsById],
  (drafts, visitsById) => drafts.filter((draft) => !visitsById.has(draft.visitId)),
);

export const selectVisitDraftLeadIds = createSelector([selectUnfinishedDrafts], (drafts) =>
  drafts.map((draft) => draft.leadId),
);

/** Returns the unfinished draft of `leadId`, or a blank one that is not stored yet. */
export function loadDraft(leadId: string): AppThunk<VisitDraft> {
  return (_dispatch, getState, { services }) =>
    selectUnfinishedDrafts(getState()).find((draft) => draft.leadId === leadId) ?? {
      visitId: services.crypto.generateUuid(),
      leadId,
      companyName: selectLeadsById(getState()).get(leadId)?.companyName ?? '',
      visitedAt: new Date().toISOString(),
      location: null,
      address: '',
      purpose: '',
      findings: '',
      nextSteps: '',
      followUpAt: null,
      mediaItems: [],
      isPickerOpen: false,
    };
}

export function storeDraft(draft: VisitDraft): AppThunk<void> {
  return (dispatch, getState) => {
    // A position can still arrive while the saved form is closing.
    if (selectIsSaved(getState(), draft)) {
      return;
    }
    const key = getDraftKey(draft);
    // The store freezes its values, and react-hook-form mutates its own.
    dispatch(
      hasUserInput(draft) ? draftChanged({ key, value: structuredClone(draft) }) : draftRemoved({ key }),
    );
  };
}

/** Removes the draft, and those of its files that are not queued for upload. */
export function removeDraft(draft: VisitDraft): AppThunk {
  return async (dispatch) => {
    dispatch(draftRemoved({ key: getDraftKey(draft) }));
    // After a failed write, the next change of any draft writes the removal again.
    await dispatch(flushDrafts()).catch(() => undefined);
    await Promise.all(draft.mediaItems.map(({ file }) => dispatch(deleteUnqueuedFile(file.storageName))));
  };
}

/** The outbox and the drafts are separate writes, so a kill between them leaves the draft of a saved visit. */
export function removeSavedDrafts(): AppThunk {
  return async (dispatch, getState) => {
    const savedDrafts = selectStoredDrafts(getState()).filter((draft) => selectIsSaved(getState(), draft));
    await Promise.all(savedDrafts.map((draft) => dispatch(removeDraft(draft))));
  };
}

function getDraftKey(draft: VisitDraft): string {
  return DRAFT_KEY_PREFIX + draft.visitId;
}

function selectIsSaved(state: RootState, draft: VisitDraft): boolean {
  return selectVisitsById(state).has(draft.visitId);
}
