import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../overlays/useConfirmation';

/** Returns a function that resolves true when the user agrees to discard unsaved changes. */
export function useDiscardConfirmation(): () => Promise<boolean> {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  return () =>
    requestConfirmation({
      title: t('unsavedChanges.title'),
      message: t('unsavedChanges.message'),
      confirmLabel: t('discard'),
      cancelLabel: t('unsavedChanges.keepEditing'),
      isDestructive: true,
    });
}
