import { combineReducers } from '@reduxjs/toolkit';

import { cachedReducer } from './cached/slice';
import { ownedReducer } from './owned/slice';
import { sessionSlice } from './session/slice';
import { syncReducer } from './sync/slice';

export const reducer = combineReducers({
  session: sessionSlice.reducer,
  owned: ownedReducer,
  cached: cachedReducer,
  sync: syncReducer,
});
