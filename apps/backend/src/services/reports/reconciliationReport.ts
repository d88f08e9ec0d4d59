import type { ControlTotals, OfficeOrder, OrderFilter } from '@sfr/contract';
import {
  type Amount,
  chargeColumns,
  type Day,
  groupColumns,
  periodLabel,
  type ReportColumnOf,
  reportTableOf,
  subtractAmounts,
  sumOf,
} from '@sfr/domain';
import {
  billingStandingWords,
  exportStandingWords,
  groupingWords,
  orderStateWords,
  reconciliationWords,
  reportWords,
  type Translator,
  type Wording,
} from '@sfr/messages';

import type { Sql } from '../../db/database';
import { companyToday } from '../companies';
import { filterOrders } from '../orders/filterOrders';
import { readOfficeOrders } from '../orders/officeOrders';
import { hasPortfolio, type Period, reconcile } from '../reconciliation/reconcile';
import { reconcilePayments } from '../reconciliation/reconcilePayments';

import type { ReportDefinition, ReportResult } from './definition';

interface Asking {
  sql: Sql;
  companyId: string;
  period: Period;
  today: Day;
  t: Translator;
}

interface Row extends Record<'net' | 'tax' | 'amount', Amount> {
  key: string;
  label: string;
  orders: number;
}

type OrderRow = Row &
  Pick<OfficeOrder, 'number' | 'date' | 'state' | 'batch'> & { invoice: string | null; difference: Amount };

const figuresOf = ({ orders, subtotal, tax, total }: Omit<ControlTotals, 'lines'>) => ({
  orders,
  net: subtotal,
  tax,
  amount: total,
});

const resultOf = <Listed extends Row>(
  { t, period }: Asking,
  title: Wording,
  rows: Listed[],
  leading: ReportColumnOf<Listed>[],
  trailing: ReportColumnOf<Listed>[] = [],
): ReportResult => {
  const totals = {
    orders: rows.reduce((count, row) => count + row.orders, 0),
    net: sumOf(rows, (row) => row.net),
    tax: sumOf(rows, (row) => row.tax),
    amount: sumOf(rows, (row) => row.amount),
  };
  const orders: ReportColumnOf<Row> = {
    heading: t(reportWords.orders),
    kind: 'count',
    value: (row) => row.orders,
    total: totals.orders,
  };
  const columns = [...leading, orders, ...chargeColumns(totals, t), ...trailing];
  return {
    rows,
    totals,
    table: reportTableOf<Listed>(t, { title: t(title), subtitle: periodLabel(period, t), columns, rows }),
  };
};

const differenceColumn = (
  rows: readonly { difference: Amount }[],
  t: Translator,
): ReportColumnOf<{ difference: Amount }> => ({
  heading: t(reconciliationWords.difference),
  kind: 'amount',
  value: (row) => row.difference,
  total: sumOf(rows, (row) => row.difference),
});

const orderColumns = (t: Translator): ReportColumnOf<OrderRow>[] => [
  { heading: t(reportWords.document), kind: 'text', value: (row) => row.key },
  { heading: t(groupingWords.order), kind: 'text', value: (row) => row.number },
  { heading: t(groupingWords.date), kind: 'day', value: (row) => row.date },
  { heading: t(groupingWords.customer), kind: 'text', value: (row) => row.label },
  { heading: t(groupingWords.state), kind: 'text', value: (row) => t(orderStateWords[row.state]) },
  { heading: t(groupingWords.batch), kind: 'text', value: (row) => (row.batch === null ? null : String(row.batch)) },
];

const orderRows = async ({ sql, companyId, period }: Asking, filter: OrderFilter = {}): Promise<OrderRow[]> => {
  const matching = await sql
    .selectFrom('orders')
    .select('document')
    .where(await filterOrders(sql, companyId, { ...period, ...filter }))
    .execute();
  const documents = matching.map((order) => order.document);
  return (await readOfficeOrders(sql, companyId, documents)).reverse().map((order) => ({
    key: order.documentLabel,
    label: order.customerName,
    number: order.number,
    date: order.date,
    state: order.state,
    batch: order.batch,
    invoice: order.invoiceNumber,
    difference: subtractAmounts(order.total, order.billedForLess ?? order.total),
    ...figuresOf({ ...order, orders: 1 }),
  }));
};

const reconciled = ({ sql, companyId, period, today }: Asking) => reconcile(sql, companyId, period, today);

const VIEWS = {
  state: async (asking) => {
    const { t } = asking;
    const { states } = await reconciled(asking);
    const rows = states.map((row) => ({ key: row.state, label: t(orderStateWords[row.state]), ...figuresOf(row) }));
    return resultOf(asking, reconciliationWords.byState, rows, groupColumns('state', t));
  },
  batch: async (asking) => {
    const { t } = asking;
    const rows = (await reconciled(asking)).batches.map(({ batch, ...totals }) => ({
      key: String(batch ?? 'billed'),
      label: batch === null ? t(billingStandingWords.marked) : t(reconciliationWords.batch, { batch }),
      ...figuresOf(totals),
    }));
    return resultOf(asking, reconciliationWords.byBatch, rows, groupColumns('batch', t));
  },
  billing: async (asking) => {
    const { t } = asking;
    const rows = (await reconciled(asking)).billing.map(({ standing, difference, ...totals }) => ({
      key: standing,
      label: t(billingStandingWords[standing]),
      difference,
      ...figuresOf(totals),
    }));
    return resultOf(asking, reconciliationWords.byBilling, rows, groupColumns('billing', t), [
      differenceColumn(rows, t),
    ]);
  },
  order: async (asking) =>
    resultOf(asking, reconciliationWords.byOrder, await orderRows(asking), orderColumns(asking.t)),
  uninvoiced: async (asking) => {
    const isKnown = await hasPortfolio(asking.sql, asking.companyId);
    const rows = isKnown ? await orderRows(asking, { uninvoiced: true }) : [];
    const result = resultOf(asking, reconciliationWords.byUninvoiced, rows, orderColumns(asking.t));
    return isKnown
      ? result
      : { ...result, table: { ...result.table, subtitle: asking.t(reconciliationWords.noPortfolio) } };
  },
  short: async (asking) => {
    const { t } = asking;
    const rows = await orderRows(asking, { billing: 'short' });
    const invoice: ReportColumnOf<OrderRow> = {
      heading: t(reconciliationWords.invoice),
      kind: 'text',
      value: (row) => row.invoice,
    };
    return resultOf(
      asking,
      reconciliationWords.byShort,
      rows,
      [...orderColumns(t), invoice],
      [differenceColumn(rows, t)],
    );
  },
  payment: async ({ sql, companyId, period, t }) => {
    const { received, standings } = await reconcilePayments(sql, companyId, period);
    const totals = { count: received.payments, amount: received.total };
    const rows = standings.map(({ standing, payments, total }) => ({
      key: standing,
      label: t(exportStandingWords[standing]),
      count: payments,
      amount: total,
    }));
    const table = reportTableOf<(typeof rows)[number]>(t, {
      title: t(reconciliationWords.byPayment),
      subtitle: periodLabel(period, t),
      columns: [
        ...groupColumns('state', t),
        { heading: t(reconciliationWords.payments), kind: 'count', value: (row) => row.count, total: totals.count },
        { heading: t(reportWords.amount), kind: 'amount', value: (row) => row.amount, total: totals.amount },
      ],
      rows,
    });
    return { rows, totals, table };
  },
} satisfies Record<string, (asking: Asking) => Promise<ReportResult>>;

export const reconciliationReport: ReportDefinition<keyof typeof VIEWS> = {
  name: 'reconciliation',
  title: reportWords.reconciliation,
  description: reportWords.reconciliationAbout,
  groupings: ['state', 'batch', 'billing', 'order', 'uninvoiced', 'short', 'payment'],
  period: 'range',
  run: (backend, company, { by, from, to, t }) =>
    backend.db.read((sql) =>
      VIEWS[by]({ sql, companyId: company.id, period: { from, to }, today: companyToday(backend, company), t }),
    ),
};
