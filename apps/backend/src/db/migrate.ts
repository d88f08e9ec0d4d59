import { plainText } from '@sfr/messages';
import { sql as fragment, type Kysely, Migrator } from 'kysely';

import { conflict } from '../errors';

import { addColumns } from './addColumns';
import type { Connections, Sql } from './database';
import { dialectOf } from './dialectOf';
import { MIGRATIONS } from './migrations';
import { tableNames } from './tableNames';

/** The first release looks for this table, and so refuses our data as newer. */
const LOG_TABLE = 'migrations';
const LOCK_TABLE = 'migrationLock';

/** The tables that hold the companies' data, which is all but the migrator's own. */
export const dataTableNames = async (sql: Sql): Promise<string[]> =>
  (await tableNames(sql)).filter((name) => name !== LOG_TABLE && name !== LOCK_TABLE);

const appliedMigrations = async (sql: Sql) => {
  if (!(await tableNames(sql)).includes(LOG_TABLE)) return [];
  return (await fragment<{ name: string; timestamp?: string }>`select * from migrations`.execute(sql)).rows;
};

/** The first release logged only each migration's name, and the migrator also wants its time. */
const addTimesToLog = (writer: Sql) =>
  writer.transaction().execute(async (sql) => {
    if (dialectOf(sql) === 'postgres') await fragment`lock table migrations`.execute(sql);
    const [first] = await appliedMigrations(sql);
    if (first?.timestamp !== undefined) return;
    await addColumns(sql as unknown as Kysely<unknown>, LOG_TABLE, { timestamp: ['text', new Date(0).toISOString()] });
  });

/** Brings the database up to date in one transaction. Data from a newer version is refused before any write. */
export const migrate = async ({ reader, writer }: Connections): Promise<void> => {
  const applied = await reader.transaction().execute(appliedMigrations);
  const unknown = applied.find(({ name }) => !Object.hasOwn(MIGRATIONS, name));
  if (unknown) {
    throw conflict(
      'newer_data',
      plainText(`This data is from a newer version of sfr (it has "${unknown.name}"). Upgrade sfr.`),
    );
  }
  if (applied.length === Object.keys(MIGRATIONS).length) return;
  if (applied.some(({ timestamp }) => timestamp === undefined)) await addTimesToLog(writer);

  const { error } = await new Migrator({
    db: writer,
    provider: { getMigrations: () => Promise.resolve(MIGRATIONS) },
    migrationTableName: LOG_TABLE,
    migrationLockTableName: LOCK_TABLE,
    // Otherwise a clock that was once set back would read as a corrupted log.
    allowUnorderedMigrations: true,
  }).migrateToLatest();
  if (error) throw error;
};
