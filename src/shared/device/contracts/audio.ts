import type { FileSource } from './network';
import type { PermissionStatus } from './system';

export interface RecordingPart {
  /** The `FileStore` name of the file that the recorder writes. */
  storageName: string;
  mimeType: string;
  /** False when recording stops with the screen locked; the adapter then keeps the screen on. */
  continuesInBackground: boolean;
}

export interface RecorderStatus {
  /** Turns false when a call or the system notification stops the recording. */
  isRecording: boolean;
  /** Duration of the current part. It keeps its last value until the next `preparePart`. */
  durationMs: number;
  /** Input level from 0 to 1. */
  level: number;
}

/** Records one part at a time: `preparePart`, `startPart`, `stopPart`. */
export interface AudioRecorder {
  requestPermission(): Promise<PermissionStatus>;
  /** Creates the part's file, so that the caller can persist its name before any audio is written. */
  preparePart(): Promise<RecordingPart>;
  startPart(): void;
  /** Finalizes the file. Resolves when the system has already stopped the part. */
  stopPart(): Promise<void>;
  getStatus(): RecorderStatus;
}

export interface PlaybackStatus {
  isPlaying: boolean;
  hasFailed: boolean;
  positionSec: number;
  durationSec: number;
}

export interface AudioPlayer {
  play(): void;
  pause(): void;
  seekTo(positionSec: number): Promise<void>;
  release(): void;
}

export interface AudioPlayback {
  createPlayer(source: FileSource, onStatus: (status: PlaybackStatus) => void): AudioPlayer;
}
