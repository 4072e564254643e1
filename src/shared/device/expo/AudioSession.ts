import { setAudioModeAsync, type AudioMode } from 'expo-audio';

// setAudioModeAsync resets every omitted field, so each call passes a complete mode.
const PLAYBACK_MODE: AudioMode = {
  playsInSilentMode: true,
  interruptionMode: 'doNotMix',
  shouldPlayInBackground: false,
  shouldRouteThroughEarpiece: false,
  allowsRecording: false,
  allowsBackgroundRecording: false,
};

/** Owns the process-wide audio mode, which the recorder and the players share. */
export class AudioSession {
  private isRecording = false;

  async beginRecording(allowsBackgroundRecording: boolean): Promise<void> {
    this.isRecording = true;
    await setAudioModeAsync({ ...PLAYBACK_MODE, allowsRecording: true, allowsBackgroundRecording });
  }

  endRecording(): void {
    this.isRecording = false;
  }

  async preparePlayback(): Promise<void> {
    // The recording mode also plays audio, and leaving it stops the recording on iOS.
    if (!this.isRecording) {
      await setAudioModeAsync(PLAYBACK_MODE);
    }
  }
}
