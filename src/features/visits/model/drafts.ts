import { selectVisitsById, type AppThunk } from '../../../store';
import { buildDraftIdentity, selectUnfinishedDrafts, type DraftType, type FormDraft } from '../../drafts';
import type { ImportedMedia } from '../../media';
import type { Coordinates } from './coordinates';
import { TEXT_FIELD_NAMES, type VisitText } from './schemas';

export interface VisitLocation extends Coordinates {
  accuracyMeters: number | null;
  isManual: boolean;
}

export interface VisitDraft extends FormDraft, VisitText {
  visitedAt: string;
  location: VisitLocation | null;
  /** The due time of the follow-up task, or null for none. */
  followUpAt: string | null;
  mediaItems: ImportedMedia[];
  /** Marks the draft that receives the selection if Android destroys the app while the picker is open. */
  isPickerOpen: boolean;
}

export const VISIT_DRAFT_TYPE: DraftType<VisitDraft> = {
  keyPrefix: 'visit:',
  // `visitedAt` and a measured `location` are filled in automatically, so they do not count.
  hasUserInput: (draft) =>
    TEXT_FIELD_NAMES.some((fieldName) => draft[fieldName].trim() !== '') ||
    draft.mediaItems.length > 0 ||
    draft.isPickerOpen ||
    draft.location?.isManual === true,
  listFiles: (draft) => draft.mediaItems.map(({ file }) => file),
  selectIsSaved: (state, visitId) => selectVisitsById(state).has(visitId),
};

/** Returns the unfinished draft of `leadId`, or a blank one that is not stored yet. */
export function loadVisitDraft(leadId: string): AppThunk<VisitDraft> {
  return (dispatch, getState) =>
    selectUnfinishedDrafts(getState(), VISIT_DRAFT_TYPE).find((draft) => draft.leadId === leadId) ?? {
      ...dispatch(buildDraftIdentity(leadId)),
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
