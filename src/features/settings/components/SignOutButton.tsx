import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError } from '../../../shared/api';
import { ActionSheet, Button, showToast, useConfirmation, type SheetAction } from '../../../shared/ui';
import { selectHasUnsentWork, useAppDispatch, useAppSelector } from '../../../store';
import { signOut } from '../../../sync';
import { useReviewActions } from '../hooks/useReviewActions';

export function SignOutButton(): ReactNode {
  const { t } = useTranslation('settings', { keyPrefix: 'signOut' });
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirmation();
  const hasUnsentWork = useAppSelector(selectHasUnsentWork);
  const isOnline = useAppSelector((state) => state.syncStatus.isOnline);
  const reviewActions = useReviewActions();
  const [isWarningVisible, setIsWarningVisible] = useState(false);

  async function completeSignOut(): Promise<void> {
    try {
      await dispatch(signOut());
    } catch (error) {
      showToast({ tone: 'negative', message: describeError(error) });
    }
  }

  async function confirmSignOut(reason: 'offline' | 'unsentWork'): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t(`confirmations.${reason}.title`),
      message: t(`confirmations.${reason}.message`),
      confirmLabel: t('label'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await completeSignOut();
    }
  }

  async function startSignOut(): Promise<void> {
    if (hasUnsentWork) {
      setIsWarningVisible(true);
    } else if (isOnline) {
      await completeSignOut();
    } else {
      await confirmSignOut('offline');
    }
  }

  const discardAction: SheetAction = {
    label: t('unsentWork.discard'),
    icon: 'log-out',
    isDestructive: true,
    onPress: () => confirmSignOut('unsentWork'),
  };

  return (
    <>
      <Button variant="destructive" icon="log-out" label={t('label')} onPress={startSignOut} />
      <ActionSheet
        isVisible={isWarningVisible}
        title={t('unsentWork.title')}
        subtitle={t('unsentWork.subtitle')}
        actions={[...reviewActions, discardAction]}
        onClose={() => setIsWarningVisible(false)}
      />
    </>
  );
}
