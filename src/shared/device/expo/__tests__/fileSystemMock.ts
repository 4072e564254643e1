// An in-memory replacement for the parts of expo-file-system that the adapters call.

export const sizesByUri = new Map<string, number>();
const directoryUris = new Set<string>();

export const Paths = { document: 'file:///documents', cache: 'file:///cache' };

export function resetFileSystem(): void {
  sizesByUri.clear();
  directoryUris.clear();
}

class Entry {
  readonly uri: string;

  constructor(...segments: (string | Entry)[]) {
    this.uri = segments.map((segment) => (typeof segment === 'string' ? segment : segment.uri)).join('/');
  }

  get exists(): boolean {
    return this.listFileUris().length > 0;
  }

  delete(): void {
    if (!this.exists) {
      throw new Error(`Path does not exist: ${this.uri}`);
    }
    this.listFileUris().forEach((uri) => sizesByUri.delete(uri));
  }

  protected listFileUris(): string[] {
    return [...sizesByUri.keys()].filter((uri) => uri === this.uri || uri.startsWith(`${this.uri}/`));
  }
}

export class Directory extends Entry {
  create(): void {
    directoryUris.add(this.uri);
  }

  list(): File[] {
    return this.listFileUris().map((uri) => new File(uri));
  }
}

export class File extends Entry {
  static downloadFileAsync = jest.fn();

  get name(): string {
    return this.uri.slice(this.uri.lastIndexOf('/') + 1);
  }

  get size(): number {
    return sizesByUri.get(this.uri) ?? 0;
  }

  get contentUri(): string {
    return this.uri.replace('file://', 'content://provider');
  }

  async copy(destination: File): Promise<void> {
    if (!this.exists || !directoryUris.has(destination.uri.replace(/\/[^/]*$/, ''))) {
      throw new Error(`Cannot copy ${this.uri} to ${destination.uri}`);
    }
    sizesByUri.set(destination.uri, this.size);
  }

  async move(destination: File): Promise<void> {
    await this.copy(destination);
    this.delete();
  }
}
