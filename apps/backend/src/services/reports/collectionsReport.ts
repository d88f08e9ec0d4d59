import {
  compareKeys,
  fromCents,
  groupColumns,
  groupedBy,
  LIVE_PAYMENT_STATES,
  type PaymentMethod,
  periodLabel,
  reportTableOf,
  sumOf,
} from '@sfr/domain';
import { collectionReportWords, paymentMethodWords, reportWords, type Translator } from '@sfr/messages';

import type { Sql } from '../../db/database';
import { unindexed } from '../../db/unindexed';

import type { ReportDefinition } from './definition';

const COLUMNS = { seller: 'sellerCode', method: 'method', date: 'date', customer: 'customerId' } as const;

type Grouping = keyof typeof COLUMNS;

/** Gives the key and the label of a group from its value in `payments`. */
const namerFor = async (sql: Sql, companyId: string, by: Grouping, t: Translator) => {
  if (by === 'date') return (key: string) => ({ key, label: key });
  if (by === 'method') return (key: string) => ({ key, label: t(paymentMethodWords[key as PaymentMethod]) });
  const records =
    by === 'seller'
      ? sql.selectFrom('companySellers').select(['code as id', 'code', 'name']).where('companyId', '=', companyId)
      : sql.selectFrom('customers').select(['id', 'code', 'name']).where('companyId', '=', companyId);
  const named = new Map((await records.execute()).map(({ id, code, name }) => [id, { key: code, label: name }]));
  return (id: string) => named.get(id) ?? { key: id, label: id };
};

export const collectionsReport: ReportDefinition<Grouping> = {
  name: 'collections',
  title: collectionReportWords.collections,
  description: collectionReportWords.collectionsAbout,
  groupings: ['seller', 'method', 'date', 'customer'],
  period: 'range',
  takesSeller: true,

  run: ({ db }, { id: companyId }, { by, from, to, seller, t }) =>
    db.read(async (sql) => {
      let payments = sql
        .selectFrom('payments')
        .where((eb) => eb.and({ companyId, sellerCode: seller }))
        .where('state', 'in', LIVE_PAYMENT_STATES);
      if (from !== undefined) payments = payments.where('date', '>=', from);
      if (to !== undefined) payments = payments.where('date', '<=', to);
      const sums = await payments
        .select(({ fn, ref }) => [
          ref(COLUMNS[by]).$castTo<string>().as('value'),
          fn.countAll<number>().as('count'),
          fn.sum<number>('amountCents').as('cents'),
        ])
        .groupBy(unindexed(sql, COLUMNS[by]))
        .execute();

      const nameOf = await namerFor(sql, companyId, by, t);
      const rows = sums
        .map(({ value, count, cents }) => ({ ...nameOf(value), count, amount: fromCents(cents) }))
        .sort((a, b) => (by === 'date' ? 0 : b.amount - a.amount) || compareKeys(a.key, b.key));
      const totals = {
        count: rows.reduce((sum, { count }) => sum + count, 0),
        amount: sumOf(rows, ({ amount }) => amount),
      };

      const table = reportTableOf<(typeof rows)[number]>(t, {
        title: t(collectionReportWords.collectionsBy, groupedBy(by, t)),
        subtitle: periodLabel({ from, to }, t),
        columns: [
          ...groupColumns(by, t),
          {
            heading: t(collectionReportWords.payments),
            kind: 'count',
            value: ({ count }) => count,
            total: totals.count,
          },
          { heading: t(reportWords.amount), kind: 'amount', value: ({ amount }) => amount, total: totals.amount },
        ],
        rows,
      });
      return { rows, totals, table };
    }),
};
