import type { ExportProfile } from '@sfr/contract';
import { addDays, fromCents, nameOfOrder, postingDateOf } from '@sfr/domain';
import type { FrozenLine, FrozenOrder } from '@sfr/exchange';

import type { Sql } from '../../db/database';
import { isAnyOf } from '../../db/isAnyOf';
import type { Tables } from '../../db/tables';

import type { Parties } from './parties';

/** Orders and payments are read this many at a time, which is all that an export holds in memory. */
export const DOCUMENTS_PER_PAGE = 40;

/** The columns of an order that never change once it is in a batch. */
export const FIXED_ORDER_COLUMNS = [
  'orders.document',
  'orders.exportedName',
  'orders.id',
  'orders.number',
  'orders.date',
  'orders.sellerCode',
  'orders.currency',
  'orders.taxRate',
  'orders.decimals',
  'orders.note',
  'orders.deliveryDate',
  'orders.poNumber',
  'orders.subtotalCents',
  'orders.taxCents',
  'orders.totalCents',
] as const;

type ColumnName<Reference> = Reference extends `orders.${infer Name}` ? Name : never;

export type OrderToFreeze = Pick<Tables['orders'], ColumnName<(typeof FIXED_ORDER_COLUMNS)[number]> | 'customerId'>;

export interface FreezingContext extends Parties {
  companyId: string;
  profile: ExportProfile;
}

const readLines = (sql: Sql, companyId: string, documents: number[]) =>
  sql
    .selectFrom('orderLines')
    .select(['document', 'line', 'productCode', 'productName', 'supplier', 'unit'])
    .select(['qty', 'unitPrice', 'discountPct', 'taxRate', 'netCents', 'taxCents'])
    .where('companyId', '=', companyId)
    .where(isAnyOf(sql, 'document', documents))
    .orderBy('document')
    .orderBy('line')
    .execute();

type LineRow = Awaited<ReturnType<typeof readLines>>[number];

const freezeLine = (row: LineRow, { products }: Parties): FrozenLine => {
  const product = products.get(row.productCode);
  return {
    line: row.line,
    productCode: row.productCode,
    accountingCode: product?.code ?? row.productCode,
    accountingName: product?.name || row.productName,
    barcode: product?.barcode ?? null,
    supplier: row.supplier,
    unit: row.unit,
    qty: row.qty,
    unitPrice: row.unitPrice,
    discountPct: row.discountPct,
    net: fromCents(row.netCents),
    taxRate: row.taxRate,
    tax: fromCents(row.taxCents),
  };
};

const freezeOrder = (row: OrderToFreeze, lines: readonly LineRow[], context: FreezingContext): FrozenOrder => {
  const customer = context.customers.get(row.customerId);
  if (!customer) throw new Error(`Order ${row.document} names the unknown customer ${row.customerId}`);
  const postingDate = postingDateOf(row.date, context.profile.closedThrough);
  return {
    document: row.document,
    documentName: nameOfOrder(row, context.profile.documentPrefix),
    id: row.id,
    number: row.number,
    date: row.date,
    postingDate,
    dueDate: addDays(postingDate, customer.termsDays),
    termsDays: customer.termsDays,
    sellerCode: row.sellerCode,
    currency: row.currency,
    taxRate: row.taxRate,
    decimals: row.decimals,
    note: row.note,
    deliveryDate: row.deliveryDate,
    poNumber: row.poNumber,
    subtotal: fromCents(row.subtotalCents),
    tax: fromCents(row.taxCents),
    total: fromCents(row.totalCents),
    customer: customer.inOrders,
    lines: lines.map((line) => freezeLine(line, context)),
  };
};

/** Turns a page of stored orders into the model that every format is written from. */
export const freezeOrders = async (
  sql: Sql,
  orders: readonly OrderToFreeze[],
  context: FreezingContext,
): Promise<FrozenOrder[]> => {
  const documents = orders.map((order) => order.document);
  const lines = await readLines(sql, context.companyId, documents);
  // Not `groupBy`: V8 learns from the check that its arrays live long, and would keep every page's lines for a while.
  const linesOf = ({ document }: OrderToFreeze) => lines.filter((line) => line.document === document);
  return orders.map((order) => freezeOrder(order, linesOf(order), context));
};
