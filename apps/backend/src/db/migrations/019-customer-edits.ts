import type { Kysely } from 'kysely';

import { createTable } from '../columns';

export const up = async (db: Kysely<unknown>) => {
  await createTable(db, 'receivedEdits', {
    columns: {
      companyId: 'text',
      recordId: 'text',
      sellerCode: 'text',
      editId: 'text',
      details: 'text',
      clashes: 'text',
    },
    key: ['companyId', 'recordId', 'sellerCode', 'editId'],
  });

  await createTable(db, 'waitingEdits', {
    columns: {
      companyId: 'text',
      id: 'text',
      customerId: 'text',
      sellerCode: 'text',
      installId: 'text',
      fields: 'text',
      details: 'text',
      receivedAt: 'text',
    },
    key: ['companyId', 'id'],
  });
};
