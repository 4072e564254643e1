import { useState } from 'react';
import { showErrorToast, showToast, useConfirmation } from '../../../shared/ui';
import { useAppDispatch, type AppThunk } from '../../../store';

interface ConfirmedWrite {
  confirmation: Parameters<ReturnType<typeof useConfirmation>>[0];
  thunk: AppThunk<Promise<unknown>>;
  successMessage?: string;
}

interface ConfirmedWriter {
  isPending: boolean;
  /** Asks first, then dispatches `write.thunk` and reports the outcome in a toast. Never rejects. */
  confirmWrite(write: ConfirmedWrite): Promise<void>;
}

export function useConfirmedWrite(): ConfirmedWriter {
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirmation();
  const [isPending, setIsPending] = useState(false);

  async function confirmWrite({ confirmation, thunk, successMessage }: ConfirmedWrite): Promise<void> {
    if (!(await requestConfirmation(confirmation))) {
      return;
    }
    setIsPending(true);
    try {
      await dispatch(thunk);
      if (successMessage) {
        showToast({ message: successMessage });
      }
    } catch (error) {
      showErrorToast(error);
    } finally {
      setIsPending(false);
    }
  }

  return { isPending, confirmWrite };
}
