import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { CommitteeRecord, CommitteeStatus } from '../../../../shared/api';
import { formatWholeAmount } from '../../../../shared/lib';
import { SummaryCard, type IconName, type SummaryFigure } from '../../../../shared/ui';
import { selectCurrentUser, useAppSelector, useUserName } from '../../../../store';
import { selectAgendaSummary, selectItemsAwaitingVote, type AgendaSummary } from '../../model/agenda';
import { selectParticipants } from '../../model/attendance';

const STATUS_ICONS: Record<CommitteeStatus, IconName> = {
  scheduled: 'calendar',
  in_session: 'radio',
  closed: 'lock',
};

interface MeetingSummaryCardProps {
  committee: CommitteeRecord;
  /** Defaults to the name of the amount. */
  label?: string;
  onPress?(): void;
}

export function MeetingSummaryCard({ committee, label, onPress }: MeetingSummaryCardProps): ReactNode {
  const { t } = useTranslation('committees');
  const summary = useAppSelector((state) => selectAgendaSummary(state, committee.id));
  const secretaryName = useUserName(committee.secretaryId);
  const figures = useFigures(committee, summary);
  const amountName = committee.status === 'closed' ? 'approvedAmount' : 'requestedAmount';
  const captions = [t('itemCount', { count: summary.itemCount }), t('secretary', { name: secretaryName })];

  return (
    <SummaryCard
      label={label ?? t(`summary.${amountName}`)}
      value={formatWholeAmount(summary[amountName])}
      caption={captions.join(' · ')}
      badge={{ label: t(`statuses.${committee.status}`), icon: STATUS_ICONS[committee.status] }}
      figures={figures}
      onPress={onPress}
    />
  );
}

function useFigures(committee: CommitteeRecord, summary: AgendaSummary): SummaryFigure[] {
  const { t } = useTranslation('committees');
  const user = useAppSelector(selectCurrentUser);
  const participantCount = useAppSelector((state) => selectParticipants(state, committee).length);
  const awaitingVoteCount = useAppSelector(
    (state) => selectItemsAwaitingVote(state).filter((item) => item.committeeId === committee.id).length,
  );
  const { itemCount, scoredCount, decidedCount, decisionCounts } = summary;

  switch (committee.status) {
    case 'scheduled':
      return [
        { label: t('summary.scored'), value: String(scoredCount) },
        { label: t('summary.pendingEvaluation'), value: String(itemCount - scoredCount) },
      ];
    case 'in_session':
      return [
        { label: t('summary.decided'), value: t('fraction', { part: decidedCount, total: itemCount }) },
        {
          label: t('summary.present'),
          value: t('fraction', { part: committee.attendeeIds.length, total: participantCount }),
        },
        user.canVote && committee.attendeeIds.includes(user.id)
          ? { label: t('summary.toVote'), value: String(awaitingVoteCount), tone: 'violet' }
          : { label: t('summary.open'), value: String(itemCount - decidedCount), tone: 'info' },
      ];
    case 'closed':
      return [
        { label: t('summary.approved'), value: String(decisionCounts.approved), tone: 'positive' },
        { label: t('summary.rejected'), value: String(decisionCounts.rejected), tone: 'negative' },
        { label: t('summary.postponed'), value: String(decisionCounts.postponed), tone: 'warning' },
      ];
  }
}
