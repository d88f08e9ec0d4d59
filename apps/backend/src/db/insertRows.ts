import { setImmediate as letOthersRun } from 'node:timers/promises';

import { CompiledQuery, type Insertable } from 'kysely';

import type { Sql } from './database';
import { type DialectName, dialectOf } from './dialectOf';
import { storable } from './storable';
import type { Tables } from './tables';

/** SQLite is fastest on a short statement that it has prepared before; PostgreSQL on few round trips. */
const ROWS_PER_STATEMENT = { sqlite: 50, postgres: 1_000 };
const ROWS_BETWEEN_PAUSES = 5_000;

type ColumnOf<Table extends keyof Tables> = keyof Tables[Table] & string;

/** A stored row with the same `key` takes the new row's `update` columns, or stays as it is when there are none. */
export interface OnConflict<Column extends string = string> {
  key: readonly Column[];
  update?: readonly Column[];
}

const quoted = (name: string) => `"${name.replaceAll('"', '""')}"`;

const conflictClause = ({ key, update = [] }: OnConflict): string => {
  const changes = update.map((column) => `${quoted(column)} = excluded.${quoted(column)}`);
  const action = changes.length === 0 ? 'nothing' : `update set ${changes.join(', ')}`;
  return `on conflict (${key.map(quoted).join(', ')}) do ${action}`;
};

const placeholders = (dialect: DialectName, rowCount: number, width: number): string => {
  const cell = (index: number) => (dialect === 'postgres' ? `$${index + 1}` : '?');
  const row = (start: number) => Array.from({ length: width }, (_, column) => cell(start + column)).join(',');
  return Array.from({ length: rowCount }, (_, index) => `(${row(index * width)})`).join(',');
};

/** As `insertRows`, for code that learns the table's name at run time. */
export const insertUntypedRows = async (
  sql: Sql,
  table: string,
  rows: readonly object[],
  onConflict?: OnConflict,
): Promise<void> => {
  const columns = Object.keys(rows[0] ?? {});
  const dialect = dialectOf(sql);
  const size = ROWS_PER_STATEMENT[dialect];
  const statementFor = (rowCount: number) =>
    `insert into ${quoted(table)} (${columns.map(quoted).join(', ')}) ` +
    `values ${placeholders(dialect, rowCount, columns.length)} ${onConflict ? conflictClause(onConflict) : ''}`;
  const fullStatement = rows.length >= size ? statementFor(size) : '';

  for (let start = 0; start < rows.length; start += size) {
    const chunk = rows.slice(start, start + size) as Record<string, unknown>[];
    const values: unknown[] = [];
    for (const row of chunk) for (const column of columns) values.push(storable(row[column] ?? null));
    const statement = chunk.length === size ? fullStatement : statementFor(chunk.length);
    await sql.executeQuery(CompiledQuery.raw(statement, values));
    if ((start + size) % ROWS_BETWEEN_PAUSES === 0) await letOthersRun();
  }
};

/** Inserts any number of rows that share their columns. With `onConflict.update`, no two of them may share a key. */
export const insertRows: <Table extends keyof Tables>(
  sql: Sql,
  table: Table,
  rows: readonly (Insertable<Tables[Table]> & object)[],
  onConflict?: OnConflict<ColumnOf<Table>>,
) => Promise<void> = insertUntypedRows;
