import { fireEvent, render, screen } from '@testing-library/react-native';
import type { CameraViewProps } from 'expo-camera';
import { useKeepAwake } from 'expo-keep-awake';
import { createRef, useImperativeHandle, type ReactNode, type Ref } from 'react';
import { Platform, View } from 'react-native';
import type { CameraHandle, CameraPreviewProps } from '../../contracts/media';
import { cameraPermissions } from '../cameraPermissions';
import { CameraPreview } from '../CameraPreview';

jest.mock('expo-camera', () => ({
  Camera: { requestCameraPermissionsAsync: jest.fn(), requestMicrophonePermissionsAsync: jest.fn() },
  CameraView: MockCameraView,
}));
jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));
jest.useFakeTimers();

const { Camera } = jest.requireMock('expo-camera');
const nativeCamera = { takePictureAsync: jest.fn(), recordAsync: jest.fn(), stopRecording: jest.fn() };
const LIMITS = { maxDurationSec: 60, maxSizeBytes: 100_000_000 };

function MockCameraView({ ref, ...props }: CameraViewProps & { ref: Ref<unknown> }): ReactNode {
  useImperativeHandle(ref, () => nativeCamera);
  return <View testID="camera" {...props} />;
}

function renderCamera(mode: CameraPreviewProps['mode']) {
  const props = {
    ref: createRef<CameraHandle>(),
    mode,
    facing: 'back' as const,
    isMuted: false,
    onReady: jest.fn(),
    onError: jest.fn(),
  };
  render(<CameraPreview {...props} />);
  return props;
}

test.each(['granted', 'denied'])('returns the camera permission %s', async (status) => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ status });

  expect(await cameraPermissions.requestCameraPermission()).toBe(status);
});

test.each(['granted', 'denied'])('returns the microphone permission %s', async (status) => {
  Camera.requestMicrophonePermissionsAsync.mockResolvedValue({ status });

  expect(await cameraPermissions.requestMicrophonePermission()).toBe(status);
});

test('returns the captured photo', async () => {
  nativeCamera.takePictureAsync.mockResolvedValue({ uri: 'file:///photo.jpg' });
  const { ref } = renderCamera('photo');

  expect(await ref.current?.takePhoto()).toEqual({ kind: 'photo', uri: 'file:///photo.jpg' });
});

test.each([
  [4_200, 5],
  [60_900, 60],
])('reports a recording of %i ms as %i s', async (elapsedMs, expectedDurationSec) => {
  nativeCamera.recordAsync.mockResolvedValue({ uri: 'file:///video' });
  const { ref } = renderCamera('video');

  const recording = ref.current?.recordVideo(LIMITS);
  jest.advanceTimersByTime(elapsedMs);

  expect(await recording).toEqual({
    kind: 'video',
    uri: 'file:///video',
    mimeType: Platform.OS === 'ios' ? 'video/quicktime' : 'video/mp4',
    durationSec: expectedDurationSec,
  });
});

test('records H.264 at a capped bitrate within the limits', async () => {
  nativeCamera.recordAsync.mockResolvedValue({ uri: 'file:///video' });
  const { ref } = renderCamera('video');

  await ref.current?.recordVideo(LIMITS);

  expect(nativeCamera.recordAsync).toHaveBeenLastCalledWith({
    maxDuration: 60,
    maxFileSize: 100_000_000,
    codec: 'avc1',
  });
  expect(screen.getByTestId('camera')).toHaveProp('videoBitrate', 4_000_000);
});

test('stops the native recording', () => {
  const { ref } = renderCamera('video');

  ref.current?.stopRecording();

  expect(nativeCamera.stopRecording).toHaveBeenCalled();
});

test('rejects when the photo capture fails', async () => {
  nativeCamera.takePictureAsync.mockRejectedValue(new Error('Camera is not ready'));
  const { ref } = renderCamera('photo');

  await expect(ref.current?.takePhoto()).rejects.toThrow('Camera is not ready');
});

test('rejects when the recording yields no file', async () => {
  nativeCamera.recordAsync.mockResolvedValue(undefined);
  const { ref } = renderCamera('video');

  await expect(ref.current?.recordVideo(LIMITS)).rejects.toThrow('no video');
});

test('remounts the native camera when the mode changes', () => {
  const props = renderCamera('photo');
  const photoCamera = screen.getByTestId('camera');

  screen.rerender(<CameraPreview {...props} mode="video" />);

  expect(screen.getByTestId('camera') === photoCamera).toBe(false);
});

test('does not take the microphone in photo mode', () => {
  renderCamera('photo');

  expect(screen.getByTestId('camera')).toHaveProp('mute', true);
});

test('reports a camera that fails to start', () => {
  const { onError } = renderCamera('photo');

  fireEvent(screen.getByTestId('camera'), 'mountError');

  expect(onError).toHaveBeenCalled();
});

test('keeps the screen awake', () => {
  jest.mocked(useKeepAwake).mockClear();

  renderCamera('video');

  expect(useKeepAwake).toHaveBeenCalled();
});
