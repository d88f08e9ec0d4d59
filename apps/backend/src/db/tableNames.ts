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

export const tablesWithColumn = async (sql: Sql, column: string): Promise<string[]> => {
  const queries = {
    sqlite: fragment<{ name: string }>`select own.name from sqlite_schema as own, pragma_table_info(own.name) as columns
      where own.type = 'table' and columns.name = ${column}`,
    postgres: fragment<{ name: string }>`select table_name as name from information_schema.columns
      where table_schema = current_schema() and column_name = ${column}`,
  };
  return (await queries[dialectOf(sql)].execute(sql)).rows.map((row) => row.name);
};
