import { createSelector } from '@reduxjs/toolkit';
import {
  asOrdered,
  blankVisit,
  type CountedVisit,
  type Day,
  groupBy,
  indexBy,
  isTaskCurrent,
  newestFirst,
  type Visit,
} from '@sfr/domain';

import { selectFollowUps, selectHistoryByCustomer, selectPastVisits } from '../cached/selectors';
import type { SellerState } from '../state';

import { selectVisitCounter } from './selectors';
import { selectOwnVisitsByCustomer } from './selectOwnVisits';

const selectPastByCustomer = createSelector([selectPastVisits, selectFollowUps], (visits, followUps) =>
  groupBy<Visit, string>([...visits, ...followUps], (visit) => visit.customerId),
);

/** Looks up what came of a customer's visits, by this seller or another, newest first. A day with an order has only that. */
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
      const orderDays = new Set(outcomes.flatMap(({ status, date }) => (status === 'ordered' ? [date] : [])));
      const standing = outcomes.filter(({ status, date }) => status === 'ordered' || !orderDays.has(date));
      return newestFirst(
        [...indexBy(standing, ({ date, sellerName = '' }) => date + sellerName).values()].map(counted),
      );
    },
);

const selectCustomerId = (_state: SellerState, customerId: string) => customerId;

export const selectCustomerVisits = createSelector(
  [selectCustomerVisitLookup, selectCustomerId],
  (visitsOf, customerId) => visitsOf(customerId),
);

export const selectCurrentTasks = createSelector(
  [
    (state: SellerState) => state.cached.sections.tasks,
    selectCustomerVisits,
    selectCustomerId,
    (_state: SellerState, _customerId: string, day: Day) => day,
  ],
  (tasks, visits, customerId, day) =>
    tasks.filter((task) => task.customerId === customerId && isTaskCurrent(task, visits, day)),
);
