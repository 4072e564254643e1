import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatRelativeDateTime } from '../../../shared/lib';
import { useStackNavigation } from '../../../shared/navigation';
import { ListGroup, ListItem } from '../../../shared/ui';
import { useUnfinishedDrafts } from '../../drafts';
import { VISIT_DRAFT_TYPE } from '../model/drafts';

/** Links to the unfinished reports of `leadId`, or of every lead. Renders nothing when there are none. */
export function VisitDraftNotice({ leadId }: { leadId?: string }): ReactNode {
  const { t } = useTranslation('visits');
  const navigation = useStackNavigation();
  const drafts = useUnfinishedDrafts(VISIT_DRAFT_TYPE, leadId);
  if (drafts.length === 0) {
    return null;
  }
  return (
    <ListGroup>
      {drafts.map((draft) => (
        <ListItem
          key={draft.recordId}
          icon="edit-3"
          iconTone="warning"
          title={t('draftNotice')}
          subtitle={[formatRelativeDateTime(draft.visitedAt), !leadId && draft.companyName]
            .filter(Boolean)
            .join(' · ')}
          hasChevron
          onPress={() => navigation.navigate('VisitForm', { leadId: draft.leadId }, { pop: true })}
        />
      ))}
    </ListGroup>
  );
}
