import type { LayoutField } from '@sfr/contract';
import { addAmounts } from '@sfr/domain';

import type { Fix } from '../findings';
import type { FrozenLine, FrozenOrder } from '../frozenOrder';
import { discountOf, netPriceOf, orderDiscountOf } from '../lineFigures';
import type { Codes } from '../targets/target';
import { percentText } from '../text/decimalText';

/** A `code` identifies something, so it is never cut or respelt. `text` can be, with a note. */
export type FieldKind = 'code' | 'text' | 'day' | 'count' | 'amount' | 'price' | 'percent';

export type FieldValue = string | number;

interface Described {
  label: string;
  kind: FieldKind;
  /** Where the office can change the value. For any other, it can only change the layout. */
  place?: Fix['place'];
}

/** Something that a column can hold. An `order` cell can be left blank after the order's first row; a `row` cell not. */
export type Field =
  | (Described & { scope: 'order' | 'row'; read: (order: FrozenOrder, codes: Codes) => FieldValue })
  | (Described & { scope: 'line'; read: (line: FrozenLine, order: FrozenOrder, codes: Codes) => FieldValue });

export const MAX_PRICE_DECIMALS = 7;

const perOrder =
  (scope: 'order' | 'row') =>
  (
    label: string,
    kind: FieldKind,
    read: (order: FrozenOrder, codes: Codes) => FieldValue,
    place?: Described['place'],
  ): Field => ({ scope, label, kind, read, place });

export const orderField = perOrder('order');
export const rowField = perOrder('row');

export const lineField = (
  label: string,
  kind: FieldKind,
  read: (line: FrozenLine, order: FrozenOrder, codes: Codes) => FieldValue,
  place?: Described['place'],
): Field => ({ scope: 'line', label, kind, read, place });

/** The same in every export, so that a target which keeps it updates the order instead of adding another. */
const externalIdOf = (order: FrozenOrder) => `sfr_order_${order.id.replace(/\W/g, '_')}`;

export const FIELDS: Record<LayoutField, Field> = {
  document: orderField('Document number', 'code', (order) => order.documentName, 'numbering'),
  document_digits: orderField('Document number, digits only', 'code', (order) => String(order.document), 'numbering'),
  order_number: orderField("Seller's order number", 'code', (order) => order.number),
  order_id: orderField('Order UUID', 'code', (order) => order.id),
  order_external_id: orderField('External id of the order', 'code', externalIdOf),
  order_summary: orderField('"Order" and its number', 'text', (order) => `Order ${order.number}`),
  date: orderField('Order date', 'day', (order) => order.date),
  posting_date: orderField('Posting date', 'day', (order) => order.postingDate),
  due_date: orderField('Due date', 'day', (order) => order.dueDate),
  terms_days: orderField('Terms in days', 'count', (order) => order.termsDays),
  customer_code: orderField('Customer code', 'code', (order) => order.customer.code, 'customer'),
  customer_tax_id: orderField('Customer tax ID', 'code', (order) => order.customer.taxId),
  customer_name: orderField('Customer name', 'text', (order) => order.customer.name, 'customer'),
  customer_contact: orderField('Customer contact', 'text', (order) => order.customer.contact),
  customer_phone: orderField('Customer phone', 'text', (order) => order.customer.phone),
  customer_address: orderField('Customer address', 'text', (order) => order.customer.address),
  customer_area: orderField('Customer area', 'text', (order) => order.customer.area),
  seller_code: orderField('Seller code', 'code', (order) => order.sellerCode),
  currency: orderField('Currency', 'code', (order) => order.currency),
  order_discount: orderField('Order discount', 'amount', orderDiscountOf),
  order_net: orderField('Order net', 'amount', (order) => order.subtotal),
  order_tax: orderField('Order tax', 'amount', (order) => order.tax),
  order_total: orderField('Order total', 'amount', (order) => order.total),
  receivable_account: orderField('Receivable account', 'code', (_order, codes) => codes.receivableAccount, 'codes'),
  order_constant: orderField('Constant of the order', 'code', () => ''),

  sales_account: rowField('Sales account', 'code', (_order, codes) => codes.salesAccount, 'codes'),
  discount_account: rowField('Discount account', 'code', (_order, codes) => codes.discountAccount, 'codes'),
  tax_account: rowField('Tax account', 'code', (_order, codes) => codes.taxAccount, 'codes'),
  tax_code: rowField('Tax code', 'code', (order, codes) => codes.taxCodeOf(order.taxRate), 'codes'),
  tax_pct: rowField('Tax rate in percent', 'percent', (order) => Number(percentText(order.taxRate))),
  constant: rowField('Constant', 'code', () => ''),

  line: lineField('Line number', 'count', (line) => line.line),
  line_external_id: lineField(
    'External id of the line',
    'code',
    (line, order) => `${externalIdOf(order)}_${line.line}`,
  ),
  product_code: lineField('Product code', 'code', (line) => line.productCode, 'product'),
  product_name: lineField('Product name', 'text', (line) => line.productName, 'product'),
  barcode: lineField('Barcode', 'code', (line) => line.barcode ?? ''),
  supplier: lineField('Supplier', 'text', (line) => line.supplier),
  unit: lineField('Unit', 'text', (line) => line.unit),
  unit_code: lineField('Unit code', 'code', (line, _order, codes) => codes.unitCodeOf(line.unit), 'codes'),
  qty: lineField('Quantity', 'count', (line) => line.qty),
  unit_price: lineField('Unit price', 'price', (line) => line.unitPrice),
  discount_pct: lineField('Discount in percent', 'percent', (line) => line.discountPct),
  discount_amount: lineField('Discount as money', 'amount', discountOf),
  net_price: lineField('Price after discount', 'price', (line) => netPriceOf(line)),
  fine_net_price: lineField('Price after discount, 7 decimals', 'price', (line) =>
    netPriceOf(line, MAX_PRICE_DECIMALS),
  ),
  net: lineField('Line net', 'amount', (line) => line.net),
  tax: lineField('Line tax', 'amount', (line) => line.tax),
  gross: lineField('Line net plus tax', 'amount', (line) => addAmounts(line.net, line.tax)),
};
