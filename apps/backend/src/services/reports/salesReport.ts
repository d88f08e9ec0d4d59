import type { ReportQuery } from '@sfr/contract';
import {
  fromCents,
  indexBy,
  type Sale,
  SALES_GROUPINGS,
  type SalesGrouping,
  salesTable,
  summariseSales,
} from '@sfr/domain';
import { reportWords } from '@sfr/messages';

import type { Sql } from '../../db/database';
import { unindexed } from '../../db/unindexed';

import type { ReportDefinition } from './definition';
import { liveOrders } from './liveOrders';

const GROUPED_BY = {
  product: 'orderLines.productCode',
  supplier: 'orderLines.supplier',
  date: 'orders.date',
  seller: 'orders.sellerCode',
  customer: 'orders.customerId',
} as const;

/** Today's code and name of whatever the lines are grouped by, so that a renamed record stays one row. */
const recordsOf = async (sql: Sql, companyId: string, by: SalesGrouping) => {
  if (by === 'supplier' || by === 'date') return [];
  if (by === 'customer') {
    return sql.selectFrom('customers').select(['id', 'code', 'name']).where('companyId', '=', companyId).execute();
  }
  return sql
    .selectFrom(by === 'product' ? 'products' : 'companySellers')
    .select(['code as id', 'code', 'name'])
    .where('companyId', '=', companyId)
    .execute();
};

const loadSales = async (sql: Sql, companyId: string, period: ReportQuery, by: SalesGrouping) => {
  // SQLite keeps the order of a cross join. Left to choose, it walks every line ever sold to find a period's.
  const groups = await liveOrders(sql, companyId, period)
    .crossJoin('orderLines')
    .whereRef('orderLines.companyId', '=', 'orders.companyId')
    .whereRef('orderLines.document', '=', 'orders.document')
    .select(({ fn, ref }) => [
      ref(GROUPED_BY[by]).as('id'),
      fn.sum<number>('orderLines.qty').as('qty'),
      fn.sum<number>('orderLines.netCents').as('netCents'),
      fn.sum<number>('orderLines.taxCents').as('taxCents'),
    ])
    .groupBy(unindexed(sql, GROUPED_BY[by]))
    .execute();
  const records = indexBy(await recordsOf(sql, companyId, by), (record) => record.id);

  return groups.map(({ id, qty, netCents, taxCents }): Sale => {
    const { code = id, name = id } = records.get(id) ?? {};
    return { key: code, label: name, qty, net: fromCents(netCents), tax: fromCents(taxCents) };
  });
};

export const salesReport: ReportDefinition<SalesGrouping> = {
  name: 'sales',
  title: reportWords.sales,
  description: reportWords.salesAbout,
  groupings: SALES_GROUPINGS,
  period: 'range',
  takesSeller: true,

  async run(backend, company, { by, t, ...period }) {
    const report = summariseSales(await backend.db.read((sql) => loadSales(sql, company.id, period, by)), by);
    return { ...report, table: salesTable(report, period, by, t) };
  },
};
