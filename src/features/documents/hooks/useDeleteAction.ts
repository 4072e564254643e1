import { useTranslation } from 'react-i18next';
import { describeError, type DocumentRecord } from '../../../shared/api';
import { showToast, useConfirmation, type SheetAction } from '../../../shared/ui';
import { useAppDispatch, useAppSelector } from '../../../store';
import { deleteDocument } from '../model/documentWrites';
import { selectDeletePermission } from '../model/selectors';

/** Returns the menu action that deletes `document`, or null if the user can never delete it. */
export function useDeleteAction(document: DocumentRecord): SheetAction | null {
  const { t } = useTranslation(['documents', 'common', 'errors']);
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirmation();
  const permission = useAppSelector((state) => selectDeletePermission(state, document));

  const confirmDeletion = async (): Promise<void> => {
    const isConfirmed = await requestConfirmation({
      title: t('deletion.title'),
      message: t('deletion.message', { title: document.title }),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    try {
      await dispatch(deleteDocument(document));
      showToast({ message: t('deletion.done') });
    } catch (error) {
      showToast({ message: describeError(error), tone: 'negative' });
    }
  };

  if (permission === 'denied') {
    return null;
  }
  return {
    label: t('common:delete'),
    icon: 'trash-2',
    isDestructive: true,
    disabledReason: permission === 'locked' ? t('errors:document_locked') : undefined,
    onPress: confirmDeletion,
  };
}
