import { addDays, type DayRange, daysBetween } from '../days';
import { addAmounts, type Amount, fromCents, scaleRounded, toCents } from '../money';

import { isPlanned, type VisitResult } from './status';
import { rateOf, tallyVisits, type VisitTally } from './tally';
import type { CountedVisit } from './types';

export interface RatedVisit extends Pick<CountedVisit, 'routeId' | 'customerId' | 'status' | 'made'> {
  result: VisitResult;
  /** The customer is assigned to the seller who made the visit. */
  assigned: boolean;
}

export interface VisitRates extends VisitTally {
  /** Planned stops known not to have been made. */
  missed: number;
  /** Planned stops whose outcome may still be on a phone. */
  notSynced: number;
  assigned: number;
  assignedVisited: number;
  /** Assigned customers visited over assigned customers. */
  coverage: number | null;
}

export const visitRatesOf = (visits: readonly RatedVisit[], assignedCustomers: number): VisitRates => {
  const tally = tallyVisits(visits);
  const notSynced = visits.filter((visit) => isPlanned(visit) && visit.result === 'not_synced').length;
  const visited = new Set(visits.filter((visit) => visit.made && visit.assigned).map((visit) => visit.customerId));
  return {
    ...tally,
    missed: tally.planned - tally.plannedMade - notSynced,
    notSynced,
    assigned: assignedCustomers,
    assignedVisited: visited.size,
    coverage: rateOf(visited.size, assignedCustomers),
  };
};

/** The same number of days, ending the day before the period starts. */
export const periodBefore = ({ from, to }: DayRange): DayRange => ({
  from: addDays(from, -daysBetween(from, to) - 1),
  to: addDays(from, -1),
});

export const NO_SALE_GROUPINGS = ['reason', 'category', 'seller', 'customer', 'area', 'date'] as const;

export const VISIT_GROUPINGS = ['seller', 'date'] as const;

export type NoSaleGrouping = (typeof NO_SALE_GROUPINGS)[number];
export type VisitGrouping = (typeof VISIT_GROUPINGS)[number];

/** The no-sales in a row from which a customer counts as at risk. */
export const AT_RISK_STREAK = 3;

/** The average of the orders that have a total, or null when none has. */
export const usualOrderValue = (orders: readonly { total: Amount | null }[]): Amount | null => {
  const totals = orders.flatMap((order) => order.total ?? []);
  return totals.length === 0 ? null : fromCents(scaleRounded(toCents(addAmounts(...totals)), 1, totals.length));
};
