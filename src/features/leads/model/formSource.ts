import type { LeadRecord, UserRecord } from '../../../shared/api';
import type { StackRoutes } from '../../../shared/navigation';
import { selectEntry, selectLeadsById, type OutboxEntry, type RootState } from '../../../store';
import {
  buildFormValues,
  listChangedFields,
  NEW_LEAD_VALUES,
  pickFields,
  type LeadFieldName,
  type LeadFields,
  type LeadFormValues,
} from './formValues';
import { canEditField, findMoveRestriction } from './permissions';

/** The records that the form opened with. A new lead has neither. */
export interface LeadFormSource {
  lead?: LeadRecord;
  refusedEntry?: OutboxEntry;
}

export function getLeadFormSource(
  state: RootState,
  { leadId, entryId }: StackRoutes['LeadForm'],
): LeadFormSource {
  const refusedEntry = selectEntry(state, entryId);
  const sourceLeadId = leadId ?? refusedEntry?.recordId;
  return { lead: sourceLeadId ? selectLeadsById(state).get(sourceLeadId) : undefined, refusedEntry };
}

/** Overlays the lead with each part of a refused edit that `agent` can still make. */
export function buildInitialValues(
  agent: UserRecord,
  { lead, refusedEntry }: LeadFormSource,
): LeadFormValues {
  if (!lead) {
    return NEW_LEAD_VALUES;
  }
  const editedFields = applyRefusedEdit(lead, refusedEntry);
  const applicableFieldNames = listChangedFields(lead, editedFields).filter((fieldName) =>
    canApplyField(agent, lead, editedFields, fieldName),
  );
  return buildFormValues({ ...lead, ...pickFields(editedFields, applicableFieldNames) });
}

/** A refused creation needs no overlay, because the store already shows it as the lead. */
export function applyRefusedEdit(lead: LeadRecord, refusedEntry?: OutboxEntry): LeadFields {
  return refusedEntry?.op === 'updateLead' ? { ...lead, ...refusedEntry.payload } : lead;
}

export function canApplyField(
  agent: UserRecord,
  lead: LeadRecord,
  editedFields: LeadFields,
  fieldName: LeadFieldName,
): boolean {
  return fieldName === 'stage'
    ? findMoveRestriction(agent, lead, editedFields.stage) === null
    : canEditField(agent, lead, fieldName);
}
