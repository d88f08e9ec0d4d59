import { type Kysely, sql } from 'kysely';

import { addColumns } from '../addColumns';
import { createTable } from '../columns';

export const up = async (db: Kysely<unknown>) => {
  await addColumns(db, 'companies', { decimals: ['int', 2], showPricesWithTax: ['int', 0] });
  await addColumns(db, 'customers', { taxExempt: ['int', 0] });
  await addColumns(db, 'products', { taxPct: 'real?', category: ['text', ''], caseQty: 'int?' });
  await createTable(db, 'priceBreaks', {
    columns: { companyId: 'text', productCode: 'text', priceListId: 'text', minQty: 'int', price: 'real' },
    key: ['companyId', 'productCode', 'priceListId', 'minQty'],
  });

  await addColumns(db, 'orders', {
    holdReasons: 'text?',
    decimals: ['int', 2],
    note: 'text?',
    deliveryDate: 'text?',
    poNumber: 'text?',
  });
  await addColumns(db, 'orderLines', { taxRate: ['real', 0] });
  await sql`update "orderLines" set "taxRate" = orders."taxRate" from orders
    where orders."companyId" = "orderLines"."companyId" and orders.document = "orderLines".document`.execute(db);
};
