import { t } from 'i18next';
import type { LeadCreate, TaskCreate, VisitCreate } from '../../../shared/api';
import { formatAmount, formatRelativeDateTime } from '../../../shared/lib';
import { isUpdateEntry, type EntryOf, type OutboxEntry } from '../../../store';
import { formatDocumentNumber, formatPhoneNumber } from '../../leads';

/** The value is undefined for a field that the entry leaves unchanged, and null or empty for a blank one. */
type Field = [label: string, value: string | null | undefined];

/** Returns what the user entered in `entry`, formatted for reading and copying. */
export function listEntryFields(entry: OutboxEntry): { label: string; value: string }[] {
  const isEdit = isUpdateEntry(entry);
  return listFields(entry)
    .filter(([, value]) => (isEdit ? value !== undefined : !!value))
    .map(([label, value]) => ({ label, value: value || t('outbox:details.cleared') }));
}

function listFields(entry: OutboxEntry): Field[] {
  switch (entry.op) {
    case 'createLead':
    case 'updateLead':
      return listLeadFields(entry.payload);
    case 'createTask':
    case 'updateTask':
      return listTaskFields(entry.payload);
    case 'createVisit':
    case 'updateVisit':
      return listVisitFields(entry.payload);
    case 'saveStatement':
      return listStatementFields(entry.payload);
    case 'updateMinutes':
      return [[t('outbox:details.minutes'), entry.payload.minutes]];
    case 'uploadDocument':
      return [
        [t('documents:form.documentTitle'), entry.payload.title],
        [t('documents:form.category'), t(`documents:categories.${entry.payload.category}`)],
      ];
    default:
      return [];
  }
}

function listLeadFields(lead: Partial<LeadCreate>): Field[] {
  const { documentNumber, requestedAmount, product, stage, contactPhone } = lead;
  return [
    [t('leads:fields.companyName'), lead.companyName],
    [t('leads:fields.documentNumber'), documentNumber && formatDocumentNumber(documentNumber)],
    [t('leads:fields.requestedAmount'), requestedAmount ? formatAmount(requestedAmount) : undefined],
    [t('leads:fields.product'), product && t(`leads:products.${product}`)],
    [t('leads:fields.stage'), stage && t(`leads:stages.${stage}`)],
    [t('leads:fields.lostReason'), lead.lostReason ?? undefined],
    [t('leads:fields.contactName'), lead.contactName],
    [t('leads:fields.contactPhone'), contactPhone && formatPhoneNumber(contactPhone)],
    [t('leads:fields.notes'), lead.notes],
  ];
}

function listTaskFields({ title, priority, dueAt }: Partial<TaskCreate>): Field[] {
  return [
    [t('tasks:form.title'), title],
    [t('tasks:form.priority'), priority && t(`tasks:priorities.${priority}`)],
    [t('tasks:form.dueAt'), dueAt && formatRelativeDateTime(dueAt)],
  ];
}

function listVisitFields(visit: Partial<VisitCreate>): Field[] {
  const { visitedAt, lat, lng } = visit;
  return [
    [t('visits:fields.purpose'), visit.purpose],
    [t('visits:fields.findings'), visit.findings],
    [t('visits:fields.nextSteps'), visit.nextSteps],
    [t('visits:fields.visitedAt'), visitedAt && formatRelativeDateTime(visitedAt)],
    [t('visits:fields.address'), visit.address],
    [t('visits:location.coordinates'), typeof lat === 'number' ? `${lat}, ${lng}` : undefined],
  ];
}

function listStatementFields(statement: EntryOf<'saveStatement'>['payload']): Field[] {
  const { leadId: _leadId, version: _version, fiscalYear, ...figures } = statement;
  const figureNames = Object.keys(figures) as (keyof typeof figures)[];
  return [
    [t('scoring:form.fiscalYear'), String(fiscalYear)],
    ...figureNames.map((name): Field => [t(`scoring:figures.${name}`), formatAmount(figures[name])]),
  ];
}
