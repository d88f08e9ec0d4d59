import type { Kysely } from 'kysely';

import { createTable } from '../columns';

export const up = async (db: Kysely<unknown>): Promise<void> => {
  await createTable(db, 'companies', {
    columns: {
      id: 'text',
      name: 'text',
      currency: 'text',
      taxRate: 'real',
      maxDiscountPct: 'real',
      blockOutOfStock: 'int',
      timeZone: 'text',
      trackingEnabled: 'int',
      ageingEdges: 'text',
      defaultPriceListId: 'text',
      counter: 'int',
      revision: 'int',
      epoch: 'text',
      restoredAt: 'text?',
      lastDocument: 'int',
      lastBatch: 'int',
      portfolioId: 'text?',
      createdAt: 'text',
    },
    key: ['id'],
  });

  await createTable(db, 'companySellers', {
    columns: { companyId: 'text', code: 'text', sellerId: 'text', name: 'text', disabled: 'int', lastSyncAt: 'text?' },
    key: ['companyId', 'code'],
    unique: [['companyId', 'sellerId']],
    indexes: [['sellerId']],
  });
};
