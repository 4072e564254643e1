import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { createAudioPlayback } from '../audioPlayback';
import { AudioSession } from '../AudioSession';

const mockNativePlayer = {
  currentTime: 0,
  duration: 90,
  addListener: jest.fn().mockReturnValue({ remove: jest.fn() }),
  play: jest.fn(),
  pause: jest.fn(),
  seekTo: jest.fn(),
  remove: jest.fn(),
  release: jest.fn(),
};

jest.mock('expo-audio', () => ({
  createAudioPlayer: jest.fn(() => mockNativePlayer),
  setAudioModeAsync: jest.fn(),
}));
jest.useFakeTimers();

const SOURCE = { uri: 'https://server.test/media/1/content', headers: { Authorization: 'Bearer token' } };
const NATIVE_STATUS = { playing: true, didJustFinish: false, currentTime: 12, duration: 90, error: null };

function createPlayer(audioSession = new AudioSession()) {
  const onStatus = jest.fn();
  const player = createAudioPlayback(audioSession).createPlayer(SOURCE, onStatus);
  const [, emitStatus] = mockNativePlayer.addListener.mock.lastCall;
  return { player, onStatus, emitStatus };
}

beforeEach(() => {
  jest.clearAllMocks();
  mockNativePlayer.currentTime = 0;
});

test('loads the source without letting a pause deactivate the audio session', () => {
  createPlayer();

  expect(createAudioPlayer).toHaveBeenCalledWith(
    SOURCE,
    expect.objectContaining({ keepAudioSessionActive: true }),
  );
});

test('reports position and duration', () => {
  const { onStatus, emitStatus } = createPlayer();

  emitStatus(NATIVE_STATUS);

  expect(onStatus).toHaveBeenCalledWith({
    isPlaying: true,
    hasFailed: false,
    positionSec: 12,
    durationSec: 90,
  });
});

test('keeps reporting a failure after the update that carried the error', () => {
  const { onStatus, emitStatus } = createPlayer();

  emitStatus({ ...NATIVE_STATUS, error: 'Source error' });
  emitStatus(NATIVE_STATUS);

  expect(onStatus).toHaveBeenLastCalledWith(expect.objectContaining({ hasFailed: true }));
});

test('plays while the ringer is silenced', async () => {
  createPlayer().player.play();
  await jest.runAllTimersAsync();

  expect(setAudioModeAsync).toHaveBeenCalledWith(expect.objectContaining({ playsInSilentMode: true }));
  expect(mockNativePlayer.play).toHaveBeenCalled();
});

test('keeps the recording mode when it plays during a recording', async () => {
  const audioSession = new AudioSession();
  await audioSession.beginRecording(true);

  createPlayer(audioSession).player.play();
  await jest.runAllTimersAsync();

  expect(setAudioModeAsync).toHaveBeenLastCalledWith(expect.objectContaining({ allowsRecording: true }));
});

test('restarts from the beginning after the end', async () => {
  mockNativePlayer.currentTime = 90;

  createPlayer().player.play();
  await jest.runAllTimersAsync();

  expect(mockNativePlayer.seekTo).toHaveBeenCalledWith(0);
});

test('reports a failure when the audio mode cannot be set', async () => {
  jest.mocked(setAudioModeAsync).mockRejectedValueOnce(new Error('Session activation failed'));
  const { player, onStatus } = createPlayer();

  player.play();
  await jest.runAllTimersAsync();

  expect(onStatus).toHaveBeenCalledWith(expect.objectContaining({ hasFailed: true }));
});

test.each(['pause', 'release'] as const)('%s cancels a play that has not started', async (methodName) => {
  const { player } = createPlayer();

  player.play();
  player[methodName]();
  await jest.runAllTimersAsync();

  expect(mockNativePlayer.play).not.toHaveBeenCalled();
});
