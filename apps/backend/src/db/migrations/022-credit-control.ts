import type { Kysely } from 'kysely';

import { addColumns } from '../addColumns';
import { createTable } from '../columns';

export const up = async (db: Kysely<unknown>): Promise<void> => {
  await addColumns(db, 'companies', {
    holdOverLimit: ['int', 0],
    holdOverdueDays: 'int?',
    holdNewCustomers: ['int', 0],
  });

  await createTable(db, 'handovers', {
    columns: {
      companyId: 'text',
      date: 'text',
      sellerCode: 'text',
      entry: 'int',
      method: 'text',
      collectedCents: 'int',
      handedOverCents: 'int',
      note: 'text',
      at: 'text',
      by: 'text',
    },
    key: ['companyId', 'date', 'sellerCode', 'entry', 'method'],
  });
};
