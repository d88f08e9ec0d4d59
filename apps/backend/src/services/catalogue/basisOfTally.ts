import { LIVE_ORDER_STATES } from '@sfr/domain';

import type { Sql } from '../../db/database';
import { versionOf } from '../versionOf';

/**
 * A digest of all that a count of unseen quantities depends on, new orders aside: what each product's import had seen, and
 * which orders are dead, invoiced or in a batch that an import had seen. While it stays the same, an earlier count holds.
 */
export const basisOfTally = async (sql: Sql, companyId: string): Promise<string> => {
  const products = await sql
    .selectFrom('products')
    .select(['code', 'stockSeenBatch', 'stockWriteNumber'])
    .where('companyId', '=', companyId)
    .orderBy('code')
    .execute();
  const lastSeenBatch = products.reduce((last, { stockSeenBatch }) => Math.max(last, stockSeenBatch), 0);

  // No order returns to being live, to a batch or to an import of invoices that it left, so sizes show every change.
  const groups = await sql
    .selectFrom('orders')
    .select(({ fn }) => ['state', 'batch', 'invoicedWriteNumber', 'postedWriteNumber', fn.countAll().as('size')])
    .where('companyId', '=', companyId)
    .where((eb) =>
      eb('state', 'not in', LIVE_ORDER_STATES)
        .or('batch', '<=', lastSeenBatch)
        .or('invoicedWriteNumber', 'is not', null)
        .or('postedWriteNumber', 'is not', null),
    )
    .groupBy(['state', 'batch', 'invoicedWriteNumber', 'postedWriteNumber'])
    .orderBy('state')
    .orderBy('batch')
    .orderBy('invoicedWriteNumber')
    .orderBy('postedWriteNumber')
    .execute();
  return versionOf([products, groups]);
};
