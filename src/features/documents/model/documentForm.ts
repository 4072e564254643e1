import type { TFunction } from 'i18next';
import { z } from 'zod';
import type { DocumentCategory } from '../../../shared/api';
import { buildTextSchema } from '../../../shared/lib';
import type { OutboxEntry } from '../../../store';
import { removeExtension, type ImportedFile } from '../../media';
import { CATEGORIES } from './categories';

const MAX_TITLE_LENGTH = 200;

export interface DocumentFormValues {
  attachment: ImportedFile | null;
  category: DocumentCategory | null;
  title: string;
}

export interface DocumentInput {
  attachment: ImportedFile;
  category: DocumentCategory;
  title: string;
}

export function buildDocumentSchema(t: TFunction<'documents'>): z.ZodType<DocumentInput, DocumentFormValues> {
  return z.object({
    attachment: z.custom<ImportedFile>((attachment) => attachment !== null, t('form.fileRequired')),
    category: z.enum(CATEGORIES, t('form.categoryRequired')),
    title: buildTextSchema(MAX_TITLE_LENGTH).min(1, t('form.titleRequired')),
  });
}

export function getInitialValues(refusedEntry: OutboxEntry | undefined): DocumentFormValues {
  if (refusedEntry?.op !== 'uploadDocument') {
    return { attachment: null, category: null, title: '' };
  }
  const { fileName, category, title } = refusedEntry.payload;
  return { attachment: { fileName: fileName ?? title, file: refusedEntry.file }, category, title };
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
