import { addDays, type Day, groupBy, LIVE_ORDER_STATES, oldestFollowUpOn, openFollowUps } from '@sfr/domain';
import { sql as fragment } from 'kysely';

import type { Sql } from '../../db/database';
import { isAnyOf } from '../../db/isAnyOf';

import { orderedOn } from './orderDays';
import { onRouteIds, type SellerDay } from './sellerCustomers';
import { type OfficeVisit, toOfficeVisit } from './visitRows';

/** These customers' no-sales and orders, by any seller. */
const loadPastVisits = async (sql: Sql, companyId: string, customerIds: string[], from: Day) => {
  const inReach = fragment<boolean>`"companyId" = ${companyId} and ${isAnyOf(sql, 'customerId', customerIds)} and date >= ${from}`;
  const noSales = await sql
    .selectFrom('visits')
    .selectAll()
    .where(inReach)
    .where('reasonCode', 'is not', null)
    .execute();
  const orderDays = await sql
    .selectFrom('orders')
    .select(['customerId', 'date'])
    .where(inReach)
    .where('state', 'in', LIVE_ORDER_STATES)
    .union(sql.selectFrom('historyLines').select(['customerId', 'date']).where(inReach))
    .execute();
  return [...noSales.map(toOfficeVisit), ...orderDays.map(({ customerId, date }) => orderedOn(customerId, date))];
};

/** A shop is its seller's, and theirs who have it on a route. With neither, its follow-up stays with whoever set it. */
const loadOwnership = async (sql: Sql, scope: SellerDay, customerIds: string[]) => {
  const { companyId, sellerCode, today } = scope;
  const shops = sql
    .selectFrom('customers')
    .select('id')
    .where('companyId', '=', companyId)
    .where(isAnyOf(sql, 'id', customerIds));
  const own = await shops
    .where((eb) => eb('sellerCode', '=', sellerCode).or('id', 'in', onRouteIds(sql, scope)))
    .execute();
  const unassigned = shops.where('sellerCode', 'is', null);
  const nobodys = (await unassigned.executeTakeFirst())
    ? await unassigned.where('id', 'not in', onRouteIds(sql, { companyId, today })).execute()
    : [];
  const has = (found: { id: string }[], { customerId }: OfficeVisit) => found.some(({ id }) => id === customerId);
  return (visit: OfficeVisit) => has(own, visit) || (visit.sellerCode === sellerCode && has(nobodys, visit));
};

/** These customers' follow-ups that were open this morning or have been set since, and which are the seller's to keep. */
export const loadFollowUps = async (sql: Sql, scope: SellerDay, customerIds: ReadonlySet<string>) => {
  const { companyId, today } = scope;
  const asked = await sql
    .selectFrom('visits')
    .select(['customerId', 'date'])
    .where('companyId', '=', companyId)
    .where(isAnyOf(sql, 'customerId', customerIds))
    .where('followUpOn', '>=', oldestFollowUpOn(today))
    .execute();

  const askedIds = [...new Set(asked.map(({ customerId }) => customerId))];
  const from = asked.reduce((first, { date }) => (date < first ? date : first), today);

  const visits = await loadPastVisits(sql, companyId, askedIds, from);
  const isSellers = await loadOwnership(sql, scope, askedIds);
  return [...groupBy(visits, (visit) => visit.customerId).values()]
    .flatMap((ofCustomer) => [
      ...new Set([...openFollowUps(ofCustomer, today), ...openFollowUps(ofCustomer, addDays(today, 1))]),
    ])
    .map((visit) => ({ visit, isSellers: isSellers(visit) }));
};
