import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useDiscardConfirmation } from './useDiscardConfirmation';

/** Disables the guard and then calls `navigate`, which must remove the screen. */
type UnguardedExit = (navigate: () => void) => void;

/** While `isBlocked` is true, removing the screen calls `onBlockedExit` instead, which may resume the exit. */
export function useExitGuard(
  isBlocked: boolean,
  onBlockedExit: (resumeExit: () => void) => void,
): UnguardedExit {
  const navigation = useNavigation();
  const [pendingExit, setPendingExit] = useState<{ navigate(): void } | null>(null);

  usePreventRemove(isBlocked && !pendingExit, ({ data }) =>
    onBlockedExit(() => navigation.dispatch(data.action)),
  );

  // `usePreventRemove` blocks navigation until it has rendered with false, so `navigate` runs in an effect.
  useEffect(() => {
    pendingExit?.navigate();
  }, [pendingExit]);

  return useCallback((navigate) => setPendingExit({ navigate }), []);
}

/** Asks for confirmation before the screen is removed while `isDirty` is true. */
export function useUnsavedChangesGuard(isDirty: boolean): UnguardedExit {
  const confirmDiscard = useDiscardConfirmation();
  return useExitGuard(isDirty, async (resumeExit) => {
    if (await confirmDiscard()) {
      resumeExit();
    }
  });
}
