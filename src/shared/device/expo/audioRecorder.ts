import * as Audio from 'expo-audio';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Platform } from 'react-native';
import type { AudioRecorder, RecorderStatus, RecordingPart } from '../contracts/audio';
import type { PermissionStatus } from '../contracts/system';
import type { AudioSession } from './AudioSession';

const KEEP_AWAKE_TAG = 'meeting-recording';
const SILENCE_DECIBELS = -60;

// Mono AAC at 32 kbit/s keeps speech clear and takes about 14 MB an hour.
const RECORDING_OPTIONS: Audio.RecordingOptions = {
  directory: 'document',
  extension: '.m4a',
  sampleRate: 22_050,
  numberOfChannels: 1,
  bitRate: 32_000,
  isMeteringEnabled: true,
  android: { outputFormat: 'mpeg4', audioEncoder: 'aac' },
  ios: { outputFormat: Audio.IOSOutputFormat.MPEG4AAC, audioQuality: Audio.AudioQuality.MEDIUM },
  web: {},
};

function convertDecibelsToLevel(decibels = SILENCE_DECIBELS): number {
  return Math.min(1, Math.max(0, 1 - decibels / SILENCE_DECIBELS));
}

export function createAudioRecorder(audioSession: AudioSession): AudioRecorder {
  let recorder: Audio.AudioRecorder | null = null;
  let continuesInBackground = Platform.OS === 'ios';
  let hasFailed = false;
  let durationMs = 0;

  function createNativeRecorder(): Audio.AudioRecorder {
    // Unlike prepareToRecordAsync, the constructor expects the platform's options at the top level.
    const platformOptions = Platform.OS === 'ios' ? RECORDING_OPTIONS.ios : RECORDING_OPTIONS.android;
    const nativeRecorder = new Audio.AudioModule.AudioRecorder({ ...RECORDING_OPTIONS, ...platformOptions });
    // Android leaves isRecording true after an encoder or media server error.
    nativeRecorder.addListener('recordingStatusUpdate', ({ hasError }) => {
      hasFailed ||= hasError;
    });
    return nativeRecorder;
  }

  async function requestPermission(): Promise<PermissionStatus> {
    const { status } = await Audio.requestRecordingPermissionsAsync();
    if (status === 'granted' && Platform.OS === 'android') {
      // From API level 33, the foreground service that records needs the notification permission.
      continuesInBackground =
        Platform.Version < 33 || (await Audio.requestNotificationPermissionsAsync()).granted;
    }
    return status;
  }

  async function createPartFile(): Promise<string> {
    recorder ??= createNativeRecorder();
    // Without options, iOS records over the previous part's file.
    await recorder.prepareToRecordAsync(RECORDING_OPTIONS);
    const storageName = recorder.uri?.split('/').pop();
    if (!storageName) {
      throw new Error(`The prepared recorder has no file; uri is ${recorder.uri}`);
    }
    return storageName;
  }

  async function preparePart(): Promise<RecordingPart> {
    durationMs = 0;
    try {
      await audioSession.beginRecording(continuesInBackground);
      if (!continuesInBackground) {
        await activateKeepAwakeAsync(KEEP_AWAKE_TAG);
      }
      return { storageName: await createPartFile(), mimeType: 'audio/mp4', continuesInBackground };
    } catch (error) {
      await releaseDevice();
      throw error;
    }
  }

  function startPart(): void {
    if (!recorder) {
      throw new Error('startPart requires a preceding preparePart');
    }
    hasFailed = false;
    recorder.record();
  }

  async function stopPart(): Promise<void> {
    durationMs = getStatus().durationMs;
    try {
      // An interrupted recorder is only paused, so it too needs stop() to finalize its file.
      await recorder?.stop();
      // iOS ignores stop() on a part that never started, and would start it after the next interruption.
      if (recorder?.getStatus().canRecord) {
        recorder.release();
        recorder = null;
      }
    } finally {
      await releaseDevice();
    }
  }

  async function releaseDevice(): Promise<void> {
    audioSession.endRecording();
    if (!continuesInBackground) {
      await deactivateKeepAwake(KEEP_AWAKE_TAG);
    }
  }

  function getStatus(): RecorderStatus {
    const status = recorder?.getStatus();
    // status.isRecording stays true on iOS when the system stops the recorder; the property does not.
    const isRecording = Boolean(recorder?.isRecording) && !hasFailed;
    // Both platforms reset durationMillis to 0 on stop.
    durationMs = Math.max(durationMs, status?.durationMillis ?? 0);
    return { isRecording, durationMs, level: isRecording ? convertDecibelsToLevel(status?.metering) : 0 };
  }

  return { requestPermission, preparePart, startPart, stopPart, getStatus };
}
