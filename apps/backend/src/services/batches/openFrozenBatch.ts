import { setImmediate as letOthersRun } from 'node:timers/promises';

import { compareKeys, type BatchKind, isSameValue } from '@sfr/domain';
import { type FrozenDocument, writeFiles } from '@sfr/exchange';

import type { Database, Sql } from '../../db/database';
import { type FreezingContext } from '../exportCheck/freezeOrders';
import type { BatchCustomer } from '../exportCheck/parties';
import { addTotals, NO_ORDERS, toControlTotals } from '../orders/controlTotals';
import { requireFormat } from '../profile/requireFormat';

import { type BatchRow, readBatchSettings, baseNameOf } from './batchRows';
import { type BatchContents, CONTENTS } from './contents';

const readCustomers = async (sql: Sql, { companyId, number }: BatchRow) => {
  const rows = await sql
    .selectFrom('batchCustomers')
    .select(['customerId', 'customer'])
    .where((eb) => eb.and({ companyId, batch: number }))
    .execute();
  return new Map<string, BatchCustomer>(rows.map((row) => [row.customerId, JSON.parse(row.customer)]));
};

/** Nothing that these pages read ever changes, so each takes a short snapshot of its own. */
const pagesOf = async function* <Frozen extends FrozenDocument>(
  db: Database,
  batch: BatchRow,
  contents: BatchContents<Frozen>,
  context: FreezingContext,
) {
  let read = NO_ORDERS;
  for (let after = 0; ;) {
    const page: Frozen[] = await db.read((sql) => contents.readPage(sql, batch.number, after, context));
    const last = page.at(-1);
    if (!last) break;
    read = page.map(contents.totalsOf).reduce(addTotals, read);
    yield page;
    after = last.document;
    await letOthersRun();
  }
  if (!isSameValue(toControlTotals(read), toControlTotals(batch))) {
    throw new Error(`The lines of batch ${batch.number} do not add up to its control totals`);
  }
};

/** A batch as it was claimed, whatever has changed since. */
export const openFrozenBatch = async (db: Database, batch: BatchRow) => {
  const { products, ...context } = await db.read((sql) => readBatchSettings(sql, batch));
  const customers = await db.read((sql) => readCustomers(sql, batch));
  const freezing = { companyId: batch.companyId, profile: context.profile, customers, products: new Map(products) };
  const write = <Kind extends BatchKind>(kind: Kind, format: string) =>
    writeFiles(requireFormat(kind, format, context), pagesOf(db, batch, CONTENTS[kind], freezing), baseNameOf(batch));
  return {
    changedCustomers: [...customers.values()]
      .flatMap((customer) => customer.inCustomersFile ?? [])
      .sort((a, b) => compareKeys(a.code, b.code)),
    piecesIn: (format: string) => write(batch.kind, format),
  };
};
