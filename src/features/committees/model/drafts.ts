import { createSelector } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import type { RootState } from '../../../store';

/** The selected array keeps its identity while other drafts change. */
export function createDraftsSelector<Draft>(keyPrefix: string): (state: RootState) => Draft[] {
  return createSelector(
    [(state: RootState) => state.drafts.values],
    (draftsByKey) =>
      Object.entries(draftsByKey)
        .filter(([key]) => key.startsWith(keyPrefix))
        .map(([, draft]) => draft as Draft),
    { memoizeOptions: { resultEqualityCheck: shallowEqual } },
  );
}
