import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Platform } from 'react-native';
import type { AudioRecorder } from '../../contracts/audio';
import { createAudioRecorder } from '../audioRecorder';
import { AudioSession } from '../AudioSession';

jest.mock('expo-audio', () => ({
  AudioModule: { AudioRecorder: jest.fn() },
  AudioQuality: { MEDIUM: 0x40 },
  IOSOutputFormat: { MPEG4AAC: 'aac ' },
  requestRecordingPermissionsAsync: jest.fn(),
  requestNotificationPermissionsAsync: jest.fn(),
  setAudioModeAsync: jest.fn(),
}));
jest.mock('expo-keep-awake', () => ({ activateKeepAwakeAsync: jest.fn(), deactivateKeepAwake: jest.fn() }));

const Audio = jest.requireMock('expo-audio');
const getPlatformVersion = jest.spyOn(Platform, 'Version', 'get');
const nativeRecorder = {
  uri: 'file:///documents/Audio/recording-1.m4a',
  isRecording: false,
  addListener: jest.fn(),
  prepareToRecordAsync: jest.fn(),
  record() {
    this.isRecording = true;
  },
  stop: jest.fn(),
  release: jest.fn(),
  getStatus: jest.fn(),
};

async function createPermittedRecorder(): Promise<AudioRecorder> {
  const recorder = createAudioRecorder(new AudioSession());
  await recorder.requestPermission();
  return recorder;
}

async function startRecording(): Promise<AudioRecorder> {
  const recorder = await createPermittedRecorder();
  await recorder.preparePart();
  recorder.startPart();
  return recorder;
}

beforeEach(() => {
  jest.resetAllMocks();
  getPlatformVersion.mockReturnValue(33);
  Audio.AudioModule.AudioRecorder.mockImplementation(() => nativeRecorder);
  Audio.requestRecordingPermissionsAsync.mockResolvedValue({ status: 'granted' });
  Audio.requestNotificationPermissionsAsync.mockResolvedValue({ granted: true });
  nativeRecorder.isRecording = false;
  nativeRecorder.getStatus.mockReturnValue({ isRecording: true, durationMillis: 5000, metering: -30 });
});

test.each(['granted', 'denied'])('returns the microphone permission %s', async (status) => {
  Audio.requestRecordingPermissionsAsync.mockResolvedValue({ status });

  expect(await createAudioRecorder(new AudioSession()).requestPermission()).toBe(status);
});

test('returns the storage name before recording starts', async () => {
  const recorder = await createPermittedRecorder();

  const part = await recorder.preparePart();

  expect(part).toEqual({
    storageName: 'recording-1.m4a',
    mimeType: 'audio/mp4',
    continuesInBackground: true,
  });
  expect(nativeRecorder.isRecording).toBe(false);
});

test('prepares a 32 kbit/s mono file in the document directory', async () => {
  await startRecording();

  expect(nativeRecorder.prepareToRecordAsync).toHaveBeenCalledWith(
    expect.objectContaining({ directory: 'document', bitRate: 32_000, numberOfChannels: 1 }),
  );
});

test('sets an audio mode that records with the screen locked', async () => {
  await startRecording();

  expect(Audio.setAudioModeAsync).toHaveBeenCalledWith(
    expect.objectContaining({
      allowsRecording: true,
      playsInSilentMode: true,
      allowsBackgroundRecording: true,
    }),
  );
});

test('rejects when the microphone is busy', async () => {
  nativeRecorder.prepareToRecordAsync.mockRejectedValue(new Error('Failed to configure audio session'));

  await expect(startRecording()).rejects.toThrow('audio session');
});

test.each([
  [-160, 0],
  [-30, 0.5],
  [3, 1],
  [undefined, 0],
])('converts %s dB to level %s', async (metering, expectedLevel) => {
  nativeRecorder.getStatus.mockReturnValue({ durationMillis: 0, metering });
  const recorder = await startRecording();

  expect(recorder.getStatus().level).toBe(expectedLevel);
});

test('reports an interruption although the native status is stale', async () => {
  const recorder = await startRecording();

  nativeRecorder.isRecording = false;

  expect(recorder.getStatus().isRecording).toBe(false);
});

test('reports an encoder error as stopped', async () => {
  const recorder = await startRecording();
  const [, emitStatus] = nativeRecorder.addListener.mock.lastCall;

  emitStatus({ isFinished: true, hasError: true });

  expect(recorder.getStatus().isRecording).toBe(false);
});

test('finalizes an interrupted part', async () => {
  const recorder = await startRecording();
  nativeRecorder.isRecording = false;

  await recorder.stopPart();

  expect(nativeRecorder.stop).toHaveBeenCalled();
});

test('keeps the duration after the part stops', async () => {
  const recorder = await startRecording();

  await recorder.stopPart();
  nativeRecorder.getStatus.mockReturnValue({ durationMillis: 0 });

  expect(recorder.getStatus().durationMs).toBe(5000);
});

test('releases a recorder that stays prepared after stop', async () => {
  nativeRecorder.getStatus.mockReturnValue({ canRecord: true, durationMillis: 0 });
  const recorder = await createPermittedRecorder();
  await recorder.preparePart();

  await recorder.stopPart();

  expect(nativeRecorder.release).toHaveBeenCalled();
});

if (Platform.OS === 'android') {
  describe('with notifications denied', () => {
    beforeEach(() => Audio.requestNotificationPermissionsAsync.mockResolvedValue({ granted: false }));

    test.each([
      [32, true],
      [33, false],
    ])('API level %i continues in the background: %s', async (apiLevel, continuesInBackground) => {
      getPlatformVersion.mockReturnValue(apiLevel);
      const recorder = await createPermittedRecorder();

      expect(await recorder.preparePart()).toMatchObject({ continuesInBackground });
    });

    test('keeps the screen on while recording', async () => {
      await startRecording();

      expect(activateKeepAwakeAsync).toHaveBeenCalled();
    });

    test('lets the screen turn off after the part stops', async () => {
      const recorder = await startRecording();

      await recorder.stopPart();

      expect(deactivateKeepAwake).toHaveBeenCalled();
    });
  });
}
