import type { Unsubscribe } from './system';

export interface NetworkMonitor {
  isOnline(): Promise<boolean>;
  addListener(listener: (isOnline: boolean) => void): Unsubscribe;
}

/** A local file, or a server URL with the headers that authorize it. */
export interface FileSource {
  uri: string;
  headers?: Record<string, string>;
}

export interface UploadRequest {
  url: string;
  headers: Record<string, string>;
  /** Text parts of the multipart body. The file part is named `file`. */
  fields: Record<string, string>;
  fileUri: string;
  mimeType: string;
  signal: AbortSignal;
  onProgress(sentBytes: number, totalBytes: number): void;
}

export interface FileUploader {
  /** Resolves for every HTTP status. Rejects on a network failure and when `request.signal` aborts. */
  uploadFile(request: UploadRequest): Promise<{ status: number; body: string }>;
}

export interface ViewableFile {
  source: FileSource;
  fileName: string;
  mimeType: string;
}

/** Both methods download a remote `file.source` first, and reject when that fails. */
export interface FileViewer {
  openFile(file: ViewableFile): Promise<void>;
  shareFile(file: ViewableFile): Promise<void>;
}

export interface SignInBrowser {
  getRedirectUri(): string;
  /** Resolves with the redirect URL, or with null when the user closes the browser. */
  openAuthSession(authorizationUrl: string): Promise<string | null>;
  /** Reports redirects that arrive as links, including the one that cold-started the app. */
  addRedirectListener(listener: (redirectUrl: string) => void): Unsubscribe;
}
