import type { Kysely } from 'kysely';

import { addColumns } from '../addColumns';
import { createTable } from '../columns';

export const up = async (db: Kysely<unknown>): Promise<void> => {
  await db.schema.alterTable('sellerPlans').dropColumn('delivered').execute();
  await addColumns(db, 'visits', { dropped: ['int', 0] });

  await createTable(db, 'absences', {
    columns: { companyId: 'text', date: 'text', sellerCode: 'text', weekday: 'text', coveredBy: 'text?', by: 'text' },
    key: ['companyId', 'date', 'sellerCode'],
  });

  await createTable(db, 'planChanges', {
    columns: {
      companyId: 'text',
      date: 'text',
      writeNumber: 'int',
      sellerCode: 'text',
      added: 'text',
      removed: 'text',
      at: 'text',
      by: 'text?',
    },
    key: ['companyId', 'date', 'writeNumber', 'sellerCode'],
  });
};
