import type { LeadRecord, Stage } from '../../../shared/api';
import type { AppThunk, Change, OutboxEntry } from '../../../store';
import { saveChanges } from '../../../sync';
import { listChangedFields, pickFields, type LeadFields } from './formValues';

export function createLead(leadId: string, fields: LeadFields): AppThunk {
  return saveChanges([{ op: 'createLead', recordId: leadId, title: fields.companyName, payload: fields }]);
}

/** Queues the `fields` that differ from `lead`, and resolves `refusedEntry` in the same write. */
export function updateLead(lead: LeadRecord, fields: LeadFields, refusedEntry?: OutboxEntry): AppThunk {
  const changedFieldNames = listChangedFields(lead, fields);
  const update = buildUpdate(lead, pickFields(fields, changedFieldNames));
  if (refusedEntry?.op === 'createLead') {
    // The outbox merges an update, even an empty one, into a refused creation and sends that again.
    return saveChanges([update]);
  }
  return saveChanges(changedFieldNames.length > 0 ? [update] : [], { replacesEntryId: refusedEntry?.id });
}

export function moveLead(lead: LeadRecord, stage: Stage, lostReason?: string): AppThunk {
  return saveChanges([buildUpdate(lead, { stage, lostReason })]);
}

function buildUpdate(lead: LeadRecord, changedFields: Partial<LeadFields>): Change {
  return {
    op: 'updateLead',
    recordId: lead.id,
    title: changedFields.companyName ?? lead.companyName,
    payload: { ...changedFields, version: lead.version },
  };
}
