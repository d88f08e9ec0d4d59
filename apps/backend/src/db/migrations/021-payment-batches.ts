import { type Kysely, sql } from 'kysely';

import { addColumns } from '../addColumns';
import { createTable } from '../columns';

const VOIDED_BY_RESTORE = JSON.stringify({ code: 'voided_by_restore', params: { kind: 'orders' } });

export const up = async (db: Kysely<unknown>): Promise<void> => {
  await addColumns(db, 'batches', { kind: ['text', 'orders'], voided: ['int', 0] });
  await sql`update batches set voided = 1 where "voidedOrders" = orders`.execute(db);

  await addColumns(db, 'batchVoids', { why: 'text?' });
  await sql`update "batchVoids" set why = ${VOIDED_BY_RESTORE} where "by" = 'sfr restore'`.execute(db);

  await createTable(db, 'batchPayments', {
    columns: { companyId: 'text', batch: 'int', document: 'int', customerId: 'text', voiding: 'int?' },
    key: ['companyId', 'batch', 'document'],
    indexes: [['companyId', 'document']],
  });

  await createTable(db, 'batchHolders', {
    columns: { companyId: 'text', batch: 'int', by: 'text', at: 'text' },
    key: ['companyId', 'batch', 'by'],
  });
  await sql`insert into "batchHolders" ("companyId", batch, "by", at)
    select "companyId", number, "deliveredBy", "deliveredAt" from batches where "deliveredAt" is not null`.execute(db);
};
