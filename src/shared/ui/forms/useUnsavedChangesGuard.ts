import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useDiscardConfirmation } from './useDiscardConfirmation';

/**
 * Asks for confirmation before the screen is removed while `isDirty` is true.
 * The returned function disables the guard and then calls `navigate`, which must remove the screen.
 */
export function useUnsavedChangesGuard(isDirty: boolean): (navigate: () => void) => void {
  const navigation = useNavigation();
  const confirmDiscard = useDiscardConfirmation();
  const [pendingExit, setPendingExit] = useState<{ navigate(): void } | null>(null);

  usePreventRemove(isDirty && !pendingExit, async ({ data }) => {
    if (await confirmDiscard()) {
      navigation.dispatch(data.action);
    }
  });

  // `usePreventRemove` blocks navigation until it has rendered with false, so `navigate` runs in an effect.
  useEffect(() => {
    pendingExit?.navigate();
  }, [pendingExit]);

  return useCallback((navigate) => setPendingExit({ navigate }), []);
}
