import type { TFunction } from 'i18next';
import { z } from 'zod';
import { buildTextSchema, formatAmount, MAX_AMOUNT_CENTS } from '../../../shared/lib';
import {
  hasDocumentNumberFormat,
  hasValidCharacters,
  hasValidCheckDigits,
  normalizeDocumentNumber,
} from './documentNumber';
import type { LeadFields, LeadFormValues } from './formValues';
import { formatPhoneNumber, parsePhoneNumber } from './phoneNumber';
import { PRODUCTS } from './products';
import { STAGES } from './stages';

const MAX_NAME_LENGTH = 200;
const MAX_LOST_REASON_LENGTH = 1000;
const MAX_NOTES_LENGTH = 10_000;

interface LeadSchemaOptions {
  isDuplicate(documentNumber: string): boolean;
  /** Exempt from validation, because the server also stores imported numbers that `parsePhoneNumber` refuses. */
  storedPhoneNumber?: string;
}

export function buildLeadSchema(
  t: TFunction<'leads'>,
  { isDuplicate, storedPhoneNumber = '' }: LeadSchemaOptions,
): z.ZodType<LeadFields, LeadFormValues> {
  return z
    .object({
      companyName: buildTextSchema(MAX_NAME_LENGTH).min(1, t('validation.companyNameRequired')),
      documentNumber: buildDocumentNumberSchema(t, isDuplicate),
      requestedAmount: buildAmountSchema(t),
      product: z.enum(PRODUCTS),
      contactName: buildTextSchema(MAX_NAME_LENGTH),
      contactPhone: buildPhoneNumberSchema(t, storedPhoneNumber),
      notes: buildTextSchema(MAX_NOTES_LENGTH),
    })
    .and(buildStageSchema(t));
}

export function buildLostReasonSchema(t: TFunction<'leads'>): z.ZodObject<{ lostReason: z.ZodString }> {
  return z.object({
    lostReason: buildTextSchema(MAX_LOST_REASON_LENGTH).min(1, t('validation.lostReasonRequired')),
  });
}

/** The lost stage requires a reason, and every other stage clears it. */
function buildStageSchema(t: TFunction<'leads'>) {
  return z.discriminatedUnion('stage', [
    buildLostReasonSchema(t).extend({ stage: z.literal('lost') }),
    z.object({ stage: z.enum(STAGES).exclude(['lost']), lostReason: z.string().transform(() => null) }),
  ]);
}

function buildDocumentNumberSchema(t: TFunction<'leads'>, isDuplicate: LeadSchemaOptions['isDuplicate']) {
  return z
    .string()
    .transform(normalizeDocumentNumber)
    .refine(hasValidCharacters, t('validation.documentNumberCharacters'))
    .refine(hasDocumentNumberFormat, t('validation.documentNumberFormat'))
    .refine(hasValidCheckDigits, t('validation.documentNumberCheckDigits'))
    .refine((documentNumber) => !isDuplicate(documentNumber), t('validation.documentNumberDuplicate'));
}

function buildAmountSchema(t: TFunction<'leads'>) {
  const centsSchema = z
    .number(t('validation.amountRequired'))
    .positive(t('validation.amountRequired'))
    .max(MAX_AMOUNT_CENTS, t('validation.amountTooHigh', { maxAmount: formatAmount(MAX_AMOUNT_CENTS) }));
  return z.number().nullable().pipe(centsSchema);
}

function buildPhoneNumberSchema(t: TFunction<'leads'>, storedPhoneNumber: string) {
  const convertToE164 = (text: string): string | null => {
    if (text === '') {
      return '';
    }
    return text === formatPhoneNumber(storedPhoneNumber) ? storedPhoneNumber : parsePhoneNumber(text);
  };
  return z
    .string()
    .trim()
    .transform(convertToE164)
    .pipe(z.string(t('validation.phoneInvalid')));
}
