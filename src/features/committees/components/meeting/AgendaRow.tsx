import type { TFunction } from 'i18next';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { AgendaItemRecord } from '../../../../shared/api';
import { formatBasisPoints, formatWholeAmount } from '../../../../shared/lib';
import { useStackNavigation } from '../../../../shared/navigation';
import { ListItem, TextCircle } from '../../../../shared/ui';
import { countVotes } from '../../model/voting';
import { AgendaItemStatusBadge } from '../voting/AgendaItemStatusBadge';
import { TallyBar } from '../voting/TallyBar';
import { VotingProgress } from './VotingProgress';

interface AgendaRowProps {
  item: AgendaItemRecord;
  isInSession: boolean;
  onDecide(itemId: string): void;
}

export const AgendaRow = memo(function AgendaRow({ item, isInSession, onDecide }: AgendaRowProps): ReactNode {
  const { t } = useTranslation('meeting');
  const navigation = useStackNavigation();
  const isVotingOpen = isInSession && item.status === 'open';
  return (
    <ListItem
      leading={
        <TextCircle size="small" tone={isVotingOpen ? 'brand' : 'neutral'} text={String(item.order)} />
      }
      title={item.companyName}
      titleTone={item.status === 'withdrawn' ? 'muted' : 'default'}
      subtitle={describeFigures(t, item)}
      trailing={<AgendaItemStatusBadge item={item} />}
      onPress={() => navigation.navigate('AgendaItem', { itemId: item.id })}
    >
      {isVotingOpen && <VotingProgress item={item} onDecide={() => onDecide(item.id)} />}
      {item.status === 'decided' && countVotes(item.tally) > 0 && <TallyBar item={item} />}
    </ListItem>
  );
});

/** "R$ 2.400.000 · Score 742". Approved terms replace the request and the score: "R$ 2.000.000 · 1,85% a.m." */
function describeFigures(
  t: TFunction<'meeting'>,
  { requestedAmount, score, terms }: AgendaItemRecord,
): string {
  const amount = formatWholeAmount(terms?.approvedAmount ?? requestedAmount);
  if (terms && terms.monthlyRateBasisPoints !== null) {
    return `${amount} · ${t('terms.monthlyRateValue', { rate: formatBasisPoints(terms.monthlyRateBasisPoints) })}`;
  }
  return `${amount} · ${score === null ? t('agenda.pendingEvaluation') : t('agenda.score', { score })}`;
}
