import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStackNavigation } from '../../../shared/navigation';
import { EmptyView } from '../../../shared/ui';
import { useAppSelector } from '../../../store';
import { selectCanEnterStatements } from '../model/selectors';

interface NoStatementsViewProps {
  leadId: string;
  isReadOnly?: boolean;
}

export function NoStatementsView({ leadId, isReadOnly }: NoStatementsViewProps): ReactNode {
  const { t } = useTranslation('scoring');
  const navigation = useStackNavigation();
  const canAdd = useAppSelector(selectCanEnterStatements) && !isReadOnly;
  const openForm = (): void => navigation.navigate('StatementForm', { leadId });
  return (
    <EmptyView
      icon="bar-chart-2"
      title={t('statements.emptyTitle')}
      message={t('statements.emptyMessage')}
      action={canAdd ? { label: t('statements.add'), icon: 'plus', onPress: openForm } : undefined}
    />
  );
}
