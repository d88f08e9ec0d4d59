import type { Kysely } from 'kysely';

import { addColumns } from '../addColumns';
import { createTable } from '../columns';

export const up = async (db: Kysely<unknown>): Promise<void> => {
  await addColumns(db, 'companyUsers', { role: ['text', 'administrator'] });
  await addColumns(db, 'apiKeys', { scopes: ['text', 'read import billing'], switchedOff: ['int', 0] });
  await addColumns(db, 'accounts', { oneTimeCodeIssuedBy: 'text?' });
  await addColumns(db, 'sessions', { codeIssuedBy: 'text?' });
  await createTable(db, 'lastBackup', { columns: { madeAt: 'text' }, key: ['madeAt'] });
};
