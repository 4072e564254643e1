import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStackNavigation } from '../../../shared/navigation';
import { DraftLinks } from '../../drafts';
import { DOCUMENT_DRAFT_TYPE } from '../model/drafts';

/** Links to the unattached documents of `leadId`, or of every lead. Renders nothing when there are none. */
export function DocumentDraftNotice({ leadId }: { leadId?: string }): ReactNode {
  const { t } = useTranslation('documents');
  const navigation = useStackNavigation();
  return (
    <DraftLinks
      draftType={DOCUMENT_DRAFT_TYPE}
      leadId={leadId}
      title={t('draftNotice')}
      describeDraft={(draft) => draft.title.trim() || t('untitled')}
      onOpen={(draft) =>
        navigation.navigate('DocumentForm', { leadId: draft.leadId, documentId: draft.recordId })
      }
    />
  );
}
