import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStackNavigation } from '../../../shared/navigation';
import { ListGroup, ListItem } from '../../../shared/ui';
import { useUnfinishedDrafts } from '../../drafts';
import { DOCUMENT_DRAFT_TYPE } from '../model/drafts';

/** Links to the unattached documents of `leadId`, or of every lead. Renders nothing when there are none. */
export function DocumentDraftNotice({ leadId }: { leadId?: string }): ReactNode {
  const { t } = useTranslation('documents');
  const navigation = useStackNavigation();
  const drafts = useUnfinishedDrafts(DOCUMENT_DRAFT_TYPE, leadId);
  if (drafts.length === 0) {
    return null;
  }
  return (
    <ListGroup>
      {drafts.map((draft) => (
        <ListItem
          key={draft.recordId}
          icon="paperclip"
          iconTone="warning"
          title={t('draftNotice')}
          subtitle={[draft.title.trim() || t('untitled'), !leadId && draft.companyName]
            .filter(Boolean)
            .join(' · ')}
          hasChevron
          onPress={() =>
            navigation.navigate('DocumentForm', { leadId: draft.leadId, documentId: draft.recordId })
          }
        />
      ))}
    </ListGroup>
  );
}
