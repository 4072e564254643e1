import { createContext, useContext, type ComponentType } from 'react';
import type { AudioPlayback, AudioRecorder } from './contracts/audio';
import type {
  CameraPermissions,
  CameraPreviewProps,
  ImageViewProps,
  MediaPicker,
  PhotoProcessor,
  VideoPlayerProps,
} from './contracts/media';
import type { FileUploader, FileViewer, NetworkMonitor, SignInBrowser } from './contracts/network';
import type { FileStore, KeyValueStore, RecordStore, TokenStore } from './contracts/storage';
import type {
  CryptoService,
  DateTimePickerProps,
  Dialogs,
  Haptics,
  LocationService,
  ReminderScheduler,
  SystemService,
} from './contracts/system';

/** Everything that the app needs from the phone. The entry point supplies the implementations. */
export interface DeviceServices {
  tokenStore: TokenStore;
  keyValueStore: KeyValueStore;
  recordStore: RecordStore;
  fileStore: FileStore;
  networkMonitor: NetworkMonitor;
  fileUploader: FileUploader;
  fileViewer: FileViewer;
  signInBrowser: SignInBrowser;
  system: SystemService;
  crypto: CryptoService;
  haptics: Haptics;
  dialogs: Dialogs;
  location: LocationService;
  reminderScheduler: ReminderScheduler;
  mediaPicker: MediaPicker;
  photoProcessor: PhotoProcessor;
  cameraPermissions: CameraPermissions;
  audioRecorder: AudioRecorder;
  audioPlayback: AudioPlayback;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  CameraPreview: ComponentType<CameraPreviewProps>;
  ImageView: ComponentType<ImageViewProps>;
  VideoPlayer: ComponentType<VideoPlayerProps>;
}

export const DeviceServicesContext = createContext<DeviceServices | null>(null);

export function useDeviceServices(): DeviceServices {
  const services = useContext(DeviceServicesContext);
  if (!services) {
    throw new Error('useDeviceServices requires a DeviceServicesContext provider');
  }
  return services;
}
