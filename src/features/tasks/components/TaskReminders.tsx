import { StackActions, useNavigation } from '@react-navigation/native';
import i18next from 'i18next';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeviceServices } from '../../../shared/device';
import { showToast } from '../../../shared/ui';
import {
  selectHasSynced,
  selectLeadsById,
  selectTasksById,
  useAppDispatch,
  useAppSelector,
} from '../../../store';
import { enableSyncedReminders, scheduleReminders } from '../model/reminders';

/**
 * Keeps the phone's reminders synchronized with the tasks, and opens the task of a pressed reminder.
 * Mount it after the navigator, which must be ready for the press that cold-started the app.
 */
export function TaskReminders(): null {
  const { i18n } = useTranslation();
  const { reminderScheduler, system } = useDeviceServices();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const tasksById = useAppSelector(selectTasksById);
  const leadsById = useAppSelector(selectLeadsById);
  const hasSynced = useAppSelector(selectHasSynced);

  useEffect(() => {
    dispatch(scheduleReminders()).catch(showSchedulingFailure);
  }, [dispatch, tasksById, leadsById, i18n.language]);

  // The permission may have changed in the system settings, and only the nearest reminders are scheduled.
  useEffect(
    () =>
      system.addForegroundListener((isForeground) => {
        if (isForeground) {
          dispatch(scheduleReminders()).catch(showSchedulingFailure);
        }
      }),
    [dispatch, system],
  );

  useEffect(() => {
    if (hasSynced) {
      dispatch(enableSyncedReminders()).catch(showSchedulingFailure);
    }
  }, [dispatch, hasSynced]);

  // `navigate` would reuse a form that is already open on another task.
  useEffect(
    () =>
      reminderScheduler.addPressListener((taskId) =>
        navigation.dispatch(StackActions.push('TaskForm', { taskId })),
      ),
    [navigation, reminderScheduler],
  );

  return null;
}

function showSchedulingFailure(): void {
  showToast({ message: i18next.t('tasks:reminders.schedulingFailed'), tone: 'negative' });
}
