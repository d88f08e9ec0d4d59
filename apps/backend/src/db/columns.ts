import { type ColumnDefinitionBuilder, type CreateTableBuilder, type Kysely, sql } from 'kysely';

import { dialectOf } from './dialectOf';

/** SQLite has no booleans, so both databases store 0 and 1. */
export type Flag = 0 | 1;

export const toFlag = (value: boolean): Flag => (value ? 1 : 0);

/** The types that mean the same in SQLite and PostgreSQL. Days, instants and JSON are text; money is whole cents. */
const SQL_TYPES = { text: 'text', int: 'bigint', real: 'double precision', bytes: 'bytea' } as const;

export type Kind = keyof typeof SQL_TYPES;

/** A column's type; a question mark allows null. */
export type Column = Kind | `${Kind}?`;

interface TableDefinition {
  columns: Record<string, Column>;
  key: string[];
  unique?: string[][];
  indexes?: string[][];
}

/** Text sorts by code point in both databases, whatever the locale of the PostgreSQL server. */
export const sqlTypeOf = (db: Kysely<unknown>, kind: Kind) =>
  kind === 'text' && dialectOf(db) === 'postgres' ? sql`text collate "C"` : SQL_TYPES[kind];

export const createTable = async (db: Kysely<unknown>, name: string, table: TableDefinition): Promise<void> => {
  let builder: CreateTableBuilder<string, string> = db.schema.createTable(name);
  for (const [column, type] of Object.entries(table.columns)) {
    const constrain = (definition: ColumnDefinitionBuilder) => (type.endsWith('?') ? definition : definition.notNull());
    builder = builder.addColumn(column, sqlTypeOf(db, type.replace('?', '') as Kind), constrain);
  }
  await builder.addPrimaryKeyConstraint(`${name}_key`, table.key).execute();

  const indexOn = (columns: string[]) =>
    db.schema
      .createIndex([name, ...columns].join('_'))
      .on(name)
      .columns(columns);
  for (const columns of table.unique ?? []) await indexOn(columns).unique().execute();
  for (const columns of table.indexes ?? []) await indexOn(columns).execute();
};
