import type { TFunction } from 'i18next';
import { z } from 'zod';
import { buildTextSchema } from '../../../shared/lib';
import { DRAFT_IDENTITY_SHAPE } from '../../drafts';
import { isWithinRange, parseCoordinates, type Coordinates } from './coordinates';
import type { VisitDraft } from './drafts';

const MAX_ADDRESS_LENGTH = 1000;
const MAX_PURPOSE_LENGTH = 200;
const MAX_NOTES_LENGTH = 10_000;

export const TEXT_FIELD_NAMES = ['address', 'purpose', 'findings', 'nextSteps'] as const;

export type VisitText = Record<(typeof TEXT_FIELD_NAMES)[number], string>;

export function buildVisitTextSchema(t: TFunction<'visits'>): z.ZodType<VisitText, VisitText> {
  return z.object(buildTextShape(t));
}

/** The controls of the fields other than text can produce no invalid value. */
export function buildVisitDraftSchema(t: TFunction<'visits'>): z.ZodType<VisitDraft, VisitDraft> {
  return z.object({
    ...buildTextShape(t),
    ...DRAFT_IDENTITY_SHAPE,
    visitedAt: z.string(),
    location: z.custom<VisitDraft['location']>(),
    followUpAt: z.string().nullable(),
    mediaItems: z.custom<VisitDraft['mediaItems']>(),
    isPickerOpen: z.boolean(),
  });
}

export function buildCoordinatesSchema(
  t: TFunction<'visits'>,
): z.ZodType<{ coordinates: Coordinates }, { coordinates: string }> {
  const parsedSchema = z
    .object({ lat: z.number(), lng: z.number() }, t('location.errors.unreadable'))
    .refine(isWithinRange, t('location.errors.outOfRange'));
  return z.object({ coordinates: z.string().transform(parseCoordinates).pipe(parsedSchema) });
}

function buildTextShape(t: TFunction<'visits'>): Record<keyof VisitText, z.ZodString> {
  return {
    address: buildTextSchema(MAX_ADDRESS_LENGTH),
    purpose: buildTextSchema(MAX_PURPOSE_LENGTH).min(1, t('form.purposeRequired')),
    findings: buildTextSchema(MAX_NOTES_LENGTH),
    nextSteps: buildTextSchema(MAX_NOTES_LENGTH),
  };
}
