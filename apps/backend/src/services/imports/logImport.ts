import type { Backend } from '../../backend';
import type { Sql } from '../../db/database';
import type { Tables } from '../../db/tables';

type Entry = Omit<Tables['imports'], 'importedAt' | 'undoneAt'>;

export const logImport = async (backend: Backend, sql: Sql, entry: Entry): Promise<void> => {
  await sql
    .insertInto('imports')
    .values({ ...entry, importedAt: backend.now().toISOString() })
    .execute();
};
