import { setImmediate as letOthersRun } from 'node:timers/promises';

import { chunksOf } from '@sfr/domain';
import { CompiledQuery, sql as fragment } from 'kysely';

import type { Sql } from '../../db/database';
import { dataTableNames } from '../../db/migrate';

// The SQLite file holds our tables and nobody else's, so in both directions it names them. Rows cross as pages of JSON,
// which is several times faster than the PostgreSQL driver's own reading and binding, and memory stays flat.

const PAGE_ROWS = 1_000;
const ROWS_PER_INSERT = 50;

interface Table {
  name: string;
  columns: { name: string; isBytes: boolean }[];
}

const tablesOf = async (sqlite: Sql): Promise<Table[]> => {
  const tables: Table[] = [];
  for (const name of await dataTableNames(sqlite)) {
    const { rows } = await fragment<{
      name: string;
      type: string;
    }>`select name, type from pragma_table_info(${name})`.execute(sqlite);
    tables.push({ name, columns: rows.map((column) => ({ name: column.name, isBytes: column.type === 'bytea' })) });
  }
  return tables;
};

export const countRows = async (sqlite: Sql): Promise<number> => {
  let counted = 0;
  for (const table of await dataTableNames(sqlite)) {
    const { rows } = await fragment<{ n: number }>`select count(*) as n from ${fragment.table(table)}`.execute(sqlite);
    counted += rows[0]?.n ?? 0;
  }
  return counted;
};

const run = <Row>(sql: Sql, statement: string, values: unknown[] = []) =>
  sql.executeQuery<Row>(CompiledQuery.raw(statement, values));

/** Indexes are quicker built at the end than kept up row by row. */
const withoutIndexes = async (sql: Sql, indexes: { name: string; definition: string }[], fill: () => Promise<void>) => {
  for (const { name } of indexes) await sql.schema.dropIndex(name).execute();
  await fill();
  for (const { definition } of indexes) await run(sql, definition);
};

const copyToSqlite = async (postgres: Sql, sqlite: Sql, { name, columns }: Table) => {
  const cells = columns.map((column) => (column.isBytes ? `encode("${column.name}", 'hex')` : `"${column.name}"`));
  const places = `(${columns.map(({ isBytes }) => (isBytes ? 'unhex(?)' : '?')).join()})`;
  await run(
    postgres,
    `declare copied no scroll cursor for select json_build_array(${cells.join()}) as cells from "${name}"`,
  );
  const nextPage = () => run<{ cells: unknown[] }>(postgres, `fetch ${PAGE_ROWS} from copied`);

  for (let page = await nextPage(); page.rows.length > 0;) {
    const store = async ({ rows }: typeof page) => {
      // Lets the request for the next page leave, so that both databases work at once.
      await letOthersRun();
      for (const some of chunksOf(rows, ROWS_PER_INSERT)) {
        const values = ([] as unknown[]).concat(...some.map((row) => row.cells));
        await run(sqlite, `insert into "${name}" values ${some.map(() => places).join()}`, values);
      }
    };
    [page] = await Promise.all([nextPage(), store(page)]);
  }
  await run(postgres, 'close copied');
};

/** Fills a new SQLite file. Each side is in one transaction. */
export const copyTablesToSqlite = async (postgres: Sql, sqlite: Sql): Promise<void> => {
  const { rows: indexes } = await fragment<{ name: string; definition: string }>`
    select name, sql as definition from sqlite_schema where type = 'index' and sql is not null`.execute(sqlite);
  await withoutIndexes(sqlite, indexes, async () => {
    for (const table of await tablesOf(sqlite)) await copyToSqlite(postgres, sqlite, table);
  });
};

const copyToPostgres = async (sqlite: Sql, postgres: Sql, { name, columns }: Table) => {
  // SQLite's own JSON would round a fraction to 15 digits.
  const cells = columns.map(({ name: column, isBytes }) =>
    isBytes ? `'\\x' || hex("${column}") as "${column}"` : `"${column}"`,
  );
  const pages = sqlite
    .getExecutor()
    .stream<object>(CompiledQuery.raw(`select ${cells.join()} from "${name}"`), PAGE_ROWS);
  const insert = `insert into "${name}" select * from json_populate_recordset(null::"${name}", $1)`;
  for await (const { rows } of pages) await run(postgres, insert, [JSON.stringify(rows)]);
};

/** Replaces the rows of every table. Each side is in one transaction. */
export const copyTablesToPostgres = async (sqlite: Sql, postgres: Sql): Promise<void> => {
  const tables = await tablesOf(sqlite);
  const names = tables.map(({ name }) => name);
  const { rows: indexes } = await fragment<{ name: string; definition: string }>`
    select indexname as name, indexdef as definition from pg_indexes
    where schemaname = current_schema() and tablename = any(${names})
      and indexname not in (select conname from pg_constraint)`.execute(postgres);
  await fragment`truncate ${fragment.join(names.map((name) => fragment.table(name)))}`.execute(postgres);
  await withoutIndexes(postgres, indexes, async () => {
    for (const table of tables) await copyToPostgres(sqlite, postgres, table);
  });
};
