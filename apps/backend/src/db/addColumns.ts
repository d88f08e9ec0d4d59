import type { Kysely } from 'kysely';

import { type Column, type Kind, sqlTypeOf } from './columns';

/** A column that allows no null also names the value that the rows already there take. */
type AddedColumn = Extract<Column, `${Kind}?`> | [Kind, string | number];

export const addColumns = async (db: Kysely<unknown>, table: string, columns: Record<string, AddedColumn>) => {
  for (const [name, column] of Object.entries(columns)) {
    const [kind, filling] = typeof column === 'string' ? [column.replace('?', '') as Kind] : column;
    await db.schema
      .alterTable(table)
      .addColumn(name, sqlTypeOf(db, kind), (added) =>
        filling === undefined ? added : added.notNull().defaultTo(filling),
      )
      .execute();
  }
};
