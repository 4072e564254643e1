import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { CommitteeRecord } from '../../../../shared/api';
import { EmptyView, GroupedList, type ListSection } from '../../../../shared/ui';
import { useAppSelector } from '../../../../store';
import { FirstSyncGate, useForceSync } from '../../../../sync';
import { selectMeetingsByStatus } from '../../model/meetings';
import { MeetingRow } from './MeetingRow';

export function PastMeetings(): ReactNode {
  const { t } = useTranslation('committees');
  const forceSync = useForceSync();
  const { closed } = useAppSelector(selectMeetingsByStatus);
  const sections = useMemo(() => groupByYear(closed), [closed]);
  return (
    <GroupedList
      sections={sections}
      getItemKey={(committee) => committee.id}
      renderItem={(committee) => <MeetingRow committee={committee} />}
      onRefresh={forceSync}
      empty={
        <FirstSyncGate>
          <EmptyView icon="archive" title={t('empty.pastTitle')} message={t('empty.pastMessage')} />
        </FirstSyncGate>
      }
    />
  );
}

function groupByYear(committees: CommitteeRecord[]): ListSection<CommitteeRecord>[] {
  const getYear = (committee: CommitteeRecord) => String(new Date(committee.scheduledAt).getFullYear());
  return [...new Set(committees.map(getYear))].map((year) => ({
    key: year,
    title: year,
    items: committees.filter((committee) => getYear(committee) === year),
  }));
}
