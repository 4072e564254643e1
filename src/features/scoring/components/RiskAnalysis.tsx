import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { AgendaItemRecord } from '../../../shared/api';
import { formatDate, formatTime } from '../../../shared/lib';
import { AppText, Card, Divider, EmptyView, ListGroup, SectionTitle } from '../../../shared/ui';
import { useAppSelector } from '../../../store';
import { selectPendingReason } from '../model/selectors';
import { CriterionRow } from './CriterionRow';
import { ScoreCard } from './ScoreCard';

export function RiskAnalysis({ item }: { item: AgendaItemRecord }): ReactNode {
  const { score, riskBand, criteria } = item;
  return (
    <>
      {score === null || riskBand === null ? (
        <PendingEvaluation item={item} />
      ) : (
        <ScoreCard score={score} riskBand={riskBand} criteria={criteria} />
      )}
      {criteria.length > 0 && (
        <ListGroup>
          {criteria.map((criterion, index) => (
            <CriterionRow key={index} criterion={criterion} />
          ))}
        </ListGroup>
      )}
      {!!item.methodology && <MethodologyCard item={item} />}
    </>
  );
}

function PendingEvaluation({ item }: { item: AgendaItemRecord }): ReactNode {
  const { t } = useTranslation('scoring', { keyPrefix: 'pending' });
  const reason = useAppSelector((state) => selectPendingReason(state, item));
  return <EmptyView icon="clock" tone="neutral" title={t('title')} message={t(reason)} />;
}

function MethodologyCard({ item }: { item: AgendaItemRecord }): ReactNode {
  const { t } = useTranslation('scoring', { keyPrefix: 'methodology' });
  const { methodology, modelVersion, frozenAt } = item;
  return (
    <Card>
      <SectionTitle variant="card" title={t('title')} />
      {methodology.split('\n\n').map((paragraph) => (
        <AppText key={paragraph} variant="secondary" tone="muted">
          {paragraph}
        </AppText>
      ))}
      <Divider />
      <AppText variant="caption" tone="muted">
        {t('modelVersion', { version: modelVersion })}
        {!!frozenAt && ` ${t('frozen', { date: formatDate(frozenAt), time: formatTime(frozenAt) })}`}
      </AppText>
    </Card>
  );
}
