import { setImmediate as letOthersRun } from 'node:timers/promises';

import { chunksOf, LIVE_ORDER_STATES } from '@sfr/domain';

import type { Sql } from '../../db/database';
import { isAnyOf } from '../../db/isAnyOf';

const ORDERS_BETWEEN_PAUSES = 500;

interface Span {
  afterDocument: number;
  /** Every product's stock allows for the batches up to this one, so their orders need not be read. */
  batchSeenByAll: number;
}

const sumUnseen = (sql: Sql, companyId: string, documents: number[]) =>
  sql
    .selectFrom('orderLines as lines')
    .innerJoin('orders', (join) =>
      join.onRef('orders.companyId', '=', 'lines.companyId').onRef('orders.document', '=', 'lines.document'),
    )
    .innerJoin('products', (join) =>
      join.onRef('products.companyId', '=', 'lines.companyId').onRef('products.code', '=', 'lines.productCode'),
    )
    .select(({ fn }) => ['lines.productCode', fn.sum<number>('lines.qty').as('qty')])
    .where('lines.companyId', '=', companyId)
    .where(isAnyOf(sql, 'lines.document', documents))
    .where((eb) => eb('orders.batch', 'is', null).or('orders.batch', '>', eb.ref('products.stockSeenBatch')))
    .where((eb) =>
      eb('orders.invoicedWriteNumber', 'is', null).or(
        'orders.invoicedWriteNumber',
        '>',
        eb.ref('products.stockWriteNumber'),
      ),
    )
    .groupBy('lines.productCode')
    .execute();

/**
 * For each product, the quantity in live orders that its imported stock does not allow for: those in no batch that the
 * import had seen, and on no invoice that was known by then.
 */
export const unseenQuantities = async (sql: Sql, companyId: string, span: Span): Promise<Map<string, number>> => {
  const orders = await sql
    .selectFrom('orders')
    .select('document')
    .where('companyId', '=', companyId)
    .where('state', 'in', LIVE_ORDER_STATES)
    .where('document', '>', span.afterDocument)
    .where((eb) => eb('batch', 'is', null).or('batch', '>', span.batchSeenByAll))
    .execute();
  const documents = orders.map((order) => order.document);

  const quantities = new Map<string, number>();
  for (const chunk of chunksOf(documents, ORDERS_BETWEEN_PAUSES)) {
    for (const { productCode, qty } of await sumUnseen(sql, companyId, chunk)) {
      quantities.set(productCode, (quantities.get(productCode) ?? 0) + qty);
    }
    if (chunk.length === ORDERS_BETWEEN_PAUSES) await letOthersRun();
  }
  return quantities;
};
