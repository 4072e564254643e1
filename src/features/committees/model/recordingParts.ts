import i18next from 'i18next';
import moment from 'moment';
import type { RecordingPart } from '../../../shared/device';
import { formatDate, formatTime } from '../../../shared/lib';
import {
  draftChanged,
  draftRemoved,
  flushDrafts,
  selectDraft,
  selectMediaItemsById,
  type AppThunk,
  type Change,
} from '../../../store';
import { saveChanges } from '../../../sync';
import { createDraftsSelector } from './drafts';

const DRAFT_KEY_PREFIX = 'recording:';

/** A part that is not in the outbox yet. It is on disk before any audio is, so a restart finds its file. */
interface PartDraft {
  mediaId: string;
  committeeId: string;
  storageName: string;
  mimeType: string;
  startedAt: string;
  /** Null until the part is stopped, and therefore for a part that a crash cut off. */
  durationSec: number | null;
}

export const selectPartDrafts = createDraftsSelector<PartDraft>(DRAFT_KEY_PREFIX);

export function startPart(committeeId: string): AppThunk<Promise<RecordingPart>> {
  return async (dispatch, _getState, { services: { audioRecorder, crypto } }) => {
    const part = await audioRecorder.preparePart();
    const draft: PartDraft = {
      mediaId: crypto.generateUuid(),
      committeeId,
      storageName: part.storageName,
      mimeType: part.mimeType,
      startedAt: new Date().toISOString(),
      durationSec: null,
    };
    try {
      dispatch(draftChanged({ key: buildDraftKey(part.storageName), value: draft }));
      await dispatch(flushDrafts());
      audioRecorder.startPart();
      return part;
    } catch (error) {
      await audioRecorder.stopPart();
      await dispatch(discardPart(part.storageName));
      throw error;
    }
  };
}

export function stopPart(part: RecordingPart): AppThunk {
  return async (dispatch, getState, { services: { audioRecorder } }) => {
    await audioRecorder.stopPart();
    const key = buildDraftKey(part.storageName);
    const draft = selectDraft<PartDraft>(getState(), key);
    // Signing out clears the drafts while the recorder is stopping.
    if (draft) {
      dispatch(
        draftChanged({ key, value: { ...draft, durationSec: audioRecorder.getStatus().durationMs / 1000 } }),
      );
    }
  };
}

/** Moves every part draft to the outbox, so no part may be recording. */
export function queueParts(): AppThunk {
  return async (dispatch, getState) => {
    for (const draft of selectPartDrafts(getState())) {
      await dispatch(queuePart(draft));
    }
  };
}

function queuePart(draft: PartDraft): AppThunk {
  return async (dispatch, getState, { services: { fileStore } }) => {
    const sizeBytes = await fileStore.getSizeBytes(fileStore.getUri(draft.storageName));
    if (!sizeBytes) {
      return dispatch(discardPart(draft.storageName));
    }
    // The app may have been killed after queueing the part and before removing its draft.
    if (!selectMediaItemsById(getState()).has(draft.mediaId)) {
      await dispatch(saveChanges([buildUploadChange(draft, sizeBytes)]));
    }
    dispatch(draftRemoved({ key: buildDraftKey(draft.storageName) }));
  };
}

function discardPart(storageName: string): AppThunk {
  return async (dispatch, _getState, { services: { fileStore } }) => {
    await fileStore.deleteFile(storageName);
    dispatch(draftRemoved({ key: buildDraftKey(storageName) }));
  };
}

function buildUploadChange(draft: PartDraft, sizeBytes: number): Change {
  const { mediaId, committeeId, storageName, mimeType, startedAt, durationSec } = draft;
  const fileName = i18next.t('recording:fileName', {
    timestamp: moment(startedAt).format('YYYY-MM-DD-HHmmss'),
    extension: storageName.split('.').pop(),
  });
  return {
    op: 'uploadMedia',
    recordId: mediaId,
    title: i18next.t('recording:uploadTitle', { date: formatDate(startedAt), time: formatTime(startedAt) }),
    payload: {
      parentType: 'meeting',
      parentId: committeeId,
      kind: 'audio',
      fileName,
      durationSec,
      capturedAt: startedAt,
    },
    file: { storageName, mimeType, sizeBytes },
  };
}

function buildDraftKey(storageName: string): string {
  return DRAFT_KEY_PREFIX + storageName;
}
