import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useThemedStyles, type Theme } from '../../../shared/theme';
import { IconButton, LargeTopBar, Screen, SegmentedControl } from '../../../shared/ui';
import { selectOrganization, useAppSelector } from '../../../store';
import { PastMeetings } from '../components/list/PastMeetings';
import { UpcomingMeetings } from '../components/list/UpcomingMeetings';
import { ScheduleSheet } from '../components/scheduling/ScheduleSheet';
import { selectIsSecretary } from '../model/permissions';

type Period = 'upcoming' | 'past';

const PERIODS: Period[] = ['upcoming', 'past'];

export function CommitteesScreen(): ReactNode {
  const { t } = useTranslation('committees');
  const styles = useThemedStyles(createStyles);
  const organization = useAppSelector(selectOrganization);
  const isSecretary = useAppSelector(selectIsSecretary);
  const [period, setPeriod] = useState<Period>('upcoming');
  const [isScheduling, setIsScheduling] = useState(false);
  const openScheduleSheet = () => setIsScheduling(true);

  return (
    <Screen
      topBar={
        <LargeTopBar
          eyebrow={organization.name}
          title={t('title')}
          actions={
            isSecretary && <IconButton icon="plus" label={t('schedule.title')} onPress={openScheduleSheet} />
          }
        />
      }
    >
      <View style={styles.periods}>
        <SegmentedControl<Period>
          label={t('periods.label')}
          options={PERIODS.map((value) => ({ value, label: t(`periods.${value}`) }))}
          value={period}
          onChange={setPeriod}
        />
      </View>
      {period === 'upcoming' ? <UpcomingMeetings onSchedule={openScheduleSheet} /> : <PastMeetings />}
      {isSecretary && <ScheduleSheet isVisible={isScheduling} onClose={() => setIsScheduling(false)} />}
    </Screen>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    periods: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
  });
