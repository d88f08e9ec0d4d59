import { createSelector } from '@reduxjs/toolkit';
import {
  compareKeys,
  type CountedVisit,
  type Customer,
  type Day,
  isPlanned,
  openFollowUp,
  type Visit,
} from '@sfr/domain';

import { selectDownloadedVisits, selectRoutes } from '../cached/selectors';
import { selectCustomersById } from '../customers/selectors';
import type { SellerState } from '../state';

import { selectCustomerVisitLookup } from './selectCustomerVisits';
import { selectOutcomes, selectVisitLookup } from './selectors';
import { selectOwnVisitsByDay } from './selectOwnVisits';

export interface RouteStop {
  visit: CountedVisit;
  customer: Customer;
  /** The earlier no-sale that asked for this visit. */
  followsUp: Visit | null;
}

export interface RouteDay {
  /** Null when no route is assigned. */
  routeName: string | null;
  /** In the order of the route. */
  planned: RouteStop[];
  /** Due follow-ups with customers who are not on the route; the longest due first. */
  followUps: RouteStop[];
  /** Other customers who had an order or a no-sale that day. */
  offRoute: RouteStop[];
}

const selectDay = (_state: SellerState, day: Day) => day;

const selectDownloadedFollowUps = createSelector(selectDownloadedVisits, (visits) =>
  visits.filter((visit) => visit.followUpOn !== null),
);

/** By customer, the seller's no-sales whose follow-up is due on the day or overdue. */
const selectDueFollowUps = createSelector(
  [selectDownloadedFollowUps, selectOutcomes, selectVisitLookup, selectCustomerVisitLookup, selectDay],
  (downloaded, outcomes, visitAt, visitsOf, day): ReadonlyMap<string, Visit> => {
    const isDue = ({ followUpOn }: Pick<Visit, 'followUpOn'>) => followUpOn !== null && followUpOn <= day;
    const due = [...downloaded, ...outcomes.values()]
      .filter(isDue)
      .map(visitAt)
      .filter((visit) => isDue(visit) && openFollowUp(visitsOf(visit.customerId), day)?.id === visit.id)
      .sort((a, b) => compareKeys(a.followUpOn ?? '', b.followUpOn ?? ''));
    return new Map(due.map((visit) => [visit.customerId, visit]));
  },
);

export const selectRouteDay = createSelector(
  [selectRoutes, selectOwnVisitsByDay, selectDueFollowUps, selectVisitLookup, selectCustomersById, selectDay],
  (routes, visitsOn, dueByCustomer, visitAt, customersById, date): RouteDay => {
    const stopsOf = (visits: CountedVisit[]): RouteStop[] =>
      visits.flatMap((visit) => {
        const customer = customersById.get(visit.customerId);
        return customer ? [{ visit, customer, followsUp: dueByCustomer.get(customer.id) ?? null }] : [];
      });

    const ofDay = visitsOn(date);
    const followUps = [...dueByCustomer.keys()].map((customerId) => visitAt({ customerId, date }));
    const offRoute = ofDay.filter(
      (visit) => !isPlanned(visit) && visit.status !== 'pending' && !dueByCustomer.has(visit.customerId),
    );
    return {
      routeName: routes.find((route) => route.date === date)?.name ?? null,
      planned: stopsOf(ofDay.filter(isPlanned).sort((a, b) => a.sequence - b.sequence)),
      followUps: stopsOf(followUps.filter((visit) => !isPlanned(visit))),
      offRoute: stopsOf(offRoute.sort((a, b) => compareKeys(a.visitedAt ?? '', b.visitedAt ?? ''))),
    };
  },
);
