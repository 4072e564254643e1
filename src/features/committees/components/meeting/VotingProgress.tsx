import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { AgendaItemRecord } from '../../../../shared/api';
import { useThemedStyles, type Theme } from '../../../../shared/theme';
import { Button } from '../../../../shared/ui';
import { useAppSelector } from '../../../../store';
import { selectIsSecretary } from '../../model/permissions';
import { countVotes, selectAwaitedVoters } from '../../model/voting';
import { AwaitedVoters } from '../voting/AwaitedVoters';
import { TallyBar } from '../voting/TallyBar';

interface VotingProgressProps {
  item: AgendaItemRecord;
  onDecide(): void;
}

export function VotingProgress({ item, onDecide }: VotingProgressProps): ReactNode {
  const { t } = useTranslation('meeting');
  const styles = useThemedStyles(createStyles);
  const isSecretary = useAppSelector(selectIsSecretary);
  const awaitedVoterCount = useAppSelector((state) => selectAwaitedVoters(state, item).length);
  const isVotingComplete = countVotes(item.tally) > 0 && awaitedVoterCount === 0;
  const action = t('decision.action');

  return (
    <>
      {/* Rendered without votes too, so that the first vote does not move the controls below it. */}
      <TallyBar item={item} />
      {item.votes !== null && (
        <View style={styles.row}>
          <View style={styles.awaitedVoters}>
            <AwaitedVoters item={item} />
          </View>
          {isSecretary && (
            <Button
              variant={isVotingComplete ? 'primary' : 'tinted'}
              isCompact
              isPill
              label={action}
              aria-label={t('agenda.itemAction', { action, companyName: item.companyName })}
              onPress={onDecide}
            />
          )}
        </View>
      )}
    </>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    awaitedVoters: { flex: 1 },
  });
