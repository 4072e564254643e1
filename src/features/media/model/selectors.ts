import { selectUploadEntry, type RootState } from '../../../store';

/** Returns the sent fraction, from 0 to 1, of the file of `recordId`, or null unless it is being sent. */
export function selectUploadRatio(state: RootState, recordId: string): number | null {
  const { upload } = state.syncStatus;
  if (!upload || upload.entryId !== selectUploadEntry(state, recordId)?.id) {
    return null;
  }
  return upload.totalBytes > 0 ? upload.sentBytes / upload.totalBytes : 0;
}
