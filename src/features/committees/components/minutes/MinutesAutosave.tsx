import { useEffect } from 'react';
import { shallowEqual } from 'react-redux';
import { showErrorToast } from '../../../../shared/ui';
import { useAppDispatch, useAppSelector } from '../../../../store';
import { queueMinutes, selectQueueableDrafts } from '../../model/minutes';

const DEBOUNCE_MS = 1500;

/** A component rather than a hook, so that a keystroke does not render its parent. */
export function MinutesAutosave(): null {
  const dispatch = useAppDispatch();
  const drafts = useAppSelector(selectQueueableDrafts, shallowEqual);

  useEffect(() => {
    const saveDraft = (committeeId: string) => dispatch(queueMinutes(committeeId)).catch(showErrorToast);
    const timers = drafts.map(({ committeeId }) => setTimeout(() => saveDraft(committeeId), DEBOUNCE_MS));
    return () => timers.forEach(clearTimeout);
  }, [dispatch, drafts]);

  return null;
}
