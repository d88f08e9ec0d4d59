import type { Day } from '@sfr/domain';

import type { Sql } from '../../db/database';
import { insertRows } from '../../db/insertRows';
import { fixPlans, mergeCustomerVisits } from '../visits';

export interface CustomerMerge {
  companyId: string;
  fromId: string;
  intoId: string;
  today: Day;
  writeNumber: number;
}

/** Tables whose rows simply pass to the kept customer. Batches keep the customers that they were made with. */
const PASSED_ON = [
  'waitingEdits',
  'historyLines',
  'invoices',
  'reductions',
  'payments',
  'promises',
  'disputes',
  'customerAliases',
] as const;

/** Where a route calls on both, the kept customer's stop stands. */
const mergeRouteStops = async (sql: Sql, { companyId, fromId, intoId }: CustomerMerge) => {
  const stops = await sql
    .deleteFrom('routeStops')
    .where((eb) => eb.and({ companyId, customerId: fromId }))
    .returningAll()
    .execute();
  const moved = stops.map((stop) => ({ ...stop, customerId: intoId }));
  await insertRows(sql, 'routeStops', moved, { key: ['companyId', 'sellerCode', 'slot', 'customerId'] });
};

/** Gives all that one customer has to another, whose own details stay as they are, and removes the first. */
export const mergeCustomers = async (sql: Sql, merge: CustomerMerge): Promise<void> => {
  const { companyId, fromId, intoId, writeNumber } = merge;
  const absorbed = { companyId, customerId: fromId };

  await fixPlans(sql, merge);
  await mergeCustomerVisits(sql, merge);
  await mergeRouteStops(sql, merge);
  for (const table of PASSED_ON) {
    await sql
      .updateTable(table)
      .set({ customerId: intoId })
      .where((eb) => eb.and(absorbed))
      .execute();
  }
  await sql
    .updateTable('orders')
    .set({ customerId: intoId, writeNumber })
    .where((eb) => eb.and(absorbed))
    .execute();
  await sql
    .deleteFrom('accountingNames')
    .where((eb) => eb.and({ companyId, kind: 'customer', id: fromId }))
    .execute();
  await sql
    .deleteFrom('customers')
    .where((eb) => eb.and({ companyId, id: fromId }))
    .execute();
};
