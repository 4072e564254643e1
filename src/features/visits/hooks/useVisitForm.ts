import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../../../store';
import { useDraftAutosave } from '../../drafts';
import { loadVisitDraft, VISIT_DRAFT_TYPE, type VisitDraft } from '../model/drafts';
import { buildVisitDraftSchema } from '../model/schemas';

/** A form that starts from the draft of `leadId`, and stores each change as that draft. */
export function useVisitForm(leadId: string): { form: UseFormReturn<VisitDraft>; initialDraft: VisitDraft } {
  const { t } = useTranslation('visits');
  const dispatch = useAppDispatch();
  const [initialDraft] = useState(() => dispatch(loadVisitDraft(leadId)));
  const form = useForm({
    resolver: zodResolver(buildVisitDraftSchema(t)),
    defaultValues: initialDraft,
    mode: 'onChange',
  });
  useDraftAutosave(VISIT_DRAFT_TYPE, form.subscribe);
  return { form, initialDraft };
}
