import { createSelector } from '@reduxjs/toolkit';
import {
  type Amount,
  type Day,
  isConfirmed,
  newestFirst,
  type Order,
  type PastOrder,
  pastOrdersOf,
  type Product,
  type Visit,
} from '@sfr/domain';

import { selectCustomerHistory } from '../cached/selectors';
import { selectCustomerOrders, selectOrderRecords } from '../orders/selectors';
import { selectProductsById } from '../products/selectors';

import { selectCustomerVisits } from './selectCustomerVisits';

/** A server with only the spec's fields gives no number and no amounts. */
export interface TimelineOrder {
  kind: 'order';
  id: string;
  date: Day;
  number: string | null;
  total: Amount | null;
  lines: { id: string; productName: string; qty: number; lineTotal: Amount | null }[];
}

export interface TimelineNoSale extends Visit {
  kind: 'no_sale';
}

export type TimelineEntry = TimelineOrder | TimelineNoSale;

const fromLocal = ({ id, date, number, total, lines }: Order): TimelineOrder => ({
  kind: 'order',
  id,
  date,
  number,
  total,
  lines,
});

const fromHistory = (order: PastOrder, productsById: ReadonlyMap<string, Product>): TimelineOrder => ({
  ...order,
  kind: 'order',
  lines: order.lines.map((line) => ({
    ...line,
    productName: line.productName ?? productsById.get(line.productId)?.name ?? line.productId,
  })),
});

/** A customer's confirmed orders, from this phone and from history, with the no-sales among them; newest first. */
export const selectCustomerTimeline = createSelector(
  [selectCustomerOrders, selectCustomerHistory, selectCustomerVisits, selectOrderRecords, selectProductsById],
  (localOrders, history, visits, orderRecords, productsById) =>
    newestFirst<TimelineEntry>([
      ...localOrders.filter(isConfirmed).map(fromLocal),
      // The phone's own copy knows of a deletion or a cancellation that the history may not.
      ...pastOrdersOf(history)
        .filter((order) => !orderRecords.has(order.id))
        .map((order) => fromHistory(order, productsById)),
      ...visits.filter((visit) => visit.status === 'no_sale').map((visit) => ({ ...visit, kind: 'no_sale' as const })),
    ]),
);
