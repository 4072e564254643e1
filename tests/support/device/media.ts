import type {
  CameraPermissions,
  CapturedMedia,
  MediaPicker,
  PermissionStatus,
  PhotoProcessor,
  PickedDocument,
} from '../../../src/shared/device';
import type { FakeFileStore } from './storage';

/** By default the user cancels each picker. */
export class FakeMediaPicker implements MediaPicker {
  selectedMedia: CapturedMedia[] = [];
  pendingMedia: CapturedMedia[] = [];
  selectedDocument: PickedDocument | null = null;

  async pickMedia(): Promise<CapturedMedia[]> {
    return this.selectedMedia;
  }

  async recoverPendingMedia(): Promise<CapturedMedia[]> {
    return this.pendingMedia.splice(0);
  }

  async pickDocument(): Promise<PickedDocument | null> {
    return this.selectedDocument;
  }
}

export class FakePhotoProcessor implements PhotoProcessor {
  failsConversions = false;

  constructor(private readonly fileStore: FakeFileStore) {}

  async convertToJpeg(uri: string): Promise<string> {
    if (this.failsConversions) {
      throw new Error(`Simulated decoding failure for ${uri}`);
    }
    return this.fileStore.addTemporaryFile('converted.jpg', this.fileStore.readBytes(uri));
  }
}

export class FakeCameraPermissions implements CameraPermissions {
  cameraPermission: PermissionStatus = 'granted';
  microphonePermission: PermissionStatus = 'granted';

  async requestCameraPermission(): Promise<PermissionStatus> {
    return this.cameraPermission;
  }

  async requestMicrophonePermission(): Promise<PermissionStatus> {
    return this.microphonePermission;
  }
}
