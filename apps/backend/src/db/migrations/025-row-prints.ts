import type { Kysely } from 'kysely';

import { createTable } from '../columns';

export const up = async (db: Kysely<unknown>): Promise<void> => {
  await createTable(db, 'rowPrints', {
    columns: { companyId: 'text', list: 'text', version: 'text', sellerCode: 'text?', usedAt: 'text', prints: 'text' },
    key: ['companyId', 'list', 'version'],
  });
  await db.schema
    .createIndex('rowPrintsBySeller')
    .on('rowPrints')
    .columns(['companyId', 'sellerCode', 'list'])
    .execute();
};
