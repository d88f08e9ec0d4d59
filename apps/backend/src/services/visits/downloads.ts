import {
  addDays,
  compareKeys,
  type Day,
  groupBy,
  isPlanned,
  LIVE_ORDER_STATES,
  newestFirst,
  type Route,
  routeIdFor,
  type Visit,
} from '@sfr/domain';

import type { Sql } from '../../db/database';
import { isAnyOf } from '../../db/isAnyOf';

import { loadVisits, standingNoSales } from './loadVisits';
import type { SellerDay } from './sellerCustomers';
import { type OfficeVisit, toOfficeVisit } from './visitRows';

const DAYS_PLANNED_AHEAD = 7;
const RECENT_DAYS = 120;
const RECENT_PER_CUSTOMER = 10;

const toSellerVisit = ({ sellerCode, routeName, distance, made, ...visit }: OfficeVisit): Visit => visit;

const inVisitOrder = (a: Visit, b: Visit): number =>
  compareKeys(a.date, b.date) || a.sequence - b.sequence || compareKeys(a.customerId, b.customerId);

/** The seller's earlier no-sales that asked for a follow-up, where nobody had been back before today. */
const openFollowUps = (sql: Sql, { companyId, sellerCode, today }: SellerDay) =>
  standingNoSales(sql, companyId)
    .where('visits.sellerCode', '=', sellerCode)
    .where('visits.date', '<', today)
    .where('visits.followUpOn', 'is not', null)
    .where(({ not, exists, selectFrom }) => {
      const laterNoSale = selectFrom('visits as later')
        .select('later.date')
        .whereRef('later.companyId', '=', 'visits.companyId')
        .whereRef('later.customerId', '=', 'visits.customerId')
        .whereRef('later.date', '>', 'visits.date')
        .where('later.date', '<', today)
        .where((eb) => eb('later.countsAsVisited', '=', 1).or('later.followUpOn', 'is not', null));
      const laterOrder = selectFrom('orders')
        .select('orders.date')
        .whereRef('orders.companyId', '=', 'visits.companyId')
        .whereRef('orders.customerId', '=', 'visits.customerId')
        .whereRef('orders.date', '>', 'visits.date')
        .where('orders.date', '<', today)
        .where('orders.state', 'in', LIVE_ORDER_STATES);
      return not(exists(laterNoSale)).and(not(exists(laterOrder)));
    });

/** Today's and the coming days' routes with their stops, today's outcomes, and the follow-ups that are still open. */
export const routesForDownload = async (sql: Sql, scope: SellerDay): Promise<{ routes: Route[]; visits: Visit[] }> => {
  const { sellerCode, today } = scope;
  const lastDay = addDays(today, DAYS_PLANNED_AHEAD);
  const coming = await loadVisits(sql, { ...scope, from: today, to: lastDay }, lastDay);
  const followUps = await openFollowUps(sql, scope).selectAll('visits').execute();
  coming.sort(inVisitOrder);

  // A day that covers for a colleague has both routes' names.
  const routes = [...groupBy(coming.filter(isPlanned), (visit) => visit.date)].map(([date, stops]) => ({
    id: routeIdFor(sellerCode, date),
    sellerCode,
    date,
    name: [...new Set(stops.map((stop) => stop.routeName))].filter(Boolean).join(' + '),
  }));
  return {
    routes,
    visits: [...followUps.map(toOfficeVisit).sort(inVisitOrder), ...coming].map(toSellerVisit),
  };
};

/** These customers' latest no-sales, whoever recorded them. Where a seller stood is for the office alone. */
export const recentOutcomes = async (
  sql: Sql,
  { companyId, today, customerIds }: { companyId: string; today: Day; customerIds: ReadonlySet<string> },
): Promise<Visit[]> => {
  const rows = await standingNoSales(sql, companyId)
    .selectAll('visits')
    .where(isAnyOf(sql, 'visits.customerId', [...customerIds]))
    .where('visits.date', '>=', addDays(today, -RECENT_DAYS))
    .execute();
  const visits = rows.map((row) => toOfficeVisit({ ...row, lat: null, lng: null }));
  return [...groupBy(visits, (visit) => visit.customerId).values()]
    .flatMap((ofCustomer) => newestFirst(ofCustomer).slice(0, RECENT_PER_CUSTOMER))
    .map(toSellerVisit);
};
