import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { Database } from '../../db/database';
import { openDatabase } from '../../db/openDatabase';
import { conflict } from '../../errors';

import { copyTables } from './copyTables';

/** Writes one snapshot of either database as a SQLite file. The file appears only once it is whole. */
export const backUp = async (db: Database, file: string): Promise<{ file: string; rows: number }> => {
  if (existsSync(file)) throw conflict('file_exists', `${file} exists already. Choose another name.`);
  await mkdir(path.dirname(file), { recursive: true });
  const workFolder = await mkdtemp(`${file}.partial-`);

  try {
    const partial = path.join(workFolder, 'backup');
    await writeFile(partial, '', { mode: 0o600 });
    const copy = await openDatabase({ file: partial });
    const rows = await db.read((from) => copy.writeShared((to) => copyTables(from, to))).finally(copy.close);
    await rename(partial, file);
    return { file, rows };
  } finally {
    await rm(workFolder, { recursive: true, force: true });
  }
};
