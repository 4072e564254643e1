import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatRelativeDateTime } from '../../../shared/lib';
import { useStackNavigation } from '../../../shared/navigation';
import { ListGroup, ListItem } from '../../../shared/ui';
import { useAppDispatch, useAppSelector } from '../../../store';
import { removeSavedDrafts, selectUnfinishedDrafts } from '../model/drafts';

/** Links to the unfinished reports of `leadId`, or of every lead. Renders nothing when there are none. */
export function VisitDraftNotice({ leadId }: { leadId?: string }): ReactNode {
  const { t } = useTranslation('visits');
  const dispatch = useAppDispatch();
  const navigation = useStackNavigation();
  const drafts = useAppSelector(selectUnfinishedDrafts).filter((draft) => !leadId || draft.leadId === leadId);

  useEffect(() => {
    void dispatch(removeSavedDrafts());
  }, [dispatch]);

  if (drafts.length === 0) {
    return null;
  }
  return (
    <ListGroup>
      {drafts.map((draft) => (
        <ListItem
          key={draft.visitId}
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
