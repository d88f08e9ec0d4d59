import { asOrdered, type Day, type DayRange, indexBy, type Instant, LIVE_ORDER_STATES } from '@sfr/domain';

import type { Sql } from '../../db/database';
import { unindexed } from '../../db/unindexed';

import { loadPlanners, type Planner, unfixedStops } from './planners';
import {
  blankRow,
  idOf,
  type OfficeVisit,
  type PlannedStop,
  toOfficeVisit,
  type VisitKey,
  type VisitRow,
} from './visitRows';

export interface VisitScope extends DayRange {
  companyId: string;
  today: Day;
  sellerCode?: string;
  customerId?: string;
}

interface VisitSources {
  rows: readonly VisitRow[];
  stops?: readonly PlannedStop[];
  /** Visits that have a live order, and when the first was taken. */
  ordered: readonly (VisitKey & { orderedAt: Instant })[];
}

/** Puts stored rows, stops that are still only in the routes, and live orders together into one visit each. */
export const combineVisits = (companyId: string, { rows, stops = [], ordered }: VisitSources): OfficeVisit[] => {
  const rowById = indexBy(rows, idOf);
  const rowAt = (key: VisitKey) => rowById.get(idOf(key)) ?? blankRow(companyId, key);
  for (const stop of stops) rowById.set(idOf(stop), { ...rowAt(stop), ...stop });
  for (const order of ordered) rowById.set(idOf(order), rowAt(order));

  const orderById = indexBy(ordered, idOf);
  return [...rowById].map(([id, row]) => {
    const order = orderById.get(id);
    const visit = toOfficeVisit(row);
    return order ? { ...asOrdered(visit, order.orderedAt), made: true, distance: null } : visit;
  });
};

export const orderedVisits = (sql: Sql, companyId: string) =>
  sql
    .selectFrom('orders')
    .select(['sellerCode', 'date', 'customerId', (eb) => eb.fn.min('createdAt').as('orderedAt')])
    .where('companyId', '=', companyId)
    .where(unindexed(sql, 'state'), 'in', LIVE_ORDER_STATES)
    .groupBy([unindexed(sql, 'date'), 'sellerCode', 'customerId']);

/** Every visit of the range: planned, recorded or ordered. Stops are planned no further than `plannedThrough`. */
export const loadVisits = async (
  sql: Sql,
  scope: VisitScope,
  { plannedThrough = scope.today, planners }: { plannedThrough?: Day; planners?: Planner[] } = {},
): Promise<OfficeVisit[]> => {
  const { companyId, sellerCode, customerId, from, to } = scope;
  const rows = await sql
    .selectFrom('visits')
    .selectAll()
    .where((eb) => eb.and({ companyId, sellerCode, customerId }))
    .where((eb) => eb.between('date', from, to))
    .where((eb) => eb('dropped', '=', 0).or('reasonCode', 'is not', null).or('collectedAt', 'is not', null))
    .execute();
  const ordered = await orderedVisits(sql, companyId)
    .where((eb) => eb.and({ sellerCode, customerId }))
    .where((eb) => eb.between('date', from, to))
    .execute();
  const plannedDays = { from, to: to < plannedThrough ? to : plannedThrough };
  const stops = (planners ?? (await loadPlanners(sql, scope)))
    .flatMap((planner) => unfixedStops(planner, plannedDays))
    .filter((stop) => customerId === undefined || stop.customerId === customerId);
  return combineVisits(companyId, { rows, stops, ordered });
};

/** Rows whose no-sale no live order outranks, for counting in SQL. A property test holds it to `combineVisits`. */
export const standingNoSales = (sql: Sql, companyId: string) =>
  sql
    .selectFrom('visits')
    .where('visits.companyId', '=', companyId)
    .where('visits.reasonCode', 'is not', null)
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom('orders')
            .select('orders.document')
            .whereRef('orders.companyId', '=', 'visits.companyId')
            .whereRef('orders.customerId', '=', 'visits.customerId')
            .whereRef('orders.date', '=', 'visits.date')
            .whereRef('orders.sellerCode', '=', 'visits.sellerCode')
            .where('orders.state', 'in', LIVE_ORDER_STATES),
        ),
      ),
    );
