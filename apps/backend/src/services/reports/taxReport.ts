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

const totalsOf = (rows: readonly TaxRow[]): TaxTotals => ({
  orders: rows.reduce((count, row) => count + row.orders, 0),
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

/** Rates are never mixed in a row, so a day on which the rate changed has two. */
export const taxReport: ReportDefinition<TaxGrouping> = {
  name: 'tax',
  title: reportWords.taxSummary,
  description: reportWords.taxAbout,
  groupings: ['date', 'rate'],
  period: 'range',
  takesSeller: true,

  async run(backend, company, { by, t, ...period }) {
    const keys = by === 'date' ? (['date', 'taxRate'] as const) : (['taxRate'] as const);
    const groups = await backend.db.read((sql) =>
      liveOrders(sql, company.id, period)
        .select(({ fn }) => [
          'taxRate',
          fn.min('date').as('firstDay'),
          fn.countAll<number>().as('orders'),
          fn.sum<number>('subtotalCents').as('netCents'),
          fn.sum<number>('taxCents').as('taxCents'),
        ])
        .groupBy(keys)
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
