import { useTranslation } from 'react-i18next';
import { useStackNavigation } from '../../../shared/navigation';
import type { IconName, SheetAction } from '../../../shared/ui';
import { useAppSelector } from '../../../store';
import { selectCommentDraftItems, selectDraftCommitteeIds } from '../../committees';
import { DOCUMENT_DRAFT_TYPE } from '../../documents';
import { useUnfinishedDrafts } from '../../drafts';
import { selectPendingCount } from '../../outbox';
import { VISIT_DRAFT_TYPE } from '../../visits';

const DRAFT_ICONS = {
  visitDrafts: 'map-pin',
  documentDrafts: 'paperclip',
  meetingDrafts: 'edit-3',
  commentDrafts: 'message-square',
} satisfies Record<string, IconName>;

/** Returns one action for each kind of unsent work on this phone, which opens it for review. */
export function useReviewActions(): SheetAction[] {
  const { t } = useTranslation(['settings', 'outbox']);
  const navigation = useStackNavigation();
  const pendingCount = useAppSelector(selectPendingCount);
  const visitDrafts = useUnfinishedDrafts(VISIT_DRAFT_TYPE);
  const documentDrafts = useUnfinishedDrafts(DOCUMENT_DRAFT_TYPE);
  const committeeIds = useAppSelector(selectDraftCommitteeIds);
  const agendaItems = useAppSelector(selectCommentDraftItems);

  const uploadsAction: SheetAction = {
    label: t('signOut.unsentWork.reviewUploads'),
    description: t('outbox:pendingCount', { count: pendingCount }),
    icon: 'upload-cloud',
    hasChevron: true,
    onPress: () => navigation.navigate('PendingUploads'),
  };

  function buildDraftAction<Target>(
    kind: keyof typeof DRAFT_ICONS,
    targets: Target[],
    openDraft: (target: Target) => void,
  ): SheetAction | null {
    const [firstTarget] = targets;
    if (!firstTarget) {
      return null;
    }
    return {
      label: t(`signOut.unsentWork.${kind}`),
      description: t('signOut.unsentWork.draftCount', { count: targets.length }),
      icon: DRAFT_ICONS[kind],
      hasChevron: true,
      onPress: () => openDraft(firstTarget),
    };
  }

  return [
    pendingCount > 0 ? uploadsAction : null,
    buildDraftAction('visitDrafts', visitDrafts, ({ leadId }) =>
      navigation.navigate('VisitForm', { leadId }),
    ),
    buildDraftAction('documentDrafts', documentDrafts, ({ leadId }) =>
      navigation.navigate('DocumentForm', { leadId }),
    ),
    buildDraftAction('meetingDrafts', committeeIds, (committeeId) =>
      navigation.navigate('Meeting', { committeeId }),
    ),
    buildDraftAction('commentDrafts', agendaItems, ({ id }) =>
      navigation.navigate('AgendaItem', { itemId: id }),
    ),
  ].filter((action) => action !== null);
}
