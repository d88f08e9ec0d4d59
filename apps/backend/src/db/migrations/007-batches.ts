import type { Kysely } from 'kysely';

import { createTable } from '../columns';

export const up = async (db: Kysely<unknown>): Promise<void> => {
  await createTable(db, 'exportProfiles', { columns: { companyId: 'text', profile: 'text' }, key: ['companyId'] });

  await createTable(db, 'accountingNames', {
    columns: { companyId: 'text', kind: 'text', id: 'text', code: 'text', name: 'text' },
    key: ['companyId', 'kind', 'id'],
  });

  await createTable(db, 'batches', {
    columns: {
      companyId: 'text',
      number: 'int',
      day: 'text',
      createdAt: 'text',
      createdBy: 'text',
      format: 'text',
      currency: 'text',
      orders: 'int',
      lines: 'int',
      subtotalCents: 'int',
      taxCents: 'int',
      totalCents: 'int',
      firstDate: 'text',
      lastDate: 'text',
      renderingId: 'text?',
      deliveredAt: 'text?',
      deliveredBy: 'text?',
      leaseId: 'text?',
      leasedUntil: 'text?',
      voidedOrders: 'int',
      voidedCents: 'int',
      settings: 'text',
      checkItems: 'text',
    },
    key: ['companyId', 'number'],
  });

  await createTable(db, 'batchOrders', {
    columns: { companyId: 'text', batch: 'int', document: 'int', customerId: 'text', voiding: 'int?' },
    key: ['companyId', 'batch', 'document'],
    indexes: [['companyId', 'document']],
  });

  await createTable(db, 'batchCustomers', {
    columns: { companyId: 'text', batch: 'int', customerId: 'text', customer: 'text', carried: 'int' },
    key: ['companyId', 'batch', 'customerId'],
  });

  await createTable(db, 'batchFiles', {
    columns: {
      companyId: 'text',
      batch: 'int',
      number: 'int',
      kind: 'text',
      name: 'text',
      mediaType: 'text',
      start: 'int',
      size: 'int',
      sha256: 'text',
      orders: 'int',
      firstDocument: 'int?',
      lastDocument: 'int?',
      downloaded: 'int',
    },
    key: ['companyId', 'batch', 'number'],
  });

  await createTable(db, 'batchChunks', {
    columns: { companyId: 'text', batch: 'int', renderingId: 'text', number: 'int', bytes: 'bytes' },
    key: ['companyId', 'batch', 'renderingId', 'number'],
  });

  await createTable(db, 'batchVoids', {
    columns: {
      companyId: 'text',
      batch: 'int',
      number: 'int',
      at: 'text',
      by: 'text',
      reason: 'text',
      orders: 'int',
      totalCents: 'int',
    },
    key: ['companyId', 'batch', 'number'],
  });

  await createTable(db, 'orderEvents', {
    columns: {
      companyId: 'text',
      document: 'int',
      position: 'int',
      action: 'text',
      at: 'text',
      by: 'text',
      reason: 'text?',
    },
    key: ['companyId', 'document', 'position'],
  });
};
