import { useState } from 'react';
import { selectHasSynced, selectLeadsById, useAppSelector } from '../../../store';
import type { FormDraft } from '../model/formDrafts';

export interface DraftLead {
  /** The lead to save under. Null while the draft's own lead is missing and no replacement is chosen. */
  id: string | null;
  companyName: string;
  isMissing: boolean;
  replaceLead(leadId: string | null): void;
}

export function useDraftLead(draft: FormDraft): DraftLead {
  const lead = useAppSelector((state) => selectLeadsById(state).get(draft.leadId));
  // Until the first sync after a sign-in, an absent lead may still exist.
  const isMissing = useAppSelector(selectHasSynced) && !lead;
  const [replacementLeadId, setReplacementLeadId] = useState<string | null>(null);

  return {
    id: isMissing ? replacementLeadId : draft.leadId,
    companyName: lead?.companyName ?? draft.companyName,
    isMissing,
    replaceLead: setReplacementLeadId,
  };
}
