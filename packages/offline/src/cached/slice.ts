import { createAction, type UnknownAction } from '@reduxjs/toolkit';

import type { Problem } from '../problems';
import { workspaceClosed, workspaceOpened } from '../workspace/actions';

import { EMPTY_SECTIONS } from './sections';
import type { CachedState, Sections, Stamps } from './types';

export const NOTHING_CACHED: CachedState = {
  stamps: { master: null, portfolio: null, history: null },
  sections: EMPTY_SECTIONS,
  isLoading: false,
  problem: null,
};

/** The rest of the stored download was read, or a new download became current. */
export const cacheFilled = createAction<{ stamps: Stamps; sections: Partial<Sections> }>('cached/filled');

export const cacheDropped = createAction<Problem | null>('cached/dropped');

// A plain reducer: Immer would freeze every row of the catalogue.
export const cachedReducer = (state = NOTHING_CACHED, action: UnknownAction): CachedState => {
  if (workspaceOpened.match(action)) return action.payload.cached;
  if (workspaceClosed.match(action)) return NOTHING_CACHED;
  if (cacheDropped.match(action)) return { ...NOTHING_CACHED, problem: action.payload };
  if (!cacheFilled.match(action)) return state;

  const { stamps, sections } = action.payload;
  return { stamps, sections: { ...state.sections, ...sections }, isLoading: false, problem: null };
};
