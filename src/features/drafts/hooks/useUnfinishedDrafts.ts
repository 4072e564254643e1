import { useEffect } from 'react';
import { shallowEqual } from 'react-redux';
import { useAppDispatch, useAppSelector } from '../../../store';
import {
  removeSavedDrafts,
  selectUnfinishedDrafts,
  type DraftType,
  type FormDraft,
} from '../model/formDrafts';

/** Returns the unfinished drafts of `leadId`, or of every lead. On mount, removes the drafts of saved records. */
export function useUnfinishedDrafts<Draft extends FormDraft>(
  draftType: DraftType<Draft>,
  leadId?: string,
): Draft[] {
  const dispatch = useAppDispatch();
  const drafts = useAppSelector((state) => selectUnfinishedDrafts(state, draftType), shallowEqual);

  useEffect(() => {
    void dispatch(removeSavedDrafts(draftType));
  }, [dispatch, draftType]);

  return leadId ? drafts.filter((draft) => draft.leadId === leadId) : drafts;
}
