import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { VisitRecord } from '../../../shared/api';
import { formatDate, formatTime } from '../../../shared/lib';
import { useStackNavigation } from '../../../shared/navigation';
import { AppText, Button, Card, DetailParagraph } from '../../../shared/ui';
import { useAppSelector } from '../../../store';
import { SyncStateBadge } from '../../../sync';
import { selectCanManageTasks } from '../../tasks';
import { buildFollowUpTitle } from '../model/followUp';
import { selectFollowUpTask } from '../model/selectors';

export function VisitReportCard({ visit }: { visit: VisitRecord }): ReactNode {
  const { t } = useTranslation('visits');
  const canManageTasks = useAppSelector(selectCanManageTasks);
  const { findings, nextSteps, correctedAt } = visit;
  return (
    <Card>
      <SyncStateBadge recordId={visit.id} />
      <AppText role="heading" variant="heading">
        {visit.purpose}
      </AppText>
      {!!findings && <DetailParagraph label={t('fields.findings')} value={findings} />}
      {!!nextSteps && <DetailParagraph label={t('fields.nextSteps')} value={nextSteps} />}
      {!!nextSteps && canManageTasks && <FollowUpButton visit={visit} />}
      {!!correctedAt && (
        <AppText variant="caption" tone="muted">
          {t('detail.corrected', { date: formatDate(correctedAt), time: formatTime(correctedAt) })}
        </AppText>
      )}
    </Card>
  );
}

function FollowUpButton({ visit }: { visit: VisitRecord }): ReactNode {
  const { t } = useTranslation('visits');
  const navigation = useStackNavigation();
  const taskId = useAppSelector((state) => selectFollowUpTask(state, visit)?.id);
  const formParams = taskId
    ? { taskId }
    : { leadId: visit.leadId, title: buildFollowUpTitle(visit.nextSteps) };
  return (
    <Button
      variant="tinted"
      isCompact
      icon={taskId ? 'check-circle' : 'plus'}
      label={t(taskId ? 'followUp.open' : 'followUp.create')}
      onPress={() => navigation.navigate('TaskForm', formParams)}
    />
  );
}
