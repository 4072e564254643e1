export interface TokenStore {
  readToken(): Promise<string | null>;
  writeToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}

/** The subset of AsyncStorage that redux-persist calls. */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface RecordKey {
  collection: string;
  id: string;
}

export interface RecordRow extends RecordKey {
  json: string;
}

export interface RecordWrite {
  /** Deletes every stored row before applying `upserts`. */
  replacesAll: boolean;
  upserts: RecordRow[];
  /** Applied after `upserts`. */
  deletions: RecordKey[];
}

/** The cache of confirmed server records. Its contents can always be fetched again. */
export interface RecordStore {
  readRows(): Promise<RecordRow[]>;
  /** Applies `write` in one transaction. The caller never overlaps two calls. */
  writeRows(write: RecordWrite): Promise<void>;
  /** Deletes the database, which also recovers from a corrupt file. */
  clearRows(): Promise<void>;
}

/** Private, durable storage for captured files. Callers persist storage names, never URIs. */
export interface FileStore {
  /** Moves the temporary file at `sourceUri` into durable storage. Rejects when the disk is full. */
  importFile(sourceUri: string, storageName: string): Promise<void>;
  /** Returns null when no file exists at `uri`. */
  getSizeBytes(uri: string): Promise<number | null>;
  getUri(storageName: string): string;
  /** Returns the storage name of every captured file and recording. */
  listFiles(): Promise<string[]>;
  /** Resolves when the file is already absent. */
  deleteFile(storageName: string): Promise<void>;
  /** Deletes captured files and recordings, including those not yet uploaded. */
  clearFiles(): Promise<void>;
  /** Deletes downloaded documents and cached images. */
  clearCaches(): Promise<void>;
}
