import { type Kysely, sql } from 'kysely';

import { addColumns } from '../addColumns';

export const up = async (db: Kysely<unknown>): Promise<void> => {
  await addColumns(db, 'companies', { unbilledDays: ['int', 7] });
  await addColumns(db, 'products', { stockDay: 'text?' });
  await addColumns(db, 'batches', { deliveredWriteNumber: 'int?' });
  await addColumns(db, 'orders', {
    invoiceNumber: 'text?',
    billedCents: 'int?',
    billedShort: ['int', 0],
    postedWriteNumber: 'int?',
    bookedOn: 'text?',
  });
  await db.schema
    .createIndex('orders_companyId_batch_state')
    .on('orders')
    .columns(['companyId', 'batch', 'state'])
    .execute();
  await db.schema
    .createIndex('batches_companyId_deliveredAt')
    .on('batches')
    .columns(['companyId', 'deliveredAt'])
    .execute();

  await sql`update batches set "deliveredWriteNumber" = 0 where "deliveredAt" is not null`.execute(db);
  // What a portfolio was taken to allow for stays so: those invoices will never be new again.
  await sql`update orders set "postedWriteNumber" = (
      select min(portfolios."writeNumber") from portfolios
      where portfolios."companyId" = orders."companyId" and portfolios."seenBatch" >= orders.batch)
    where "invoicedWriteNumber" is null and batch in (
      select number from batches where batches."companyId" = orders."companyId" and "deliveredAt" is not null)`.execute(
    db,
  );
};
