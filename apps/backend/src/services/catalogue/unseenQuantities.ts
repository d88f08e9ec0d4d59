import { setImmediate as letOthersRun } from 'node:timers/promises';

import { chunksOf, LIVE_ORDER_STATES } from '@sfr/domain';
import { sql as fragment } from 'kysely';

import type { Sql } from '../../db/database';
import { isAnyOf } from '../../db/isAnyOf';

const ORDERS_BETWEEN_PAUSES = 500;

interface Span {
  afterDocument: number;
  /** Every product's stock allows for the batches up to this one, so their orders need not be read. */
  batchSeenByAll: number;
}

const WAS_DELIVERED = fragment`batches."deliveredWriteNumber" < products."stockWriteNumber"`;

/** Whether a product's count allows for an order. A count of the morning cannot, whatever the evening's books say. */
const IS_ALLOWED_FOR = fragment`(
  (${WAS_DELIVERED} and orders.batch <= products."stockSeenBatch")
  or (orders."invoicedWriteNumber" < products."stockWriteNumber"
    and coalesce(orders."bookedOn" <= products."stockDay", true))
  or (${WAS_DELIVERED} and orders."bookedOn" <= products."stockDay"
    and coalesce(orders."invoicedWriteNumber", orders."postedWriteNumber") is not null)
)`;

const sumUnseen = (sql: Sql, companyId: string, documents: number[]) =>
  sql
    .selectFrom('orderLines as lines')
    .innerJoin('orders', (join) =>
      join.onRef('orders.companyId', '=', 'lines.companyId').onRef('orders.document', '=', 'lines.document'),
    )
    .innerJoin('products', (join) =>
      join.onRef('products.companyId', '=', 'lines.companyId').onRef('products.code', '=', 'lines.productCode'),
    )
    .leftJoin('batches', (join) =>
      join.onRef('batches.companyId', '=', 'orders.companyId').onRef('batches.number', '=', 'orders.batch'),
    )
    .select(({ fn }) => ['lines.productCode', fn.sum<number>('lines.qty').as('qty')])
    .where('lines.companyId', '=', companyId)
    .where(isAnyOf(sql, 'lines.document', documents))
    .where(fragment<boolean>`${IS_ALLOWED_FOR} is not true`)
    .groupBy('lines.productCode')
    .execute();

/** For each product, the quantity in live orders that its imported stock does not allow for. */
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
