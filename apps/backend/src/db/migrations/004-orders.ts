import type { Kysely } from 'kysely';

import { createTable } from '../columns';

export const up = async (db: Kysely<unknown>): Promise<void> => {
  await createTable(db, 'orders', {
    columns: {
      companyId: 'text',
      document: 'int',
      id: 'text',
      number: 'text',
      sequence: 'int',
      sellerCode: 'text',
      customerId: 'text',
      customerName: 'text',
      visitId: 'text?',
      date: 'text',
      createdAt: 'text',
      receivedAt: 'text',
      currency: 'text',
      taxRate: 'real',
      lineCount: 'int',
      subtotalCents: 'int',
      taxCents: 'int',
      totalCents: 'int',
      state: 'text',
      stateReason: 'text?',
      batch: 'int?',
      everExported: 'int',
      priceDiffers: 'int',
      invoicedPosition: 'int?',
      position: 'int',
    },
    key: ['companyId', 'document'],
    unique: [['companyId', 'id']],
    indexes: [
      ['companyId', 'state', 'document'],
      ['companyId', 'date'],
      ['companyId', 'customerId', 'date'],
      ['companyId', 'sellerCode', 'sequence'],
      ['companyId', 'position'],
    ],
  });

  await createTable(db, 'orderLines', {
    columns: {
      companyId: 'text',
      document: 'int',
      line: 'int',
      id: 'text',
      productCode: 'text',
      productName: 'text',
      supplier: 'text',
      unit: 'text',
      qty: 'int',
      unitPrice: 'real',
      listPrice: 'real?',
      discountPct: 'real',
      netCents: 'int',
      taxCents: 'int',
    },
    key: ['companyId', 'document', 'line'],
  });

  await createTable(db, 'withdrawals', {
    columns: { companyId: 'text', orderId: 'text', sellerCode: 'text', at: 'text' },
    key: ['companyId', 'sellerCode', 'orderId'],
  });

  await createTable(db, 'uploadAnswers', {
    columns: {
      companyId: 'text',
      sellerCode: 'text',
      kind: 'text',
      recordId: 'text',
      installId: 'text',
      revision: 'int',
      reason: 'text?',
    },
    key: ['companyId', 'sellerCode', 'kind', 'recordId', 'installId'],
  });

  await createTable(db, 'pings', {
    columns: {
      companyId: 'text',
      sellerCode: 'text',
      id: 'text',
      lat: 'real',
      lng: 'real',
      accuracy: 'real?',
      at: 'text',
    },
    key: ['companyId', 'sellerCode', 'id'],
    indexes: [['companyId', 'sellerCode', 'at']],
  });
};
