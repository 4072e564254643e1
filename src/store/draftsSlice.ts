import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { AppThunk, RootState } from './types';

export interface DraftsState {
  /** Unsaved work by key. The feature that writes a key defines the shape of its value. */
  values: Record<string, unknown>;
}

const initialState: DraftsState = { values: {} };

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    draftChanged(state, action: PayloadAction<{ key: string; value: unknown }>) {
      state.values[action.payload.key] = action.payload.value;
    },
    draftRemoved(state, action: PayloadAction<{ key: string }>) {
      delete state.values[action.payload.key];
    },
    draftsCleared: () => initialState,
  },
});

export const { draftChanged, draftRemoved, draftsCleared } = draftsSlice.actions;

export function selectDraft<Value>(state: RootState, key: string): Value | undefined {
  return state.drafts.values[key] as Value | undefined;
}

/** Drafts are written shortly after each change. This writes them now, and rejects if that fails. */
export function flushDrafts(): AppThunk {
  return (_dispatch, _getState, { flushSlice }) => flushSlice('drafts');
}
