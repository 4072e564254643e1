import { createLocalError } from '../../../shared/api';
import { useDeviceServices } from '../../../shared/device';
import { useAppDispatch } from '../../../store';
import { importDocument, type ImportedFile } from '../model/fileImport';

/** The returned function resolves with null when the user cancels, and rejects with an `AppError`. */
export function useFilePicker(): () => Promise<ImportedFile | null> {
  const dispatch = useAppDispatch();
  const { mediaPicker } = useDeviceServices();
  return async () => {
    const pickedDocument = await mediaPicker.pickDocument().catch((error) => {
      throw createLocalError('picker_failed', error);
    });
    return pickedDocument && dispatch(importDocument(pickedDocument));
  };
}
