import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatNumber } from '../../../shared/lib';
import { SummaryCard } from '../../../shared/ui';
import type { DayPlan } from '../model/dayPlan';

export function DaySummary({ plan }: { plan: DayPlan }): ReactNode {
  const { t } = useTranslation('today');
  const { tasks, overdueCount, dueTodayCount, doneCount } = plan;
  const totalCount = tasks.length + doneCount;

  if (totalCount === 0) {
    return null;
  }
  return (
    <SummaryCard
      label={t('summary.label')}
      value={t('summary.remaining', { count: tasks.length })}
      progress={{ value: doneCount / totalCount, label: t('summary.progress', { doneCount, totalCount }) }}
      figures={[
        {
          label: t('summary.overdue'),
          value: formatNumber(overdueCount),
          tone: overdueCount > 0 ? 'negative' : 'default',
        },
        { label: t('summary.dueToday'), value: formatNumber(dueTodayCount) },
        {
          label: t('summary.done'),
          value: formatNumber(doneCount),
          tone: doneCount > 0 ? 'positive' : 'default',
        },
      ]}
    />
  );
}
