import { createSelector } from '@reduxjs/toolkit';
import { selectMinutesDrafts } from './minutes';
import { selectPartDrafts } from './recordingParts';

/** The meetings with minutes or a recording that is not in the outbox yet. */
export const selectDraftCommitteeIds = createSelector(
  [selectMinutesDrafts, selectPartDrafts],
  (minutesDrafts, partDrafts) => [
    ...new Set([...minutesDrafts, ...partDrafts].map((draft) => draft.committeeId)),
  ],
);
