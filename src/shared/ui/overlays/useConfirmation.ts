import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeviceServices, type ConfirmationRequest } from '../../device';

type ConfirmationOptions = Pick<ConfirmationRequest, 'title' | 'message' | 'confirmLabel'> &
  Partial<ConfirmationRequest>;

/** Returns a function that shows the system's confirmation dialog and resolves true when it is confirmed. */
export function useConfirmation(): (options: ConfirmationOptions) => Promise<boolean> {
  const { t } = useTranslation();
  const { dialogs } = useDeviceServices();
  return useCallback(
    (options) => dialogs.requestConfirmation({ cancelLabel: t('cancel'), isDestructive: false, ...options }),
    [dialogs, t],
  );
}
