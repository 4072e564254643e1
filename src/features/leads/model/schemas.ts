import type { TFunction } from 'i18next';
import { z } from 'zod';
import { formatNumber } from '../../../shared/lib';

const MAX_LOST_REASON_LENGTH = 1000;

export function buildLostReasonSchema(t: TFunction<'leads'>): z.ZodObject<{ lostReason: z.ZodString }> {
  return z.object({
    lostReason: buildTextSchema(t, MAX_LOST_REASON_LENGTH).min(1, t('validation.lostReasonRequired')),
  });
}

function buildTextSchema(t: TFunction<'leads'>, maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, t('validation.textTooLong', { maxLength: formatNumber(maxLength) }));
}
