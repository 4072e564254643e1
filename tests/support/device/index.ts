import type { DeviceServices } from '../../../src/shared/device';
import { FakeAudioPlayback, FakeAudioRecorder } from './audio';
import { createFakeCameraPreview, FakeDateTimePicker, FakeImageView, FakeVideoPlayer } from './components';
import { FakeCameraPermissions, FakeMediaPicker, FakePhotoProcessor } from './media';
import { FakeFileUploader, FakeFileViewer, FakeNetworkMonitor, FakeSignInBrowser } from './network';
import { FakeFileStore, FakeKeyValueStore, FakeRecordStore, FakeTokenStore } from './storage';
import {
  FakeDialogs,
  FakeHaptics,
  FakeLocationService,
  FakeReminderScheduler,
  FakeSystemService,
  nodeCryptoService,
} from './system';

export * from './audio';
export * from './media';
export * from './network';
export * from './sampleFiles';
export * from './storage';
export * from './system';

export type FakeDeviceServices = ReturnType<typeof createFakeDeviceServices>;

/** Returns an online device with empty storage and every permission granted. Reuse it to simulate a restart. */
export function createFakeDeviceServices() {
  const fileStore = new FakeFileStore();
  return {
    tokenStore: new FakeTokenStore(),
    keyValueStore: new FakeKeyValueStore(),
    recordStore: new FakeRecordStore(),
    fileStore,
    networkMonitor: new FakeNetworkMonitor(),
    fileUploader: new FakeFileUploader(),
    fileViewer: new FakeFileViewer(),
    signInBrowser: new FakeSignInBrowser(),
    system: new FakeSystemService(),
    crypto: nodeCryptoService,
    haptics: new FakeHaptics(),
    dialogs: new FakeDialogs(),
    location: new FakeLocationService(),
    reminderScheduler: new FakeReminderScheduler(),
    mediaPicker: new FakeMediaPicker(),
    photoProcessor: new FakePhotoProcessor(fileStore),
    cameraPermissions: new FakeCameraPermissions(),
    audioRecorder: new FakeAudioRecorder(fileStore),
    audioPlayback: new FakeAudioPlayback(),
    DateTimePicker: FakeDateTimePicker,
    CameraPreview: createFakeCameraPreview(fileStore),
    ImageView: FakeImageView,
    VideoPlayer: FakeVideoPlayer,
  } satisfies DeviceServices;
}
