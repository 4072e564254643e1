import { useTransition, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { AgendaItemRecord } from '../../../../shared/api';
import { ActionFooter, Button } from '../../../../shared/ui';
import { useAppSelector } from '../../../../store';
import { useWithdrawItem } from '../../../committees';
import { selectWithdrawalPermission } from '../../model/withdrawal';

export function WithdrawFooter({ item }: { item: AgendaItemRecord }): ReactNode {
  const { t } = useTranslation(['leadDetail', 'errors']);
  const isOnline = useAppSelector((state) => state.syncStatus.isOnline);
  const permission = useAppSelector((state) => selectWithdrawalPermission(state, item));
  const withdrawItem = useWithdrawItem();
  const [isWithdrawing, startWithdrawal] = useTransition();

  function getDisabledReason(): string | undefined {
    if (permission === 'secretaryRequired') return t('errors:secretary_required');
    return isOnline ? undefined : t('withdrawal.offline');
  }

  const disabledReason = getDisabledReason();
  return (
    <ActionFooter hint={disabledReason}>
      <Button
        label={t('withdrawal.action')}
        icon="corner-up-left"
        variant="outline"
        isLoading={isWithdrawing}
        isDisabled={!!disabledReason}
        onPress={() => startWithdrawal(() => withdrawItem(item))}
      />
    </ActionFooter>
  );
}
