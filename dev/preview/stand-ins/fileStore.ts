import type { FileSource, FileStore } from '../../../src/shared/device';
import { runTransaction } from './database';

const STORED_URI_PREFIX = 'stored-file:';

export async function writeStoredBlob(storageName: string, blob: Blob): Promise<void> {
  await runTransaction('files', 'readwrite', (store) => store.put(blob, storageName));
}

async function readStoredBlob(storageName: string): Promise<Blob> {
  const { result } = await runTransaction('files', 'readonly', (store) => store.get(storageName));
  if (!(result instanceof Blob)) {
    throw new Error(`No stored file is named ${storageName}`);
  }
  return result;
}

/** Reads a stored file, a temporary `blob:` URL or a server URL. */
export async function loadBlob({ uri, headers }: FileSource): Promise<Blob> {
  if (uri.startsWith(STORED_URI_PREFIX)) {
    return readStoredBlob(uri.slice(STORED_URI_PREFIX.length));
  }
  const response = await fetch(uri, { headers });
  if (!response.ok) {
    throw new Error(`GET ${uri} returned status ${response.status}`);
  }
  return response.blob();
}

export const fileStore: FileStore = {
  async importFile(sourceUri, storageName) {
    await writeStoredBlob(storageName, await loadBlob({ uri: sourceUri }));
    URL.revokeObjectURL(sourceUri);
  },

  getSizeBytes: (uri) =>
    loadBlob({ uri }).then(
      (blob) => blob.size,
      () => null,
    ),

  getUri: (storageName) => STORED_URI_PREFIX + storageName,

  async listFiles() {
    const { result } = await runTransaction('files', 'readonly', (store) => store.getAllKeys());
    return result.map(String);
  },

  async deleteFile(storageName) {
    await runTransaction('files', 'readwrite', (store) => store.delete(storageName));
  },

  async clearFiles() {
    await runTransaction('files', 'readwrite', (store) => store.clear());
  },

  // Downloads live only in the browser's HTTP cache, which a page cannot clear.
  async clearCaches() {},
};
