import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { AgendaItemRecord } from '../../../../shared/api';
import { formatDate } from '../../../../shared/lib';
import { useStackNavigation } from '../../../../shared/navigation';
import { useThemedStyles, type Theme } from '../../../../shared/theme';
import { Button, Card } from '../../../../shared/ui';
import { selectCommitteesById, useAppSelector } from '../../../../store';
import { DecisionSummary, TallyBar } from '../../../committees';
import { ScoreBadge } from '../../../scoring';

export function AgendaItemCard({ item }: { item: AgendaItemRecord }): ReactNode {
  const { t } = useTranslation('leadDetail');
  const navigation = useStackNavigation();
  const styles = useThemedStyles(createStyles);
  const committee = useAppSelector((state) => selectCommitteesById(state).get(item.committeeId));
  const hasVotingStarted = !!committee?.startedAt && item.status !== 'withdrawn';

  return (
    <Card>
      <DecisionSummary
        item={item}
        title={committee && t('committee.meeting', { date: formatDate(committee.scheduledAt) })}
      />
      {hasVotingStarted && <TallyBar item={item} />}
      <View style={styles.footer}>
        <ScoreBadge score={item.score} riskBand={item.riskBand} />
        <Button
          label={t('committee.openItem')}
          variant="tinted"
          isCompact
          isPill
          onPress={() => navigation.navigate('AgendaItem', { itemId: item.id })}
        />
      </View>
    </Card>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    footer: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      gap: spacing.sm,
    },
  });
