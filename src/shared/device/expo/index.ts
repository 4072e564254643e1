import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import type { DeviceServices } from '../DeviceServices';
import { AndroidDateTimePicker } from './AndroidDateTimePicker';
import { createAudioPlayback } from './audioPlayback';
import { createAudioRecorder } from './audioRecorder';
import { AudioSession } from './AudioSession';
import { cameraPermissions } from './cameraPermissions';
import { CameraPreview } from './CameraPreview';
import { cryptoService } from './cryptoService';
import { dialogs } from './dialogs';
import { fileStore } from './fileStore';
import { fileUploader } from './fileUploader';
import { fileViewer } from './fileViewer';
import { haptics } from './haptics';
import { ImageView } from './ImageView';
import { IosDateTimePicker } from './IosDateTimePicker';
import { locationService } from './locationService';
import { mediaPicker } from './mediaPicker';
import { networkMonitor } from './networkMonitor';
import { photoProcessor } from './photoProcessor';
import { createRecordStore } from './recordStore';
import { createReminderScheduler } from './reminderScheduler';
import { createSignInBrowser } from './signInBrowser';
import { createSystemService } from './systemService';
import { tokenStore } from './tokenStore';
import { VideoPlayer } from './VideoPlayer';

const audioSession = new AudioSession();

export const expoDeviceServices: DeviceServices = {
  tokenStore,
  keyValueStore: AsyncStorage,
  recordStore: createRecordStore(),
  fileStore,
  networkMonitor,
  fileUploader,
  fileViewer,
  signInBrowser: createSignInBrowser(),
  system: createSystemService(),
  crypto: cryptoService,
  haptics,
  dialogs,
  location: locationService,
  reminderScheduler: createReminderScheduler(),
  mediaPicker,
  photoProcessor,
  cameraPermissions,
  audioRecorder: createAudioRecorder(audioSession),
  audioPlayback: createAudioPlayback(audioSession),
  DateTimePicker: Platform.OS === 'android' ? AndroidDateTimePicker : IosDateTimePicker,
  CameraPreview,
  ImageView,
  VideoPlayer,
};
