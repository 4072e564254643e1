import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { AgendaItemRecord } from '../../../../shared/api';
import { formatDate } from '../../../../shared/lib';
import { useStackNavigation } from '../../../../shared/navigation';
import { Button, Card } from '../../../../shared/ui';
import { selectCommitteesById, useAppSelector } from '../../../../store';
import { DecisionSummary, TallyBar } from '../../../committees';
import { ScoreBadge } from '../../../scoring';

export function AgendaItemCard({ item }: { item: AgendaItemRecord }): ReactNode {
  const { t } = useTranslation('leadDetail');
  const navigation = useStackNavigation();
  const committee = useAppSelector((state) => selectCommitteesById(state).get(item.committeeId));
  const hasVotingStarted = !!committee?.startedAt && item.status !== 'withdrawn';

  return (
    <Card>
      <DecisionSummary
        item={item}
        title={committee && t('committee.meeting', { date: formatDate(committee.scheduledAt) })}
      />
      <ScoreBadge score={item.score} riskBand={item.riskBand} />
      {hasVotingStarted && <TallyBar item={item} />}
      <Button
        label={t('committee.openItem')}
        variant="tinted"
        trailingIcon="chevron-right"
        isCompact
        onPress={() => navigation.navigate('AgendaItem', { itemId: item.id })}
      />
    </Card>
  );
}
