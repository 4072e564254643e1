import { useTranslation } from 'react-i18next';
import { useStackNavigation } from '../../../shared/navigation';
import type { IconName, SheetAction } from '../../../shared/ui';
import { useAppSelector } from '../../../store';
import { selectCommentDraftItems, selectDraftCommitteeIds } from '../../committees';
import { selectPendingCount } from '../../outbox';
import { selectVisitDraftLeadIds } from '../../visits';

const DRAFT_ICONS = {
  visitDrafts: 'map-pin',
  meetingDrafts: 'edit-3',
  commentDrafts: 'message-square',
} satisfies Record<string, IconName>;

/** Returns one action for each kind of unsent work on this phone, which opens it for review. */
export function useReviewActions(): SheetAction[] {
  const { t } = useTranslation(['settings', 'outbox']);
  const navigation = useStackNavigation();
  const pendingCount = useAppSelector(selectPendingCount);
  const leadIds = useAppSelector(selectVisitDraftLeadIds);
  const committeeIds = useAppSelector(selectDraftCommitteeIds);
  const itemIds = useAppSelector(selectCommentDraftItems).map((item) => item.id);

  const uploadsAction: SheetAction = {
    label: t('signOut.unsentWork.reviewUploads'),
    description: t('outbox:pendingCount', { count: pendingCount }),
    icon: 'upload-cloud',
    hasChevron: true,
    onPress: () => navigation.navigate('PendingUploads'),
  };

  function buildDraftAction(
    kind: keyof typeof DRAFT_ICONS,
    recordIds: string[],
    openDraft: (recordId: string) => void,
  ): SheetAction | null {
    const [firstRecordId] = recordIds;
    if (!firstRecordId) {
      return null;
    }
    return {
      label: t(`signOut.unsentWork.${kind}`),
      description: t('signOut.unsentWork.draftCount', { count: recordIds.length }),
      icon: DRAFT_ICONS[kind],
      hasChevron: true,
      onPress: () => openDraft(firstRecordId),
    };
  }

  return [
    pendingCount > 0 ? uploadsAction : null,
    buildDraftAction('visitDrafts', leadIds, (leadId) => navigation.navigate('VisitForm', { leadId })),
    buildDraftAction('meetingDrafts', committeeIds, (committeeId) =>
      navigation.navigate('Meeting', { committeeId }),
    ),
    buildDraftAction('commentDrafts', itemIds, (itemId) => navigation.navigate('AgendaItem', { itemId })),
  ].filter((action) => action !== null);
}
