import { useMemo } from 'react';
import type { LeadRecord } from '../../../shared/api';
import { useAppSelector } from '../../../store';
import { searchLeads, selectSearchIndex } from '../model/search';
import { selectRecentLeads } from '../model/selectors';

/** Returns the matches of `query`, or the recent leads while it is too short to search. */
export function useLeadSearch(query: string): { leads: LeadRecord[]; isQueryTooShort: boolean } {
  const searchIndex = useAppSelector(selectSearchIndex);
  const recentLeads = useAppSelector(selectRecentLeads);
  const matches = useMemo(() => searchLeads(searchIndex, query), [searchIndex, query]);
  return { leads: matches ?? recentLeads, isQueryTooShort: matches === null };
}
