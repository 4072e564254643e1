import { buildRequest, sendHttpRequest, type SessionProfile } from '../shared/api';
import {
  draftsCleared,
  outboxActions,
  profileChanged,
  sessionEnded,
  sessionStarted,
  type AppThunk,
  type SessionEndReason,
} from '../store';

/** Discards the unsent work of any other user, so the caller obtains their confirmation first. */
export function startSession(token: string, profile: SessionProfile): AppThunk {
  return async (dispatch, getState, { services, flushSlice }) => {
    // Repeated here in case the app was killed while the previous session was ending.
    await dispatch(clearSessionData());
    if (getState().outbox.userId !== profile.user.id) {
      await dispatch(resetUnsentWork(profile.user.id));
    }
    dispatch(profileChanged(profile));
    await flushSlice('session');
    await services.tokenStore.writeToken(token);
    dispatch(sessionStarted({ token }));
  };
}

/** Clears what the server can send again, and keeps the outbox and the drafts. */
export function endSession(reason: SessionEndReason): AppThunk {
  return async (dispatch) => {
    dispatch(sessionEnded(reason));
    await dispatch(clearSessionData());
  };
}

/** Clears everything, unsent work included, so the caller warns first. */
export function signOut(): AppThunk {
  return async (dispatch, getState, { flushSlice }) => {
    const { serverUrl, session } = getState();
    // Signing out must work offline. The token is deleted either way, and expires on the server.
    sendHttpRequest(serverUrl, session.token, buildRequest('delete', '/auth/session', {})).catch(
      () => undefined,
    );
    await dispatch(endSession('signedOut'));
    await dispatch(resetUnsentWork(null));
    dispatch(profileChanged(null));
    await flushSlice('session');
  };
}

function clearSessionData(): AppThunk {
  return async (_dispatch, _getState, { services, queues }) => {
    await Promise.all([
      services.tokenStore.deleteToken(),
      queues.recordWrites.runTask(() => services.recordStore.clearRows()),
      services.fileStore.clearCaches(),
      services.reminderScheduler.clearReminders(),
    ]);
  };
}

function resetUnsentWork(userId: string | null): AppThunk {
  return (dispatch, _getState, { services, queues, flushSlice }) =>
    queues.outboxWrites.runTask(async () => {
      // The drafts go first, because the outbox names their owner.
      dispatch(draftsCleared());
      await flushSlice('drafts');
      dispatch(outboxActions.outboxReset({ userId }));
      await flushSlice('outbox');
      await services.fileStore.clearFiles();
    });
}
