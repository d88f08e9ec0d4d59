import { sql as fragment, type Kysely } from 'kysely';

import { conflict } from '../errors';

import { createTable } from './columns';
import type { Database, Sql } from './database';
import { MIGRATIONS } from './migrations';
import { tableNames } from './tableNames';

export const MIGRATIONS_TABLE = 'migrations';

const appliedMigrations = async (sql: Sql): Promise<string[]> => {
  if (!(await tableNames(sql)).includes(MIGRATIONS_TABLE)) return [];
  const { rows } = await fragment<{ name: string }>`select name from migrations`.execute(sql);
  const applied = rows.map((row) => row.name);

  const unknown = applied.find((name) => !Object.hasOwn(MIGRATIONS, name));
  if (unknown !== undefined) {
    throw conflict('newer_data', `This data is from a newer version of sfr (it has "${unknown}"). Upgrade sfr.`);
  }
  return applied;
};

/** Brings the database up to date in one transaction. Data from a newer version is refused before any write. */
export const migrate = async (db: Database): Promise<void> => {
  if ((await db.read(appliedMigrations)).length === Object.keys(MIGRATIONS).length) return;

  await db.writeShared(async (sql) => {
    // Read again under the lock: another process may have got there first.
    const applied = await appliedMigrations(sql);
    const schema = sql as unknown as Kysely<unknown>;
    if (applied.length === 0) await createTable(schema, MIGRATIONS_TABLE, { columns: { name: 'text' }, key: ['name'] });

    for (const [name, migration] of Object.entries(MIGRATIONS)) {
      if (applied.includes(name)) continue;
      await migration.up(schema);
      await fragment`insert into migrations (name) values (${name})`.execute(sql);
    }
  });
};
