import { sql as fragment } from 'kysely';

import { notFound } from '../errors';

import { connectPostgres } from './connectPostgres';
import { connectSqlite } from './connectSqlite';
import { createQueues } from './createQueues';
import type { Database, DatabaseLocation, Sql, WriteOptions } from './database';
import { dialectOf } from './dialectOf';
import { migrate } from './migrate';

const SHARED_QUEUE = '';

const raiseCounter = async (sql: Sql, companyId: string, { routine }: WriteOptions = {}): Promise<number> => {
  const raised = await sql
    .updateTable('companies')
    .set((eb) => ({ counter: eb('counter', '+', 1), revision: eb('revision', '+', routine ? 0 : 1) }))
    .where('id', '=', companyId)
    .returning('counter')
    .executeTakeFirst();
  if (!raised) throw notFound(`There is no company "${companyId}"`);
  return raised.counter;
};

const connectTo = (location: DatabaseLocation): Database => {
  const { reader, writer } = 'url' in location ? connectPostgres(location.url) : connectSqlite(location.file);
  const dialect = dialectOf(writer);
  const inTurn = createQueues();

  // Writers queue here, where waiting costs no connection. SQLite has one writer for the whole file.
  const transact = <Result>(queue: string, work: (sql: Sql) => Promise<Result>) =>
    inTurn(dialect === 'sqlite' ? SHARED_QUEUE : queue, () => writer.transaction().execute(work));

  return {
    location,
    dialect,
    read: (work) => reader.transaction().setIsolationLevel('repeatable read').setAccessMode('read only').execute(work),
    write: (companyId, work, options) =>
      transact(companyId, async (sql) => work(sql, await raiseCounter(sql, companyId, options))),
    writeShared: (work) =>
      transact(SHARED_QUEUE, async (sql) => {
        if (dialect === 'postgres')
          await fragment`select pg_advisory_xact_lock(hashtext(current_schema()))`.execute(sql);
        return work(sql);
      }),
    close: async () => {
      await reader.destroy();
      await writer.destroy();
    },
  };
};

/** Opens the database, creating or migrating it as needed. */
export const openDatabase = async (location: DatabaseLocation): Promise<Database> => {
  const db = connectTo(location);
  try {
    await migrate(db);
    return db;
  } catch (error) {
    await db.close();
    throw error;
  }
};
