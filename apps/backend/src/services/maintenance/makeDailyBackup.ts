import { existsSync } from 'node:fs';
import { mkdir, readdir, rm, stat, statfs } from 'node:fs/promises';
import path from 'node:path';

import type { Backend } from '../../backend';
import { listCompanies } from '../companies';

import { backUp, recordBackup } from './backUp';

export interface DailyBackups {
  folder: string;
  kept: number;
}

const DAILY_FILE = /^daily-\d{4}-\d\d-\d\d\.sqlite$/;
const LEFT_BY_A_KILL = /^daily-.*\.partial-/;

/** A backup is about as large as the data, and must leave as much again free. */
const ROOM_NEEDED = 2;

const fileOf = ({ folder }: DailyBackups, now: Date) =>
  path.join(folder, `daily-${now.toISOString().slice(0, 10)}.sqlite`);

export const isDailyBackupDue = async ({ db, now }: Backend, backups: DailyBackups): Promise<boolean> =>
  backups.kept > 0 && !existsSync(fileOf(backups, now())) && (await db.read(listCompanies)).length > 0;

/** Makes the backup of the UTC day, and only then removes the oldest. It touches no file that it did not make. */
export const makeDailyBackup = async (backend: Backend, backups: DailyBackups): Promise<void> => {
  const { folder, kept } = backups;
  const file = fileOf(backups, backend.now());
  await mkdir(folder, { recursive: true, mode: 0o700 });
  const present = (await readdir(folder)).sort().map((name) => ({ name, path: path.join(folder, name) }));
  const earlier = present.filter(({ name }) => DAILY_FILE.test(name)).map((entry) => entry.path);

  // One of today's may be another process's, still being written.
  const leftovers = present.filter((entry) => LEFT_BY_A_KILL.test(entry.name) && !entry.path.startsWith(file));
  for (const leftover of leftovers) await rm(leftover.path, { recursive: true, force: true });

  const { location } = backend.db;
  const likeIt = 'file' in location ? location.file : earlier.at(-1);
  const { bavail, bsize } = await statfs(folder);
  if (likeIt !== undefined && bavail * bsize < (await stat(likeIt)).size * ROOM_NEEDED) {
    throw new Error(
      `No daily backup was made: the disk of ${folder} is too full. Free some space, or set SFR_BACKUP_FOLDER.`,
    );
  }

  await backUp(backend.db, file);
  for (const old of [...earlier, file].slice(0, -kept)) await rm(old, { force: true });
  await recordBackup(backend);
};
