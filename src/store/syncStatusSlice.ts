import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ErrorBody } from '../shared/api';
import { sessionEnded } from './sessionSlice';

interface UploadProgress {
  entryId: string;
  sentBytes: number;
  totalBytes: number;
}

export interface SyncStatusState {
  isOnline: boolean;
  /** The failure of the latest pull, or null if it succeeded. */
  pullError: ErrorBody | null;
  upload: UploadProgress | null;
}

const initialState: SyncStatusState = { isOnline: true, pullError: null, upload: null };

export const syncStatusSlice = createSlice({
  name: 'syncStatus',
  initialState,
  reducers: {
    connectivityChanged(state, action: PayloadAction<boolean>) {
      state.isOnline = action.payload;
    },
    pullSettled(state, action: PayloadAction<ErrorBody | null>) {
      state.pullError = action.payload;
    },
    uploadProgressed(state, action: PayloadAction<UploadProgress | null>) {
      state.upload = action.payload;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(sessionEnded, (state) => ({ ...initialState, isOnline: state.isOnline })),
});

export const { connectivityChanged, pullSettled, uploadProgressed } = syncStatusSlice.actions;
