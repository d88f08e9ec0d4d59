import { sql as fragment } from 'kysely';

import type { Sql } from './database';
import { dialectOf } from './dialectOf';

const QUERIES = {
  sqlite: "select name from sqlite_schema where type = 'table' and name not like 'sqlite%'",
  postgres: 'select table_name as name from information_schema.tables where table_schema = current_schema()',
};

export const tableNames = async (sql: Sql): Promise<string[]> => {
  const { rows } = await fragment.raw<{ name: string }>(QUERIES[dialectOf(sql)]).execute(sql);
  return rows.map((row) => row.name).sort();
};
