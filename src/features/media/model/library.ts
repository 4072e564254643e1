import { createLocalError } from '../../../shared/api';
import type { CapturedMedia, MediaPicker } from '../../../shared/device';
import type { AppThunk } from '../../../store';

/** Resolves with an empty list when the user cancels, and rejects with an `AppError`. */
export function pickLibraryMedia(
  options: Parameters<MediaPicker['pickMedia']>[0],
): AppThunk<Promise<CapturedMedia[]>> {
  return (_dispatch, _getState, { services }) =>
    services.mediaPicker.pickMedia(options).catch((error) => {
      throw createLocalError('picker_failed', error);
    });
}
