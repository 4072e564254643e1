import type { DocumentCategory } from '../../../shared/api';
import {
  selectLeadDocuments,
  selectLeadStatements,
  selectLeadVisits,
  selectParentMediaItems,
  type RootState,
} from '../../../store';

/** The checklist's rows, in display order. `sendToCommittee` requires none of them. */
export const DOSSIER_PARTS = [
  'statements',
  'visits',
  'media',
  'registration',
  'financials',
  'guarantee',
  'contract',
] as const;

export type DossierPart = (typeof DOSSIER_PARTS)[number];

/** Returns a new object on each call, so subscribers compare it with `shallowEqual`. */
export function selectDossierCounts(state: RootState, leadId: string): Record<DossierPart, number> {
  const visits = selectLeadVisits(state, leadId);
  const mediaParentIds = [leadId, ...visits.map((visit) => visit.id)];
  const countDocuments = (category: DocumentCategory): number =>
    selectLeadDocuments(state, leadId).filter((document) => document.category === category).length;

  return {
    statements: selectLeadStatements(state, leadId).length,
    visits: visits.length,
    media: mediaParentIds.flatMap((parentId) => selectParentMediaItems(state, parentId)).length,
    registration: countDocuments('registration'),
    financials: countDocuments('financials'),
    guarantee: countDocuments('guarantee'),
    contract: countDocuments('contract'),
  };
}
