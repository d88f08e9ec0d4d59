import { createSelector } from '@reduxjs/toolkit';
import { dailySummaries, type DayRange, indexBy, isWithin } from '@sfr/domain';

import type { SellerState } from '../state';

import { selectOwnVisits, selectVisitLookup } from './selectors';
import { visitKey } from './visitKey';

export const selectDailySummaries = createSelector(
  [
    selectOwnVisits,
    selectVisitLookup,
    (state: SellerState) => state.owned.dayPlans,
    (_state: SellerState, range: DayRange) => range.from,
    (_state: SellerState, range: DayRange) => range.to,
  ],
  (ownVisits, visitAt, dayPlans, from, to) => {
    const planned = [...dayPlans.values()].flatMap(({ id: date, routeId, customerIds }) =>
      customerIds.map((customerId) => ({ ...visitAt({ customerId, date }), routeId })),
    );
    const inRange = [...ownVisits, ...planned].filter((visit) => isWithin(visit.date, { from, to }));
    return dailySummaries([...indexBy(inRange, visitKey).values()]);
  },
);
