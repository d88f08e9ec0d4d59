import { createSelector } from '@reduxjs/toolkit';
import {
  compareKeys,
  type CountedVisit,
  type Customer,
  type Day,
  indexBy,
  isOnRecord,
  isPlanned,
  isUntouched,
  openFollowUps,
  type Visit,
} from '@sfr/domain';

import { selectDownloadedVisits, selectFollowUps, selectMasterStamp, selectRoutes } from '../cached/selectors';
import { selectCustomersById } from '../customers/selectors';
import { isInDownload } from '../owned/isInDownload';
import { selectPromisesByCustomer } from '../payments/selectors';
import { selectSellerCode } from '../session/selectors';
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
  /** Customers off the route who promised this seller to pay on the day, and have no follow-up due. */
  promises: RouteStop[];
  /** Due follow-ups with customers who are not on the route; the longest due first. */
  followUps: RouteStop[];
  /** Other customers who were seen that day. */
  offRoute: RouteStop[];
}

const selectDay = (_state: SellerState, day: Day) => day;

const selectDownloadedFollowUps = createSelector(selectDownloadedVisits, (visits) =>
  visits.filter((visit) => visit.followUpOn !== null),
);

interface Due {
  asked: Visit;
  isSellers: boolean;
}

/** By customer, the follow-up that is due on the day or overdue. Once the office has one, it says whose it is. */
const selectDueFollowUps = createSelector(
  [selectFollowUps, selectDownloadedFollowUps, selectOutcomes, selectMasterStamp, selectCustomerVisitLookup, selectDay],
  (listed, amongVisits, outcomes, stamp, visitsOf, day): ReadonlyMap<string, Due> => {
    const isDue = ({ followUpOn }: Pick<Visit, 'followUpOn'>) => followUpOn !== null && followUpOn <= day;
    const unlisted = [...outcomes.values()].filter((outcome) => !isInDownload(outcome, stamp?.download ?? 0));
    const isSellersByCustomer = new Map<string, boolean>([
      ...[...amongVisits, ...unlisted].filter(isDue).map(({ customerId }) => [customerId, true] as const),
      ...listed.filter(isDue).map(({ customerId, isSellers }) => [customerId, isSellers] as const),
    ]);
    const due = [...isSellersByCustomer].flatMap(([customerId, isSellers]) => {
      const asked = openFollowUps(visitsOf(customerId), day).find(isDue);
      return asked ? [{ asked, isSellers }] : [];
    });
    due.sort((a, b) => compareKeys(a.asked.followUpOn ?? '', b.asked.followUpOn ?? ''));
    return indexBy(due, ({ asked }) => asked.customerId);
  },
);

const selectPromisingIds = createSelector(
  [selectPromisesByCustomer, selectSellerCode, selectDay],
  (promisesOf, seller, day) => {
    const due = [...promisesOf.values()]
      .flat()
      .filter(({ sellerCode, dueOn }) => sellerCode === seller && dueOn === day);
    return new Set(due.map(({ customerId }) => customerId));
  },
);

export const selectRouteDay = createSelector(
  [
    selectRoutes,
    selectOwnVisitsByDay,
    selectDueFollowUps,
    selectVisitLookup,
    selectCustomersById,
    selectPromisingIds,
    selectDay,
  ],
  (routes, visitsOn, dueByCustomer, visitAt, customersById, promisingIds, date): RouteDay => {
    const stopsOf = (visits: CountedVisit[]): RouteStop[] =>
      visits.flatMap((visit) => {
        const customer = customersById.get(visit.customerId);
        return customer ? [{ visit, customer, followsUp: dueByCustomer.get(customer.id)?.asked ?? null }] : [];
      });

    const ofDay = visitsOn(date);
    const ownDueIds = new Set([...dueByCustomer].flatMap(([customerId, due]) => (due.isSellers ? [customerId] : [])));
    const followUps = [...ownDueIds].map((customerId) => visitAt({ customerId, date }));
    const isRetired = ({ customerId, status }: Visit) =>
      status === 'pending' && customersById.get(customerId)?.status === 'inactive';
    const promises = [...promisingIds].flatMap((customerId) =>
      ownDueIds.has(customerId) ? [] : visitAt({ customerId, date }),
    );
    const offRoute = ofDay.filter(
      (visit) =>
        !isPlanned(visit) &&
        isOnRecord(visit) &&
        !ownDueIds.has(visit.customerId) &&
        !promisingIds.has(visit.customerId),
    );
    return {
      routeName: routes.find((route) => route.date === date)?.name ?? null,
      planned: stopsOf(ofDay.filter(isPlanned).sort((a, b) => a.sequence - b.sequence)),
      promises: stopsOf(promises.filter((visit) => !isPlanned(visit))),
      followUps: stopsOf(followUps.filter((visit) => !isPlanned(visit) && !isRetired(visit))),
      offRoute: stopsOf(offRoute.sort((a, b) => compareKeys(a.visitedAt ?? '', b.visitedAt ?? ''))),
    };
  },
);

/** What closing the day has to deal with. */
export const pendingStopsOf = ({ planned, promises, followUps }: RouteDay): RouteStop[] =>
  [...planned, ...promises, ...followUps].filter(({ visit }) => isUntouched(visit));
