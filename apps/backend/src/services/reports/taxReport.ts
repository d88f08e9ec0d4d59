import {
  addAmounts,
  type Amount,
  fromCents,
  periodLabel,
  type ReportColumnOf,
  reportTableOf,
  sumOf,
  chargeColumns,
  groupColumns,
  groupedBy,
} from '@sfr/domain';
import { percentText } from '@sfr/exchange';
import { reportWords, type Translator } from '@sfr/messages';

import type { ReportDefinition } from './definition';
import { liveOrders } from './liveOrders';

type TaxGrouping = 'date' | 'rate';

interface TaxTotals {
  orders: number;
  net: Amount;
  tax: Amount;
  amount: Amount;
}

interface TaxRow extends TaxTotals {
  key: string;
  label: string;
  taxRate: number;
}

const totalsOf = (rows: readonly TaxRow[], orders: number): TaxTotals => ({
  orders,
  net: sumOf(rows, (row) => row.net),
  tax: sumOf(rows, (row) => row.tax),
  amount: sumOf(rows, (row) => row.amount),
});

const columnsOf = (by: TaxGrouping, totals: TaxTotals, t: Translator): ReportColumnOf<TaxRow>[] => [
  ...(by === 'date' ? groupColumns(by, t) : []),
  { heading: t(reportWords.taxRate), kind: 'rate', value: (row) => row.taxRate },
  { heading: t(reportWords.orders), kind: 'count', value: (row) => row.orders, total: totals.orders },
  ...chargeColumns(totals, t),
];

/** Rates are never mixed in a row. An order counts in the row of each rate that it has, and once in the total. */
export const taxReport: ReportDefinition<TaxGrouping> = {
  name: 'tax',
  title: reportWords.taxSummary,
  description: reportWords.taxAbout,
  groupings: ['date', 'rate'],
  period: 'range',
  takesSeller: true,

  async run(backend, company, { by, t, ...period }) {
    const keys = by === 'date' ? (['orders.date', 'lines.taxRate'] as const) : (['lines.taxRate'] as const);
    const { groups, counted } = await backend.db.read(async (sql) => ({
      groups: await liveOrders(sql, company.id, period)
        .innerJoin('orderLines as lines', (join) =>
          join.onRef('lines.companyId', '=', 'orders.companyId').onRef('lines.document', '=', 'orders.document'),
        )
        .select(({ fn }) => [
          'lines.taxRate',
          fn.min('orders.date').as('firstDay'),
          fn.count<number>('orders.document').distinct().as('orders'),
          fn.sum<number>('lines.netCents').as('netCents'),
          fn.sum<number>('lines.taxCents').as('taxCents'),
        ])
        .groupBy(keys)
        .orderBy(keys[0])
        .orderBy('lines.taxRate')
        .execute(),
      counted: await liveOrders(sql, company.id, period)
        .select(({ fn }) => fn.countAll<number>().as('orders'))
        .executeTakeFirstOrThrow(),
    }));

    const rows = groups.map(({ taxRate, firstDay, orders, netCents, taxCents }): TaxRow => {
      const key = by === 'date' ? firstDay : `${percentText(taxRate)}%`;
      const net = fromCents(netCents);
      const tax = fromCents(taxCents);
      return { key, label: key, taxRate, orders, net, tax, amount: addAmounts(net, tax) };
    });
    const totals = totalsOf(rows, counted.orders);
    const title = t(reportWords.taxBy, groupedBy(by, t));
    const table = reportTableOf(t, {
      title,
      subtitle: periodLabel(period, t),
      columns: columnsOf(by, totals, t),
      rows,
    });
    return { rows, totals, table };
  },
};
