import { createSelector } from '@reduxjs/toolkit';
import { buildRequest, type VoteCreate } from '../../../shared/api';
import {
  draftChanged,
  draftRemoved,
  selectAgendaItemsById,
  selectDraft,
  type AppThunk,
  type RootState,
} from '../../../store';
import { sendOnlineWrite } from '../../../sync';

export const MAX_COMMENT_LENGTH = 1000;

// Shorter than the default timeout, so that a vote can be retried before the item is decided.
const VOTE_TIMEOUT_MS = 10_000;

function buildDraftKey(itemId: string): string {
  return `voteComment:${itemId}`;
}

export function selectCommentDraft(state: RootState, itemId: string): string | undefined {
  return selectDraft<string>(state, buildDraftKey(itemId));
}

export const selectCommentDraftItems = createSelector(
  [selectAgendaItemsById, (state: RootState) => state.drafts.values],
  (itemsById, drafts) => [...itemsById.values()].filter(({ id }) => buildDraftKey(id) in drafts),
);

/** An empty `comment` removes the draft. */
export function saveCommentDraft(itemId: string, comment: string): AppThunk<void> {
  const key = buildDraftKey(itemId);
  return (dispatch) => {
    dispatch(comment ? draftChanged({ key, value: comment }) : draftRemoved({ key }));
  };
}

/** Votes are never queued: this rejects with an `AppError` unless the server has recorded `vote`. */
export function castVote(itemId: string, vote: VoteCreate): AppThunk {
  return async (dispatch, getState) => {
    const request = buildRequest('post', '/agenda-items/{agenda_item_id}/votes', {
      path: { agenda_item_id: itemId },
      body: vote,
    });
    await dispatch(sendOnlineWrite('agendaItems', { ...request, timeoutMs: VOTE_TIMEOUT_MS }));
    // Text typed while the request was in flight is still unsent.
    if (selectCommentDraft(getState(), itemId) === vote.comment) {
      dispatch(saveCommentDraft(itemId, ''));
    }
  };
}
