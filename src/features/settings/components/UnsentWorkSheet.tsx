import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStackNavigation } from '../../../shared/navigation';
import { ActionSheet, type SheetAction } from '../../../shared/ui';
import { useAppSelector } from '../../../store';
import { selectPendingCount } from '../../outbox';
import { selectVisitDraftLeadIds } from '../../visits';

interface UnsentWorkSheetProps {
  isVisible: boolean;
  onClose(): void;
  onDiscard(): void;
}

/** Lists what signing out would erase, each item leading to where it can be finished. */
export function UnsentWorkSheet({ isVisible, onClose, onDiscard }: UnsentWorkSheetProps): ReactNode {
  const { t } = useTranslation('settings', { keyPrefix: 'signOut.unsentWork' });
  const navigation = useStackNavigation();
  const pendingCount = useAppSelector(selectPendingCount);
  const draftLeadIds = useAppSelector(selectVisitDraftLeadIds);
  const [draftLeadId] = draftLeadIds;

  const reviewActions: SheetAction[] = [];
  if (pendingCount > 0) {
    reviewActions.push({
      label: t('reviewUploads'),
      description: t('uploadCount', { count: pendingCount }),
      icon: 'upload-cloud',
      onPress: () => navigation.navigate('PendingUploads'),
    });
  }
  if (draftLeadId) {
    reviewActions.push({
      label: t('reviewVisitDraft'),
      description: t('visitDraftCount', { count: draftLeadIds.length }),
      icon: 'map-pin',
      onPress: () => navigation.navigate('VisitForm', { leadId: draftLeadId }),
    });
  }

  return (
    <ActionSheet
      isVisible={isVisible}
      title={t('title')}
      subtitle={t('subtitle')}
      onClose={onClose}
      actions={[
        ...reviewActions.map((action) => ({ ...action, hasChevron: true })),
        { label: t('discard'), icon: 'log-out', isDestructive: true, onPress: onDiscard },
      ]}
    />
  );
}
