import { sql as fragment } from 'kysely';

import type { Sql } from './database';

export interface KeyChange {
  companyId: string;
  from: string;
  to: string;
}

/** What `on update cascade` would do: rows that refer to a changed key follow it, whichever room owns them. */
export const cascadeKey = async (
  sql: Sql,
  { companyId, from, to }: KeyChange,
  column: string,
  tables: readonly string[],
): Promise<void> => {
  const key = fragment.ref(column);
  for (const table of tables) {
    await fragment`update ${fragment.table(table)} set ${key} = ${to}
      where "companyId" = ${companyId} and ${key} = ${from}`.execute(sql);
  }
};
