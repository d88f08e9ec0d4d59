import { existsSync } from 'node:fs';
import { chmod, chown, copyFile, mkdir, mkdtemp, rename, rm, stat } from 'node:fs/promises';
import path from 'node:path';

import { indexBy } from '@sfr/domain';
import { plainText } from '@sfr/messages';

import { dataInUse, whileAlone } from '../../db/claimData';
import type { DatabaseLocation } from '../../db/database';
import { openDatabase } from '../../db/openDatabase';
import { openSqliteFile } from '../../db/openSqliteFile';
import { invalid, notFound } from '../../errors';

import { backUp, flushToDisk } from './backUp';
import { type Access, carryRevocations, readAccess, type Revocations, UNKNOWN_ACCESS } from './carryRevocations';
import { copyTablesToPostgres, countRows } from './copyTables';
import { ALLOW_WRITES } from './moveToPostgres';
import { prepareRestored } from './prepareRestored';

export interface RestoreTarget {
  location: DatabaseLocation;
  dataFolder: string;
  now: () => Date;
}

export interface Restored extends Revocations {
  rows: number;
  heldOrders: number;
  /** Where the data that was replaced is kept; null when there was none. */
  replacedData: string | null;
}

/** An empty file is a valid, empty SQLite database, and restoring that would wipe everything. */
const copyChecked = async (backup: string, copy: string) => {
  if (!existsSync(backup)) throw notFound(plainText(`There is no file ${backup}`));
  await copyFile(backup, copy);
  await chmod(copy, 0o600);
  const handle = openSqliteFile(copy);
  const isWhole = () => {
    try {
      const isOurs = handle.prepare("select 1 from migrations where name = '001-companies'").get() !== undefined;
      return isOurs && handle.pragma('quick_check', { simple: true }) === 'ok';
    } catch {
      return false;
    }
  };
  try {
    if (!isWhole()) throw invalid(plainText(`${backup} is not an sfr backup, or it is damaged`));
    handle.exec(ALLOW_WRITES);
  } finally {
    handle.close();
  }
};

/** Null when the present data is too damaged to read. */
const readPresent = async (location: DatabaseLocation): Promise<Access | null> => {
  try {
    const db = await openDatabase(location);
    const access = await db.read(readAccess).finally(db.close);
    // SQLite removes its log with the last connection, so a program that makes no claim still has the file open.
    if ('file' in location && existsSync(`${location.file}-wal`)) throw dataInUse();
    return access;
  } catch (error) {
    if (/^SQLITE_(CORRUPT|NOTADB)/.test((error as { code?: string }).code ?? '')) return null;
    throw error;
  }
};

/** The prepared file takes the present one's place, so the data is copied only once. */
const putInSqlite = async (prepared: string, file: string, keptAs: string | null) => {
  // Root may restore for the user that the server runs as.
  const { uid, gid } = await stat(path.dirname(file));
  if (process.getuid?.() === 0) await chown(prepared, uid, gid);
  await flushToDisk(prepared);
  for (const suffix of ['-wal', '-shm', '']) {
    if (keptAs !== null && existsSync(file + suffix)) await rename(file + suffix, keptAs + suffix);
  }
  await rename(prepared, file);
};

const putInPostgres = async (prepared: string, url: string, keptAs: string | null) => {
  const target = await openDatabase({ url });
  try {
    if (keptAs !== null) await backUp(target, keptAs);
    const source = await openDatabase({ file: prepared });
    await source.read((from) => target.writeShared((to) => copyTablesToPostgres(from, to))).finally(source.close);
  } finally {
    await target.close();
  }
};

const prepare = async (file: string, present: Access, now: () => Date) => {
  const backup = { db: await openDatabase({ file }), now };
  try {
    const revocations = await carryRevocations(backup, present);
    const heldOrders = await prepareRestored(
      backup,
      indexBy(present.companies, (company) => company.id),
    );
    return { rows: await backup.db.read(countRows), heldOrders, ...revocations };
  } finally {
    await backup.db.close();
  }
};

const replaceData = async (backupFile: string, { location, dataFolder, now }: RestoreTarget): Promise<Restored> => {
  await mkdir(dataFolder, { recursive: true, mode: 0o700 });
  const workFolder = await mkdtemp(path.join(dataFolder, 'restoring-'));

  try {
    const copy = path.join(workFolder, 'backup');
    await copyChecked(backupFile, copy);
    const present = await readPresent(location);
    const prepared = await prepare(copy, present ?? UNKNOWN_ACCESS, now);

    const stamp = new Date().toISOString().replaceAll(':', '-');
    const replacedData = present?.companies.length === 0 ? null : path.join(dataFolder, `replaced-${stamp}.sqlite`);
    if ('file' in location) await putInSqlite(copy, location.file, replacedData);
    else await putInPostgres(copy, location.url, replacedData);
    return { ...prepared, replacedData };
  } finally {
    await rm(workFolder, { recursive: true, force: true });
  }
};

/** Replaces all data with a backup's, at one stroke. Restoring the wrong file must lose nothing, so the present data is kept. */
export const restore = (backupFile: string, target: RestoreTarget): Promise<Restored> =>
  whileAlone(target.location, () => replaceData(backupFile, target));
