import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStackNavigation } from '../../../shared/navigation';
import { showToast } from '../../../shared/ui';
import { selectEntries, useAppStore, type OutboxEntry } from '../../../store';

/** Announces each conflict or refusal once, when it happens, on whichever screen is open. */
export function useRefusalToasts(): void {
  const { t } = useTranslation(['outbox', 'errors']);
  const navigation = useStackNavigation();
  const store = useAppStore();

  useEffect(() => {
    let previousEntries = selectEntries(store.getState());
    return store.subscribe(() => {
      const entries = selectEntries(store.getState());
      const entry = entries === previousEntries ? undefined : findNewRefusal(previousEntries, entries);
      previousEntries = entries;
      if (!entry) {
        return;
      }
      const isConflict = entry.status === 'conflict';
      showToast({
        tone: isConflict ? 'warning' : 'negative',
        message: isConflict ? t('errors:version_conflict') : t('toasts.refused', { title: entry.title }),
        action: { label: t('toasts.review'), onPress: () => navigation.navigate('PendingUploads') },
      });
    });
  }, [navigation, store, t]);
}

function findNewRefusal(previousEntries: OutboxEntry[], entries: OutboxEntry[]): OutboxEntry | undefined {
  const pendingIds = new Set(
    previousEntries.filter(({ status }) => status === 'pending').map(({ id }) => id),
  );
  return entries.find(
    ({ id, status }) => (status === 'refused' || status === 'conflict') && pendingIds.has(id),
  );
}
