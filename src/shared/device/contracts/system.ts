export type Unsubscribe = () => void;

export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface SystemService {
  getAppVersion(): string;
  /** Returns the BCP 47 tag of the phone's first language. */
  getLanguageTag(): string;
  openSettings(): Promise<void>;
  /** Opens a `tel:` or other URL in the app that handles it. */
  openUrl(url: string): Promise<void>;
  addForegroundListener(listener: (isForeground: boolean) => void): Unsubscribe;
  hideSplashScreen(): void;
  /** Makes native dialogs, pickers and the keyboard follow the appearance chosen in the app. */
  setAppearance(appearance: 'light' | 'dark' | 'system'): void;
}

export interface CryptoService {
  generateUuid(): string;
  /** Returns 32 random bytes, base64url-encoded. */
  generateSecret(): Promise<string>;
  /** Returns the SHA-256 digest of `text`, base64url-encoded. */
  computeSha256(text: string): Promise<string>;
}

export interface Haptics {
  playImpact(): void;
  playSuccess(): void;
}

export interface ConfirmationRequest {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  isDestructive: boolean;
}

export interface Dialogs {
  /** Resolves false when the user cancels or dismisses the dialog. */
  requestConfirmation(request: ConfirmationRequest): Promise<boolean>;
}

/** The picker is open for as long as it is mounted, and asks for both a date and a time. */
export interface DateTimePickerProps {
  title: string;
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onConfirm(value: Date): void;
  onCancel(): void;
}

export type LocationResult =
  | { status: 'located'; latitude: number; longitude: number; accuracyMeters: number | null }
  | { status: 'denied' | 'disabled' | 'unavailable' };

export interface LocationService {
  /** Requests permission if needed. Never rejects: a timeout or failure gives `unavailable`. */
  getCurrentLocation(): Promise<LocationResult>;
}

export interface Reminder {
  taskId: string;
  title: string;
  body: string;
  triggerAt: Date;
}

export interface ReminderScheduler {
  getPermission(): Promise<PermissionStatus>;
  /** `channelName` is the translated name that Android shows in its notification settings. */
  requestPermission(channelName: string): Promise<PermissionStatus>;
  /** Makes the scheduled set equal to the nearest future `reminders`; schedules none without permission. */
  replaceReminders(reminders: Reminder[], channelName: string): Promise<void>;
  /** Cancels scheduled reminders and dismisses delivered ones. */
  clearReminders(): Promise<void>;
  /** Reports presses on a reminder, including the one that cold-started the app. */
  addPressListener(listener: (taskId: string) => void): Unsubscribe;
}
