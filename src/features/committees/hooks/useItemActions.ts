import { useTranslation } from 'react-i18next';
import type { AgendaItemRecord } from '../../../shared/api';
import { withdrawItem } from '../model/agenda';
import { reopenItem } from '../model/decisions';
import { useConfirmedWrite } from './useConfirmedWrite';

/** Asks first, and reports the outcome in a toast. Never rejects. */
type ItemAction = (item: AgendaItemRecord) => Promise<void>;

export function useWithdrawItem(): ItemAction {
  const { t } = useTranslation('meeting');
  const { confirmWrite } = useConfirmedWrite();
  return ({ id, companyName }) =>
    confirmWrite({
      confirmation: {
        title: t('withdraw.title'),
        message: t('withdraw.message', { companyName }),
        confirmLabel: t('withdraw.action'),
        isDestructive: true,
      },
      thunk: withdrawItem(id),
      successMessage: t('withdraw.done'),
    });
}

export function useReopenItem(): ItemAction {
  const { t } = useTranslation('meeting');
  const { confirmWrite } = useConfirmedWrite();
  return ({ id, companyName }) =>
    confirmWrite({
      confirmation: {
        title: t('reopen.title'),
        message: t('reopen.message', { companyName }),
        confirmLabel: t('reopen.action'),
      },
      thunk: reopenItem(id),
      successMessage: t('reopen.done'),
    });
}
