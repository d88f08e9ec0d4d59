import { setImmediate as letOthersRun } from 'node:timers/promises';

import type { OfficeCompany } from '@sfr/contract';
import {
  type Amount,
  chunksOf,
  compareKeys,
  type Day,
  fromCents,
  groupBy,
  HISTORY_ORDERS_KEPT,
  type HistoryOrder,
  isNameOfOrder,
  newestFirst,
  usualOrderValue,
} from '@sfr/domain';

import type { Backend } from '../../backend';
import type { Sql } from '../../db/database';
import { getProfile } from '../profile/profile';

import { acceptedHistory, acceptedOrders } from './acceptedHistory';
import { GroupedList } from './GroupedList';
import { importedHistory } from './importedHistory';

/** More than are kept, since an order can be in both sources, and under different dates. */
const ORDERS_COMPARED = HISTORY_ORDERS_KEPT + 5;

const CUSTOMERS_BETWEEN_PAUSES = 100;

const ORDERS_BETWEEN_PAUSES = 1_000;

/** Accounting's history names an order of ours by its number, its UUID or its document number. Our copy stays. */
const lastOrdersOfFew = async (sql: Sql, company: OfficeCompany, customerIds: ReadonlySet<string>) => {
  const { documentPrefix } = await getProfile(sql, company.id);
  const imported = await importedHistory(sql, company, customerIds, ORDERS_COMPARED);
  const count = imported.length > 0 ? ORDERS_COMPARED : HISTORY_ORDERS_KEPT;
  const accepted = await acceptedOrders(sql, company.id, customerIds, count);

  const acceptedByCustomer = groupBy(accepted, (order) => order.customerId);
  const isOurs = ({ number, customerId }: (typeof imported)[number]) => {
    const ours = acceptedByCustomer.get(customerId) ?? [];
    return ours.some(
      (order) => order.number === number || order.id === number || isNameOfOrder(number, order, documentPrefix),
    );
  };

  const orders = [...accepted, ...imported.filter((order) => !isOurs(order))];
  return [...groupBy(orders, (order) => order.customerId)].map(([customerId, ofCustomer]) => ({
    customerId,
    orders: newestFirst(ofCustomer).slice(0, HISTORY_ORDERS_KEPT),
  }));
};

const lastOrdersByCustomer = async (sql: Sql, company: OfficeCompany, customerIds: ReadonlySet<string>) => {
  const parts = [];
  for (const few of chunksOf([...customerIds].sort(compareKeys), CUSTOMERS_BETWEEN_PAUSES)) {
    if (parts.length > 0) await letOthersRun();
    parts.push(await lastOrdersOfFew(sql, company, new Set(few)));
  }
  return parts.flat().sort((a, b) => compareKeys(a.customerId, b.customerId));
};

/** The lines of each customer's last orders. An accepted order's lines never change, so they are read only to be sent. */
export const lastOrders = async (
  backend: Backend,
  sql: Sql,
  company: OfficeCompany,
  customerIds: ReadonlySet<string>,
) => {
  const all = (await lastOrdersByCustomer(sql, company, customerIds)).flatMap(({ orders }) => orders);
  const linesOf = async (orders: typeof all): Promise<HistoryOrder[]> => {
    const accepted = orders.filter((order) => 'document' in order);
    const byDocument = await backend.db.read((later) => acceptedHistory(later, company.id, accepted));
    return orders.flatMap((order) => ('document' in order ? (byDocument.get(order.document) ?? []) : order.rows));
  };

  return new GroupedList(
    all.map((order) =>
      'document' in order
        ? { size: order.lineCount, identity: [order.id, order.customerId] }
        : { size: order.rows.length, identity: order.rows },
    ),
    async (places) => {
      const parts: HistoryOrder[][] = [];
      for (const some of chunksOf(places, ORDERS_BETWEEN_PAUSES)) {
        if (parts.length > 0) await letOthersRun();
        parts.push(await linesOf(some.flatMap((place) => all[place] ?? [])));
      }
      return parts.flat();
    },
  );
};

interface UsualOrder {
  lastOrderOn: Day | null;
  value: Amount | null;
}

/** By customer, for those who have ordered. */
export const usualOrders = async (sql: Sql, company: OfficeCompany, customerIds: ReadonlySet<string>) =>
  new Map(
    (await lastOrdersByCustomer(sql, company, customerIds)).map(({ customerId, orders }): [string, UsualOrder] => {
      const totals = orders.map((order) => ({
        total: 'document' in order ? fromCents(order.totalCents) : (order.rows[0]?.orderTotal ?? null),
      }));
      return [customerId, { lastOrderOn: orders[0]?.date ?? null, value: usualOrderValue(totals, company.decimals) }];
    }),
  );
