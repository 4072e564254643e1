import { createSelector } from '@reduxjs/toolkit';
import {
  getParentId,
  selectEntries,
  selectParentMediaItems,
  type AppThunk,
  type RootState,
  type StoredFile,
} from '../../../store';
import { saveChanges } from '../../../sync';
import { selectPartDrafts } from './recordingParts';

/** A meeting's recording parts and other files, oldest first. */
export const selectAttachments = createSelector([selectParentMediaItems], (mediaItems) => {
  const sortedItems = [...mediaItems].sort(
    (first, second) => Date.parse(first.capturedAt) - Date.parse(second.capturedAt),
  );
  return {
    recordings: sortedItems.filter(({ kind }) => kind === 'audio'),
    files: sortedItems.filter(({ kind }) => kind !== 'audio'),
  };
});

export function selectRecordedDurationSec(state: RootState, committeeId: string): number {
  const { recordings } = selectAttachments(state, committeeId);
  return recordings.reduce((totalSec, { durationSec }) => totalSec + (durationSec ?? 0), 0);
}

/** The ids of the meeting's files that are only on this phone. */
export function selectPendingMediaIds(state: RootState, committeeId: string): string[] {
  const uploads = selectEntries(state).filter((entry) => getParentId(entry) === committeeId);
  const partDrafts = selectPartDrafts(state).filter((draft) => draft.committeeId === committeeId);
  return [...uploads.map(({ recordId }) => recordId), ...partDrafts.map(({ mediaId }) => mediaId)];
}

export function attachFile(committeeId: string, fileName: string, file: StoredFile): AppThunk {
  return (dispatch, _getState, { services }) =>
    dispatch(
      saveChanges([
        {
          op: 'uploadMedia',
          recordId: services.crypto.generateUuid(),
          title: fileName,
          payload: { parentType: 'meeting', parentId: committeeId, kind: 'file', fileName },
          file,
        },
      ]),
    );
}
