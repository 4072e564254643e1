import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { StackRoutes } from '../../../shared/navigation';
import { useAppDispatch } from '../../../store';
import { useDraftAutosave } from '../../drafts';
import { buildDocumentSchema, type DocumentInput } from '../model/documentForm';
import { DOCUMENT_DRAFT_TYPE, loadDocumentDraft, type DocumentDraft } from '../model/drafts';

export type DocumentForm = UseFormReturn<DocumentDraft, unknown, DocumentInput>;

interface LoadedDocumentForm {
  form: DocumentForm;
  initialDraft: DocumentDraft;
  isRestored: boolean;
}

/** A form that starts from the result of `loadDocumentDraft`, and stores each change as a draft. */
export function useDocumentForm({ leadId, documentId }: StackRoutes['DocumentForm']): LoadedDocumentForm {
  const { t } = useTranslation('documents');
  const dispatch = useAppDispatch();
  const [{ initialDraft, isRestored }] = useState(() => dispatch(loadDocumentDraft(leadId, documentId)));
  const form = useForm({ resolver: zodResolver(buildDocumentSchema(t)), defaultValues: initialDraft });
  useDraftAutosave(DOCUMENT_DRAFT_TYPE, form.subscribe);
  return { form, initialDraft, isRestored };
}
