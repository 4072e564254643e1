import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyView } from '../../../shared/ui';

export function NoStatementsView({ onAdd }: { onAdd?(): void }): ReactNode {
  const { t } = useTranslation('scoring');
  return (
    <EmptyView
      icon="bar-chart-2"
      title={t('statements.emptyTitle')}
      message={t('statements.emptyMessage')}
      action={onAdd && { label: t('statements.add'), icon: 'plus', onPress: onAdd }}
    />
  );
}
