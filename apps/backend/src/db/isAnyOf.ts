import { type Expression, sql as fragment, type SqlBool } from 'kysely';

import type { Sql } from './database';
import { dialectOf } from './dialectOf';
import { storable } from './storable';

/** `column in (...)` for a list of any length, empty included. The list travels as one parameter. */
export const isAnyOf = (
  sql: Sql,
  column: string | Expression<unknown>,
  values: Iterable<string | number>,
): Expression<SqlBool> => {
  const value = typeof column === 'string' ? fragment.ref(column) : column;
  const list = Array.from(values, storable);
  return dialectOf(sql) === 'postgres'
    ? fragment<SqlBool>`${value} = any(${list})`
    : fragment<SqlBool>`${value} in (select value from json_each(${JSON.stringify(list)}))`;
};
