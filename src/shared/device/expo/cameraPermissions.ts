import { Camera } from 'expo-camera';
import type { CameraPermissions } from '../contracts/media';

export const cameraPermissions: CameraPermissions = {
  requestCameraPermission: async () => (await Camera.requestCameraPermissionsAsync()).status,
  requestMicrophonePermission: async () => (await Camera.requestMicrophonePermissionsAsync()).status,
};
