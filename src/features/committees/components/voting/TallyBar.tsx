import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { AgendaItemRecord } from '../../../../shared/api';
import { useThemedStyles, type Theme } from '../../../../shared/theme';
import { AppText, SegmentedBar } from '../../../../shared/ui';
import { useAppSelector } from '../../../../store';
import { selectExpectedVoteCount, VOTE_CHOICES, VOTE_TONES } from '../../model/voting';

export function TallyBar({ item }: { item: AgendaItemRecord }): ReactNode {
  const { t } = useTranslation('agendaItem');
  const styles = useThemedStyles(createStyles);
  const expectedVoteCount = useAppSelector((state) => selectExpectedVoteCount(state, item));
  const segments = VOTE_CHOICES.map((choice) => ({
    key: choice,
    value: item.tally[choice],
    tone: VOTE_TONES[choice],
    label: t(`tally.${choice}`, { count: item.tally[choice] }),
  }));

  return (
    <View style={styles.tally}>
      <SegmentedBar
        label={segments.map(({ label }) => label).join(', ')}
        total={expectedVoteCount}
        segments={segments}
      />
      <View aria-hidden style={styles.legend}>
        {segments.map(({ key, tone, label }) => (
          <AppText key={key} variant="secondaryStrong" tone={tone}>
            {label}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    tally: { gap: spacing.sm },
    legend: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'space-between',
      columnGap: spacing.md,
    },
  });
