import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { AgendaItemRecord } from '../../../../shared/api';
import { useThemedStyles, type Theme } from '../../../../shared/theme';
import { AppText, Button } from '../../../../shared/ui';
import { selectUsersById, useAppSelector } from '../../../../store';
import { formatShortName } from '../../model/attendance';
import { selectIsSecretary } from '../../model/permissions';
import { countVotes, selectAwaitedVoters } from '../../model/voting';
import { TallyBar } from '../voting/TallyBar';

interface VotingProgressProps {
  item: AgendaItemRecord;
  onDecide(): void;
}

export function VotingProgress({ item, onDecide }: VotingProgressProps): ReactNode {
  const { t } = useTranslation('meeting');
  const styles = useThemedStyles(createStyles);
  const isSecretary = useAppSelector(selectIsSecretary);
  const usersById = useAppSelector(selectUsersById);
  const awaitedVoters = useAppSelector((state) => selectAwaitedVoters(state, item));
  const hasVotes = countVotes(item.tally) > 0;

  function describeAwaitedVoters(): string {
    if (!hasVotes) {
      return t('agenda.noVotes');
    }
    const voters = [...usersById.values()].filter((user) => user.canVote);
    const names = awaitedVoters.map((voter) => formatShortName(voter, voters)).join(', ');
    return names ? t('agenda.awaitedVoters', { names }) : t('agenda.allVoted');
  }

  if (item.votes === null) {
    return <TallyBar item={item} />;
  }
  return (
    <>
      {hasVotes && <TallyBar item={item} />}
      <View style={styles.row}>
        <AppText variant="secondary" tone="muted" style={styles.awaitedVoters}>
          {describeAwaitedVoters()}
        </AppText>
        {isSecretary && (
          <Button
            variant={hasVotes && awaitedVoters.length === 0 ? 'primary' : 'tinted'}
            isCompact
            isPill
            label={t('decision.action')}
            aria-label={t('agenda.itemAction', {
              action: t('decision.action'),
              companyName: item.companyName,
            })}
            onPress={onDecide}
          />
        )}
      </View>
    </>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    awaitedVoters: { flex: 1 },
  });
