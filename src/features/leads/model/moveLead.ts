import type { LeadRecord, Stage } from '../../../shared/api';
import type { AppThunk } from '../../../store';
import { saveChanges } from '../../../sync';

export function moveLead(lead: LeadRecord, stage: Stage, lostReason?: string): AppThunk {
  const payload = { version: lead.version, stage, lostReason };
  return saveChanges([{ op: 'updateLead', recordId: lead.id, title: lead.companyName, payload }]);
}
