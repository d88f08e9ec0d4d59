import { addDays, indexBy } from '@sfr/domain';

import type { Sql } from '../../db/database';
import { isAnyOf } from '../../db/isAnyOf';
import { sellerCustomers, type SellerDay } from '../visits';

import { resolveCustomerIds } from './resolveCustomerIds';

/** Work can reach us days after the route on which it was done. */
const UPLOAD_DELAY_DAYS = 7;

/** The customers that an upload names, and which of them are this seller's. */
export const findCustomers = async (sql: Sql, scope: SellerDay, sentIds: readonly string[]) => {
  const presentIds = await resolveCustomerIds(sql, scope.companyId, sentIds);
  const isNamed = isAnyOf(sql, 'customers.id', presentIds.values());

  const own = await sellerCustomers(sql, { ...scope, today: addDays(scope.today, -UPLOAD_DELAY_DAYS) })
    .selectAll()
    .where(isNamed)
    .execute();
  const ownIds = new Set(own.map((customer) => customer.id));
  const hasOthers = [...presentIds.values()].some((id) => !ownIds.has(id));
  const rows = hasOthers
    ? await sql.selectFrom('customers').selectAll().where('companyId', '=', scope.companyId).where(isNamed).execute()
    : own;

  const byId = indexBy(rows, (customer) => customer.id);
  return {
    customerOf: (sentId: string) => byId.get(presentIds.get(sentId) ?? sentId),
    isSellers: (customerId: string) => ownIds.has(customerId),
  };
};
