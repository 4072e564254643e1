import { createHash, randomBytes, randomUUID } from 'node:crypto';
import type {
  ConfirmationRequest,
  CryptoService,
  Dialogs,
  Haptics,
  LocationResult,
  LocationService,
  PermissionStatus,
  Reminder,
  ReminderScheduler,
  SystemService,
  Unsubscribe,
} from '../../../src/shared/device';
import { ListenerSet } from './ListenerSet';

export class FakeSystemService implements SystemService {
  languageTag = 'en-US';
  appearance = 'system';
  openSettingsCallCount = 0;
  isSplashScreenVisible = true;
  readonly openedUrls: string[] = [];
  private readonly listeners = new ListenerSet<boolean>();

  setForeground(isForeground: boolean): void {
    this.listeners.emitValue(isForeground);
  }

  getAppVersion(): string {
    return '1.0.0';
  }

  getLanguageTag(): string {
    return this.languageTag;
  }

  async openSettings(): Promise<void> {
    this.openSettingsCallCount += 1;
  }

  async openUrl(url: string): Promise<void> {
    this.openedUrls.push(url);
  }

  addForegroundListener(listener: (isForeground: boolean) => void): Unsubscribe {
    return this.listeners.addListener(listener);
  }

  hideSplashScreen(): void {
    this.isSplashScreenVisible = false;
  }

  setAppearance(appearance: string): void {
    this.appearance = appearance;
  }
}

export const nodeCryptoService: CryptoService = {
  generateUuid: () => randomUUID(),
  generateSecret: async () => randomBytes(32).toString('base64url'),
  computeSha256: async (text) => createHash('sha256').update(text).digest('base64url'),
};

export class FakeHaptics implements Haptics {
  readonly playedEffects: ('impact' | 'success')[] = [];

  playImpact(): void {
    this.playedEffects.push('impact');
  }

  playSuccess(): void {
    this.playedEffects.push('success');
  }
}

export class FakeDialogs implements Dialogs {
  readonly requests: ConfirmationRequest[] = [];
  isConfirmed = true;

  async requestConfirmation(request: ConfirmationRequest): Promise<boolean> {
    this.requests.push(request);
    return this.isConfirmed;
  }
}

export class FakeLocationService implements LocationService {
  /** Assign a pending promise to simulate a slow fix. */
  result: LocationResult | Promise<LocationResult> = {
    status: 'located',
    latitude: -23.55052,
    longitude: -46.633308,
    accuracyMeters: 12,
  };

  async getCurrentLocation(): Promise<LocationResult> {
    return this.result;
  }
}

export class FakeReminderScheduler implements ReminderScheduler {
  permission: PermissionStatus = 'granted';
  scheduledReminders: Reminder[] = [];
  private readonly listeners = new ListenerSet<string>();

  pressReminder(taskId: string): void {
    this.listeners.emitValue(taskId);
  }

  async getPermission(): Promise<PermissionStatus> {
    return this.permission;
  }

  async requestPermission(): Promise<PermissionStatus> {
    if (this.permission === 'undetermined') {
      this.permission = 'granted';
    }
    return this.permission;
  }

  async replaceReminders(reminders: Reminder[]): Promise<void> {
    const futureReminders = reminders.filter((reminder) => reminder.triggerAt.getTime() > Date.now());
    this.scheduledReminders = this.permission === 'granted' ? futureReminders : [];
  }

  async clearReminders(): Promise<void> {
    this.scheduledReminders = [];
  }

  addPressListener(listener: (taskId: string) => void): Unsubscribe {
    return this.listeners.addListener(listener);
  }
}
