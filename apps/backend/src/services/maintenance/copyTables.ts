import { sql as fragment, type Kysely } from 'kysely';

import type { Sql } from '../../db/database';
import { dialectOf } from '../../db/dialectOf';
import { insertUntypedRows } from '../../db/insertRows';
import { dataTableNames } from '../../db/migrate';

const PAGE_ROWS = 500;

type AnyTables = Kysely<Record<string, object>>;

const forEachPage = async (sql: Sql, table: string, take: (rows: object[]) => Promise<void>): Promise<void> => {
  const everything = (sql as unknown as AnyTables).selectFrom(table).selectAll();

  if (dialectOf(sql) === 'sqlite') {
    const pages = sql.getExecutor().stream<object>(everything.compile(), PAGE_ROWS);
    for await (const { rows } of pages) await take(rows);
    return;
  }

  await fragment`declare copied no scroll cursor for ${everything}`.execute(sql);
  const nextPage = async () => (await fragment.raw<object>(`fetch ${PAGE_ROWS} from copied`).execute(sql)).rows;
  for (let rows = await nextPage(); rows.length > 0; rows = await nextPage()) await take(rows);
  await fragment`close copied`.execute(sql);
};

export const countRows = async (sql: Sql): Promise<number> => {
  let counted = 0;
  for (const table of await dataTableNames(sql)) {
    const { rows } = await fragment<{ n: number }>`select count(*) as n from ${fragment.table(table)}`.execute(sql);
    counted += rows[0]?.n ?? 0;
  }
  return counted;
};

/**
 * Replaces every table's rows in one transaction with those of another, in flat memory, and returns how many there were.
 * One side is always SQLite, whose file holds our tables and nobody else's; so that side names them.
 */
export const copyTables = async (from: Sql, to: Sql): Promise<number> => {
  const tables = await dataTableNames(dialectOf(to) === 'sqlite' ? to : from);
  let copied = 0;
  for (const table of tables) {
    await (to as unknown as AnyTables).deleteFrom(table).execute();
    await forEachPage(from, table, (rows) => {
      copied += rows.length;
      return insertUntypedRows(to, table, rows);
    });
  }
  return copied;
};
