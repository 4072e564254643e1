import type { ReactNode } from 'react';
import { ListGroup, ListItem } from '../../../shared/ui';
import { useUnfinishedDrafts } from '../hooks/useUnfinishedDrafts';
import type { DraftType, FormDraft } from '../model/formDrafts';

interface DraftLinksProps<Draft extends FormDraft> {
  draftType: DraftType<Draft>;
  /** Limits the list to one lead. Without it, each row names its company. */
  leadId?: string;
  title: string;
  describeDraft(draft: Draft): string;
  onOpen(draft: Draft): void;
}

/** One row per unfinished draft. Renders nothing when there are none. */
export function DraftLinks<Draft extends FormDraft>({
  draftType,
  leadId,
  title,
  describeDraft,
  onOpen,
}: DraftLinksProps<Draft>): ReactNode {
  const drafts = useUnfinishedDrafts(draftType).filter((draft) => !leadId || draft.leadId === leadId);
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
          title={title}
          subtitle={leadId ? describeDraft(draft) : `${describeDraft(draft)} · ${draft.companyName}`}
          hasChevron
          onPress={() => onOpen(draft)}
        />
      ))}
    </ListGroup>
  );
}
