import { createSelector } from '@reduxjs/toolkit';
import { asOrdered, blankVisit, type CountedVisit, groupBy, indexBy, newestFirst } from '@sfr/domain';

import { selectHistoryByCustomer, selectPastVisits } from '../cached/selectors';
import type { SellerState } from '../state';

import { selectVisitCounter } from './selectors';
import { selectOwnVisitsByCustomer } from './selectOwnVisits';

const selectPastByCustomer = createSelector(selectPastVisits, (visits) => groupBy(visits, (visit) => visit.customerId));

/** Looks up what came of a customer's visits, by this seller or another: one a day, newest first. */
export const selectCustomerVisitLookup = createSelector(
  [selectOwnVisitsByCustomer, selectPastByCustomer, selectHistoryByCustomer, selectVisitCounter],
  (ownVisitsOf, pastByCustomer, historyByCustomer, counted) =>
    (customerId: string): CountedVisit[] => {
      const own = ownVisitsOf(customerId);
      // The phone knows its own visits better than a history that may be older than an undo.
      const ownIds = new Set(own.map((visit) => visit.id));
      const past = (pastByCustomer.get(customerId) ?? []).filter((visit) => !ownIds.has(visit.id));
      const ordered = (historyByCustomer.get(customerId) ?? []).map(({ id, date }) =>
        asOrdered(blankVisit(id, date, customerId), null),
      );
      const outcomes = [...past, ...own, ...ordered].filter((visit) => visit.status !== 'pending');
      return newestFirst([...indexBy(outcomes, (visit) => visit.date).values()].map(counted));
    },
);

export const selectCustomerVisits = createSelector(
  [selectCustomerVisitLookup, (_state: SellerState, customerId: string) => customerId],
  (visitsOf, customerId) => visitsOf(customerId),
);
