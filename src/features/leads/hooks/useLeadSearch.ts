import { useDeferredValue, useMemo } from 'react';
import type { LeadRecord } from '../../../shared/api';
import { useAppSelector } from '../../../store';
import { searchLeads, selectSearchIndex } from '../model/search';
import { selectRecentLeads } from '../model/selectors';

/** Returns the matches of `query`, or the recent leads while it is shorter than `MIN_QUERY_LENGTH`. */
export function useLeadSearch(query: string): { leads: LeadRecord[]; isQueryTooShort: boolean } {
  // False in the first render only, so that building the index does not delay the first frame.
  const isIndexEnabled = useDeferredValue(true, false);
  const searchIndex = useAppSelector((state) => (isIndexEnabled ? selectSearchIndex(state) : null));
  const recentLeads = useAppSelector(selectRecentLeads);
  const matches = useMemo(() => searchIndex && searchLeads(searchIndex, query), [searchIndex, query]);
  return { leads: matches ?? recentLeads, isQueryTooShort: matches === null };
}
