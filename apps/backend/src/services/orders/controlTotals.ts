import type { ControlTotals } from '@sfr/contract';
import { fromCents } from '@sfr/domain';
import { sql as fragment } from 'kysely';

import type { Tables } from '../../db/tables';

export type CentTotals = Pick<Tables['batches'], 'orders' | 'lines' | 'subtotalCents' | 'taxCents' | 'totalCents'>;

export const NO_ORDERS: CentTotals = { orders: 0, lines: 0, subtotalCents: 0, taxCents: 0, totalCents: 0 };

export const addTotals = (a: CentTotals, b: CentTotals): CentTotals => ({
  orders: a.orders + b.orders,
  lines: a.lines + b.lines,
  subtotalCents: a.subtotalCents + b.subtotalCents,
  taxCents: a.taxCents + b.taxCents,
  totalCents: a.totalCents + b.totalCents,
});

const sumOfColumn = (column: keyof Tables['orders']) =>
  fragment<number>`coalesce(sum(${fragment.ref(`orders.${column}`)}), 0)`;

/** The same totals, for a select from `orders`. */
export const SUMMED_ORDERS = [
  fragment<number>`count(*)`.as('orders'),
  sumOfColumn('lineCount').as('lines'),
  sumOfColumn('subtotalCents').as('subtotalCents'),
  sumOfColumn('taxCents').as('taxCents'),
  sumOfColumn('totalCents').as('totalCents'),
] as const;

export const toControlTotals = (totals: CentTotals): ControlTotals => ({
  orders: totals.orders,
  lines: totals.lines,
  subtotal: fromCents(totals.subtotalCents),
  tax: fromCents(totals.taxCents),
  total: fromCents(totals.totalCents),
});
