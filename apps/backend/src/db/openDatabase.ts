import { statfs } from 'node:fs/promises';

import { sql as fragment } from 'kysely';

import { notFound } from '../errors';

import { connectPostgres } from './connectPostgres';
import { connectSqlite } from './connectSqlite';
import { createQueues } from './createQueues';
import type { Connections, Database, DatabaseLocation, Sql } from './database';
import { dialectOf } from './dialectOf';
import { migrate } from './migrate';
import { troubleOf } from './troubleOf';

const SHARED_QUEUE = '';

/** How long a command, or a migration, waits for another program's lock. */
const LONG_PATIENCE_MS = 120_000;

/** Small writes can still succeed on a full disk, so one that failed counts for this long. */
const DISK_FAILURE_COUNTS_MS = 60_000;
const LEAST_FREE_BYTES = 16_000_000;

const raiseCounter = async (sql: Sql, companyId: string): Promise<number> => {
  const raised = await sql
    .updateTable('companies')
    .set((eb) => ({ counter: eb('counter', '+', 1) }))
    .where('id', '=', companyId)
    .returning('counter')
    .executeTakeFirst();
  if (!raised) throw notFound({ code: 'no_such_company', params: { id: companyId } });
  return raised.counter;
};

/** On SQLite, beginning the transaction has locked everything already. */
const lockShared = async (sql: Sql): Promise<void> => {
  if (dialectOf(sql) === 'postgres')
    await fragment`select pg_advisory_xact_lock(hashtext(current_schema()))`.execute(sql);
};

const requireFreeDisk = async (file: string) => {
  const { bavail, bsize } = await statfs(file);
  if (bavail * bsize < LEAST_FREE_BYTES)
    throw Object.assign(new Error(`The disk of ${file} is full`), { code: 'ENOSPC' });
};

const connect = (location: DatabaseLocation, patienceMs: number): Connections =>
  'url' in location ? connectPostgres(location.url, patienceMs) : connectSqlite(location.file, patienceMs);

const disconnect = async ({ reader, writer }: Connections) => {
  await reader.destroy();
  await writer.destroy();
};

const databaseOver = (location: DatabaseLocation, connections: Connections): Database => {
  const { reader, writer } = connections;
  const dialect = dialectOf(writer);
  const inTurn = createQueues(1);
  const lockFailures = new Map<string, { at: number; error: unknown }>();
  let diskFailure: { at: number; error: unknown } | undefined;
  let ownLongWork = 0;

  /** Writers queue here, where waiting costs no connection. SQLite has one writer for the whole file. */
  const transact = <Locked, Result>(
    wanted: string,
    lock: (sql: Sql) => Promise<Locked>,
    work: (sql: Sql, locked: Locked) => Promise<Result>,
  ): Promise<Result> => {
    const queue = dialect === 'sqlite' ? SHARED_QUEUE : wanted;
    const queuedAt = performance.now();

    const attempt = async (): Promise<Result> => {
      let hasBegun = false;
      try {
        return await writer.transaction().execute(async (sql) => {
          const locked = await lock(sql);
          hasBegun = true;
          return work(sql, locked);
        });
      } catch (error) {
        const trouble = troubleOf(error);
        if (trouble === 'database_locked' && !hasBegun && ownLongWork > 0) return attempt();
        if (trouble === 'database_locked') lockFailures.set(queue, { at: performance.now(), error });
        if (trouble === 'disk_full' || trouble === 'disk_failing') diskFailure = { at: performance.now(), error };
        throw error;
      }
    };

    return inTurn(queue, async () => {
      // Those who stood behind a writer that gave up have waited for the same lock.
      const failure = lockFailures.get(queue);
      if (failure && failure.at > queuedAt) throw failure.error;
      return attempt();
    });
  };

  const read: Database['read'] = (work) =>
    reader.transaction().setIsolationLevel('repeatable read').setAccessMode('read only').execute(work);

  return {
    location,
    dialect,
    read,
    write: (companyId, work) => transact(companyId, (sql) => raiseCounter(sql, companyId), work),
    writeShared: (work) => transact(SHARED_QUEUE, lockShared, work),
    bePatientDuring: (work) => {
      ownLongWork += 1;
      return work.finally(() => (ownLongWork -= 1));
    },
    checkHealth: async () => {
      await read((sql) => sql.selectFrom('companies').select('id').limit(1).execute());
      if (diskFailure && performance.now() - diskFailure.at < DISK_FAILURE_COUNTS_MS) throw diskFailure.error;
      if ('file' in location) await requireFreeDisk(location.file);
      if (ownLongWork > 0) return;
      // Takes the locks that writers take, and changes nothing.
      await transact(SHARED_QUEUE, lockShared, async (sql) => {
        if (dialect === 'postgres') await sql.selectFrom('companies').select('id').forShare().execute();
      });
    },
    close: () => disconnect(connections),
  };
};

/** Opens the database, creating or migrating it as needed. A write waits `patienceMs` for another program's lock. */
export const openDatabase = async (location: DatabaseLocation, patienceMs = LONG_PATIENCE_MS): Promise<Database> => {
  const migrating = connect(location, LONG_PATIENCE_MS);
  await migrate(migrating).finally(() => disconnect(migrating));
  return databaseOver(location, connect(location, patienceMs));
};
