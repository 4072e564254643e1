import type { TFunction } from 'i18next';
import { z } from 'zod';
import type { AgendaItemRecord, Decision, DecisionInput, Quorum, Tally } from '../../../shared/api';
import { buildTextSchema, formatAmount, MAX_AMOUNT_CENTS } from '../../../shared/lib';
import { findJustificationCause } from './decisions';
import { parseMonthlyRate, parseTermMonths, parseValidUntil } from './termsParsing';

const MAX_TEXT_LENGTH = 1000;

type Translate = TFunction<'meeting'>;

export interface DecisionFormValues {
  decision: Decision | null;
  reason: string;
  justification: string;
  terms: {
    approvedAmount: number | null;
    monthlyRate: string;
    termMonths: string;
    validUntil: string;
    guarantees: string;
    conditions: string;
  };
}

export function buildDecisionDefaults(item: AgendaItemRecord): DecisionFormValues {
  return {
    decision: null,
    reason: '',
    justification: '',
    terms: {
      approvedAmount: item.requestedAmount,
      monthlyRate: '',
      termMonths: '',
      validUntil: '',
      guarantees: '',
      conditions: '',
    },
  };
}

/** Validates only the fields that the form shows for the chosen decision, and outputs the request body. */
export function buildDecisionSchema(
  t: Translate,
  tally: Tally,
  quorum: Quorum,
): z.ZodType<DecisionInput, DecisionFormValues> {
  const buildJustificationSchema = (decision: Decision) =>
    findJustificationCause(decision, tally, quorum)
      ? buildTextSchema(MAX_TEXT_LENGTH).min(1, t('decision.errors.justificationRequired'))
      : z.string().transform(() => null);

  return z
    .custom<DecisionFormValues>()
    .transform((values): unknown => values)
    .pipe(
      z.discriminatedUnion(
        'decision',
        [
          z.object({
            decision: z.literal('approved'),
            terms: buildTermsSchema(t),
            justification: buildJustificationSchema('approved'),
          }),
          z.object({
            decision: z.literal('rejected'),
            reason: buildTextSchema(MAX_TEXT_LENGTH).min(1, t('decision.errors.reasonRequired')),
            justification: buildJustificationSchema('rejected'),
          }),
          z.object({ decision: z.literal('postponed'), reason: buildTextSchema(MAX_TEXT_LENGTH) }),
        ],
        t('decision.errors.decisionRequired'),
      ),
    );
}

function buildTermsSchema(t: Translate) {
  const amountMessage = t('decision.errors.amount', { maxAmount: formatAmount(MAX_AMOUNT_CENTS) });
  return z
    .object({
      approvedAmount: z.number(amountMessage).positive(amountMessage).max(MAX_AMOUNT_CENTS, amountMessage),
      monthlyRate: buildOptionalSchema(parseMonthlyRate, t('decision.errors.monthlyRate')),
      termMonths: buildOptionalSchema(parseTermMonths, t('decision.errors.termMonths')),
      validUntil: buildOptionalSchema(parseValidUntil, t('decision.errors.validUntil')),
      guarantees: buildTextSchema(MAX_TEXT_LENGTH),
      conditions: buildTextSchema(MAX_TEXT_LENGTH),
    })
    .transform(({ monthlyRate, ...terms }) => ({ ...terms, monthlyRateBasisPoints: monthlyRate }));
}

/** Outputs null for blank text, and reports `message` for any other text that `parseText` refuses. */
function buildOptionalSchema<Value>(parseText: (text: string) => Value | null, message: string) {
  return z
    .string()
    .trim()
    .refine((text) => text === '' || parseText(text) !== null, message)
    .transform(parseText);
}
