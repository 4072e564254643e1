import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { AgendaItemRecord, CommitteeRecord, VoteRecord } from '../../../../shared/api';
import { useThemedStyles, type Theme } from '../../../../shared/theme';
import { Avatar, Badge, ListGroup, ListItem, SectionTitle } from '../../../../shared/ui';
import { selectCurrentUser, useAppSelector, useUserName } from '../../../../store';
import { selectQuorum } from '../../model/quorum';
import { countVotes, selectAwaitedVoters, selectExpectedVoteCount, VOTE_TONES } from '../../model/voting';
import { QuorumBadge } from '../QuorumBadge';
import { TallyBar } from './TallyBar';

interface TallyCardProps {
  item: AgendaItemRecord;
  committee: CommitteeRecord;
}

export function TallyCard({ item, committee }: TallyCardProps): ReactNode {
  const { t } = useTranslation('agendaItem', { keyPrefix: 'tally' });
  const styles = useThemedStyles(createStyles);
  const quorum = useAppSelector((state) => item.quorum ?? selectQuorum(state, committee));
  const awaitedVoters = useAppSelector((state) => selectAwaitedVoters(state, item));
  const expectedVoteCount = useAppSelector((state) => selectExpectedVoteCount(state, item));
  const describeVote = ({ conflictOfInterest, comment }: VoteRecord): string =>
    [conflictOfInterest && t('conflictOfInterest'), comment].filter(Boolean).join(' · ');

  return (
    <ListGroup>
      <View aria-live="polite" style={styles.summary}>
        <SectionTitle
          variant="card"
          title={t('progress', { count: countVotes(item.tally), total: expectedVoteCount })}
          trailing={<QuorumBadge quorum={quorum} />}
        />
        <TallyBar item={item} />
      </View>
      {item.votes?.map((vote) => (
        <VoterRow
          key={vote.userId}
          userId={vote.userId}
          subtitle={describeVote(vote)}
          badge={<Badge tone={VOTE_TONES[vote.choice]} label={t(`castChoices.${vote.choice}`)} />}
        />
      ))}
      {awaitedVoters.map((voter) => (
        <VoterRow key={voter.id} userId={voter.id} badge={<Badge icon="clock" label={t('waiting')} />} />
      ))}
    </ListGroup>
  );
}

interface VoterRowProps {
  userId: string;
  subtitle?: string;
  badge: ReactNode;
}

function VoterRow({ userId, subtitle, badge }: VoterRowProps): ReactNode {
  const { t } = useTranslation('agendaItem');
  const name = useUserName(userId);
  const isCurrentUser = useAppSelector((state) => selectCurrentUser(state).id === userId);
  return (
    <ListItem
      leading={<Avatar name={name} size="small" />}
      title={isCurrentUser ? t('tally.currentUser', { name }) : name}
      subtitle={subtitle}
      trailing={badge}
    />
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({ summary: { gap: spacing.md, padding: spacing.lg } });
