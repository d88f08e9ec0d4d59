import { addDays, type DayRange, daysBetween } from '../days';
import { addAmounts, type Amount, type Cents, type Decimals, fromCents, scaleRounded, stepOf, toCents } from '../money';

import { isPlanned, type VisitResult } from './status';
import { createTally, rateOf, type VisitTally } from './tally';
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
  /** With tax. */
  averageOrder: Amount | null;
  /** To one decimal. */
  linesPerOrder: number | null;
}

export interface OrderSums {
  orders: number;
  cents: Cents;
  lines: number;
}

/** In the company's smallest unit: a company of whole pesos has no use for an average with cents. */
const averageOf = (cents: Cents, count: number, decimals: Decimals): Amount | null => {
  const unit = stepOf(decimals);
  return count === 0 ? null : fromCents(scaleRounded(cents, 1, count * unit) * unit);
};

export const createRateCounter = (decimals: Decimals) => {
  const tally = createTally();
  const visited = new Set<string>();
  const sums: OrderSums = { orders: 0, cents: 0, lines: 0 };
  let notSynced = 0;

  return {
    addVisit: (visit: RatedVisit): void => {
      tally.add(visit);
      if (isPlanned(visit) && visit.result === 'not_synced') notSynced += 1;
      if (visit.made && visit.assigned) visited.add(visit.customerId);
    },
    addOrders: ({ orders, cents, lines }: OrderSums): void => {
      sums.orders += orders;
      sums.cents += cents;
      sums.lines += lines;
    },
    result: (assignedCustomers: number): VisitRates => {
      const counts = tally.result();
      return {
        ...counts,
        missed: counts.planned - counts.plannedMade - notSynced,
        notSynced,
        assigned: assignedCustomers,
        assignedVisited: visited.size,
        coverage: rateOf(visited.size, assignedCustomers),
        averageOrder: averageOf(sums.cents, sums.orders, decimals),
        linesPerOrder: sums.orders === 0 ? null : scaleRounded(sums.lines, 10, sums.orders) / 10,
      };
    },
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
export const usualOrderValue = (orders: readonly { total: Amount | null }[], decimals: Decimals): Amount | null => {
  const totals = orders.flatMap((order) => order.total ?? []);
  return averageOf(toCents(addAmounts(...totals)), totals.length, decimals);
};
