import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDeviceServices } from '../../../shared/device';
import { selectEntry, useAppDispatch, useAppSelector } from '../../../store';
import { deleteUnqueuedFile } from '../../media';
import {
  buildDocumentSchema,
  getInitialValues,
  type DocumentFormValues,
  type DocumentInput,
} from '../model/documentForm';

export type DocumentForm = UseFormReturn<DocumentFormValues, unknown, DocumentInput>;

/** A blank form, or that of the refused entry `entryId`. A file that leaves the form unqueued is deleted. */
export function useDocumentForm(entryId: string | undefined): { form: DocumentForm; documentId: string } {
  const { t } = useTranslation('documents');
  const dispatch = useAppDispatch();
  const { crypto } = useDeviceServices();
  const refusedEntry = useAppSelector((state) => selectEntry(state, entryId));
  const [documentId] = useState(() => refusedEntry?.recordId ?? crypto.generateUuid());
  const form = useForm({
    resolver: zodResolver(buildDocumentSchema(t)),
    defaultValues: getInitialValues(refusedEntry),
  });
  const storageName = useWatch({ control: form.control, name: 'attachment' })?.file.storageName;

  useEffect(() => {
    if (storageName) {
      return () => void dispatch(deleteUnqueuedFile(storageName));
    }
  }, [dispatch, storageName]);

  return { form, documentId };
}
