import { groupBy } from '../collections';
import type { Day } from '../days';
import { LIMITS } from '../limits';
import type { Amount } from '../money';
import { compareKeys } from '../text';

import { quantitiesOrdered } from './stock';
import type { HistoryOrder } from './types';

export const HISTORY_ORDERS_KEPT = 10;
const ORDERS_BEHIND_SUGGESTION = 3;

export interface PastOrder {
  id: string;
  number: string | null;
  date: Day;
  total: Amount | null;
  lines: HistoryOrder[];
}

/**
 * One customer's history rows as orders, newest first; orders of one day keep the server's sequence. Rows that name no
 * order form one order a day.
 */
export const pastOrdersOf = (rows: readonly HistoryOrder[]): PastOrder[] =>
  [...groupBy(rows, (row) => row.orderId ?? row.date)]
    .flatMap(([id, lines]) =>
      lines.slice(0, 1).map(({ number, date, orderTotal }) => ({ id, number, date, total: orderTotal, lines })),
    )
    .sort((a, b) => compareKeys(b.date, a.date));

export interface SuggestedLine {
  productId: string;
  qty: number;
}

const orderable = (qty: number) => Math.min(LIMITS.qty, Math.max(1, Math.round(qty)));

/** Each product of the last three orders, at its rounded average over those of the three that contain it. */
export const suggestLines = (
  customerHistory: readonly HistoryOrder[],
  canSuggest: (productId: string) => boolean,
): SuggestedLine[] => {
  const bought = pastOrdersOf(customerHistory)
    .slice(0, ORDERS_BEHIND_SUGGESTION)
    .flatMap((order) => order.lines.map(({ productId, qty }) => ({ orderId: order.id, productId, qty })))
    .filter((line) => line.qty > 0 && canSuggest(line.productId));

  return [...groupBy(bought, (line) => line.productId)].map(([productId, lines]) => {
    const average = lines.reduce((sum, line) => sum + line.qty, 0) / new Set(lines.map((line) => line.orderId)).size;
    return { productId, qty: orderable(average) };
  });
};

export interface OrderedBefore {
  id: string;
  date: Day;
  lines: readonly { productId: string; productName: string | null; qty: number }[];
}

/** How much of each product an order took. A history file can list one twice, in fractions, or as a return. */
export const quantitiesIn = ({ lines }: Pick<OrderedBefore, 'lines'>): SuggestedLine[] =>
  [...quantitiesOrdered([{ lines }])].flatMap(([productId, qty]) =>
    qty > 0 ? [{ productId, qty: orderable(qty) }] : [],
  );

const QUANTITIES_SHOWN = 3;

/**
 * What a shop buys, from its orders newest first: each product with its last few quantities, newest first too. The last
 * order's products lead, as they stood in it.
 */
export const usualProductsOf = (orders: readonly OrderedBefore[]): Map<string, number[]> => {
  const bought = groupBy(orders.slice(0, HISTORY_ORDERS_KEPT).flatMap(quantitiesIn), (line) => line.productId);
  return new Map(
    [...bought].map(([productId, lines]) => [productId, lines.slice(0, QUANTITIES_SHOWN).map(({ qty }) => qty)]),
  );
};
