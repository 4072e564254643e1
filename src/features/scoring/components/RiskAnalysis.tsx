import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { AgendaItemRecord } from '../../../shared/api';
import { formatDate, formatTime } from '../../../shared/lib';
import { EmptyView, ListGroup, Notice } from '../../../shared/ui';
import { useAppSelector } from '../../../store';
import { selectPendingReason } from '../model/selectors';
import { CriterionRow } from './CriterionRow';
import { MethodologyCard } from './MethodologyCard';
import { ScoreCard } from './ScoreCard';

export function RiskAnalysis({ item }: { item: AgendaItemRecord }): ReactNode {
  const { t } = useTranslation('scoring');
  const { score, riskBand, criteria, frozenAt } = item;
  return (
    <>
      {score === null || riskBand === null ? (
        <PendingEvaluation item={item} />
      ) : (
        <ScoreCard score={score} riskBand={riskBand} criteria={criteria} />
      )}
      {!!item.methodology && <MethodologyCard item={item} />}
      {criteria.length > 0 && (
        <ListGroup>
          {criteria.map((criterion, index) => (
            <CriterionRow key={index} criterion={criterion} />
          ))}
        </ListGroup>
      )}
      {frozenAt !== null && score !== null && (
        <Notice
          tone="neutral"
          icon="lock"
          message={t('score.frozen', { date: formatDate(frozenAt), time: formatTime(frozenAt) })}
        />
      )}
    </>
  );
}

function PendingEvaluation({ item }: { item: AgendaItemRecord }): ReactNode {
  const { t } = useTranslation('scoring', { keyPrefix: 'pending' });
  const reason = useAppSelector((state) => selectPendingReason(state, item));
  return <EmptyView icon="clock" tone="neutral" title={t('title')} message={t(reason)} />;
}
