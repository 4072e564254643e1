import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatRelativeDateTime, useNow } from '../../../shared/lib';
import { Badge } from '../../../shared/ui';
import { useAppSelector } from '../../../store';
import { isOverdue } from '../model/dueDates';
import { selectNextLeadTask, selectRequiresNextTask } from '../model/selectors';

export function NextTaskBadge({ leadId }: { leadId: string }): ReactNode {
  const { t } = useTranslation('tasks');
  const dueAt = useAppSelector((state) => selectNextLeadTask(state, leadId)?.dueAt);
  const requiresNextTask = useAppSelector((state) => selectRequiresNextTask(state, leadId));

  if (dueAt) {
    return <DueTimeBadge dueAt={dueAt} />;
  }
  return requiresNextTask && <Badge label={t('noNextTask')} tone="warning" icon="alert-circle" />;
}

function DueTimeBadge({ dueAt }: { dueAt: string }): ReactNode {
  const { t } = useTranslation('tasks');
  const now = useNow();
  return isOverdue(dueAt, now) ? (
    <Badge label={t('overdueTask')} tone="negative" icon="clock" />
  ) : (
    <Badge label={formatRelativeDateTime(dueAt, now)} tone="info" icon="clock" />
  );
}
