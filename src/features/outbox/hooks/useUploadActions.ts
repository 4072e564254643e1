import { useTranslation } from 'react-i18next';
import { describeError } from '../../../shared/api';
import { useStackNavigation } from '../../../shared/navigation';
import { showToast, useConfirmation } from '../../../shared/ui';
import { selectEntries, useAppStore } from '../../../store';
import { discardEntry, retryEntry } from '../../../sync';
import { describeDiscard } from '../model/descriptions';
import { listTargetEntries, type PendingUpload } from '../model/pendingUploads';
import { getEditRoute } from '../model/recovery';

interface UploadActions {
  retryUpload(): void;
  editUpload(): void;
  /** Requests confirmation, and reports a failed write with a toast. */
  discardUpload(): Promise<void>;
}

export function useUploadActions(upload: PendingUpload): UploadActions {
  const { t } = useTranslation(['outbox', 'common']);
  const store = useAppStore();
  const navigation = useStackNavigation();
  const requestConfirmation = useConfirmation();

  function retryUpload(): void {
    for (const entry of listTargetEntries(upload)) {
      void store.dispatch(retryEntry(entry.id));
    }
  }

  function editUpload(): void {
    const route = getEditRoute(upload.primaryEntry);
    if (route) {
      navigation.navigate(...route);
    }
  }

  async function discardUpload(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      ...describeDiscard(upload, selectEntries(store.getState())),
      confirmLabel: t('common:discard'),
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    try {
      await Promise.all(listTargetEntries(upload).map((entry) => store.dispatch(discardEntry(entry.id))));
      showToast({ message: t('discard.done') });
    } catch (error) {
      showToast({ tone: 'negative', message: describeError(error) });
    }
  }

  return { retryUpload, editUpload, discardUpload };
}
