import { useTranslation } from 'react-i18next';
import { discardUnsentMinutes } from '../model/minutes';
import { useConfirmedWrite } from './useConfirmedWrite';

export function useDiscardMinutes(committeeId: string): () => Promise<void> {
  const { t } = useTranslation('meeting', { keyPrefix: 'unsentMinutes' });
  const { confirmWrite } = useConfirmedWrite();
  return () =>
    confirmWrite({
      confirmation: {
        title: t('discardTitle'),
        message: t('discardMessage'),
        confirmLabel: t('discard'),
        isDestructive: true,
      },
      thunk: discardUnsentMinutes(committeeId),
    });
}
