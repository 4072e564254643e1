import { SerialQueue } from '../../../shared/async/SerialQueue';
import type { DeviceServices, RecordingPart, Unsubscribe } from '../../../shared/device';
import type { AppStore } from '../../../store';
import { selectRecordedDurationSec } from './attachments';
import { selectConfirmedMeeting } from './meetings';
import { selectIsSecretary } from './permissions';
import { queueParts, startPart, stopPart } from './recordingParts';

const POLL_INTERVAL_MS = 200;
// A crash leaves the current part unplayable, so this bounds the loss.
const MAX_PART_DURATION_MS = 10 * 60_000;
const SILENT_LEVELS: readonly number[] = Array(12).fill(0);

/** Every status except `recording` is a reason for the microphone being off. */
export type RecordingStatus = 'idle' | 'recording' | 'interrupted' | 'denied' | 'failed' | 'meetingClosed';

export interface RecorderState {
  committeeId: string | null;
  status: RecordingStatus;
  /** The duration of the meeting's earlier parts plus the current one. */
  elapsedSec: number;
  /** The latest input levels, oldest first. */
  levels: readonly number[];
  continuesInBackground: boolean;
}

/** Records one meeting at a time, as a series of parts. No method rejects: a failure becomes the status. */
export class MeetingRecorder {
  private state: RecorderState = {
    committeeId: null,
    status: 'idle',
    elapsedSec: 0,
    levels: SILENT_LEVELS,
    continuesInBackground: true,
  };
  private activePart: { committeeId: string; part: RecordingPart; offsetSec: number } | null = null;
  private pollTimer: ReturnType<typeof setTimeout> | undefined;
  private isForeground = true;
  private readonly listeners = new Set<() => void>();
  private readonly queue = new SerialQueue();

  constructor(
    private readonly store: AppStore,
    private readonly services: Pick<DeviceServices, 'audioRecorder' | 'system'>,
  ) {}

  readonly getState = (): RecorderState => this.state;

  readonly addListener = (listener: () => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /**
   * Queues the part drafts of an earlier session. The returned function ends this session:
   * it finalizes the current part and leaves its draft for the user's next one.
   */
  beginSession(): Unsubscribe {
    void this.runTask(() => this.store.dispatch(queueParts()));
    const removeForegroundListener = this.services.system.addForegroundListener((isForeground) => {
      this.isForeground = isForeground;
    });
    return () => {
      removeForegroundListener();
      void this.runTask(async () => {
        await this.stopActivePart();
        this.updateState({ status: 'idle' });
      });
    };
  }

  startRecording(committeeId: string): Promise<void> {
    return this.runTask(async () => {
      if (this.activePart?.committeeId === committeeId) {
        return;
      }
      this.updateState({ committeeId, status: 'idle', levels: SILENT_LEVELS });
      await this.queueActivePart();
      if ((await this.services.audioRecorder.requestPermission()) === 'granted') {
        await this.startNextPart(committeeId);
      } else {
        this.updateState({ status: 'denied' });
      }
    });
  }

  stopRecording(committeeId: string): Promise<void> {
    return this.runTask(async () => {
      if (this.state.committeeId === committeeId) {
        await this.endRecording('idle');
      }
    });
  }

  private async startNextPart(committeeId: string): Promise<void> {
    const offsetSec = selectRecordedDurationSec(this.store.getState(), committeeId);
    const part = await this.store.dispatch(startPart(committeeId));
    this.activePart = { committeeId, part, offsetSec };
    this.updateState({
      status: 'recording',
      elapsedSec: offsetSec,
      continuesInBackground: part.continuesInBackground,
    });
    this.schedulePoll();
  }

  private async stopActivePart(): Promise<void> {
    const part = this.activePart?.part;
    this.activePart = null;
    clearTimeout(this.pollTimer);
    if (part) {
      await this.store.dispatch(stopPart(part));
    }
  }

  private async queueActivePart(): Promise<void> {
    await this.stopActivePart();
    await this.store.dispatch(queueParts());
  }

  private async endRecording(status: RecordingStatus): Promise<void> {
    await this.queueActivePart();
    this.updateState({ status });
  }

  private schedulePoll(): void {
    clearTimeout(this.pollTimer);
    this.pollTimer = setTimeout(() => this.runTask(() => this.pollRecorder()), POLL_INTERVAL_MS);
  }

  private async pollRecorder(): Promise<void> {
    if (!this.activePart) {
      return;
    }
    const { committeeId, offsetSec } = this.activePart;
    const { isRecording, durationMs, level } = this.services.audioRecorder.getStatus();

    if (selectConfirmedMeeting(this.store.getState(), committeeId)?.status !== 'in_session') {
      await this.endRecording('meetingClosed');
    } else if (!selectIsSecretary(this.store.getState())) {
      await this.endRecording('idle');
    } else if (!isRecording) {
      // Resuming is manual, because Stop in Android's notification is indistinguishable from a call.
      await this.endRecording('interrupted');
    } else if (durationMs >= MAX_PART_DURATION_MS && this.isForeground) {
      // Neither platform lets an app in the background start the microphone.
      await this.queueActivePart();
      await this.startNextPart(committeeId);
    } else {
      this.updateState({
        elapsedSec: offsetSec + durationMs / 1000,
        levels: [...this.state.levels.slice(1), level],
      });
      this.schedulePoll();
    }
  }

  private runTask(task: () => Promise<void>): Promise<void> {
    return this.queue.runTask(task).catch(() => this.updateState({ status: 'failed' }));
  }

  private updateState(changes: Partial<RecorderState>): void {
    this.state = { ...this.state, ...changes };
    this.listeners.forEach((listener) => listener());
  }
}
