import { useState, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { AppError, describeError } from '../../../shared/api';
import { useDeviceServices, type CameraHandle, type CameraPreviewProps } from '../../../shared/device';
import { useAppDispatch } from '../../../store';
import { importMedia, type ImportedMedia } from '../model/fileImport';
import { VIDEO_LIMITS } from '../model/limits';

type CameraStatus = 'starting' | 'ready' | 'recording' | 'saving' | 'unavailable';

export interface CameraSession extends Pick<CameraPreviewProps, 'mode' | 'facing' | 'isMuted'> {
  status: CameraStatus;
  errorMessage: string | null;
  markReady(): void;
  markUnavailable(): void;
  restartCamera(): void;
  changeMode(mode: CameraPreviewProps['mode']): Promise<void>;
  flipCamera(): void;
  captureMedia(): Promise<void>;
  stopRecording(): void;
}

export function useCameraSession(
  cameraRef: RefObject<CameraHandle | null>,
  onCapture: (media: ImportedMedia) => void,
): CameraSession {
  const { t } = useTranslation('media');
  const dispatch = useAppDispatch();
  const { cameraPermissions, haptics } = useDeviceServices();
  const [status, setStatus] = useState<CameraStatus>('starting');
  const [mode, setMode] = useState<CameraSession['mode']>('photo');
  const [facing, setFacing] = useState<CameraSession['facing']>('back');
  const [isMuted, setIsMuted] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  const changeMode = async (nextMode: CameraSession['mode']): Promise<void> => {
    if (nextMode === mode || status === 'saving') {
      return;
    }
    setIsMuted(nextMode === 'video' && (await cameraPermissions.requestMicrophonePermission()) !== 'granted');
    setMode(nextMode);
    setStatus('starting');
  };

  const captureMedia = async (): Promise<void> => {
    const camera = cameraRef.current;
    if (!camera) {
      return;
    }
    haptics.playImpact();
    setErrorMessage(null);
    setStatus(mode === 'video' ? 'recording' : 'saving');
    try {
      const media = await (mode === 'video' ? camera.recordVideo(VIDEO_LIMITS) : camera.takePhoto());
      setStatus('saving');
      onCapture(await dispatch(importMedia(media)));
    } catch (error) {
      setErrorMessage(error instanceof AppError ? describeError(error) : t('camera.captureFailed'));
    } finally {
      setStatus((currentStatus) => (currentStatus === 'unavailable' ? currentStatus : 'ready'));
    }
  };

  return {
    status,
    mode,
    facing,
    isMuted,
    errorMessage,
    // Android reports readiness again whenever it reopens the camera, which can be during a capture.
    markReady: () => setStatus((currentStatus) => (currentStatus === 'starting' ? 'ready' : currentStatus)),
    markUnavailable: () => setStatus('unavailable'),
    restartCamera: () => {
      setFacing('back');
      setStatus('starting');
    },
    changeMode,
    flipCamera: () => setFacing(facing === 'back' ? 'front' : 'back'),
    captureMedia,
    stopRecording: () => cameraRef.current?.stopRecording(),
  };
}
