import { createSelector } from '@reduxjs/toolkit';
import { dailySummaries, type DayRange, indexBy, isWithin } from '@sfr/domain';

import type { SellerState } from '../state';

import { selectDownloadedByKey, selectFirstOrderByKey, selectOutcomes, selectVisitLookup } from './selectors';
import type { VisitRef } from './types';
import { visitKey } from './visitKey';

export const selectDailySummaries = createSelector(
  [
    selectDownloadedByKey,
    selectOutcomes,
    selectFirstOrderByKey,
    selectVisitLookup,
    (state: SellerState) => state.owned.dayPlans,
    (_state: SellerState, range: DayRange) => range.from,
    (_state: SellerState, range: DayRange) => range.to,
  ],
  (downloaded, outcomes, orders, visitAt, dayPlans, from, to) => {
    const isInRange = ({ date }: VisitRef) => isWithin(date, { from, to });
    const known = [...downloaded.values(), ...outcomes.values(), ...orders.values()].filter(isInRange).map(visitAt);
    const planned = [...dayPlans.values()]
      .filter((plan) => isWithin(plan.id, { from, to }))
      .flatMap(({ id: date, routeId, customerIds }) =>
        customerIds.map((customerId) => ({ ...visitAt({ customerId, date }), routeId })),
      );
    return dailySummaries([...indexBy([...known, ...planned], visitKey).values()]);
  },
);
