import { useMemo } from 'react';
import { buildRequestHeaders } from '../shared/api';
import { useDeviceServices, type FileSource } from '../shared/device';
import { useAppSelector } from './hooks';
import { selectUploadEntry } from './selectors/sync';

/** Returns the phone's copy of the file of `recordId` until it is uploaded, and then `serverPath`. */
export function useFileSource(recordId: string, serverPath: string): FileSource {
  const { fileStore } = useDeviceServices();
  const storageName = useAppSelector((state) => selectUploadEntry(state, recordId)?.file.storageName);
  const serverUrl = useAppSelector((state) => state.serverUrl);
  const token = useAppSelector((state) => state.session.token);
  return useMemo(
    () =>
      storageName
        ? { uri: fileStore.getUri(storageName) }
        : { uri: serverUrl + serverPath, headers: buildRequestHeaders(token) },
    [fileStore, serverPath, serverUrl, storageName, token],
  );
}
