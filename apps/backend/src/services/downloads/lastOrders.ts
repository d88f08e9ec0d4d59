import { setImmediate as letOthersRun } from 'node:timers/promises';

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
import { sellingState, type SellingState } from '../catalogue';
import { getProfile } from '../profile/profile';

import { acceptedHistory, acceptedOrders } from './acceptedHistory';
import { importedHistory } from './importedHistory';

/** More than are kept, since an order can be in both sources, and under different dates. */
const ORDERS_COMPARED = HISTORY_ORDERS_KEPT + 5;

const CUSTOMERS_BETWEEN_PAUSES = 100;

/** Accounting's history names an order of ours by its number, its UUID or its document number. Our copy stays. */
const lastOrdersOfFew = async (sql: Sql, state: SellingState, customerIds: ReadonlySet<string>) => {
  const { documentPrefix } = await getProfile(sql, state.company.id);
  const accepted = await acceptedOrders(sql, state.company.id, customerIds, ORDERS_COMPARED);
  const imported = await importedHistory(sql, state, customerIds, ORDERS_COMPARED);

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

type LastOrders = Awaited<ReturnType<typeof lastOrdersOfFew>>;

const mapLastOrders = async <Row>(
  sql: Sql,
  state: SellingState,
  customerIds: ReadonlySet<string>,
  rowsOf: (few: LastOrders) => Row[] | Promise<Row[]>,
): Promise<Row[]> => {
  const parts: Row[][] = [];
  for (const few of chunksOf([...customerIds].sort(compareKeys), CUSTOMERS_BETWEEN_PAUSES)) {
    if (parts.length > 0) await letOthersRun();
    parts.push(await rowsOf(await lastOrdersOfFew(sql, state, new Set(few))));
  }
  return parts.flat();
};

/** The lines of each customer's last orders. */
export const lastOrders = (sql: Sql, state: SellingState, customerIds: ReadonlySet<string>): Promise<HistoryOrder[]> =>
  mapLastOrders(sql, state, customerIds, async (few) => {
    const orders = few.flatMap((ofCustomer) => ofCustomer.orders);
    const rowsByDocument = await acceptedHistory(
      sql,
      state.company.id,
      orders.filter((order) => 'document' in order),
    );
    return orders.flatMap((order) => ('document' in order ? (rowsByDocument.get(order.document) ?? []) : order.rows));
  });

interface UsualOrder {
  lastOrderOn: Day | null;
  value: Amount | null;
}

/** By customer, for those who have ordered. */
export const usualOrders = async (backend: Backend, sql: Sql, companyId: string, customerIds: ReadonlySet<string>) => {
  const state = await sellingState(backend.db, sql, companyId);
  const entries = await mapLastOrders(sql, state, customerIds, (few) =>
    few.map(({ customerId, orders }): [string, UsualOrder] => {
      const totals = orders.map((order) => ({
        total: 'document' in order ? fromCents(order.totalCents) : (order.rows[0]?.orderTotal ?? null),
      }));
      return [
        customerId,
        { lastOrderOn: orders[0]?.date ?? null, value: usualOrderValue(totals, state.company.decimals) },
      ];
    }),
  );
  return new Map(entries);
};
