import type { Kysely } from 'kysely';

const STAMPED_TABLES = ['customers', 'portfolios', 'orders', 'imports', 'visits', 'orderEvents'];

export const up = async (db: Kysely<unknown>) => {
  const rename = (table: string, from: string, to: string) =>
    db.schema.alterTable(table).renameColumn(from, to).execute();

  for (const table of STAMPED_TABLES) await rename(table, 'position', 'writeNumber');
  await rename('products', 'stockPosition', 'stockWriteNumber');
  await rename('orders', 'invoicedPosition', 'invoicedWriteNumber');
};
