import { AppError, buildRequest, convertToAppError, type SyncPage } from '../shared/api';
import { outboxActions, pullSettled, selectCanSendRequests, type AppThunk } from '../store';
import { replaceRecords, storePage } from './recordWrites';
import { sendRequest } from './requests';

// A full page can take this long on a weak mobile signal.
const PAGE_TIMEOUT_MS = 60_000;

export function pullChanges(): AppThunk {
  return async (dispatch, getState) => {
    if (!selectCanSendRequests(getState())) {
      return;
    }
    try {
      await dispatch(pullPages());
      dispatch(pullSettled(null));
    } catch (error) {
      if (selectCanSendRequests(getState())) {
        dispatch(pullSettled(convertToAppError(error).body));
      }
    }
  };
}

function pullPages(): AppThunk {
  return async (dispatch, getState) => {
    try {
      await dispatch(fetchPages(getState().records.checkpoint.cursor, (page) => dispatch(storePage(page))));
    } catch (error) {
      if (!(error instanceof AppError && error.code === 'cursor_expired')) {
        throw error;
      }
      const pages: SyncPage[] = [];
      await dispatch(fetchPages('', (page) => pages.push(page)));
      // A restored database reuses version numbers.
      dispatch(outboxActions.ownVersionRangesCleared());
      await dispatch(replaceRecords(pages));
    }
  };
}

function fetchPages(startCursor: string, onPage: (page: SyncPage) => unknown): AppThunk {
  return async (dispatch) => {
    let position = { cursor: startCursor, hasMore: true };
    while (position.hasMore) {
      const request = buildRequest('get', '/sync', { query: { cursor: position.cursor } });
      const page = await dispatch(sendRequest({ ...request, timeoutMs: PAGE_TIMEOUT_MS }));
      await onPage(page);
      position = page;
    }
  };
}
