import type { OfficeOrder } from '@sfr/contract';
import { documentsEnding, fromCents, isNameOfOrder, nameOfOrder } from '@sfr/domain';

import type { Sql } from '../../db/database';
import { isAnyOf } from '../../db/isAnyOf';
import { stateReasonsOf } from '../../db/stateReasons';
import { notFound } from '../../errors';
import { getProfile } from '../profile/profile';

/** The orders with these document numbers, newest first. */
export const readOfficeOrders = async (
  sql: Sql,
  companyId: string,
  documents: Iterable<number>,
): Promise<OfficeOrder[]> => {
  const { documentPrefix } = await getProfile(sql, companyId);
  const rows = await sql
    .selectFrom('orders')
    .leftJoin('customers', (join) =>
      join.onRef('customers.companyId', '=', 'orders.companyId').onRef('customers.id', '=', 'orders.customerId'),
    )
    .selectAll('orders')
    .select('customers.code as customerCode')
    .where('orders.companyId', '=', companyId)
    .where(isAnyOf(sql, 'orders.document', documents))
    .orderBy('orders.document', 'desc')
    .execute();

  return rows.map((row) => ({
    document: row.document,
    documentLabel: nameOfOrder(row, documentPrefix),
    id: row.id,
    number: row.number,
    date: row.date,
    receivedAt: row.receivedAt,
    sellerCode: row.sellerCode,
    customerCode: row.customerCode ?? '',
    customerName: row.customerName,
    currency: row.currency,
    taxRate: row.taxRate,
    note: row.note,
    deliveryDate: row.deliveryDate,
    poNumber: row.poNumber,
    lineCount: row.lineCount,
    subtotal: fromCents(row.subtotalCents),
    tax: fromCents(row.taxCents),
    total: fromCents(row.totalCents),
    state: row.state,
    ...stateReasonsOf(row),
    batch: row.batch,
    everExported: row.everExported === 1,
    priceDiffers: row.priceDiffers === 1,
    invoiced: row.invoicedWriteNumber !== null,
    invoiceNumber: row.invoiceNumber,
    billedForLess: row.billedShort && row.billedCents !== null ? fromCents(row.billedCents) : null,
  }));
};

/** The orders that a person may mean by a name or a bare number. A whole name comes before a number. */
export const documentsCalled = async (sql: Sql, companyId: string, text: string): Promise<number[]> => {
  const { documentPrefix } = await getProfile(sql, companyId);
  const candidates = await sql
    .selectFrom('orders')
    .select(['document', 'exportedName'])
    .where('companyId', '=', companyId)
    .where(isAnyOf(sql, 'document', documentsEnding(text)))
    .orderBy('document')
    .execute();
  return candidates.filter((order) => isNameOfOrder(text, order, documentPrefix)).map((order) => order.document);
};

export const findDocument = async (sql: Sql, companyId: string, text: string): Promise<number> => {
  const [document] = await documentsCalled(sql, companyId, text);
  if (document === undefined) throw notFound({ code: 'no_such_order', params: { document: `"${text}"` } });
  return document;
};
