import type { FeedOrder, FeedQuery } from '@sfr/contract';
import { fromCents, groupBy } from '@sfr/domain';

import type { Sql } from '../../db/database';
import { isAnyOf } from '../../db/isAnyOf';
import { stateReasonsOf } from '../../db/stateReasons';

import { readCursor, writeCursor } from './cursor';

const linesByDocument = async (sql: Sql, companyId: string, documents: number[]) => {
  const lines = await sql
    .selectFrom('orderLines')
    .select(['document', 'productCode', 'productName', 'qty', 'unitPrice', 'discountPct'])
    .select(['taxRate', 'netCents', 'taxCents'])
    .where('companyId', '=', companyId)
    .where(isAnyOf(sql, 'document', documents))
    .orderBy('document')
    .orderBy('line')
    .execute();
  return groupBy(lines, (line) => line.document);
};

export const changedOrders = async (sql: Sql, companyId: string, { cursor, limit }: FeedQuery) => {
  const after = readCursor(cursor);
  const afterDocument = /^\d{1,15}$/.test(after.key) ? Number(after.key) : 0;
  const orders = await sql
    .selectFrom('orders')
    .innerJoin('customers', (join) =>
      join.onRef('customers.companyId', '=', 'orders.companyId').onRef('customers.id', '=', 'orders.customerId'),
    )
    .selectAll('orders')
    .select('customers.code as customerCode')
    .where('orders.companyId', '=', companyId)
    .where((eb) =>
      eb(eb.refTuple('orders.writeNumber', 'orders.document'), '>', eb.tuple(after.writeNumber, afterDocument)),
    )
    .orderBy('orders.writeNumber')
    .orderBy('orders.document')
    .limit(limit)
    .execute();
  const lines = await linesByDocument(
    sql,
    companyId,
    orders.map((order) => order.document),
  );

  const rows = orders.map((order): FeedOrder => ({
    id: order.id,
    document: order.document,
    number: order.number,
    state: order.state,
    ...stateReasonsOf(order),
    batch: order.batch,
    sellerCode: order.sellerCode,
    customerId: order.customerId,
    customerCode: order.customerCode,
    customerName: order.customerName,
    date: order.date,
    createdAt: order.createdAt,
    receivedAt: order.receivedAt,
    currency: order.currency,
    taxRate: order.taxRate,
    note: order.note,
    deliveryDate: order.deliveryDate,
    poNumber: order.poNumber,
    subtotal: fromCents(order.subtotalCents),
    tax: fromCents(order.taxCents),
    total: fromCents(order.totalCents),
    lines: (lines.get(order.document) ?? []).map(({ document, netCents, taxCents, ...line }) => ({
      ...line,
      net: fromCents(netCents),
      tax: fromCents(taxCents),
    })),
  }));
  const last = orders.at(-1);
  return { rows, cursor: last ? writeCursor({ writeNumber: last.writeNumber, key: String(last.document) }) : cursor };
};
