import type { Day } from '@sfr/domain';

import type { Sql } from '../../db/database';
import { unindexed } from '../../db/unindexed';

import { isWeekdaySlot, type PlannerScope } from './planners';

export interface SellerDay {
  companyId: string;
  sellerCode: string;
  today: Day;
}

/** A subquery for the customers on a seller's routes, or without a seller on anybody's. */
export const onRouteIds = (sql: Sql, { companyId, sellerCode, today }: PlannerScope) =>
  sql
    .selectFrom('routeStops')
    .select('customerId')
    .where((eb) => eb.and({ companyId, sellerCode }))
    .where((eb) => eb('slot', '>=', today).or(isWeekdaySlot));

/** The customers whom the seller calls on from today: by route, by cover, or by a plan that stands. */
const calledOnIds = (sql: Sql, { companyId, sellerCode, today }: SellerDay) => {
  const covered = sql
    .selectFrom('absences')
    .innerJoin('routeStops', (join) =>
      join
        .onRef('routeStops.companyId', '=', 'absences.companyId')
        .onRef('routeStops.sellerCode', '=', 'absences.sellerCode')
        .on((eb) => eb('slot', '=', eb.ref('absences.date')).or('slot', '=', eb.ref('absences.weekday'))),
    )
    .select('customerId')
    .where('absences.companyId', '=', companyId)
    .where('absences.date', '>=', today)
    .where('coveredBy', '=', sellerCode);
  const planned = sql
    .selectFrom('visits')
    .select('customerId')
    .where((eb) => eb.and({ companyId, sellerCode }))
    .where('date', '>=', today)
    .where('routeName', 'is not', null);
  return onRouteIds(sql, { companyId, sellerCode, today }).unionAll(covered).unionAll(planned);
};

/** The one filter on what a seller sees: their own customers, those with no seller, and those whom they call on. */
export const sellerCustomers = (sql: Sql, scope: SellerDay) =>
  sql
    .selectFrom('customers')
    .where(unindexed(sql, 'customers.companyId'), '=', scope.companyId)
    .where((eb) =>
      eb.or(
        [
          eb('customers.sellerCode', '=', scope.sellerCode),
          eb('customers.sellerCode', 'is', null),
          eb('customers.id', 'in', calledOnIds(sql, scope)),
        ].map((way) => way.and('customers.companyId', '=', scope.companyId)),
      ),
    );

export const sellerCustomerIds = async (sql: Sql, scope: SellerDay): Promise<Set<string>> =>
  new Set((await sellerCustomers(sql, scope).select('customers.id').execute()).map((customer) => customer.id));
