import { useTranslation } from 'react-i18next';
import { describeError, type LeadRecord } from '../../../shared/api';
import { useStackNavigation } from '../../../shared/navigation';
import { showToast, useConfirmation } from '../../../shared/ui';
import { useAppStore } from '../../../store';
import { saveChanges } from '../../../sync';
import { countLeadChildren } from '../model/deletion';

/** Returns a function that asks for confirmation, leaves the screen and deletes `lead`. */
export function useDeleteLead(lead: LeadRecord): () => Promise<void> {
  const { t } = useTranslation(['leadDetail', 'common']);
  const navigation = useStackNavigation();
  const store = useAppStore();
  const requestConfirmation = useConfirmation();

  function describeDeletion(): string {
    const children = countLeadChildren(store.getState(), lead.id)
      .map(({ collection, count }) => t(`deletion.${collection}`, { count }))
      .join(', ');
    return children
      ? t('deletion.messageWithChildren', { name: lead.companyName, children })
      : t('deletion.message', { name: lead.companyName });
  }

  return async () => {
    const isConfirmed = await requestConfirmation({
      title: t('deletion.title'),
      message: describeDeletion(),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    // Leaving first keeps the screen from showing its missing-record state.
    navigation.goBack();
    try {
      await store.dispatch(saveChanges([{ op: 'deleteLead', recordId: lead.id, title: lead.companyName }]));
      showToast({ message: t('deletion.done') });
    } catch (error) {
      showToast({ message: describeError(error), tone: 'negative' });
    }
  };
}
