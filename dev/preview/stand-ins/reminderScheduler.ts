import type { PermissionStatus, Reminder, ReminderScheduler } from '../../../src/shared/device';

// setTimeout fires immediately for a longer delay.
const MAX_DELAY_MS = 2 ** 31 - 1;

async function getPermission(): Promise<PermissionStatus> {
  if (!('Notification' in window)) {
    return 'denied';
  }
  return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
}

async function requestPermission(): Promise<PermissionStatus> {
  if ((await getPermission()) === 'undetermined') {
    await Notification.requestPermission();
  }
  return getPermission();
}

/** Reminders fire only while the preview's tab is open. */
export function createReminderScheduler(): ReminderScheduler {
  const timers: number[] = [];
  const notifications: Notification[] = [];
  const listeners = new Set<(taskId: string) => void>();

  function showReminder({ taskId, title, body }: Reminder): void {
    const notification = new Notification(title, { body, tag: taskId });
    notification.onclick = () => {
      window.focus();
      notification.close();
      listeners.forEach((listener) => listener(taskId));
    };
    notifications.push(notification);
  }

  function scheduleReminder(reminder: Reminder): void {
    const delayMs = reminder.triggerAt.getTime() - Date.now();
    if (delayMs > 0 && delayMs <= MAX_DELAY_MS) {
      timers.push(window.setTimeout(() => showReminder(reminder), delayMs));
    }
  }

  function cancelTimers(): void {
    timers.splice(0).forEach((timer) => window.clearTimeout(timer));
  }

  return {
    getPermission,
    requestPermission,

    async replaceReminders(reminders) {
      const permission = await getPermission();
      cancelTimers();
      if (permission === 'granted') {
        reminders.forEach(scheduleReminder);
      }
    },

    async clearReminders() {
      cancelTimers();
      notifications.splice(0).forEach((notification) => notification.close());
    },

    addPressListener(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
