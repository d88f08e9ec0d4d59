import { type Expression, sql as fragment, type SqlBool } from 'kysely';

import type { Sql } from './database';
import { dialectOf } from './dialectOf';
import { storable } from './storable';

/** `column in (...)` for a list of any length, empty included. The list travels as one parameter. */
export const isAnyOf = (sql: Sql, column: string, values: Iterable<string | number>): Expression<SqlBool> => {
  const list = Array.from(values, storable);
  return dialectOf(sql) === 'postgres'
    ? fragment<SqlBool>`${fragment.ref(column)} = any(${list})`
    : fragment<SqlBool>`${fragment.ref(column)} in (select value from json_each(${JSON.stringify(list)}))`;
};
