import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { LeadRecord, TaskRecord } from '../../../shared/api';
import { formatLongDate, formatTime, useNow } from '../../../shared/lib';
import { useStackNavigation } from '../../../shared/navigation';
import { ActionSheet, type IconName, type SheetAction } from '../../../shared/ui';
import { useTaskActions } from '../hooks/useTaskActions';
import { listDueDateShortcuts, type DueDateShortcut } from '../model/dueDates';

const SHORTCUT_ICONS: Record<DueDateShortcut['name'], IconName> = {
  inOneHour: 'clock',
  tomorrow: 'sunrise',
  nextMonday: 'calendar',
};

export interface TaskMenuTarget {
  task: TaskRecord;
  /** The lead that the menu offers to open. */
  lead: LeadRecord | undefined;
}

interface TaskMenuProps extends TaskMenuTarget {
  isVisible: boolean;
  onClose(): void;
}

export function TaskMenu({ task, lead, isVisible, onClose }: TaskMenuProps): ReactNode {
  const { t } = useTranslation('tasks');
  const navigation = useStackNavigation();
  const now = useNow();
  const { toggleCompletion, rescheduleTask, confirmAndDeleteTask } = useTaskActions();

  const openLeadAction: SheetAction | undefined = lead && {
    label: t('openLead'),
    description: lead.companyName,
    icon: 'briefcase',
    hasChevron: true,
    onPress: () => navigation.navigate('LeadDetail', { leadId: lead.id }),
  };
  const rescheduleActions = listDueDateShortcuts(new Date(task.dueAt), now)
    .filter(({ dueAt }) => dueAt.getTime() !== Date.parse(task.dueAt))
    .map(({ name, dueAt }): SheetAction => ({
      label: t(`rescheduleTo.${name}`),
      description: formatDueAt(dueAt),
      icon: SHORTCUT_ICONS[name],
      tone: 'info',
      onPress: () => rescheduleTask(task, dueAt),
    }));
  const reopenAction: SheetAction = {
    label: t('reopenTask'),
    icon: 'rotate-ccw',
    tone: 'info',
    onPress: () => toggleCompletion(task),
  };

  return (
    <ActionSheet
      isVisible={isVisible}
      title={task.title}
      subtitle={formatDueAt(task.dueAt)}
      onClose={onClose}
      actions={[
        ...(openLeadAction ? [openLeadAction] : []),
        ...(task.done ? [reopenAction] : rescheduleActions),
        {
          label: t('editTask'),
          icon: 'edit-2',
          tone: 'neutral',
          onPress: () => navigation.navigate('TaskForm', { taskId: task.id }),
        },
        {
          label: t('deleteTask'),
          icon: 'trash-2',
          isDestructive: true,
          onPress: () => confirmAndDeleteTask(task),
        },
      ]}
    />
  );
}

function formatDueAt(dueAt: Date | string): string {
  return `${formatLongDate(dueAt)} · ${formatTime(dueAt)}`;
}
