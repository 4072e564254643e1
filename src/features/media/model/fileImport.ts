import moment from 'moment';
import { createLocalError, type KnownErrorCode } from '../../../shared/api';
import type { CapturedMedia, PickedDocument } from '../../../shared/device';
import { isFileEntry, selectEntries, type AppThunk, type StoredFile } from '../../../store';
import { isAcceptedFileType } from './fileTypes';
import { MAX_FILE_SIZE_BYTES, VIDEO_LIMITS } from './limits';

/** A file that is within the limits and has been moved to durable storage. */
export interface ImportedFile {
  fileName: string;
  file: StoredFile;
}

export interface ImportedMedia extends ImportedFile {
  id: string;
  kind: CapturedMedia['kind'];
  durationSec: number | null;
  capturedAt: string;
}

interface SizeLimit {
  maxSizeBytes: number;
  errorCode: KnownErrorCode;
}

const FILE_SIZE_LIMIT: SizeLimit = { maxSizeBytes: MAX_FILE_SIZE_BYTES, errorCode: 'file_too_large' };
const VIDEO_SIZE_LIMIT: SizeLimit = {
  maxSizeBytes: VIDEO_LIMITS.maxSizeBytes,
  errorCode: 'recording_too_large',
};
const VIDEO_EXTENSIONS: Record<string, string> = { 'video/quicktime': '.mov', 'video/webm': '.webm' };

export function importDocument({ uri, fileName, mimeType }: PickedDocument): AppThunk<Promise<ImportedFile>> {
  return async (dispatch) => {
    if (!isAcceptedFileType(fileName, mimeType)) {
      throw createLocalError('unsupported_file_type');
    }
    return { fileName, file: await dispatch(storeFile({ uri, mimeType, extension: '' }, FILE_SIZE_LIMIT)) };
  };
}

export function importMedia(media: CapturedMedia): AppThunk<Promise<ImportedMedia>> {
  return async (dispatch, _getState, { services }) => ({
    ...(await dispatch(media.kind === 'photo' ? importPhoto(media.uri) : importVideo(media))),
    id: services.crypto.generateUuid(),
    kind: media.kind,
    durationSec: media.kind === 'video' ? media.durationSec : null,
    capturedAt: new Date().toISOString(),
  });
}

/** Passes up to `remainingCount` valid items to `onImport`, and resolves with one error for each other item. */
export function importSelection(
  selection: CapturedMedia[],
  remainingCount: number,
  onImport: (media: ImportedMedia) => void,
): AppThunk<Promise<unknown[]>> {
  return async (dispatch) => {
    const errors: unknown[] = [];
    let importedCount = 0;
    // Sequential, because each decoded photo takes about 50 MB of memory.
    for (const media of selection) {
      if (importedCount >= remainingCount) {
        errors.push(createLocalError('too_many_media_items'));
        continue;
      }
      try {
        onImport(await dispatch(importMedia(media)));
        importedCount += 1;
      } catch (error) {
        errors.push(error);
      }
    }
    return errors;
  };
}

/** Deletes a file that a form no longer needs, unless the outbox has yet to upload it. */
export function deleteUnqueuedFile(storageName: string): AppThunk {
  return async (_dispatch, getState, { services }) => {
    const fileEntries = selectEntries(getState()).filter(isFileEntry);
    if (!fileEntries.some(({ file }) => file.storageName === storageName)) {
      // A file that cannot be deleted is removed at the next start.
      await services.fileStore.deleteFile(storageName).catch(() => undefined);
    }
  };
}

function importPhoto(originalUri: string): AppThunk<Promise<ImportedFile>> {
  return async (dispatch, _getState, { services }) => {
    await dispatch(measureNonEmptyFile(originalUri));
    const uri = await services.photoProcessor.convertToJpeg(originalUri).catch((error) => {
      throw createLocalError('photo_conversion_failed', error);
    });
    const file = await dispatch(
      storeFile({ uri, mimeType: 'image/jpeg', extension: '.jpg' }, FILE_SIZE_LIMIT),
    );
    return { fileName: buildFileName('IMG', '.jpg'), file };
  };
}

function importVideo({
  uri,
  mimeType,
  durationSec,
}: Extract<CapturedMedia, { kind: 'video' }>): AppThunk<Promise<ImportedFile>> {
  return async (dispatch) => {
    if (durationSec > VIDEO_LIMITS.maxDurationSec) {
      throw createLocalError('video_too_long');
    }
    // The iOS player infers the container of a local file from its extension.
    const extension = VIDEO_EXTENSIONS[mimeType] ?? '.mp4';
    const file = await dispatch(storeFile({ uri, mimeType, extension }, VIDEO_SIZE_LIMIT));
    return { fileName: buildFileName('VID', extension), file };
  };
}

function storeFile(
  { uri, mimeType, extension }: { uri: string; mimeType: string; extension: string },
  sizeLimit: SizeLimit,
): AppThunk<Promise<StoredFile>> {
  return async (dispatch, _getState, { services }) => {
    const sizeBytes = await dispatch(measureNonEmptyFile(uri));
    if (sizeBytes > sizeLimit.maxSizeBytes) {
      throw createLocalError(sizeLimit.errorCode);
    }
    const storageName = services.crypto.generateUuid() + extension;
    await services.fileStore.importFile(uri, storageName).catch((error) => {
      throw createLocalError('storage_write_failed', error);
    });
    return { storageName, mimeType, sizeBytes };
  };
}

function measureNonEmptyFile(uri: string): AppThunk<Promise<number>> {
  return async (_dispatch, _getState, { services }) => {
    const sizeBytes = await services.fileStore.getSizeBytes(uri);
    if (!sizeBytes) {
      throw createLocalError(sizeBytes === null ? 'file_missing' : 'empty_file');
    }
    return sizeBytes;
  };
}

function buildFileName(prefix: string, extension: string): string {
  return `${prefix}_${moment().format('YYYYMMDD_HHmmss')}${extension}`;
}
