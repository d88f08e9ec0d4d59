import { createAction, type UnknownAction } from '@reduxjs/toolkit';

import { workspaceClosed } from '../workspace/actions';

import type { StepReport, SyncProgress, SyncState } from './types';

const NO_SYNC: SyncState = { progress: null, reports: [] };
const STARTING: SyncProgress = { activity: { code: 'sync_starting' }, done: 0, total: 0 };

export const syncBegan = createAction('sync/began');
export const syncProgressed = createAction<SyncProgress>('sync/progressed');
export const stepEnded = createAction<StepReport>('sync/stepEnded');
export const syncEnded = createAction('sync/ended');

export const syncReducer = (state = NO_SYNC, action: UnknownAction): SyncState => {
  if (syncBegan.match(action)) return { progress: STARTING, reports: [] };
  if (syncProgressed.match(action)) return { ...state, progress: action.payload };
  if (stepEnded.match(action)) return { ...state, reports: [...state.reports, action.payload] };
  if (syncEnded.match(action)) return { ...state, progress: null };
  return workspaceClosed.match(action) ? NO_SYNC : state;
};
