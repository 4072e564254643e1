import type { TFunction } from 'i18next';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { AgendaItemRecord } from '../../../../shared/api';
import { formatPercent, formatWholeAmount } from '../../../../shared/lib';
import { useStackNavigation } from '../../../../shared/navigation';
import { ListItem, TextCircle } from '../../../../shared/ui';
import { AgendaItemStatusBadge } from '../voting/AgendaItemStatusBadge';
import { VotingProgress } from './VotingProgress';

const BASIS_POINTS_PER_UNIT = 10_000;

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
    </ListItem>
  );
});

/** "R$ 3.000.000 · 1,85% a.m. · Score 742". The approved amount replaces the requested one. */
function describeFigures(
  t: TFunction<'meeting'>,
  { requestedAmount, score, terms }: AgendaItemRecord,
): string {
  const figures = [formatWholeAmount(terms?.approvedAmount ?? requestedAmount)];
  if (terms && terms.monthlyRateBasisPoints !== null) {
    figures.push(
      t('agenda.monthlyRate', {
        rate: formatPercent(terms.monthlyRateBasisPoints / BASIS_POINTS_PER_UNIT, 2),
      }),
    );
  }
  figures.push(score === null ? t('agenda.pendingEvaluation') : t('agenda.score', { score }));
  return figures.join(' · ');
}
