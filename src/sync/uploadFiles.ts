import { buildRequestHeaders, createLocalError, parseResponse } from '../shared/api';
import type { UploadRequest } from '../shared/device';
import {
  isFileEntry,
  selectCanSendRequests,
  selectEntry,
  uploadProgressed,
  type AppThunk,
  type FileEntry,
} from '../store';
import { drainQueue } from './drainQueue';
import { callWithToken } from './requests';

const UPLOAD_PATHS = { uploadMedia: '/media', uploadDocument: '/documents' };
const WATCHDOG_INTERVAL_MS = 1_000;
const STALL_TIMEOUT_MS = 60_000;

export function uploadFiles(): AppThunk {
  return (dispatch, getState, { services, queues, flushSlice }) => {
    // Queued behind any save in progress, whose rollback would restore the entry.
    const deleteUploadedFile = (entry: FileEntry): Promise<void> =>
      queues.outboxWrites.runTask(async () => {
        await flushSlice('outbox');
        if (!selectEntry(getState(), entry.id)) {
          await services.fileStore.deleteFile(entry.file.storageName);
        }
      });
    return queues.fileUploads.runTask(() =>
      dispatch(
        drainQueue({ isInQueue: isFileEntry, sendEntry: uploadEntry, onAcknowledged: deleteUploadedFile }),
      ),
    );
  };
}

function uploadEntry(entry: FileEntry): AppThunk<Promise<unknown>> {
  return (dispatch, _getState, { services: { fileStore } }) =>
    dispatch(
      callWithToken(async (serverUrl, token) => {
        const fileUri = fileStore.getUri(entry.file.storageName);
        if ((await fileStore.getSizeBytes(fileUri)) === null) {
          throw createLocalError('file_missing');
        }
        const response = await dispatch(
          transferFile(entry, {
            url: serverUrl + UPLOAD_PATHS[entry.op],
            headers: buildRequestHeaders(token, entry.id),
            fields: buildFormFields(entry),
            fileUri,
            mimeType: entry.file.mimeType,
          }),
        );
        return parseResponse(response.status, response.body);
      }),
    );
}

/** Reports progress, and aborts when the transfer stalls or is no longer needed. */
function transferFile(
  entry: FileEntry,
  request: Omit<UploadRequest, 'signal' | 'onProgress'>,
): AppThunk<Promise<{ status: number; body: string }>> {
  return async (dispatch, getState, { services }) => {
    const abortController = new AbortController();
    // Counted in ticks, so that time spent suspended in the background is not a stall.
    let idleMs = 0;
    const watchdog = setInterval(() => {
      idleMs += WATCHDOG_INTERVAL_MS;
      if (
        idleMs >= STALL_TIMEOUT_MS ||
        !selectCanSendRequests(getState()) ||
        !selectEntry(getState(), entry.id)
      ) {
        abortController.abort();
      }
    }, WATCHDOG_INTERVAL_MS);
    const reportProgress = (sentBytes: number, totalBytes: number): void => {
      idleMs = 0;
      dispatch(uploadProgressed({ entryId: entry.id, sentBytes, totalBytes }));
    };

    try {
      reportProgress(0, entry.file.sizeBytes);
      return await services.fileUploader.uploadFile({
        ...request,
        signal: abortController.signal,
        onProgress: reportProgress,
      });
    } catch (error) {
      throw createLocalError('server_unreachable', error);
    } finally {
      clearInterval(watchdog);
      dispatch(uploadProgressed(null));
    }
  };
}

function buildFormFields(entry: FileEntry): Record<string, string> {
  const presentFields = Object.entries({ ...entry.payload, id: entry.recordId }).filter(
    ([, value]) => value !== null && value !== undefined,
  );
  return Object.fromEntries(presentFields.map(([name, value]) => [name, String(value)]));
}
