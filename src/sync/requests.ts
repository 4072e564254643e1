import { convertToAppError, createLocalError, sendHttpRequest, type HttpRequest } from '../shared/api';
import type { AppThunk } from '../store';
import { endSession } from './session';

export function sendRequest<Response>(request: HttpRequest<Response>): AppThunk<Promise<Response>> {
  return callWithToken((serverUrl, token) => sendHttpRequest(serverUrl, token, request));
}

/** Ends the session when the server no longer accepts it. Rejects only with an `AppError`. */
export function callWithToken<Response>(
  callServer: (serverUrl: string, token: string) => Promise<Response>,
): AppThunk<Promise<Response>> {
  return async (dispatch, getState) => {
    const { serverUrl, session, syncStatus } = getState();
    const isSameSession = (): boolean => getState().session.token === session.token;
    if (!session.token) {
      throw createLocalError('authentication_required');
    }
    if (!syncStatus.isOnline) {
      throw createLocalError('offline');
    }

    try {
      const response = await callServer(serverUrl, session.token);
      if (isSameSession()) {
        return response;
      }
    } catch (thrownError) {
      const error = convertToAppError(thrownError);
      if (isSameSession()) {
        if (error.status === 401 || error.code === 'membership_required') {
          await dispatch(endSession(error.status === 401 ? 'expired' : 'notAuthorized'));
        }
        throw error;
      }
    }
    // The outcome belongs to a session that has ended, and must not reach the next user's store.
    throw createLocalError('authentication_required');
  };
}
