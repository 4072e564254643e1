import type {
  FileUploader,
  FileViewer,
  NetworkMonitor,
  SignInBrowser,
  Unsubscribe,
  UploadRequest,
  ViewableFile,
} from '../../../src/shared/device';
import { ListenerSet } from './ListenerSet';

export class FakeNetworkMonitor implements NetworkMonitor {
  private isConnected = true;
  private readonly listeners = new ListenerSet<boolean>();

  setOnline(isOnline: boolean): void {
    this.isConnected = isOnline;
    this.listeners.emitValue(isOnline);
  }

  async isOnline(): Promise<boolean> {
    return this.isConnected;
  }

  addListener(listener: (isOnline: boolean) => void): Unsubscribe {
    return this.listeners.addListener(listener);
  }
}

export class FakeFileUploader implements FileUploader {
  readonly requests: UploadRequest[] = [];
  /** Replace it to choose the response, report progress, reject or stay pending. */
  sendRequest: FileUploader['uploadFile'] = async () => ({ status: 201, body: '{}' });

  uploadFile(request: UploadRequest): ReturnType<FileUploader['uploadFile']> {
    this.requests.push(request);
    return new Promise((resolve, reject) => {
      request.signal.addEventListener('abort', () => reject(new Error(`Upload to ${request.url} aborted`)));
      this.sendRequest(request).then(resolve, reject);
    });
  }
}

export class FakeFileViewer implements FileViewer {
  readonly openedFiles: ViewableFile[] = [];
  readonly sharedFiles: ViewableFile[] = [];
  failsDownloads = false;

  async openFile(file: ViewableFile): Promise<void> {
    this.downloadFile(file);
    this.openedFiles.push(file);
  }

  async shareFile(file: ViewableFile): Promise<void> {
    this.downloadFile(file);
    this.sharedFiles.push(file);
  }

  private downloadFile(file: ViewableFile): void {
    if (this.failsDownloads) {
      throw new Error(`Simulated download failure for ${file.source.uri}`);
    }
  }
}

export class FakeSignInBrowser implements SignInBrowser {
  readonly authorizationUrls: string[] = [];
  /** Replace it to return a redirect URL. By default the user closes the browser. */
  completeSignIn: SignInBrowser['openAuthSession'] = async () => null;
  /** The redirect that cold-started the app. */
  initialRedirectUrl: string | null = null;
  private readonly listeners = new ListenerSet<string>();

  emitRedirect(redirectUrl: string): void {
    this.listeners.emitValue(redirectUrl);
  }

  getRedirectUri(): string {
    return 'alcada://auth/callback';
  }

  openAuthSession(authorizationUrl: string): Promise<string | null> {
    this.authorizationUrls.push(authorizationUrl);
    return this.completeSignIn(authorizationUrl);
  }

  addRedirectListener(listener: (redirectUrl: string) => void): Unsubscribe {
    if (this.initialRedirectUrl) {
      void Promise.resolve(this.initialRedirectUrl).then(listener);
    }
    return this.listeners.addListener(listener);
  }
}
