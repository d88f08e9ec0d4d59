import { createSelector } from '@reduxjs/toolkit';
import { dailySummaries, type DayRange, indexBy, isWithin } from '@sfr/domain';

import type { SellerState } from '../state';

import {
  selectCollectingByKey,
  selectDownloadedByKey,
  selectFirstOrderByKey,
  selectOutcomes,
  selectVisitLookup,
} from './selectors';
import type { VisitRef } from './types';
import { visitKey } from './visitKey';

export const selectDailySummaries = createSelector(
  [
    selectDownloadedByKey,
    selectOutcomes,
    selectFirstOrderByKey,
    selectCollectingByKey,
    selectVisitLookup,
    (state: SellerState) => state.owned.dayPlans,
    (_state: SellerState, range: DayRange) => range.from,
    (_state: SellerState, range: DayRange) => range.to,
  ],
  (downloaded, outcomes, orders, collecting, visitAt, dayPlans, from, to) => {
    const isInRange = ({ date }: VisitRef) => isWithin(date, { from, to });
    const known = [...downloaded.values(), ...outcomes.values(), ...orders.values(), ...collecting.values()]
      .filter(isInRange)
      .map(visitAt);
    const planned = [...dayPlans.values()]
      .filter((plan) => isWithin(plan.id, { from, to }))
      .flatMap(({ id: date, routeId, customerIds }) =>
        customerIds.map((customerId) => ({ ...visitAt({ customerId, date }), routeId })),
      );
    return dailySummaries([...indexBy([...known, ...planned], visitKey).values()]);
  },
);
