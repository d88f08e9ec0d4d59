import type { Day } from '@sfr/domain';

import { cascadeKey } from '../../db/cascadeKey';
import type { Sql } from '../../db/database';
import type { Tables } from '../../db/tables';
import { removeCustomer } from '../customers/customerRows';
import { passOrdersOn } from '../orders/orderWrites';
import { removeAccountingName } from '../profile/accountingNames';
import { fixPlans, mergeCustomerVisits, passStopsOn } from '../visits';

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

/** Gives all that one customer has to another, whose own details stay as they are, and removes the first. */
export const mergeCustomers = async (sql: Sql, merge: CustomerMerge): Promise<void> => {
  const { companyId, fromId, intoId, writeNumber } = merge;
  const change = { companyId, from: fromId, to: intoId };

  await fixPlans(sql, merge);
  await mergeCustomerVisits(sql, merge);
  await passStopsOn(sql, change, 'customerId');
  await cascadeKey(sql, change, 'customerId', PASSED_ON);
  await passOrdersOn(sql, change, writeNumber);
  await removeAccountingName(sql, { companyId, kind: 'customer', id: fromId });
  await removeCustomer(sql, { companyId, id: fromId });
};
