import { useTranslation } from 'react-i18next';
import { formatRelativeDateTime, useNow } from '../../../shared/lib';
import { useAppSelector } from '../../../store';

export function useLastSyncLabel(): string {
  const { t } = useTranslation('outbox');
  const now = useNow();
  const syncedAt = useAppSelector((state) => state.records.checkpoint.syncedAt);
  return syncedAt ? t('lastSynced', { dateTime: formatRelativeDateTime(syncedAt, now) }) : t('neverSynced');
}
