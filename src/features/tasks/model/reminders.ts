import i18next from 'i18next';
import type { PermissionStatus, Reminder } from '../../../shared/device';
import { formatTime } from '../../../shared/lib';
import { selectTasksById, type AppThunk, type RootState } from '../../../store';
import { selectLinkedLead } from './selectors';

/** Replaces the scheduled reminders with those of the open tasks, in the current language. */
export function scheduleReminders(): AppThunk {
  return (_dispatch, getState, { services }) =>
    services.reminderScheduler.replaceReminders(buildReminders(getState()), getChannelName());
}

/** Prompts only if the user has not answered before. */
export function requestReminderPermission(): AppThunk<Promise<PermissionStatus>> {
  return (_dispatch, _getState, { services }) =>
    services.reminderScheduler.requestPermission(getChannelName());
}

/** Requests the notification permission for future reminders that were set on another phone. */
export function enableSyncedReminders(): AppThunk {
  return async (dispatch, getState) => {
    if (buildReminders(getState()).some(({ triggerAt }) => triggerAt.getTime() > Date.now())) {
      await dispatch(requestReminderPermission());
      await dispatch(scheduleReminders());
    }
  };
}

function buildReminders(state: RootState): Reminder[] {
  return [...selectTasksById(state).values()]
    .filter((task) => task.reminder && !task.done)
    .map((task) => {
      const time = formatTime(task.dueAt);
      const leadName = selectLinkedLead(state, task.leadId)?.companyName;
      const body = leadName
        ? i18next.t('tasks:reminders.bodyWithLead', { time, leadName })
        : i18next.t('tasks:reminders.body', { time });
      return { taskId: task.id, title: task.title, body, triggerAt: new Date(task.dueAt) };
    });
}

function getChannelName(): string {
  return i18next.t('tasks:reminders.channelName');
}
