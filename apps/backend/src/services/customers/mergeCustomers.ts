import type { Day } from '@sfr/domain';

import type { Sql } from '../../db/database';
import { insertRows } from '../../db/insertRows';
import type { Tables } from '../../db/tables';
import { fixPlans, mergeCustomerVisits } from '../visits';

export interface CustomerMerge {
  companyId: string;
  fromId: string;
  intoId: string;
  today: Day;
  writeNumber: number;
}

type NamingCustomer = { [Name in keyof Tables]: 'customerId' extends keyof Tables[Name] ? Name : never }[keyof Tables];

/** What a merge does with each table that names a customer. A new one does not compile until it is here. */
const AT_MERGE = {
  waitingEdits: 'passes',
  historyLines: 'passes',
  invoices: 'passes',
  reductions: 'passes',
  payments: 'passes',
  promises: 'passes',
  disputes: 'passes',
  customerAliases: 'passes',
  orders: 'own step',
  routeStops: 'own step',
  visits: 'own step',
  // Batches keep the customers that they were made with.
  batchCustomers: 'stays',
  batchOrders: 'stays',
  batchPayments: 'stays',
} satisfies Record<NamingCustomer, 'passes' | 'own step' | 'stays'>;

const PASSED_ON = (Object.keys(AT_MERGE) as NamingCustomer[]).filter((table) => AT_MERGE[table] === 'passes');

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
