import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, rename, rm } from 'node:fs/promises';
import path from 'node:path';

import { indexBy } from '@sfr/domain';

import type { DatabaseLocation } from '../../db/database';
import { openDatabase } from '../../db/openDatabase';

import { backUp } from './backUp';
import { copyTables } from './copyTables';
import { openBackupCopy } from './openBackupCopy';
import { type Numbering, prepareRestored } from './prepareRestored';

export interface RestoreTarget {
  location: DatabaseLocation;
  dataFolder: string;
  now: () => Date;
}

export interface Restored {
  rows: number;
  heldOrders: number;
  /** Where the data that was replaced is kept; null when there was none. */
  replacedData: string | null;
}

interface SetAside {
  numbering: ReadonlyMap<string, Numbering>;
  replacedData: string | null;
}

const isDamage = (error: unknown) => /^SQLITE_(CORRUPT|NOTADB)/.test((error as { code?: string }).code ?? '');

const backUpPresent = async (location: DatabaseLocation, file: string): Promise<SetAside> => {
  const db = await openDatabase(location);
  try {
    const companies = await db.read((sql) => sql.selectFrom('companies').selectAll().execute());
    if (companies.length > 0) await backUp(db, file);
    return { numbering: indexBy(companies, (company) => company.id), replacedData: companies.length > 0 ? file : null };
  } finally {
    await db.close();
  }
};

/** Restoring the wrong file must lose nothing, so the present data is kept: as a backup, or as it is when it is damaged. */
const setAsidePresent = async (location: DatabaseLocation, file: string): Promise<SetAside> => {
  try {
    return await backUpPresent(location, file);
  } catch (error) {
    if (!('file' in location && isDamage(error))) throw error;
    for (const suffix of ['', '-wal', '-shm']) {
      if (existsSync(location.file + suffix)) await rename(location.file + suffix, file + suffix);
    }
    return { numbering: new Map(), replacedData: file };
  }
};

/** Replaces all data with a backup's, in one transaction. */
export const restore = async (backupFile: string, { location, dataFolder, now }: RestoreTarget): Promise<Restored> => {
  await mkdir(dataFolder, { recursive: true, mode: 0o700 });
  const workFolder = await mkdtemp(path.join(dataFolder, 'restoring-'));
  const stamp = new Date().toISOString().replaceAll(':', '-');

  try {
    const backup = await openBackupCopy(backupFile, path.join(workFolder, 'backup'));
    try {
      const { numbering, replacedData } = await setAsidePresent(
        location,
        path.join(dataFolder, `replaced-${stamp}.sqlite`),
      );
      const heldOrders = await prepareRestored({ db: backup, now }, numbering);
      const target = await openDatabase(location);
      const rows = await backup.read((from) => target.writeShared((to) => copyTables(from, to))).finally(target.close);
      return { rows, heldOrders, replacedData };
    } finally {
      await backup.close();
    }
  } finally {
    await rm(workFolder, { recursive: true, force: true });
  }
};
