import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStackNavigation } from '../../../../shared/navigation';
import { EmptyView } from '../../../../shared/ui';
import { useAppSelector } from '../../../../store';
import { FirstSyncGate } from '../../../../sync';
import { selectCanManageTasks } from '../../../tasks';

export function EmptyActivity({ leadId }: { leadId: string }): ReactNode {
  const { t } = useTranslation('leadDetail');
  const navigation = useStackNavigation();
  const canManageTasks = useAppSelector(selectCanManageTasks);
  const openTaskForm = (): void => navigation.navigate('TaskForm', { leadId });

  return (
    <FirstSyncGate>
      <EmptyView
        icon="activity"
        title={t('activity.emptyTitle')}
        message={t('activity.emptyMessage')}
        action={
          canManageTasks
            ? { label: t('activity.planNextStep'), icon: 'plus', onPress: openTaskForm }
            : undefined
        }
      />
    </FirstSyncGate>
  );
}
