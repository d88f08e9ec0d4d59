import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, open, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { plainText } from '@sfr/messages';

import type { Backend } from '../../backend';
import { connectSqliteToFill } from '../../db/connectSqlite';
import type { Database, Sql } from '../../db/database';
import { insertRows } from '../../db/insertRows';
import { openDatabase } from '../../db/openDatabase';
import { openSqliteFile } from '../../db/openSqliteFile';
import { conflict } from '../../errors';

import { copyTablesToSqlite, countRows } from './copyTables';

const copyOfSqlite = (from: string, to: string) => {
  const handle = openSqliteFile(from);
  try {
    // Nothing else waits on this thread: it is a command's, or a worker's.
    handle.pragma('busy_timeout = 10000');
    handle.prepare('vacuum into ?').run(to);
  } finally {
    handle.close();
  }
};

const copyOfPostgres = async (db: Database, file: string) => {
  await (await openDatabase({ file })).close();
  const copy = connectSqliteToFill(file);
  await copy
    .transaction()
    .execute((to) => db.read((from) => copyTablesToSqlite(from, to)))
    .finally(() => copy.destroy());
};

export const flushToDisk = async (file: string): Promise<void> => {
  const handle = await open(file, 'r+');
  await handle.sync().finally(() => handle.close());
};

/** Writes one snapshot of either database as a SQLite file. The file appears only once it is whole. */
export const backUp = async (db: Database, file: string): Promise<{ file: string; rows: number }> => {
  if (existsSync(file)) throw conflict('file_exists', plainText(`${file} exists already. Choose another name.`));
  await mkdir(path.dirname(file), { recursive: true });
  const workFolder = await mkdtemp(`${file}.partial-`);

  try {
    const partial = path.join(workFolder, 'backup');
    await writeFile(partial, '', { mode: 0o600 });
    if ('file' in db.location) copyOfSqlite(db.location.file, partial);
    else await copyOfPostgres(db, partial);

    const copy = await openDatabase({ file: partial });
    const rows = await copy.read(countRows).finally(copy.close);
    await flushToDisk(partial);
    await rename(partial, file);
    return { file, rows };
  } finally {
    await rm(workFolder, { recursive: true, force: true });
  }
};

export const lastBackup = async (sql: Sql) =>
  (await sql.selectFrom('lastBackup').select('madeAt').executeTakeFirst()) ?? { madeAt: null };

/** Home says when the last backup was made. */
export const recordBackup = ({ db, now }: Backend): Promise<void> =>
  db.writeShared(async (sql) => {
    await sql.deleteFrom('lastBackup').execute();
    await insertRows(sql, 'lastBackup', [{ madeAt: now().toISOString() }]);
  });
