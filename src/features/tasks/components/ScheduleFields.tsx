import type { ReactNode } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../../shared/lib';
import { Card, ChipGroup, DateTimeField, Divider, FormSwitchRow, PermissionNotice } from '../../../shared/ui';
import { useIsNotificationDenied } from '../hooks/useIsNotificationDenied';
import { listDueDateShortcuts } from '../model/dueDates';
import type { TaskFormValues } from '../model/taskForm';

export function ScheduleFields({ control }: { control: Control<TaskFormValues> }): ReactNode {
  const { t } = useTranslation('tasks');
  const now = useNow();
  const hasReminder = useWatch({ control, name: 'reminder' });
  const {
    field: { value: dueAt, onChange: setDueAt },
  } = useController({ control, name: 'dueAt' });
  const shortcutOptions = listDueDateShortcuts(dueAt, now).map((shortcut) => ({
    value: shortcut.dueAt,
    label: t(`form.shortcuts.${shortcut.name}`),
  }));

  return (
    <Card>
      <DateTimeField label={t('form.dueAt')} value={dueAt} onChange={setDueAt} />
      <ChipGroup
        label={t('form.shortcutsLabel')}
        isLabelHidden
        options={shortcutOptions}
        value={shortcutOptions.find(({ value }) => value.getTime() === dueAt.getTime())?.value}
        onChange={setDueAt}
      />
      <Divider />
      <FormSwitchRow
        control={control}
        name="reminder"
        label={t('form.reminder')}
        hint={t(dueAt > now ? 'form.reminderHint' : 'form.reminderPastHint')}
      />
      {hasReminder && <NotificationPermissionNotice />}
    </Card>
  );
}

function NotificationPermissionNotice(): ReactNode {
  const { t } = useTranslation('tasks');
  const isDenied = useIsNotificationDenied();
  return isDenied && <PermissionNotice icon="bell-off" message={t('reminders.permissionDenied')} />;
}
