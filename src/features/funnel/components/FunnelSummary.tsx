import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { LeadRecord } from '../../../shared/api';
import { formatCompactAmount, formatWholeAmount, useNow } from '../../../shared/lib';
import { SummaryCard } from '../../../shared/ui';
import { selectAgendaItemsById, useAppSelector } from '../../../store';
import { computeFunnelTotals } from '../model/funnel';

export const FunnelSummary = memo(function FunnelSummary({ leads }: { leads: LeadRecord[] }): ReactNode {
  const { t } = useTranslation('funnel');
  const agendaItemsById = useAppSelector(selectAgendaItemsById);
  const totals = computeFunnelTotals(leads, agendaItemsById, useNow());

  return (
    <SummaryCard
      label={t('summary.inProgress', { count: totals.openLeadCount })}
      value={formatWholeAmount(totals.openAmount)}
      figures={[
        {
          label: t('summary.inCommittee'),
          value: formatCompactAmount(totals.committeeAmount),
          tone: 'violet',
        },
        {
          label: t('summary.wonThisMonth'),
          value: formatCompactAmount(totals.wonThisMonthAmount),
          tone: 'positive',
        },
      ]}
    />
  );
});
