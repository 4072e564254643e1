import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError, type VisitRecord } from '../../../shared/api';
import { useStackNavigation } from '../../../shared/navigation';
import { ActionFooter, Button, showToast, useConfirmation } from '../../../shared/ui';
import { useAppDispatch, useAppSelector } from '../../../store';
import { selectIsUnsynced } from '../model/selectors';
import { deleteVisit } from '../model/visitWrites';

/** The footer that the author of `visit` sees. */
export function VisitActions({ visit }: { visit: VisitRecord }): ReactNode {
  const { t } = useTranslation(['visits', 'common']);
  const dispatch = useAppDispatch();
  const navigation = useStackNavigation();
  const requestConfirmation = useConfirmation();
  const isUnsynced = useAppSelector((state) => selectIsUnsynced(state, visit));

  const confirmDeletion = async (): Promise<void> => {
    const isConfirmed = await requestConfirmation({
      title: t('deletion.title'),
      message: t('deletion.message', { count: visit.mediaIds.length }),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    // Leaving first, so that the screen does not show the visit as missing while the deletion is written.
    navigation.goBack();
    try {
      await dispatch(deleteVisit(visit));
      showToast({ message: t('deletion.done') });
    } catch (error) {
      showToast({ message: describeError(error), tone: 'negative' });
    }
  };

  return (
    <ActionFooter>
      {isUnsynced && (
        <Button variant="destructive" icon="trash-2" label={t('common:delete')} onPress={confirmDeletion} />
      )}
      <Button
        variant="outline"
        icon="edit-3"
        label={t('correction.open')}
        onPress={() => navigation.navigate('VisitCorrection', { visitId: visit.id })}
      />
    </ActionFooter>
  );
}
