import type { ControlTotals, OfficeOrder, OrderFilter } from '@sfr/contract';
import { batchLabel, ORDER_STATE_LABELS, periodLabel, type ReportColumnOf, reportTableOf, sumOf } from '@sfr/domain';
import { inEnglish, reportWords } from '@sfr/messages';

import type { Sql } from '../../db/database';
import { filterOrders } from '../orders/filterOrders';
import { readOfficeOrders } from '../orders/officeOrders';
import { type Period, portfolioNamesOrders, reconcile } from '../reconciliation/reconcile';

import type { ReportDefinition, ReportResult } from './definition';

interface Figures {
  orders: number;
  net: number;
  tax: number;
  amount: number;
}

interface Row extends Figures {
  key: string;
  label: string;
}

type OrderRow = Row & Pick<OfficeOrder, 'number' | 'date' | 'state' | 'batch'>;

const figuresOf = ({ orders, subtotal, tax, total }: Omit<ControlTotals, 'lines'>): Figures => ({
  orders,
  net: subtotal,
  tax,
  amount: total,
});

const totalOf = (rows: readonly Figures[]): Figures => ({
  orders: rows.reduce((count, row) => count + row.orders, 0),
  net: sumOf(rows, (row) => row.net),
  tax: sumOf(rows, (row) => row.tax),
  amount: sumOf(rows, (row) => row.amount),
});

const resultOf = <Listed extends Row>(
  heading: { title: string; subtitle: string },
  rows: Listed[],
  leadingColumns: ReportColumnOf<Listed>[],
  totals = totalOf(rows),
): ReportResult => {
  const columns: ReportColumnOf<Listed>[] = [
    ...leadingColumns,
    { heading: 'Orders', kind: 'count', value: (row) => row.orders, total: totals.orders },
    { heading: 'Net', kind: 'amount', value: (row) => row.net, total: totals.net },
    { heading: 'Tax', kind: 'amount', value: (row) => row.tax, total: totals.tax },
    { heading: 'Amount', kind: 'amount', value: (row) => row.amount, total: totals.amount },
  ];
  return { rows, totals, table: reportTableOf(inEnglish, { ...heading, columns, rows }) };
};

const ORDER_COLUMNS: ReportColumnOf<OrderRow>[] = [
  { heading: inEnglish(reportWords.document), kind: 'text', value: (row) => row.key },
  { heading: 'Order', kind: 'text', value: (row) => row.number },
  { heading: 'Date', kind: 'day', value: (row) => row.date },
  { heading: 'Customer', kind: 'text', value: (row) => row.label },
  { heading: 'State', kind: 'text', value: (row) => ORDER_STATE_LABELS[row.state] },
  { heading: 'Batch', kind: 'text', value: (row) => (row.batch === null ? null : String(row.batch)) },
];

const orderRows = async (sql: Sql, companyId: string, filter: OrderFilter): Promise<OrderRow[]> => {
  const matching = await sql
    .selectFrom('orders')
    .select('document')
    .where(await filterOrders(sql, companyId, filter))
    .execute();
  const documents = matching.map((order) => order.document);
  return (await readOfficeOrders(sql, companyId, documents)).reverse().map((order) => ({
    key: order.documentLabel,
    label: order.customerName,
    number: order.number,
    date: order.date,
    state: order.state,
    batch: order.batch,
    ...figuresOf({ ...order, orders: 1 }),
  }));
};

type View = (sql: Sql, companyId: string, period: Period) => Promise<ReportResult>;

const VIEWS = {
  state: async (sql, companyId, period) => {
    const { states, received } = await reconcile(sql, companyId, period);
    const rows = states.map((row) => ({ key: row.state, label: ORDER_STATE_LABELS[row.state], ...figuresOf(row) }));
    const heading = { title: 'Reconciliation of received orders', subtitle: periodLabel(period, inEnglish) };
    return resultOf(
      heading,
      rows,
      [{ heading: 'State', kind: 'text', value: (row) => row.label }],
      figuresOf(received),
    );
  },
  batch: async (sql, companyId, period) => {
    const { batches } = await reconcile(sql, companyId, period);
    const rows = batches.map((row) => ({
      key: String(row.batch ?? 'billed'),
      label: batchLabel(row.batch),
      ...figuresOf(row),
    }));
    const heading = { title: 'Exported orders by batch', subtitle: periodLabel(period, inEnglish) };
    return resultOf(heading, rows, [{ heading: 'Batch', kind: 'text', value: (row) => row.label }]);
  },
  order: async (sql, companyId, period) => {
    const heading = { title: 'Received orders and their states', subtitle: periodLabel(period, inEnglish) };
    return resultOf(heading, await orderRows(sql, companyId, period), ORDER_COLUMNS);
  },
  uninvoiced: async (sql, companyId, period) => {
    const isKnown = await portfolioNamesOrders(sql, companyId);
    const rows = isKnown ? await orderRows(sql, companyId, { ...period, uninvoiced: true }) : [];
    const subtitle = isKnown ? periodLabel(period, inEnglish) : 'Not known: the portfolio carries no order numbers';
    return resultOf({ title: 'Exported orders that no invoice has named', subtitle }, rows, ORDER_COLUMNS);
  },
} satisfies Record<string, View>;

export const reconciliationReport: ReportDefinition<keyof typeof VIEWS> = {
  name: 'reconciliation',
  title: reportWords.reconciliation,
  description: reportWords.reconciliationAbout,
  groupings: ['state', 'batch', 'order', 'uninvoiced'],
  period: 'range',
  run: ({ db }, company, { by, from, to }) => db.read((sql) => VIEWS[by](sql, company.id, { from, to })),
};
