import type { Kysely } from 'kysely';

import { createTable } from '../columns';

export const up = (db: Kysely<unknown>): Promise<void> =>
  createTable(db, 'phones', {
    columns: {
      companyId: 'text',
      sellerCode: 'text',
      installId: 'text',
      appVersion: 'text',
      system: 'text',
      unsent: 'text',
      errors: 'text',
      seenAt: 'text',
    },
    key: ['companyId', 'sellerCode', 'installId'],
  });
