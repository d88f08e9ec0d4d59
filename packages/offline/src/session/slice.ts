import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Problem } from '../problems';
import { workspaceClosed, workspaceOpened } from '../workspace/actions';

import type { SessionState } from './types';

const initialState: SessionState = {
  isStarting: true,
  startProblem: null,
  serverAddress: '',
  account: null,
  isExpired: false,
  openCompanyId: null,
  elsewhere: [],
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    startBegan: (state) => ({ ...state, isStarting: true, startProblem: null }),
    startEnded: (state, { payload }: PayloadAction<Problem | null>) => ({
      ...state,
      isStarting: false,
      startProblem: payload,
    }),
    sessionChanged: (
      state,
      { payload }: PayloadAction<Partial<Pick<SessionState, 'serverAddress' | 'account' | 'isExpired' | 'elsewhere'>>>,
    ) => ({ ...state, ...payload }),
  },
  extraReducers: (builder) =>
    builder
      .addCase(workspaceOpened, (state, { payload }) => ({ ...state, openCompanyId: payload.companyId }))
      .addCase(workspaceClosed, (state) => ({ ...state, openCompanyId: null })),
});

export const { startBegan, startEnded, sessionChanged } = sessionSlice.actions;
