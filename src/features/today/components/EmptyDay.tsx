import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TaskRecord } from '../../../shared/api';
import { formatRelativeDateTime } from '../../../shared/lib';
import { useStackNavigation } from '../../../shared/navigation';
import { EmptyView } from '../../../shared/ui';

export function EmptyDay({ nextTask }: { nextTask: TaskRecord | undefined }): ReactNode {
  const { t } = useTranslation('today');
  const navigation = useStackNavigation();
  return (
    <EmptyView
      icon="sun"
      title={t('empty.title')}
      message={
        nextTask
          ? t('empty.nextTask', { title: nextTask.title, dueAt: formatRelativeDateTime(nextTask.dueAt) })
          : t('empty.noNextTask')
      }
      action={{ label: t('addTask'), icon: 'plus', onPress: () => navigation.navigate('TaskForm', {}) }}
    />
  );
}

export function ReadOnlyDay(): ReactNode {
  const { t } = useTranslation('today');
  const navigation = useStackNavigation();
  return (
    <EmptyView
      icon="eye"
      title={t('empty.title')}
      message={t('readOnly.message')}
      action={{
        label: t('readOnly.openFunnel'),
        icon: 'filter',
        onPress: () => navigation.navigate('Tabs', { screen: 'Funnel' }),
      }}
    />
  );
}
