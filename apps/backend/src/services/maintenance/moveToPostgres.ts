import { existsSync } from 'node:fs';

import { plainText } from '@sfr/messages';
import { sql as fragment } from 'kysely';

import type { Database } from '../../db/database';
import { openDatabase } from '../../db/openDatabase';
import { conflict, notFound } from '../../errors';
import { listCompanies } from '../companies';

import { copyTablesToPostgres, countRows } from './copyTables';

/** Every write of a company raises its counter first, so this stops a server that is still on the old file from taking orders. */
const REFUSE_WRITES = `create trigger if not exists moved before update on companies
  begin select raise(abort, 'This data has moved to PostgreSQL. Set DATABASE_URL.'); end`;

/** A backup of moved data carries the trigger too. */
export const ALLOW_WRITES = 'drop trigger if exists moved';

/** Copies a SQLite file into an empty PostgreSQL database. Sign-ins and the epoch carry over, so phones notice nothing. */
export const moveToPostgres = async (file: string, target: Database): Promise<{ rows: number }> => {
  if (!existsSync(file)) throw notFound(plainText(`There is no SQLite data at ${file}`));
  const source = await openDatabase({ file });

  // The source's write lock is held throughout, so nothing can arrive there after it has been read.
  const rows = await source
    .writeShared(async (from) => {
      await fragment.raw(REFUSE_WRITES).execute(from);
      return target.writeShared(async (to) => {
        if ((await listCompanies(to)).length > 0) {
          throw conflict(
            'not_empty',
            plainText('The PostgreSQL database already has companies. Move into an empty one.'),
          );
        }
        await copyTablesToPostgres(from, to);
        return countRows(from);
      });
    })
    .finally(source.close);
  return { rows };
};
