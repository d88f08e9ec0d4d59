import SQLite from 'better-sqlite3';
import { Kysely, Migrator, PostgresDialect, SqliteDialect } from 'kysely';
import pg from 'pg';

import { notFound } from '../errors';

import type { Database, Sql } from './database';
import { MIGRATIONS } from './migrations';

export type DatabaseLocation = { file: string } | { url: string };

const BUSY_TIMEOUT_MS = 30_000;

const connectSqlite = (file: string): Sql => {
  const database = new SQLite(file, { timeout: BUSY_TIMEOUT_MS });
  database.pragma('journal_mode = WAL');
  database.pragma('synchronous = FULL');
  return new Kysely({ dialect: new SqliteDialect({ database }) });
};

const connectPostgres = (connectionString: string): Sql => {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.NUMERIC, Number);
  return new Kysely({ dialect: new PostgresDialect({ pool: new pg.Pool({ connectionString, types }) }) });
};

export const openDatabase = async (location: DatabaseLocation): Promise<Database> => {
  const writer = 'url' in location ? connectPostgres(location.url) : connectSqlite(location.file);
  const reader = 'url' in location ? writer : connectSqlite(location.file);

  const { error } = await new Migrator({
    db: writer,
    provider: { getMigrations: async () => MIGRATIONS },
  }).migrateToLatest();
  if (error) throw error;

  return {
    dialect: 'url' in location ? 'postgres' : 'sqlite',
    read: (work) => reader.transaction().setIsolationLevel('repeatable read').execute(work),
    write: (companyId, work) =>
      writer.transaction().execute(async (sql) => {
        const raised = await sql
          .updateTable('companies')
          .set((eb) => ({ counter: eb('counter', '+', 1) }))
          .where('id', '=', companyId)
          .returning('counter')
          .executeTakeFirst();
        if (!raised) throw notFound(`There is no company "${companyId}"`);
        return work(sql, raised.counter);
      }),
    writeShared: (work) => writer.transaction().execute(work),
    close: async () => {
      await Promise.all([...new Set([writer, reader])].map((connection) => connection.destroy()));
    },
  };
};
