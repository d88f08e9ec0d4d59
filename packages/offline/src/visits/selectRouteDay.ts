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

import { selectRoutes } from '../cached/selectors';
import { selectCustomersById } from '../customers/selectors';
import type { SellerState } from '../state';

import { selectCustomerVisitLookup } from './selectCustomerVisits';
import { selectOwnVisits, selectVisitLookup } from './selectors';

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

/** By customer, the seller's no-sales whose follow-up is due on the day or overdue. */
const selectDueFollowUps = createSelector(
  [selectOwnVisits, selectCustomerVisitLookup, selectDay],
  (ownVisits, visitsOf, day): ReadonlyMap<string, Visit> => {
    const due = ownVisits
      .filter((visit) => visit.followUpOn !== null && visit.followUpOn <= day)
      .filter((visit) => openFollowUp(visitsOf(visit.customerId), day)?.id === visit.id)
      .sort((a, b) => compareKeys(a.followUpOn ?? '', b.followUpOn ?? ''));
    return new Map(due.map((visit) => [visit.customerId, visit]));
  },
);

export const selectRouteDay = createSelector(
  [selectRoutes, selectOwnVisits, selectDueFollowUps, selectVisitLookup, selectCustomersById, selectDay],
  (routes, ownVisits, dueByCustomer, visitAt, customersById, date): RouteDay => {
    const stopsOf = (visits: CountedVisit[]): RouteStop[] =>
      visits.flatMap((visit) => {
        const customer = customersById.get(visit.customerId);
        return customer ? [{ visit, customer, followsUp: dueByCustomer.get(customer.id) ?? null }] : [];
      });

    const ofDay = ownVisits.filter((visit) => visit.date === date);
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
