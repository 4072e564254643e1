import { useEffect, useEffectEvent, useState } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { describeError } from '../../../shared/api';
import { useDeviceServices, type CapturedMedia } from '../../../shared/device';
import { flushDrafts, useAppDispatch } from '../../../store';
import {
  deleteUnqueuedFile,
  importSelection,
  MAX_MEDIA_COUNT,
  pickLibraryMedia,
  type ImportedMedia,
  type MediaFieldProps,
} from '../../media';
import type { VisitDraft } from '../model/drafts';

/** Connects `MediaField` to the visit form, and recovers a selection that Android delivered after a restart. */
export function useVisitMedia({ control, getValues }: UseFormReturn<VisitDraft>): MediaFieldProps {
  const { t } = useTranslation('visits');
  const dispatch = useAppDispatch();
  const { mediaPicker } = useDeviceServices();
  const { field: mediaField } = useController({ control, name: 'mediaItems' });
  const { field: pickerField } = useController({ control, name: 'isPickerOpen' });
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const remainingCount = MAX_MEDIA_COUNT - mediaField.value.length;

  const addMedia = (media: ImportedMedia): void => mediaField.onChange([...getValues('mediaItems'), media]);

  const removeMedia = (media: ImportedMedia): void => {
    mediaField.onChange(getValues('mediaItems').filter(({ id }) => id !== media.id));
    setErrorMessage(null);
    void dispatch(deleteUnqueuedFile(media.file.storageName));
  };

  const reportSkippedItems = (errors: unknown[]): void => {
    if (errors.length > 0) {
      const causes = new Set(errors.map(describeError));
      setErrorMessage([t('form.skippedMedia', { count: errors.length }), ...causes].join(' '));
    }
  };

  const addSelection = (pendingSelection: Promise<CapturedMedia[]>): Promise<void> =>
    pendingSelection
      .then((selection) => dispatch(importSelection(selection, remainingCount, addMedia)))
      .then(reportSkippedItems)
      .catch((error) => setErrorMessage(describeError(error)))
      .finally(() => pickerField.onChange(false));

  const pickSelection = async (): Promise<CapturedMedia[]> => {
    setErrorMessage(null);
    pickerField.onChange(true);
    // Android may destroy the app while the picker is in the foreground.
    await dispatch(flushDrafts());
    return dispatch(pickLibraryMedia({ selectionLimit: remainingCount, allowsVideos: true }));
  };

  const recoverSelection = useEffectEvent(() => {
    if (getValues('isPickerOpen')) {
      void addSelection(mediaPicker.recoverPendingMedia());
    }
  });
  useEffect(() => recoverSelection(), []);

  return {
    mediaItems: mediaField.value,
    isImporting: pickerField.value,
    errorMessage,
    onCapture: addMedia,
    onOpenLibrary: () => void addSelection(pickSelection()),
    onRemove: removeMedia,
  };
}
