import { useTransition, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { translateErrorBody } from '../../../shared/api';
import { ActionFooter, Button, showToast } from '../../../shared/ui';
import { useAppSelector, useAppStore } from '../../../store';
import { forceSync } from '../../../sync';
import { selectOverallStatus } from '../model/syncSummary';

export function SyncNowFooter(): ReactNode {
  const { t } = useTranslation('outbox');
  const store = useAppStore();
  const isOnline = useAppSelector((state) => state.syncStatus.isOnline);
  const [isSyncing, startTransition] = useTransition();

  async function syncAndReport(): Promise<void> {
    await store.dispatch(forceSync());
    const { pullError } = store.getState().syncStatus;
    if (pullError) {
      showToast({ tone: 'negative', message: translateErrorBody(pullError) });
    } else if (selectOverallStatus(store.getState()) === 'synced') {
      showToast({ message: t('toasts.synced') });
    }
  }

  return (
    <ActionFooter hint={isOnline ? undefined : t('offlineHint')}>
      <Button
        variant="outline"
        icon="refresh-cw"
        label={t('syncNow')}
        isLoading={isSyncing}
        isDisabled={!isOnline}
        onPress={() => startTransition(syncAndReport)}
      />
    </ActionFooter>
  );
}
