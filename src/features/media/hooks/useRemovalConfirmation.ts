import { useTranslation } from 'react-i18next';
import type { CapturedMedia } from '../../../shared/device';
import { useConfirmation } from '../../../shared/ui';

/** The in-app camera keeps no other copy of a capture, so removing one requires confirmation. */
export function useRemovalConfirmation(): (
  kind: CapturedMedia['kind'],
  onConfirm: () => void,
) => Promise<void> {
  const { t } = useTranslation(['media', 'common']);
  const requestConfirmation = useConfirmation();
  return async (kind, onConfirm) => {
    const isConfirmed = await requestConfirmation({
      title: t(`removal.titles.${kind}`),
      message: t('removal.message'),
      confirmLabel: t('common:remove'),
      isDestructive: true,
    });
    if (isConfirmed) {
      onConfirm();
    }
  };
}
