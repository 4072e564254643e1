import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TaskRecord } from '../../../shared/api';
import { formatRelativeDateTime, formatTime, useNow } from '../../../shared/lib';
import { AppText, Icon } from '../../../shared/ui';
import { isOverdue, isToday } from '../model/dueDates';

interface TaskSubtitleProps {
  task: TaskRecord;
  leadName: string | undefined;
}

/** Renders inline spans, so its parent must be a text. */
export function TaskSubtitle({ task, leadName }: TaskSubtitleProps): ReactNode {
  return (
    <>
      <TaskTime task={task} />
      {task.reminder && !task.done && (
        <>
          {' '}
          <Icon name="bell" size={12} tone="muted" />
        </>
      )}
      {leadName && ` · ${leadName}`}
    </>
  );
}

function TaskTime({ task }: { task: TaskRecord }): ReactNode {
  const { t } = useTranslation('tasks');
  const now = useNow();

  if (task.doneAt) {
    return t('completedAt', { doneAt: formatRelativeDateTime(task.doneAt, now) });
  }
  if (isOverdue(task.dueAt, now)) {
    return (
      <AppText variant="secondaryStrong" tone="negative">
        {formatRelativeDateTime(task.dueAt, now)}
      </AppText>
    );
  }
  return isToday(task.dueAt, now) ? formatTime(task.dueAt) : formatRelativeDateTime(task.dueAt, now);
}
