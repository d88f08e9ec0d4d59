import { createSelector } from '@reduxjs/toolkit';
import { compareKeys } from '@sfr/domain';

import type { SellerState } from '../state';

/** The pings that wait for a connection, oldest first. */
export const selectPings = createSelector([(state: SellerState) => state.owned.pings], (pings) =>
  [...pings.values()].sort((a, b) => compareKeys(a.at, b.at)),
);

export const selectLastPing = (state: SellerState) => selectPings(state).slice(-1)[0] ?? null;
