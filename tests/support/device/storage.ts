import type {
  FileStore,
  KeyValueStore,
  RecordKey,
  RecordRow,
  RecordStore,
  RecordWrite,
  TokenStore,
} from '../../../src/shared/device';

export class FakeTokenStore implements TokenStore {
  token: string | null = null;

  async readToken(): Promise<string | null> {
    return this.token;
  }

  async writeToken(token: string): Promise<void> {
    this.token = token;
  }

  async deleteToken(): Promise<void> {
    this.token = null;
  }
}

export class FakeKeyValueStore implements KeyValueStore {
  readonly items = new Map<string, string>();
  failsReads = false;
  failsWrites = false;
  private readsResumed = Promise.resolve();

  /** Keeps every read pending until the returned function is called. */
  pauseReads(): () => void {
    let resumeReads = (): void => {};
    this.readsResumed = new Promise((resolve) => {
      resumeReads = resolve;
    });
    return resumeReads;
  }

  async getItem(key: string): Promise<string | null> {
    await this.readsResumed;
    if (this.failsReads) {
      throw new Error(`Simulated read failure for key ${key}`);
    }
    return this.items.get(key) ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    if (this.failsWrites) {
      throw new Error(`Simulated write failure for key ${key}`);
    }
    this.items.set(key, value);
  }

  async removeItem(key: string): Promise<void> {
    this.items.delete(key);
  }
}

function formatRecordKey({ collection, id }: RecordKey): string {
  return `${collection}/${id}`;
}

export class FakeRecordStore implements RecordStore {
  readonly rows = new Map<string, RecordRow>();
  /** Makes reads and writes reject until `clearRows` is called. */
  isCorrupt = false;
  failsWrites = false;

  async readRows(): Promise<RecordRow[]> {
    if (this.isCorrupt) {
      throw new Error('Simulated database corruption');
    }
    return [...this.rows.values()];
  }

  async writeRows({ replacesAll, upserts, deletions }: RecordWrite): Promise<void> {
    if (this.isCorrupt || this.failsWrites) {
      throw new Error('Simulated database write failure');
    }
    if (replacesAll) {
      this.rows.clear();
    }
    upserts.forEach((row) => this.rows.set(formatRecordKey(row), row));
    deletions.forEach((key) => this.rows.delete(formatRecordKey(key)));
  }

  async clearRows(): Promise<void> {
    this.rows.clear();
    this.isCorrupt = false;
  }
}

const DURABLE_URI_PREFIX = 'file:///documents/';

export class FakeFileStore implements FileStore {
  isDiskFull = false;
  clearCachesCallCount = 0;
  private readonly bytesByUri = new Map<string, Uint8Array>();
  private temporaryFileCount = 0;

  /** Creates a file as a picker or the camera would, and returns its URI. */
  addTemporaryFile(fileName: string, bytes: Uint8Array): string {
    this.temporaryFileCount += 1;
    const uri = `file:///cache/${this.temporaryFileCount}/${fileName}`;
    this.writeBytes(uri, bytes);
    return uri;
  }

  writeBytes(uri: string, bytes: Uint8Array): void {
    this.bytesByUri.set(uri, bytes);
  }

  readBytes(uri: string): Uint8Array {
    const bytes = this.bytesByUri.get(uri);
    if (!bytes) {
      throw new Error(`No file exists at ${uri}`);
    }
    return bytes;
  }

  listStorageNames(): string[] {
    return [...this.bytesByUri.keys()]
      .filter((uri) => uri.startsWith(DURABLE_URI_PREFIX))
      .map((uri) => uri.slice(DURABLE_URI_PREFIX.length));
  }

  async importFile(sourceUri: string, storageName: string): Promise<void> {
    if (this.isDiskFull) {
      throw new Error('ENOSPC: No space left on device');
    }
    this.writeBytes(this.getUri(storageName), this.readBytes(sourceUri));
    this.bytesByUri.delete(sourceUri);
  }

  async getSizeBytes(uri: string): Promise<number | null> {
    return this.bytesByUri.get(uri)?.byteLength ?? null;
  }

  getUri(storageName: string): string {
    return DURABLE_URI_PREFIX + storageName;
  }

  async listFiles(): Promise<string[]> {
    return this.listStorageNames();
  }

  async deleteFile(storageName: string): Promise<void> {
    this.bytesByUri.delete(this.getUri(storageName));
  }

  async clearFiles(): Promise<void> {
    await Promise.all(this.listStorageNames().map((storageName) => this.deleteFile(storageName)));
  }

  async clearCaches(): Promise<void> {
    this.clearCachesCallCount += 1;
  }
}
