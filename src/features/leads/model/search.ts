// The normalization mirrors server/alcada/leads/search_text.py, so that results are the same offline.
import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import type { LeadRecord } from '../../../shared/api';
import { selectLeadsById } from '../../../store';

export const MIN_QUERY_LENGTH = 3;

// After NFKD decomposition this also matches accents. "%" and "_" are searchable characters.
// The lookahead skips the Unicode property test for ASCII text, which makes matching three times faster.
const PUNCTUATION_PATTERN = /(?![a-z\d ])[^\p{L}\p{N}_%\s]/gu;
const TERM_SEPARATOR_PATTERN = /[-/,]/g;

interface SearchIndexEntry {
  lead: LeadRecord;
  searchText: string;
}

// Memoized by `lead`, so that rebuilding the index normalizes only the changed records.
const getIndexEntry = weakMapMemoize((lead: LeadRecord): SearchIndexEntry => ({
  lead,
  searchText: `${normalizeText(lead.companyName)} ${lead.documentNumber.toLowerCase()}`,
}));

/** Sorted by name, so that a keystroke only filters. */
export const selectSearchIndex = createSelector([selectLeadsById], (leadsById) =>
  Array.from(leadsById.values(), (lead) => getIndexEntry(lead)).sort((first, second) =>
    first.searchText < second.searchText ? -1 : 1,
  ),
);

/** Returns the leads that contain every term of `query`, or null if it is shorter than `MIN_QUERY_LENGTH`. */
export function searchLeads(searchIndex: readonly SearchIndexEntry[], query: string): LeadRecord[] | null {
  if (query.trim().length < MIN_QUERY_LENGTH) {
    return null;
  }
  const terms = normalizeText(query.replace(TERM_SEPARATOR_PATTERN, ' ')).match(/\S+/g);
  if (!terms) {
    return [];
  }
  let matches = searchIndex;
  for (const term of terms) {
    matches = matches.filter(({ searchText }) => searchText.includes(term));
  }
  return matches.map(({ lead }) => lead);
}

function normalizeText(text: string): string {
  return text.normalize('NFKD').toLowerCase().replace(PUNCTUATION_PATTERN, '');
}
