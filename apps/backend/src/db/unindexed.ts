import { type RawBuilder, sql as fragment } from 'kysely';

import type { Sql } from './database';
import { dialectOf } from './dialectOf';

/**
 * A column whose index must not be chosen. SQLite takes `companyId = ?` to leave ten rows, so to save a sort it will walk
 * all of a company's past. PostgreSQL knows better.
 */
export const unindexed = <Value>(sql: Sql, column: string): RawBuilder<Value> =>
  dialectOf(sql) === 'sqlite' ? fragment`+${fragment.ref(column)}` : fragment.ref(column);
