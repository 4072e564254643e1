import AsyncStorage from '@react-native-async-storage/async-storage';
import type { DeviceServices } from '../../../src/shared/device';
import { cryptoService } from '../../../src/shared/device/expo/cryptoService';
import { haptics } from '../../../src/shared/device/expo/haptics';
import { locationService } from '../../../src/shared/device/expo/locationService';
import { networkMonitor } from '../../../src/shared/device/expo/networkMonitor';
import { photoProcessor } from '../../../src/shared/device/expo/photoProcessor';
import { audioPlayback } from './audioPlayback';
import { createAudioRecorder } from './audioRecorder';
import { CameraPreview } from './CameraPreview';
import { DateTimePicker } from './DateTimePicker';
import { dialogs } from './dialogs';
import { fileStore } from './fileStore';
import { fileUploader } from './fileUploader';
import { fileViewer } from './fileViewer';
import { requestCapturePermission } from './mediaCapture';
import { mediaPicker } from './mediaPicker';
import { ImageView, VideoPlayer } from './mediaViews';
import { recordStore } from './recordStore';
import { createReminderScheduler } from './reminderScheduler';
import { signInBrowser } from './signInBrowser';
import { createSystemService } from './systemService';
import { tokenStore } from './tokenStore';

/** Combines the Expo adapters that run in a browser with stand-ins for those that do not. */
export function createPreviewDeviceServices(): DeviceServices {
  return {
    keyValueStore: AsyncStorage,
    networkMonitor,
    crypto: cryptoService,
    haptics,
    location: locationService,
    photoProcessor,

    tokenStore,
    recordStore,
    fileStore,
    fileUploader,
    fileViewer,
    signInBrowser,
    system: createSystemService(),
    dialogs,
    reminderScheduler: createReminderScheduler(),
    mediaPicker,
    cameraPermissions: {
      requestCameraPermission: () => requestCapturePermission({ video: true }),
      requestMicrophonePermission: () => requestCapturePermission({ audio: true }),
    },
    audioRecorder: createAudioRecorder(),
    audioPlayback,
    DateTimePicker,
    CameraPreview,
    ImageView,
    VideoPlayer,
  };
}
