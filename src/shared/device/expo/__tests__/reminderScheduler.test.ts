import { Platform } from 'react-native';
import type { Reminder } from '../../contracts/system';
import { createReminderScheduler } from '../reminderScheduler';

interface ScheduledRequest {
  identifier: string;
  content: { title: string };
}

const mockRequests = new Map<string, ScheduledRequest>();

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(async (request) => mockRequests.set(request.identifier, request)),
  getAllScheduledNotificationsAsync: async () => [...mockRequests.values()],
  cancelScheduledNotificationAsync: async (identifier: string) => mockRequests.delete(identifier),
  cancelAllScheduledNotificationsAsync: async () => mockRequests.clear(),
  dismissAllNotificationsAsync: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
}));

const Notifications = jest.requireMock('expo-notifications');
const NOW_MS = Date.parse('2027-01-08T12:00:00Z');

function buildReminder(delayMinutes: number, title = `In ${delayMinutes} min`): Reminder {
  return {
    taskId: `task-${delayMinutes}`,
    title,
    body: 'Transportes Ipê',
    triggerAt: new Date(NOW_MS + delayMinutes * 60_000),
  };
}

function buildResponse(taskId: string): unknown {
  return { notification: { request: { content: { data: { taskId } } } } };
}

function replaceReminders(reminders: Reminder[]): Promise<void> {
  return createReminderScheduler().replaceReminders(reminders, 'Reminders');
}

function getScheduledTitles(): string[] {
  return [...mockRequests.values()].map((request) => request.content.title);
}

beforeEach(() => {
  jest.useFakeTimers({ now: NOW_MS }).clearAllMocks();
  mockRequests.clear();
  Notifications.getPermissionsAsync.mockResolvedValue({ status: 'granted' });
  Notifications.requestPermissionsAsync.mockResolvedValue({ status: 'granted' });
});

describe('permission', () => {
  test.each([
    [{ status: 'granted', canAskAgain: true }, 'granted'],
    [{ status: 'undetermined', canAskAgain: true }, 'undetermined'],
    [{ status: 'denied', canAskAgain: true }, 'undetermined'],
    [{ status: 'denied', canAskAgain: false }, 'denied'],
  ])('reads %j as %s', async (response, expectedStatus) => {
    Notifications.getPermissionsAsync.mockResolvedValue(response);

    expect(await createReminderScheduler().getPermission()).toBe(expectedStatus);
  });

  test.each(['granted', 'denied'])('returns %s from the prompt', async (status) => {
    Notifications.requestPermissionsAsync.mockResolvedValue({ status, canAskAgain: true });

    expect(await createReminderScheduler().requestPermission('Reminders')).toBe(status);
  });

  if (Platform.OS === 'android') {
    test('creates the channel before the prompt', async () => {
      await createReminderScheduler().requestPermission('Reminders');

      expect(Notifications.setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
        Notifications.requestPermissionsAsync.mock.invocationCallOrder[0],
      );
    });
  }
});

describe('scheduling', () => {
  test('schedules a date trigger that carries the task id', async () => {
    const reminder = buildReminder(5);

    await replaceReminders([reminder]);

    expect([...mockRequests.values()]).toMatchObject([
      { content: { data: { taskId: 'task-5' } }, trigger: { type: 'date', date: reminder.triggerAt } },
    ]);
  });

  test('skips past reminders', async () => {
    await replaceReminders([buildReminder(-5), buildReminder(5)]);

    expect(getScheduledTitles()).toEqual(['In 5 min']);
  });

  test('schedules only the nearest 60', async () => {
    await replaceReminders(Array.from({ length: 70 }, (_, index) => buildReminder(70 - index)));

    expect(getScheduledTitles()).toEqual(Array.from({ length: 60 }, (_, index) => `In ${index + 1} min`));
  });

  test('cancels reminders that are no longer listed', async () => {
    await replaceReminders([buildReminder(5), buildReminder(10)]);

    await replaceReminders([buildReminder(10)]);

    expect(getScheduledTitles()).toEqual(['In 10 min']);
  });

  test('updates the text of a renamed task', async () => {
    await replaceReminders([buildReminder(5)]);

    await replaceReminders([buildReminder(5, 'Renamed')]);

    expect(getScheduledTitles()).toEqual(['Renamed']);
  });

  test('does not schedule an unchanged reminder again', async () => {
    await replaceReminders([buildReminder(5)]);

    await replaceReminders([buildReminder(5)]);

    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(1);
  });

  test('keeps a past-due reminder that the system has not yet delivered', async () => {
    await replaceReminders([buildReminder(5)]);
    jest.advanceTimersByTime(6 * 60_000);

    await replaceReminders([buildReminder(5)]);

    expect(getScheduledTitles()).toEqual(['In 5 min']);
  });

  test('leaves none scheduled once permission is denied', async () => {
    await replaceReminders([buildReminder(5)]);
    Notifications.getPermissionsAsync.mockResolvedValue({ status: 'denied' });

    await replaceReminders([buildReminder(5)]);

    expect(getScheduledTitles()).toEqual([]);
  });

  test('schedules again after a failed replacement', async () => {
    const scheduler = createReminderScheduler();
    Notifications.scheduleNotificationAsync.mockRejectedValueOnce(new Error('Failed to schedule'));
    await expect(scheduler.replaceReminders([buildReminder(5)], 'Reminders')).rejects.toThrow('Failed');

    await scheduler.replaceReminders([buildReminder(5)], 'Reminders');

    expect(getScheduledTitles()).toEqual(['In 5 min']);
  });

  test('clearing also cancels the reminders of a replacement in progress', async () => {
    const scheduler = createReminderScheduler();

    await Promise.all([
      scheduler.replaceReminders([buildReminder(5)], 'Reminders'),
      scheduler.clearReminders(),
    ]);

    expect(getScheduledTitles()).toEqual([]);
  });
});

describe('delivery', () => {
  test('shows a reminder while the app is in the foreground', async () => {
    createReminderScheduler();
    const [handler] = Notifications.setNotificationHandler.mock.lastCall;

    expect(await handler.handleNotification()).toMatchObject({
      shouldShowBanner: true,
      shouldShowList: true,
    });
  });

  test('reports a pressed reminder', () => {
    const listener = jest.fn();
    createReminderScheduler().addPressListener(listener);
    const [emitResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;

    emitResponse(buildResponse('task-1'));

    expect(listener.mock.calls).toEqual([['task-1']]);
  });

  test('consumes the press that cold-started the app', () => {
    Notifications.getLastNotificationResponse.mockReturnValueOnce(buildResponse('task-1'));
    const listener = jest.fn();

    createReminderScheduler().addPressListener(listener);

    expect(listener).toHaveBeenCalledWith('task-1');
    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
  });
});
