import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useDeviceServices } from '../../../shared/device';

interface CameraLauncher {
  cameraState: 'closed' | 'open' | 'denied';
  /** Requests the permission on each call, because the user can grant it in the system settings. */
  openCamera(): Promise<void>;
  closeCamera(): void;
}

export function useCameraLauncher(): CameraLauncher {
  const { cameraPermissions } = useDeviceServices();
  const [cameraState, setCameraState] = useState<CameraLauncher['cameraState']>('closed');

  const openCamera = async (): Promise<void> => {
    Keyboard.dismiss();
    const permission = await cameraPermissions.requestCameraPermission();
    setCameraState(permission === 'granted' ? 'open' : 'denied');
  };

  return { cameraState, openCamera, closeCamera: () => setCameraState('closed') };
}
