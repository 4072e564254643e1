import type { DocumentCategory, DocumentRecord } from '../../../shared/api';
import type { Tone } from '../../../shared/theme';

export const CATEGORIES = [
  'contract',
  'financials',
  'registration',
  'guarantee',
  'minutes',
  'other',
] as const satisfies DocumentCategory[];

export const CATEGORY_TONES: Record<DocumentCategory, Tone> = {
  contract: 'info',
  financials: 'brand',
  registration: 'cyan',
  guarantee: 'warning',
  minutes: 'violet',
  other: 'neutral',
};

interface DocumentGroup {
  category: DocumentCategory;
  documents: DocumentRecord[];
}

/** Returns the non-empty groups in the order of `CATEGORIES`, each with its newest document first. */
export function groupDocumentsByCategory(documents: readonly DocumentRecord[]): DocumentGroup[] {
  const sortedDocuments = [...documents].sort(
    (first, second) => Date.parse(second.uploadedAt) - Date.parse(first.uploadedAt),
  );
  return CATEGORIES.map((category) => ({
    category,
    documents: sortedDocuments.filter((document) => document.category === category),
  })).filter((group) => group.documents.length > 0);
}
