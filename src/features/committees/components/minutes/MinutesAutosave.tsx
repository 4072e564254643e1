import { useEffect } from 'react';
import { describeError } from '../../../../shared/api';
import { showToast } from '../../../../shared/ui';
import { useAppDispatch, useAppSelector } from '../../../../store';
import { queueMinutes, selectMinutesDrafts } from '../../model/minutes';

const DEBOUNCE_MS = 1500;

/** A component rather than a hook, so that a keystroke does not render its parent. */
export function MinutesAutosave(): null {
  const dispatch = useAppDispatch();
  const drafts = useAppSelector(selectMinutesDrafts);

  useEffect(() => {
    const saveDraft = (committeeId: string) =>
      dispatch(queueMinutes(committeeId)).catch((error) =>
        showToast({ message: describeError(error), tone: 'negative' }),
      );
    const timers = drafts.map(({ committeeId }) => setTimeout(() => saveDraft(committeeId), DEBOUNCE_MS));
    return () => timers.forEach(clearTimeout);
  }, [dispatch, drafts]);

  return null;
}
