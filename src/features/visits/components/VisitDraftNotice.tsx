import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatRelativeDateTime } from '../../../shared/lib';
import { useStackNavigation } from '../../../shared/navigation';
import { DraftLinks } from '../../drafts';
import { VISIT_DRAFT_TYPE } from '../model/drafts';

/** Links to the unfinished reports of `leadId`, or of every lead. */
export function VisitDraftNotice({ leadId }: { leadId?: string }): ReactNode {
  const { t } = useTranslation('visits');
  const navigation = useStackNavigation();
  return (
    <DraftLinks
      draftType={VISIT_DRAFT_TYPE}
      leadId={leadId}
      title={t('draftNotice')}
      describeDraft={(draft) => formatRelativeDateTime(draft.visitedAt)}
      onOpen={(draft) => navigation.navigate('VisitForm', { leadId: draft.leadId }, { pop: true })}
    />
  );
}
