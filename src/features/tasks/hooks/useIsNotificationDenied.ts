import { useEffect, useState } from 'react';
import { useDeviceServices, type PermissionStatus } from '../../../shared/device';
import { useAppDispatch } from '../../../store';
import { requestReminderPermission } from '../model/reminders';

/** Requests the notification permission on mount, and follows later changes in the system settings. */
export function useIsNotificationDenied(): boolean {
  const { reminderScheduler, system } = useDeviceServices();
  const dispatch = useAppDispatch();
  const [isDenied, setIsDenied] = useState(false);

  useEffect(() => {
    // A rejected `permission` counts as denied, because no reminder is scheduled in either case.
    const trackPermission = (permission: Promise<PermissionStatus>): void =>
      void permission.then(
        (status) => setIsDenied(status !== 'granted'),
        () => setIsDenied(true),
      );

    trackPermission(dispatch(requestReminderPermission()));
    return system.addForegroundListener((isForeground) => {
      if (isForeground) {
        trackPermission(reminderScheduler.getPermission());
      }
    });
  }, [dispatch, reminderScheduler, system]);

  return isDenied;
}
