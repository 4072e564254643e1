import type { EntryOf } from '../../../store';
import { formatDocumentNumber } from './documentNumber';
import { formatPhoneNumber } from './phoneNumber';

/** The editable fields of a lead, as the server stores them. */
export type LeadFields = EntryOf<'createLead'>['payload'];
export type LeadFieldName = keyof LeadFields;

export interface LeadFormValues extends Omit<LeadFields, 'requestedAmount' | 'lostReason'> {
  requestedAmount: number | null;
  lostReason: string;
}

export const NEW_LEAD_VALUES: LeadFormValues = {
  companyName: '',
  documentNumber: '',
  requestedAmount: null,
  product: 'receivables',
  stage: 'prospect',
  lostReason: '',
  contactName: '',
  contactPhone: '',
  notes: '',
};

const FIELD_NAMES = Object.keys(NEW_LEAD_VALUES) as LeadFieldName[];

export function buildFormValues(fields: LeadFields): LeadFormValues {
  return {
    ...fields,
    documentNumber: formatDocumentNumber(fields.documentNumber),
    contactPhone: formatPhoneNumber(fields.contactPhone),
    lostReason: fields.lostReason ?? '',
  };
}

export function listChangedFields(storedFields: LeadFields, editedFields: LeadFields): LeadFieldName[] {
  return FIELD_NAMES.filter((fieldName) => editedFields[fieldName] !== storedFields[fieldName]);
}

export function pickFields(fields: LeadFields, fieldNames: LeadFieldName[]): Partial<LeadFields> {
  return Object.fromEntries(fieldNames.map((fieldName) => [fieldName, fields[fieldName]]));
}
