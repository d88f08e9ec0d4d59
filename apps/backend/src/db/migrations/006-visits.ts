import type { Kysely } from 'kysely';

import { createTable } from '../columns';

export const up = async (db: Kysely<unknown>): Promise<void> => {
  await createTable(db, 'visits', {
    columns: {
      companyId: 'text',
      sellerCode: 'text',
      date: 'text',
      customerId: 'text',
      routeName: 'text?',
      sequence: 'int',
      reasonCode: 'text?',
      reasonLabel: 'text?',
      countsAsVisited: 'int',
      note: 'text?',
      visitedAt: 'text?',
      lat: 'real?',
      lng: 'real?',
      distance: 'int?',
      followUpOn: 'text?',
      revisions: 'text',
      position: 'int',
    },
    key: ['companyId', 'sellerCode', 'date', 'customerId'],
    indexes: [
      ['companyId', 'date'],
      ['companyId', 'customerId', 'date'],
      ['companyId', 'position'],
    ],
  });

  await createTable(db, 'sellerPlans', {
    columns: { companyId: 'text', sellerCode: 'text', fixedThrough: 'text', delivered: 'text' },
    key: ['companyId', 'sellerCode'],
  });
};
