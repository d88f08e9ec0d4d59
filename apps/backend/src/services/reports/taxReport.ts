import {
  addAmounts,
  type Amount,
  fromCents,
  periodLabel,
  type ReportColumnOf,
  reportTableOf,
  sumOf,
} from '@sfr/domain';
import { percentText } from '@sfr/exchange';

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

const totalsOf = (rows: readonly TaxRow[]): TaxTotals => ({
  orders: rows.reduce((count, row) => count + row.orders, 0),
  net: sumOf(rows, (row) => row.net),
  tax: sumOf(rows, (row) => row.tax),
  amount: sumOf(rows, (row) => row.amount),
});

const DATE_COLUMN: ReportColumnOf<TaxRow> = { heading: 'Date', kind: 'day', value: (row) => row.key };

const columnsOf = (by: TaxGrouping, totals: TaxTotals): ReportColumnOf<TaxRow>[] => [
  ...(by === 'date' ? [DATE_COLUMN] : []),
  { heading: 'Tax rate', kind: 'rate', value: (row) => row.taxRate },
  { heading: 'Orders', kind: 'count', value: (row) => row.orders, total: totals.orders },
  { heading: 'Net', kind: 'amount', value: (row) => row.net, total: totals.net },
  { heading: 'Tax', kind: 'amount', value: (row) => row.tax, total: totals.tax },
  { heading: 'Amount', kind: 'amount', value: (row) => row.amount, total: totals.amount },
];

/** Rates are never mixed in a row, so a day on which the rate changed has two. */
export const taxReport: ReportDefinition<TaxGrouping> = {
  name: 'tax',
  title: 'Tax summary',
  description: 'The taxable base and the tax charged, at each rate.',
  groupings: ['date', 'rate'],
  period: 'range',
  takesSeller: true,

  async run(backend, company, { by, ...period }) {
    const groupedBy = by === 'date' ? (['date', 'taxRate'] as const) : (['taxRate'] as const);
    const groups = await backend.db.read((sql) =>
      liveOrders(sql, company.id, period)
        .select(({ fn }) => [
          'taxRate',
          fn.min('date').as('firstDay'),
          fn.countAll<number>().as('orders'),
          fn.sum<number>('subtotalCents').as('netCents'),
          fn.sum<number>('taxCents').as('taxCents'),
        ])
        .groupBy(groupedBy)
        .orderBy(by === 'date' ? 'date' : 'taxRate')
        .orderBy('taxRate')
        .execute(),
    );

    const rows = groups.map(({ taxRate, firstDay, orders, netCents, taxCents }): TaxRow => {
      const key = by === 'date' ? firstDay : `${percentText(taxRate)}%`;
      const net = fromCents(netCents);
      const tax = fromCents(taxCents);
      return { key, label: key, taxRate, orders, net, tax, amount: addAmounts(net, tax) };
    });
    const totals = totalsOf(rows);
    const title = `Tax by ${by}`;
    const table = reportTableOf({ title, subtitle: periodLabel(period), columns: columnsOf(by, totals), rows });
    return { rows, totals, table };
  },
};
