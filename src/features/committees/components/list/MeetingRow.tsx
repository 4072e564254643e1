import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { CommitteeRecord } from '../../../../shared/api';
import { formatCompactAmount, formatDate, formatTime, formatWeekday } from '../../../../shared/lib';
import { useStackNavigation } from '../../../../shared/navigation';
import { ListItem } from '../../../../shared/ui';
import { useAppSelector } from '../../../../store';
import { selectAgendaSummary } from '../../model/agenda';
import { DateTile } from './DateTile';

export const MeetingRow = memo(function MeetingRow({ committee }: { committee: CommitteeRecord }): ReactNode {
  const { t } = useTranslation('committees');
  const navigation = useStackNavigation();
  const summary = useAppSelector((state) => selectAgendaSummary(state, committee.id));
  const { scheduledAt, cancelledAt, status } = committee;

  function describeAgenda(): string {
    const itemCount = t('itemCount', { count: summary.itemCount });
    const amount =
      status === 'closed'
        ? t('approvedAmount', { amount: formatCompactAmount(summary.approvedAmount) })
        : formatCompactAmount(summary.requestedAmount);
    return summary.itemCount > 0 ? `${itemCount} · ${amount}` : itemCount;
  }

  const title = `${formatWeekday(scheduledAt)} · ${formatTime(scheduledAt)}`;
  const subtitle = cancelledAt ? t('statuses.cancelled') : describeAgenda();
  return (
    <ListItem
      leading={<DateTile date={scheduledAt} tone={cancelledAt ? 'neutral' : 'brand'} />}
      title={title}
      titleTone={cancelledAt ? 'muted' : 'default'}
      subtitle={subtitle}
      aria-label={`${formatDate(scheduledAt)}, ${title}, ${subtitle}`}
      hasChevron
      onPress={() => navigation.navigate('Meeting', { committeeId: committee.id })}
    />
  );
});
