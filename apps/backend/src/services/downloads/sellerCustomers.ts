import type { Day } from '@sfr/domain';
import { sql as fragment } from 'kysely';

import type { Sql } from '../../db/database';
import { plannedCustomerIds } from '../visits/downloads';

export interface SellerDay {
  companyId: string;
  sellerCode: string;
  today: Day;
}

const isWeekday = fragment<boolean>`length(slot) = 1`;

/** The one filter on what a seller sees: their own customers, those with no seller, and those on their routes. */
export const sellerCustomers = (sql: Sql, { companyId, sellerCode, today }: SellerDay) => {
  const onRoutes = sql
    .selectFrom('routeStops')
    .select('routeStops.customerId')
    .where('routeStops.companyId', '=', companyId)
    .where('routeStops.sellerCode', '=', sellerCode)
    .where((eb) => eb('slot', '>=', today).or(isWeekday));

  return sql
    .selectFrom('customers')
    .where('customers.companyId', '=', companyId)
    .where((eb) =>
      eb.or([
        eb('customers.sellerCode', '=', sellerCode),
        eb('customers.sellerCode', 'is', null),
        eb('customers.id', 'in', onRoutes),
        eb('customers.id', 'in', plannedCustomerIds(sql, { companyId, sellerCode, today })),
      ]),
    );
};

export const sellerCustomerIds = async (sql: Sql, scope: SellerDay): Promise<Set<string>> =>
  new Set((await sellerCustomers(sql, scope).select('customers.id').execute()).map((customer) => customer.id));
