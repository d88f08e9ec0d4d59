import { sql as fragment } from 'kysely';

import type { Database } from '../src/db/database';
import { dataTableNames } from '../src/db/migrate';

/** Every row of every table, in an order that does not depend on the database. */
export const dumpTables = (db: Database) =>
  db.read(async (sql) => {
    const dump: Record<string, string[]> = {};
    for (const table of await dataTableNames(sql)) {
      const { rows } = await fragment`select * from ${fragment.table(table)}`.execute(sql);
      dump[table] = rows.map((row) => JSON.stringify(row)).sort();
    }
    return dump;
  });
