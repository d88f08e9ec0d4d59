import type { Kysely } from 'kysely';

import { createTable } from '../columns';

export const up = async (db: Kysely<unknown>): Promise<void> => {
  await createTable(db, 'customers', {
    columns: {
      companyId: 'text',
      id: 'text',
      code: 'text',
      name: 'text',
      taxId: 'text',
      contact: 'text',
      phone: 'text',
      address: 'text',
      area: 'text',
      priceListId: 'text?',
      creditLimitCents: 'int?',
      termsDays: 'int',
      sellerCode: 'text?',
      lat: 'real?',
      lng: 'real?',
      createdBy: 'text?',
      unexportedFields: 'text?',
      awaitsAccounting: 'int',
      updatedAt: 'text',
      position: 'int',
    },
    key: ['companyId', 'id'],
    unique: [['companyId', 'code']],
    indexes: [['companyId', 'position']],
  });

  await createTable(db, 'customerAliases', {
    columns: { companyId: 'text', code: 'text', customerId: 'text', formerId: 'text?' },
    key: ['companyId', 'code'],
  });

  await createTable(db, 'products', {
    columns: {
      companyId: 'text',
      code: 'text',
      name: 'text',
      barcode: 'text?',
      supplier: 'text',
      packContent: 'real',
      unit: 'text',
      active: 'int',
      stock: 'real',
      stockSeenBatch: 'int',
      stockPosition: 'int',
    },
    key: ['companyId', 'code'],
  });

  await createTable(db, 'prices', {
    columns: { companyId: 'text', priceListId: 'text', productCode: 'text', price: 'real' },
    key: ['companyId', 'productCode', 'priceListId'],
  });

  await createTable(db, 'allowedProducts', {
    columns: { companyId: 'text', sellerCode: 'text', productCode: 'text' },
    key: ['companyId', 'sellerCode', 'productCode'],
  });

  await createTable(db, 'routeStops', {
    columns: {
      companyId: 'text',
      sellerCode: 'text',
      slot: 'text',
      customerId: 'text',
      sequence: 'int',
      routeName: 'text',
    },
    key: ['companyId', 'sellerCode', 'slot', 'customerId'],
  });

  await createTable(db, 'reasons', {
    columns: {
      companyId: 'text',
      code: 'text',
      label: 'text',
      category: 'text',
      position: 'int',
      requiresNote: 'int',
      asksFollowUp: 'int',
      countsAsVisited: 'int',
      active: 'int',
    },
    key: ['companyId', 'code'],
  });

  await createTable(db, 'historyLines', {
    columns: {
      companyId: 'text',
      orderNumber: 'text',
      line: 'int',
      customerId: 'text',
      date: 'text',
      productCode: 'text',
      qty: 'real',
      unitPrice: 'real?',
      discountPct: 'real',
    },
    key: ['companyId', 'orderNumber', 'line'],
    indexes: [['companyId', 'customerId', 'date']],
  });

  await createTable(db, 'portfolios', {
    columns: {
      companyId: 'text',
      id: 'text',
      asOf: 'text',
      seenBatch: 'int',
      previousId: 'text?',
      importedAt: 'text',
      position: 'int',
    },
    key: ['companyId', 'id'],
  });

  await createTable(db, 'invoices', {
    columns: {
      companyId: 'text',
      portfolioId: 'text',
      line: 'int',
      customerId: 'text',
      number: 'text',
      kind: 'text',
      issueDate: 'text?',
      dueDate: 'text?',
      amountCents: 'int?',
      balanceCents: 'int',
      orderReference: 'text?',
    },
    key: ['companyId', 'portfolioId', 'line'],
  });

  await createTable(db, 'reductions', {
    columns: {
      companyId: 'text',
      portfolioId: 'text',
      line: 'int',
      customerId: 'text',
      number: 'text',
      dueDate: 'text?',
      previousBalanceCents: 'int',
      balanceCents: 'int',
      noticedOn: 'text',
    },
    key: ['companyId', 'portfolioId', 'line'],
  });
};
