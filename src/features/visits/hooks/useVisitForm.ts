import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { describeError } from '../../../shared/api';
import { showToast } from '../../../shared/ui';
import { flushDrafts, useAppDispatch } from '../../../store';
import { hasUserInput, loadDraft, storeDraft, type VisitDraft } from '../model/drafts';
import { buildVisitDraftSchema } from '../model/schemas';

const WRITE_CHECK_DELAY_MS = 2000;

/** A form that starts from the draft of `leadId`, and stores each change as that draft. */
export function useVisitForm(leadId: string): { form: UseFormReturn<VisitDraft>; isRestored: boolean } {
  const { t } = useTranslation('visits');
  const dispatch = useAppDispatch();
  const [initialDraft] = useState(() => dispatch(loadDraft(leadId)));
  const form = useForm({
    resolver: zodResolver(buildVisitDraftSchema(t)),
    defaultValues: initialDraft,
    mode: 'onChange',
  });
  const { subscribe } = form;

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    // The store writes drafts by itself, but only a flush reveals that a write failed.
    const checkWrite = (): Promise<void> =>
      dispatch(flushDrafts()).catch((error) =>
        showToast({ message: describeError(error), tone: 'negative' }),
      );
    const unsubscribe = subscribe({
      formState: { values: true },
      callback: ({ values }) => {
        dispatch(storeDraft(values));
        clearTimeout(timer);
        timer = setTimeout(checkWrite, WRITE_CHECK_DELAY_MS);
      },
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [dispatch, subscribe]);

  return { form, isRestored: hasUserInput(initialDraft) };
}
