import { type Kysely, sql } from 'kysely';

import { createTable } from '../columns';

/** Each index's name, and its columns after the company. */
const INDEXES: Record<string, [table: string, columns: string, where?: string]> = {
  customersBySeller: ['customers', '"sellerCode"'],
  invoicesByCustomer: ['invoices', '"portfolioId", "customerId"'],
  ordersByDay: ['orders', 'date, "sellerCode", "customerId"'],
  ordersBySellerDay: ['orders', '"sellerCode", date, "customerId"'],
  ordersByBatch: ['orders', 'batch, state, "customerId"'],
  ordersByNumber: ['orders', 'lower(number)'],
  cancelledOrders: ['orders', '"sellerCode", state, document', "state = 'cancelled'"],
  paymentsByDay: ['payments', 'date, "sellerCode"'],
  paymentsBySellerDay: ['payments', '"sellerCode", date'],
  endedPayments: ['payments', 'state, date', "state = 'bounced' or state = 'voided'"],
  noSalesByCustomer: ['visits', '"customerId", date', '"reasonCode" is not null'],
  followUpsByCustomer: ['visits', '"customerId", "followUpOn", date', '"followUpOn" is not null'],
  tasksByCustomer: ['visits', '"customerId", "answeredAt"', 'task is not null'],
  // A batch's row is long, and its totals lie at the end.
  batchTotals: ['batches', 'kind, "voidedOrders", number, orders, lines, "subtotalCents", "taxCents", "totalCents"'],
};

const REPLACED_INDEXES = [
  'orders_companyId_date',
  'orders_companyId_batch_state',
  'payments_companyId_date',
  'visits_with_followUpOn',
];

export const up = async (db: Kysely<unknown>): Promise<void> => {
  await createTable(db, 'unseenStock', {
    columns: { companyId: 'text', productCode: 'text', qty: 'int' },
    key: ['companyId', 'productCode'],
  });
  // The rule of services/catalogue/unseenStock.ts, as it stood at this migration.
  await sql`
    insert into "unseenStock" ("companyId", "productCode", qty)
    select orders."companyId", lines."productCode", sum(lines.qty)
    from orders
      left join batches on batches."companyId" = orders."companyId" and batches.number = orders.batch
      cross join "orderLines" as lines
      cross join products
    where lines."companyId" = orders."companyId" and lines.document = orders.document
      and products."companyId" = orders."companyId" and products.code = lines."productCode"
      and orders.state in ('waiting', 'held', 'exported')
      and (
        (batches."deliveredWriteNumber" < products."stockWriteNumber" and orders.batch <= products."stockSeenBatch")
        or (orders."invoicedWriteNumber" < products."stockWriteNumber"
          and coalesce(orders."bookedOn" <= products."stockDay", true))
        or (batches."deliveredWriteNumber" < products."stockWriteNumber" and orders."bookedOn" <= products."stockDay"
          and coalesce(orders."invoicedWriteNumber", orders."postedWriteNumber") is not null)
      ) is not true
    group by orders."companyId", lines."productCode"`.execute(db);

  for (const name of REPLACED_INDEXES) await db.schema.dropIndex(name).execute();
  for (const [name, [table, columns, where]] of Object.entries(INDEXES)) {
    const on = `${table} ("companyId", ${columns}) ${where ? `where ${where}` : ''}`;
    await sql.raw(`create index "${name}" on ${on}`).execute(db);
  }
};
