import i18next from 'i18next';
import { z } from 'zod';
import { formatNumber } from './numbers';

/** Trims the text and names the limit when it is exceeded. A `maxLength` prop would cut a paste silently. */
export function buildTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, i18next.t('textTooLong', { maxLength: formatNumber(maxLength) }));
}
