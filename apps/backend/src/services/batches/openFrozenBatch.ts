import { setImmediate as letOthersRun } from 'node:timers/promises';

import { compareKeys, toCents } from '@sfr/domain';
import type { FrozenOrder } from '@sfr/exchange';

import type { Database, Sql } from '../../db/database';
import { FIXED_ORDER_COLUMNS, type FreezingContext, freezeOrders, ORDERS_PER_PAGE } from '../exportCheck/freezeOrders';
import type { BatchCustomer } from '../exportCheck/parties';

import { type BatchRow, readBatchSettings } from './batchRows';

const readCustomers = async (sql: Sql, { companyId, number }: BatchRow) => {
  const rows = await sql
    .selectFrom('batchCustomers')
    .select(['customerId', 'customer'])
    .where((eb) => eb.and({ companyId, batch: number }))
    .execute();
  return new Map<string, BatchCustomer>(rows.map((row) => [row.customerId, JSON.parse(row.customer)]));
};

const readPage = async (sql: Sql, batch: BatchRow, after: number, context: FreezingContext) => {
  const orders = await sql
    .selectFrom('batchOrders')
    .innerJoin('orders', (join) =>
      join
        .onRef('orders.companyId', '=', 'batchOrders.companyId')
        .onRef('orders.document', '=', 'batchOrders.document'),
    )
    .select([...FIXED_ORDER_COLUMNS, 'batchOrders.customerId'])
    .where('batchOrders.companyId', '=', batch.companyId)
    .where('batchOrders.batch', '=', batch.number)
    .where('batchOrders.document', '>', after)
    .orderBy('batchOrders.document')
    .limit(ORDERS_PER_PAGE)
    .execute();
  return freezeOrders(sql, orders, context);
};

/** Nothing that these pages read ever changes, so each takes a short snapshot of its own. */
const pagesOf = async function* (db: Database, batch: BatchRow, context: FreezingContext) {
  const read = { lines: 0, subtotalCents: 0, taxCents: 0 };
  for (let after = 0; ;) {
    const page: FrozenOrder[] = await db.read((sql) => readPage(sql, batch, after, context));
    const last = page.at(-1);
    if (!last) break;
    for (const line of page.flatMap((order) => order.lines)) {
      read.lines += 1;
      read.subtotalCents += toCents(line.net);
      read.taxCents += toCents(line.tax);
    }
    yield page;
    after = last.document;
    await letOthersRun();
  }
  if (read.lines !== batch.lines || read.subtotalCents !== batch.subtotalCents || read.taxCents !== batch.taxCents) {
    throw new Error(`The lines of batch ${batch.number} do not add up to its control totals`);
  }
};

/** A batch as it was claimed, whatever has changed since. */
export const openFrozenBatch = async (db: Database, batch: BatchRow) => {
  const { products, ...context } = await db.read((sql) => readBatchSettings(sql, batch));
  const customers = await db.read((sql) => readCustomers(sql, batch));
  const freezing = { companyId: batch.companyId, profile: context.profile, customers, products: new Map(products) };
  return {
    context,
    changedCustomers: [...customers.values()]
      .flatMap((customer) => customer.inCustomersFile ?? [])
      .sort((a, b) => compareKeys(a.code, b.code)),
    pages: () => pagesOf(db, batch, freezing),
  };
};
