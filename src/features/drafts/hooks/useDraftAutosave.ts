import { useEffect } from 'react';
import type { UseFormSubscribe } from 'react-hook-form';
import { describeError } from '../../../shared/api';
import { showToast } from '../../../shared/ui';
import { flushDrafts, useAppDispatch } from '../../../store';
import { storeDraft, type DraftType, type FormDraft } from '../model/formDrafts';

const WRITE_CHECK_DELAY_MS = 2000;

/** Stores the values of a form as a draft on each change, and reports a failed write in a toast. */
export function useDraftAutosave<Draft extends FormDraft>(
  draftType: DraftType<Draft>,
  subscribeToForm: UseFormSubscribe<Draft>,
): void {
  const dispatch = useAppDispatch();

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    // redux-persist writes each change, but only `flushDrafts` reports a failed write.
    const checkWrite = (): Promise<void> =>
      dispatch(flushDrafts()).catch((error) =>
        showToast({ message: describeError(error), tone: 'negative' }),
      );
    const unsubscribe = subscribeToForm({
      formState: { values: true },
      callback: ({ values }) => {
        dispatch(storeDraft(draftType, values));
        clearTimeout(timer);
        timer = setTimeout(checkWrite, WRITE_CHECK_DELAY_MS);
      },
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [dispatch, draftType, subscribeToForm]);
}
