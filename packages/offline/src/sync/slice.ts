import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { workspaceClosed } from '../workspace/actions';

import type { SyncProgress, SyncResult, SyncState } from './types';

const initialState: SyncState = { progress: null, results: [] };

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    syncBegan: () => ({ progress: { label: 'Starting', done: 0, total: 0 }, results: [] }),
    syncProgressed: (state, { payload }: PayloadAction<SyncProgress>) => {
      state.progress = payload;
    },
    stepEnded: (state, { payload }: PayloadAction<SyncResult>): SyncState => ({
      progress: state.progress,
      results: [...state.results, payload],
    }),
    syncEnded: (state) => {
      state.progress = null;
    },
  },
  extraReducers: (builder) => builder.addCase(workspaceClosed, () => initialState),
});

export const { syncBegan, syncProgressed, stepEnded, syncEnded } = syncSlice.actions;
