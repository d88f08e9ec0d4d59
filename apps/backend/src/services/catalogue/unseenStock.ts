import { setImmediate as letOthersRun } from 'node:timers/promises';

import { chunksOf, LIVE_ORDER_STATES } from '@sfr/domain';
import { sql as fragment } from 'kysely';

import type { Sql } from '../../db/database';
import { isAnyOf } from '../../db/isAnyOf';
import { unindexed } from '../../db/unindexed';

// `unseenStock` holds, for each product, the quantity in live orders that its imported stock does not allow for. The
// writes that change it keep it, so that no download or upload has to read past orders.

const ORDERS_BETWEEN_PAUSES = 500;

const WAS_DELIVERED = fragment`batches."deliveredWriteNumber" < products."stockWriteNumber"`;

/** Whether a product's count allows for an order. A count of the morning cannot, whatever the evening's books say. */
const IS_ALLOWED_FOR = fragment`(
  (${WAS_DELIVERED} and orders.batch <= products."stockSeenBatch")
  or (orders."invoicedWriteNumber" < products."stockWriteNumber" and coalesce(orders."bookedOn" <= products."stockDay", true))
  or (${WAS_DELIVERED} and orders."bookedOn" <= products."stockDay"
    and coalesce(orders."invoicedWriteNumber", orders."postedWriteNumber") is not null)
)`;

/** Adds these orders' share to the count, or with a sign of -1 takes it out. `countedBy` narrows it to one import's products. */
const count = async (sql: Sql, companyId: string, documents: readonly number[], sign: 1 | -1, countedBy?: number) => {
  // In the `where`, PostgreSQL would take a write number that it has never seen to leave one product, and start from there.
  const ofImport =
    countedBy === undefined ? fragment`` : fragment`having min(products."stockWriteNumber") = ${countedBy}`;
  for (const some of chunksOf(documents, ORDERS_BETWEEN_PAUSES)) {
    await fragment`
      insert into "unseenStock" ("companyId", "productCode", qty)
      select orders."companyId", lines."productCode", ${fragment.lit(sign)} * sum(lines.qty)
      from orders
        left join batches on batches."companyId" = orders."companyId" and batches.number = orders.batch
        cross join "orderLines" as lines
        cross join products
      where orders."companyId" = ${companyId} and ${isAnyOf(sql, 'orders.document', some)}
        and lines."companyId" = orders."companyId" and lines.document = orders.document
        and products."companyId" = orders."companyId" and products.code = lines."productCode"
        and ${unindexed(sql, 'orders.state')} in (${fragment.join(LIVE_ORDER_STATES)}) and ${IS_ALLOWED_FOR} is not true
        group by orders."companyId", lines."productCode" ${ofImport}
      on conflict ("companyId", "productCode") do update set qty = "unseenStock".qty + excluded.qty`.execute(sql);
    if (some.length === ORDERS_BETWEEN_PAUSES) await letOthersRun();
  }
};

/** For orders that this write has just stored. */
export const takeFromStock = (sql: Sql, companyId: string, documents: readonly number[]): Promise<void> =>
  count(sql, companyId, documents, 1);

/** Wraps a change that ends these orders, takes them out of a batch, or changes what the books show of them. */
export const keepingStock = async (
  sql: Sql,
  companyId: string,
  documents: Iterable<number>,
  change: () => Promise<unknown>,
): Promise<void> => {
  const all = [...documents];
  await count(sql, companyId, all, -1);
  await change();
  await count(sql, companyId, all, 1);
};

/** For the products whose stock this write has imported. It allows for all batches up to `seenBatch` that were delivered. */
export const recountStock = async (sql: Sql, companyId: string, writeNumber: number, seenBatch: number) => {
  const counted = sql
    .selectFrom('products')
    .select('code')
    .where((eb) => eb.and({ companyId, stockWriteNumber: writeNumber }));
  if (!(await counted.limit(1).executeTakeFirst())) return;
  await sql.deleteFrom('unseenStock').where('companyId', '=', companyId).where('productCode', 'in', counted).execute();

  const batches = sql.selectFrom('batches').select('number').where('companyId', '=', companyId);
  const unseenBatches = await batches
    .where('number', '>', seenBatch)
    .union(batches.where('deliveredAt', 'is', null))
    .execute();
  const orders = sql.selectFrom('orders').select('document').where('companyId', '=', companyId);
  const unseen = await orders
    .where(
      isAnyOf(
        sql,
        'batch',
        unseenBatches.map(({ number }) => number),
      ),
    )
    .unionAll(orders.where('batch', 'is', null).where('state', 'in', LIVE_ORDER_STATES))
    .execute();
  await count(
    sql,
    companyId,
    unseen.map(({ document }) => document),
    1,
    writeNumber,
  );
};
