import { randomUUID } from 'node:crypto';
import type {
  AudioPlayback,
  AudioPlayer,
  AudioRecorder,
  FileSource,
  PermissionStatus,
  PlaybackStatus,
  RecorderStatus,
  RecordingPart,
} from '../../../src/shared/device';
import { SAMPLE_M4A } from './sampleFiles';
import type { FakeFileStore } from './storage';

/** Measures duration with `Date.now`, so Jest's fake timers advance it. */
export class FakeAudioRecorder implements AudioRecorder {
  permission: PermissionStatus = 'granted';
  continuesInBackground = true;
  failsPreparation = false;
  level = 0.5;
  readonly parts: RecordingPart[] = [];
  private startedAtMs: number | null = null;
  private stoppedDurationMs = 0;

  constructor(private readonly fileStore: FakeFileStore) {}

  /** Stops the recording as an incoming call does. */
  interruptRecording(): void {
    this.stoppedDurationMs = this.getStatus().durationMs;
    this.startedAtMs = null;
  }

  async requestPermission(): Promise<PermissionStatus> {
    return this.permission;
  }

  async preparePart(): Promise<RecordingPart> {
    if (this.failsPreparation) {
      throw new Error('Simulated recorder preparation failure');
    }
    const part = {
      storageName: `recording-${randomUUID()}.m4a`,
      mimeType: 'audio/mp4',
      continuesInBackground: this.continuesInBackground,
    };
    this.fileStore.writeBytes(this.fileStore.getUri(part.storageName), SAMPLE_M4A);
    this.parts.push(part);
    this.stoppedDurationMs = 0;
    return part;
  }

  startPart(): void {
    this.startedAtMs = Date.now();
  }

  async stopPart(): Promise<void> {
    this.interruptRecording();
  }

  getStatus(): RecorderStatus {
    if (this.startedAtMs === null) {
      return { isRecording: false, durationMs: this.stoppedDurationMs, level: 0 };
    }
    return { isRecording: true, durationMs: Date.now() - this.startedAtMs, level: this.level };
  }
}

class FakeAudioPlayer implements AudioPlayer {
  status: PlaybackStatus = { isPlaying: false, hasFailed: false, positionSec: 0, durationSec: 60 };
  isReleased = false;

  constructor(
    readonly source: FileSource,
    private readonly onStatus: (status: PlaybackStatus) => void,
  ) {}

  updateStatus(changes: Partial<PlaybackStatus>): void {
    this.status = { ...this.status, ...changes };
    this.onStatus(this.status);
  }

  play(): void {
    this.updateStatus({ isPlaying: true });
  }

  pause(): void {
    this.updateStatus({ isPlaying: false });
  }

  async seekTo(positionSec: number): Promise<void> {
    this.updateStatus({ positionSec });
  }

  release(): void {
    this.isReleased = true;
  }
}

export class FakeAudioPlayback implements AudioPlayback {
  readonly players: FakeAudioPlayer[] = [];

  createPlayer(source: FileSource, onStatus: (status: PlaybackStatus) => void): AudioPlayer {
    const player = new FakeAudioPlayer(source, onStatus);
    this.players.push(player);
    return player;
  }
}
