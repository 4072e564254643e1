import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { SerialQueue } from '../../async/SerialQueue';
import type { PermissionStatus, Reminder, ReminderScheduler, Unsubscribe } from '../contracts/system';

const CHANNEL_ID = 'task-reminders';
// iOS keeps only 64 pending notifications.
const MAX_SCHEDULED_COUNT = 60;

/** Scheduling with an existing identifier replaces that notification. */
function getIdentifier({ taskId, triggerAt }: Reminder): string {
  return `${taskId}-${triggerAt.getTime()}`;
}

async function createAndroidChannel(name: string): Promise<void> {
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name,
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
}

async function getPermission(): Promise<PermissionStatus> {
  const { status, canAskAgain } = await Notifications.getPermissionsAsync();
  // Android 13 and later report `denied` before the first prompt.
  return status === 'denied' && canAskAgain ? 'undetermined' : status;
}

async function requestPermission(channelName: string): Promise<PermissionStatus> {
  // Android shows the prompt only after a channel exists.
  await createAndroidChannel(channelName);
  const { status } = await Notifications.requestPermissionsAsync();
  return status;
}

function scheduleReminder(reminder: Reminder): Promise<string> {
  return Notifications.scheduleNotificationAsync({
    identifier: getIdentifier(reminder),
    content: { title: reminder.title, body: reminder.body, sound: true, data: { taskId: reminder.taskId } },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: reminder.triggerAt,
      channelId: CHANNEL_ID,
    },
  });
}

function isScheduled(reminder: Reminder, requests: Notifications.NotificationRequest[]): boolean {
  return requests.some(
    ({ identifier, content }) =>
      identifier === getIdentifier(reminder) &&
      content.title === reminder.title &&
      content.body === reminder.body,
  );
}

async function replaceReminders(reminders: Reminder[], channelName: string): Promise<void> {
  if ((await getPermission()) !== 'granted') {
    await Notifications.cancelAllScheduledNotificationsAsync();
    return;
  }
  await createAndroidChannel(channelName);
  const requests = await Notifications.getAllScheduledNotificationsAsync();

  const now = new Date();
  const upcomingReminders = reminders
    .filter((reminder) => reminder.triggerAt > now)
    .sort((first, second) => first.triggerAt.getTime() - second.triggerAt.getTime())
    .slice(0, MAX_SCHEDULED_COUNT);
  // Android alarms are inexact, so a reminder that is past due may still be waiting to fire.
  const dueReminders = reminders.filter((reminder) => reminder.triggerAt <= now);
  const retainedIdentifiers = new Set([...dueReminders, ...upcomingReminders].map(getIdentifier));

  const staleRequests = requests.filter(({ identifier }) => !retainedIdentifiers.has(identifier));
  await Promise.all(
    staleRequests.map(({ identifier }) => Notifications.cancelScheduledNotificationAsync(identifier)),
  );
  await Promise.all(
    upcomingReminders.filter((reminder) => !isScheduled(reminder, requests)).map(scheduleReminder),
  );
}

async function clearReminders(): Promise<void> {
  await Notifications.cancelAllScheduledNotificationsAsync();
  await Notifications.dismissAllNotificationsAsync();
}

function addPressListener(listener: (taskId: string) => void): Unsubscribe {
  function reportPress(response: Notifications.NotificationResponse | null): void {
    const taskId = response?.notification.request.content.data?.taskId;
    if (typeof taskId === 'string') {
      // The library retains the last response and would give it to the next subscriber too.
      Notifications.clearLastNotificationResponse();
      listener(taskId);
    }
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(reportPress);
  reportPress(Notifications.getLastNotificationResponse());
  return () => subscription.remove();
}

export function createReminderScheduler(): ReminderScheduler {
  // Without a handler, a reminder that fires while the app is in the foreground is not shown.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  // A replacement that overlapped clearReminders could schedule reminders after a sign-out.
  const queue = new SerialQueue();
  return {
    getPermission,
    requestPermission,
    replaceReminders: (reminders, channelName) =>
      queue.runTask(() => replaceReminders(reminders, channelName)),
    clearReminders: () => queue.runTask(clearReminders),
    addPressListener,
  };
}
