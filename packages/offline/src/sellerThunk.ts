import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';

import { type Result, resultOf } from './problems';
import type { Runtime, StoreContext } from './runtime';
import type { SellerState } from './state';

export type SellerThunk<Value> = ThunkAction<Promise<Result<Value>>, SellerState, Runtime, UnknownAction>;

/** Makes a thunk that never rejects: it resolves to its value, or to a problem worded for the seller. */
export const sellerThunk =
  <Inputs extends unknown[], Value>(run: (context: StoreContext, ...inputs: Inputs) => Promise<Value>) =>
  (...inputs: Inputs): SellerThunk<Value> =>
  (dispatch, getState, runtime) =>
    resultOf(
      async () => run({ dispatch, getState, runtime }, ...inputs),
      (error) => runtime.errorLog.note('action', error),
    );

/** For an error that a screen has caught. It goes to the office with the next sync. */
export const noteError = sellerThunk(async ({ runtime }, place: string, error: unknown) =>
  runtime.errorLog.note(place, error),
);
