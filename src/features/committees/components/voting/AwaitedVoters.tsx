import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { AgendaItemRecord } from '../../../../shared/api';
import { AppText } from '../../../../shared/ui';
import { selectUsersById, useAppSelector } from '../../../../store';
import { formatShortName } from '../../model/attendance';
import { countVotes, selectAwaitedVoters } from '../../model/voting';

export function AwaitedVoters({ item }: { item: AgendaItemRecord }): ReactNode {
  const { t } = useTranslation('meeting', { keyPrefix: 'agenda' });
  const usersById = useAppSelector(selectUsersById);
  const awaitedVoters = useAppSelector((state) => selectAwaitedVoters(state, item));

  function describeAwaitedVoters(): string {
    if (countVotes(item.tally) === 0) {
      return t('noVotes');
    }
    const voters = [...usersById.values()].filter((user) => user.canVote);
    const names = awaitedVoters.map((voter) => formatShortName(voter, voters)).join(', ');
    return names ? t('awaitedVoters', { names }) : t('allVoted');
  }

  return (
    <AppText variant="secondary" tone="muted">
      {describeAwaitedVoters()}
    </AppText>
  );
}
