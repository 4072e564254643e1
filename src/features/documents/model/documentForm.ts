import type { TFunction } from 'i18next';
import { z } from 'zod';
import type { DocumentCategory } from '../../../shared/api';
import { buildTextSchema } from '../../../shared/lib';
import { DRAFT_IDENTITY_SHAPE } from '../../drafts';
import { removeExtension, type ImportedFile } from '../../media';
import { CATEGORIES } from './categories';
import type { DocumentDraft } from './drafts';

const MAX_TITLE_LENGTH = 200;

export interface DocumentInput extends DocumentDraft {
  attachment: ImportedFile;
  category: DocumentCategory;
}

export function buildDocumentSchema(t: TFunction<'documents'>): z.ZodType<DocumentInput, DocumentDraft> {
  return z.object({
    ...DRAFT_IDENTITY_SHAPE,
    attachment: z.custom<ImportedFile>((attachment) => attachment !== null, t('form.fileRequired')),
    category: z.enum(CATEGORIES, t('form.categoryRequired')),
    title: buildTextSchema(MAX_TITLE_LENGTH).min(1, t('form.titleRequired')),
  });
}

/** "balanço_patrimonial_2026.pdf" gives "Balanço patrimonial 2026". */
export function buildDefaultTitle(fileName: string): string {
  // iOS reports file names with their accents decomposed.
  const words = removeExtension(fileName.normalize('NFC'))
    .replace(/(%20|[_\s])+/g, ' ')
    .trim();
  const [firstCharacter = '', ...otherCharacters] = [...words].slice(0, MAX_TITLE_LENGTH);
  return firstCharacter.toUpperCase() + otherCharacters.join('');
}
