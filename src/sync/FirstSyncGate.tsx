import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { translateErrorBody } from '../shared/api';
import { ErrorView, Skeleton } from '../shared/ui';
import { selectHasSynced, useAppSelector } from '../store';
import { useForceSync } from './useForceSync';

/** Wraps an empty state, which is true only after the first sync. Until then it shows that sync's status. */
export function FirstSyncGate({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation('errors');
  const forceSync = useForceSync();
  const hasSynced = useAppSelector(selectHasSynced);
  const isOnline = useAppSelector((state) => state.syncStatus.isOnline);
  const pullError = useAppSelector((state) => state.syncStatus.pullError);

  if (hasSynced) {
    return children;
  }
  if (!isOnline) {
    return <ErrorView message={t('offline')} onRetry={forceSync} />;
  }
  return pullError ? <ErrorView message={translateErrorBody(pullError)} onRetry={forceSync} /> : <Skeleton />;
}
