import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TaskRecord } from '../../../shared/api';
import { formatRelativeDateTime, formatTime, useNow } from '../../../shared/lib';
import { AppText, Icon } from '../../../shared/ui';
import { isOverdue, isToday } from '../model/dueDates';

interface TaskTimeProps {
  task: TaskRecord;
  hidesDay: boolean;
}

interface TaskSubtitleProps extends TaskTimeProps {
  leadName: string | undefined;
}

/** Renders inline spans, so its parent must be a text. */
export function TaskSubtitle({ task, hidesDay, leadName }: TaskSubtitleProps): ReactNode {
  return (
    <>
      <TaskTime task={task} hidesDay={hidesDay} />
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

function TaskTime({ task, hidesDay }: TaskTimeProps): ReactNode {
  const { t } = useTranslation('tasks');
  const now = useNow();
  const formatTimestamp = hidesDay ? formatTime : formatRelativeDateTime;

  if (task.doneAt) {
    return t('completedAt', { doneAt: formatTimestamp(task.doneAt, now) });
  }
  if (isOverdue(task.dueAt, now)) {
    return (
      <AppText variant="secondaryStrong" tone="negative">
        {formatRelativeDateTime(task.dueAt, now)}
      </AppText>
    );
  }
  return isToday(task.dueAt, now) ? formatTime(task.dueAt) : formatTimestamp(task.dueAt, now);
}
