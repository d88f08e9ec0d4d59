import type { Kysely } from 'kysely';

import { addColumns } from '../addColumns';

export const up = async (db: Kysely<unknown>): Promise<void> => {
  await addColumns(db, 'companies', { accountingPackage: 'text?' });
  await addColumns(db, 'customers', { branch: ['text', ''] });
  await addColumns(db, 'portfolios', { parked: 'text?' });
  await addColumns(db, 'imports', { sourceCode: 'text?', refusal: 'text?' });
  await db.schema.createIndex('importsByKind').on('imports').columns(['companyId', 'kind', 'writeNumber']).execute();
};
