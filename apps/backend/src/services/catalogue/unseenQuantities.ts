import { LIVE_ORDER_STATES } from '@sfr/domain';

import type { Sql } from '../../db/database';

/**
 * For each product, the quantity in live orders after `afterDocument` that its imported stock does not allow for: those
 * in no batch that the import had seen, and on no invoice that was known by then.
 */
export const unseenQuantities = async (sql: Sql, companyId: string, afterDocument: number) => {
  const rows = await sql
    .selectFrom('orderLines as lines')
    .innerJoin('orders', (join) =>
      join.onRef('orders.companyId', '=', 'lines.companyId').onRef('orders.document', '=', 'lines.document'),
    )
    .innerJoin('products', (join) =>
      join.onRef('products.companyId', '=', 'lines.companyId').onRef('products.code', '=', 'lines.productCode'),
    )
    .select(({ fn }) => ['lines.productCode', fn.sum<number>('lines.qty').as('qty')])
    .where('lines.companyId', '=', companyId)
    .where('lines.document', '>', afterDocument)
    .where('orders.document', '>', afterDocument)
    .where('orders.state', 'in', LIVE_ORDER_STATES)
    .where((eb) => eb('orders.batch', 'is', null).or('orders.batch', '>', eb.ref('products.stockSeenBatch')))
    .where((eb) =>
      eb('orders.invoicedPosition', 'is', null).or('orders.invoicedPosition', '>', eb.ref('products.stockPosition')),
    )
    .groupBy('lines.productCode')
    .execute();
  return rows.map(({ productCode, qty }) => [productCode, qty] as const);
};
