import { inEnglish, reportWords, type Translator } from '@sfr/messages';

import { groupBy } from '../collections';
import { type DayRange, isWithin } from '../days';
import { addAmounts, type Amount, sumOf } from '../money';
import { isConfirmed, lineTaxesOf, type Order, type OrderLine } from '../orders';
import { compareKeys } from '../text';

import { periodLabel, type ReportTable, reportTableOf, chargeColumns, groupColumns, groupedBy } from './table';

export const SALES_GROUPINGS = ['product', 'supplier', 'date', 'seller', 'customer'] as const;

/** A phone holds one seller's orders, and the spec groups them three ways. */
export const LOCAL_SALES_GROUPINGS = ['product', 'supplier', 'date'] as const;

export type SalesGrouping = (typeof SALES_GROUPINGS)[number];
export type LocalSalesGrouping = (typeof LOCAL_SALES_GROUPINGS)[number];

/** A line, or several that are already added up, under the key that they are grouped by. */
export interface Sale {
  key: string;
  label: string;
  qty: number;
  net: Amount;
  tax: Amount;
}

export interface SalesTotals {
  qty: number;
  net: Amount;
  tax: Amount;
  /** Includes tax. */
  amount: Amount;
}

export type SalesRow = Sale & SalesTotals;

export interface SalesReport {
  rows: SalesRow[];
  totals: SalesTotals;
}

const totalsOf = (sales: readonly Sale[]): SalesTotals => {
  const net = sumOf(sales, (sale) => sale.net);
  const tax = sumOf(sales, (sale) => sale.tax);
  return { qty: sales.reduce((qty, sale) => qty + sale.qty, 0), net, tax, amount: addAmounts(net, tax) };
};

/** Days come in order; any other grouping has its largest amount first. A key keeps the last label that it came with. */
export const summariseSales = (sales: readonly Sale[], by: SalesGrouping): SalesReport => {
  const rows = [...groupBy(sales, (sale) => sale.key)].map(([key, group]) => ({
    key,
    label: group[group.length - 1]?.label || (by === 'supplier' ? inEnglish(reportWords.noSupplier) : key),
    ...totalsOf(group),
  }));
  rows.sort((a, b) => (by === 'date' ? 0 : b.amount - a.amount) || compareKeys(a.key, b.key));
  return { rows, totals: totalsOf(rows) };
};

const LOCAL_KEYS: Record<LocalSalesGrouping, (order: Order, line: OrderLine) => Pick<Sale, 'key' | 'label'>> = {
  product: (_order, line) => ({ key: line.productCode, label: line.productName }),
  supplier: (_order, line) => ({ key: line.supplierName, label: line.supplierName }),
  date: (order) => ({ key: order.date, label: order.date }),
};

/** The sales in a phone's own confirmed orders. */
export const salesOfOrders = (orders: readonly Order[], range: DayRange, by: LocalSalesGrouping): SalesReport => {
  const sales = orders
    .filter((order) => isConfirmed(order) && isWithin(order.date, range))
    .flatMap((order) => {
      const taxes = lineTaxesOf(order);
      return order.lines.map((line, index) => ({
        ...LOCAL_KEYS[by](order, line),
        qty: line.qty,
        net: line.lineTotal,
        tax: taxes[index] ?? 0,
      }));
    });
  return summariseSales(sales, by);
};

/** A row's `label` is for programs, and so in English where it is not somebody's name. */
export const salesLabel = (row: SalesRow, by: SalesGrouping, t: Translator): string =>
  by === 'supplier' && row.key === '' ? t(reportWords.noSupplier) : row.label;

export const salesTable = (
  { rows, totals }: SalesReport,
  period: Partial<DayRange>,
  by: SalesGrouping,
  t: Translator,
): ReportTable =>
  reportTableOf<SalesRow>(t, {
    title: t(reportWords.salesBy, groupedBy(by, t)),
    subtitle: periodLabel(period, t),
    columns: [
      ...groupColumns(by, t),
      { heading: t(reportWords.quantity), kind: 'count', value: (row) => row.qty, total: totals.qty },
      ...chargeColumns(totals, t),
    ],
    rows: rows.map((row) => ({ ...row, label: salesLabel(row, by, t) })),
  });
