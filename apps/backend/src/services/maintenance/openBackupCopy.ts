import { existsSync } from 'node:fs';
import { chmod, copyFile } from 'node:fs/promises';

import type { Database } from '../../db/database';
import { openDatabase } from '../../db/openDatabase';
import { openSqliteFile } from '../../db/openSqliteFile';
import { invalid, notFound } from '../../errors';

/** An empty file is a valid, empty SQLite database, and restoring that would wipe everything. */
const isWholeBackup = (file: string): boolean => {
  const handle = openSqliteFile(file);
  try {
    const isOurs = handle.prepare("select 1 from migrations where name = '001-companies'").get() !== undefined;
    return isOurs && handle.pragma('integrity_check', { simple: true }) === 'ok';
  } catch {
    return false;
  } finally {
    handle.close();
  }
};

/** Opens a checked copy of the backup, migrated to this version. The backup itself is never written to. */
export const openBackupCopy = async (backup: string, copy: string): Promise<Database> => {
  if (!existsSync(backup)) throw notFound(`There is no file ${backup}`);
  await copyFile(backup, copy);
  await chmod(copy, 0o600);
  if (!isWholeBackup(copy)) throw invalid(`${backup} is not an sfr backup, or it is damaged`);
  return openDatabase({ file: copy });
};
