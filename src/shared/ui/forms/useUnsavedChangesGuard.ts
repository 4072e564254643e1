import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../overlays/useConfirmation';

/**
 * Asks for confirmation before the screen is removed while `isDirty` is true.
 * The returned function disables the guard and then calls `navigate`, which must remove the screen.
 */
export function useUnsavedChangesGuard(isDirty: boolean): (navigate: () => void) => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const [pendingExit, setPendingExit] = useState<{ navigate(): void } | null>(null);

  usePreventRemove(isDirty && !pendingExit, async ({ data }) => {
    const isConfirmed = await requestConfirmation({
      title: t('unsavedChanges.title'),
      message: t('unsavedChanges.message'),
      confirmLabel: t('discard'),
      cancelLabel: t('unsavedChanges.keepEditing'),
      isDestructive: true,
    });
    if (isConfirmed) {
      navigation.dispatch(data.action);
    }
  });

  // `usePreventRemove` blocks navigation until it has rendered with false, so `navigate` runs in an effect.
  useEffect(() => {
    pendingExit?.navigate();
  }, [pendingExit]);

  return useCallback((navigate) => setPendingExit({ navigate }), []);
}
