import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { SessionProfile } from '../shared/api';

export type SessionEndReason = 'signedOut' | 'expired' | 'notAuthorized';

export interface SessionState {
  /** Persisted only in `TokenStore`. */
  token: string | null;
  /** Outlives an expired token, to name the owner of the outbox. */
  profile: SessionProfile | null;
  endReason: SessionEndReason | null;
}

const initialState: SessionState = { token: null, profile: null, endReason: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    profileChanged(state, action: PayloadAction<SessionProfile | null>) {
      state.profile = action.payload;
    },
    sessionStarted(state, action: PayloadAction<{ token: string }>) {
      state.token = action.payload.token;
      state.endReason = null;
    },
    sessionEnded(state, action: PayloadAction<SessionEndReason>) {
      state.token = null;
      state.endReason = action.payload;
    },
  },
});

export const { profileChanged, sessionStarted, sessionEnded } = sessionSlice.actions;
