import { useEffect } from 'react';
import { shallowEqual } from 'react-redux';
import { useAppDispatch, useAppSelector } from '../../../store';
import {
  removeSavedDrafts,
  selectUnfinishedDrafts,
  type DraftType,
  type FormDraft,
} from '../model/formDrafts';

/** On mount, also removes the drafts of saved records. */
export function useUnfinishedDrafts<Draft extends FormDraft>(draftType: DraftType<Draft>): Draft[] {
  const dispatch = useAppDispatch();
  const drafts = useAppSelector((state) => selectUnfinishedDrafts(state, draftType), shallowEqual);

  useEffect(() => {
    void dispatch(removeSavedDrafts(draftType));
  }, [dispatch, draftType]);

  return drafts;
}
