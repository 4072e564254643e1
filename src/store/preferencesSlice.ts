import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Language } from '../shared/i18n';

export interface Preferences {
  language: Language | 'system';
  appearance: 'light' | 'dark' | 'system';
}

const initialState: Preferences = { language: 'system', appearance: 'system' };

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesChanged: (state, action: PayloadAction<Partial<Preferences>>) => ({
      ...state,
      ...action.payload,
    }),
  },
});

export const { preferencesChanged } = preferencesSlice.actions;
