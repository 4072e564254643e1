import { renderScreen } from '../../../../tests/support/renderScreen';
import type { LeadRecord } from '../../../shared/api';

export function renderLead(lead: LeadRecord, options: Parameters<typeof renderScreen>[2] = {}) {
  const records = { leads: [lead], ...options.records };
  return renderScreen('LeadDetail', { leadId: lead.id }, { ...options, records });
}
