import type { FieldOf } from '@sfr/contract';
import { addAmounts, soleRateOf } from '@sfr/domain';

import type { FrozenLine, FrozenOrder } from '../frozen';
import { discountOf, netPriceOf, orderDiscountOf } from '../lineFigures';
import { withTaxRoundedPerLine } from '../targets/rounding';
import type { Codes } from '../targets/target';
import { percentText } from '../text/decimalText';

import { flatten } from './cellText';
import { externalIdOf, type Field, fieldMakers, fromProfile, MAX_PRICE_DECIMALS, sharedFields } from './fields';

const { documentField, rowField, lineField } = fieldMakers<FrozenOrder>();

const percentOf = ({ taxRate }: { taxRate: number }) => Number(percentText(taxRate));

const hasSeveralRates = ({ lines }: FrozenOrder) => soleRateOf(lines) === null;

/** ERPNext's table of taxes runs beside the lines. It has a row for each account, on the first line that is booked there. */
const opensCharge = (line: FrozenLine, { lines }: FrozenOrder, codes: Codes) =>
  line === lines.find(({ taxRate }) => taxRate > 0 && codes.taxAccountOf(taxRate) === codes.taxAccountOf(line.taxRate));

const totalTaxedPerLine = (order: FrozenOrder) => addAmounts(order.subtotal, withTaxRoundedPerLine(order).tax);

const inOneLine = (...parts: (string | null)[]) => flatten(parts.filter(Boolean).join('; '));

const summaryOf = ({ number, poNumber, deliveryDate, note }: FrozenOrder) =>
  inOneLine(`Order ${number}`, poNumber && `PO ${poNumber}`, deliveryDate && `deliver ${deliveryDate}`, note);

export const ORDER_FIELDS: Record<FieldOf<'orders'>, Field<FrozenOrder>> = {
  ...sharedFields<FrozenOrder>(),
  document: documentField('holds_document', 'code', (order) => order.documentName, { place: 'numbering' }),
  order_number: documentField('holds_order_number', 'code', (order) => order.number),
  order_id: documentField('holds_order_id', 'code', (order) => order.id),
  order_external_id: documentField('holds_order_external_id', 'code', (order) => externalIdOf('order', order)),
  order_summary: documentField('holds_order_summary', 'text', summaryOf),
  po_number: documentField('holds_po_number', 'text', (order) => order.poNumber ?? ''),
  po_or_order_number: documentField('holds_po_or_order_number', 'text', (order) => order.poNumber ?? order.number),
  note: documentField('holds_note', 'text', (order) => flatten(order.note ?? '')),
  number_and_note: documentField('holds_number_and_note', 'text', (order) => inOneLine(order.number, order.note)),
  delivery_date: documentField('holds_delivery_date', 'day', (order) => order.deliveryDate ?? ''),
  delivery_or_posting_date: documentField('holds_delivery_or_posting_date', 'day', ({ deliveryDate, postingDate }) =>
    deliveryDate !== null && deliveryDate > postingDate ? deliveryDate : postingDate,
  ),
  due_date: documentField('holds_due_date', 'day', (order) => order.dueDate),
  terms_days: documentField('holds_terms_days', 'count', (order) => order.termsDays),
  terms_code: documentField(
    'holds_terms_code',
    'code',
    (order, codes) => (order.termsDays > 0 ? codes.creditTerms : codes.cashTerms),
    fromProfile('cashTerms', 'creditTerms'),
  ),
  order_discount: documentField('holds_order_discount', 'amount', orderDiscountOf),
  order_net: documentField('holds_order_net', 'amount', (order) => order.subtotal),
  order_tax: documentField('holds_order_tax', 'amount', (order) => order.tax),
  order_total: documentField('holds_order_total', 'amount', (order) => order.total),
  voucher_type: documentField(
    'holds_voucher_type',
    'code',
    (_order, codes) => codes.voucherType,
    fromProfile('voucherType'),
  ),

  sales_account: rowField(
    'holds_sales_account',
    'code',
    (_order, codes) => codes.salesAccount,
    fromProfile('salesAccount'),
  ),
  discount_account: rowField(
    'holds_discount_account',
    'code',
    (_order, codes) => codes.discountAccount,
    fromProfile('discountAccount'),
  ),
  tax_account: rowField('holds_tax_account', 'code', (_order, codes) => codes.taxAccount, fromProfile('taxAccount')),
  tax_code: {
    ...rowField('holds_tax_code', 'code', (order, codes) => codes.taxCodeOf(order.taxRate), fromProfile('taxCodes')),
    readLine: (line, _order, codes) => codes.taxCodeOf(line.taxRate),
  },
  tax_pct: { ...rowField('holds_tax_pct', 'percent', percentOf), readLine: percentOf },
  warehouse: rowField('holds_warehouse', 'code', (_order, codes) => codes.warehouse, {
    ...fromProfile('warehouse'),
    mayBeBlank: true,
  }),

  line_external_id: lineField(
    'holds_line_external_id',
    'code',
    (line, order) => `${externalIdOf('order', order)}_${line.line}`,
  ),
  product_code: lineField('holds_product_code', 'code', (line) => line.accountingCode, { place: 'product' }),
  product_name: lineField('holds_product_name', 'text', (line) => line.accountingName, { place: 'product' }),
  barcode: lineField('holds_barcode', 'code', (line) => line.barcode ?? ''),
  supplier: lineField('holds_supplier', 'text', (line) => line.supplier),
  unit: lineField('holds_unit', 'text', (line) => line.unit),
  unit_code: lineField(
    'holds_unit_code',
    'code',
    (line, _order, codes) => codes.unitCodeOf(line.unit),
    fromProfile('unitCodes'),
  ),
  qty: lineField('holds_qty', 'count', (line) => line.qty),
  unit_price: lineField('holds_unit_price', 'price', (line) => line.unitPrice),
  discount_pct: lineField('holds_discount_pct', 'percent', (line) => line.discountPct),
  discount_amount: lineField('holds_discount_amount', 'amount', discountOf),
  net_price: lineField('holds_net_price', 'price', (line) => netPriceOf(line)),
  fine_net_price: lineField('holds_fine_net_price', 'price', (line) => netPriceOf(line, MAX_PRICE_DECIMALS)),
  net: lineField('holds_net', 'amount', (line) => line.net),
  tax: lineField('holds_tax', 'amount', (line) => line.tax),
  gross: lineField('holds_gross', 'amount', (line) => addAmounts(line.net, line.tax)),
  total_taxed_per_line: lineField('holds_total_taxed_per_line', 'amount', (line, order) =>
    line.line === 1 ? totalTaxedPerLine(order) : '',
  ),
  tax_template: lineField(
    'holds_tax_template',
    'code',
    (line, order, codes) => (hasSeveralRates(order) ? codes.taxCodeOf(line.taxRate) : ''),
    { ...fromProfile('taxCodes'), mayBeBlank: true },
  ),
  charge_type: lineField('holds_charge_type', 'code', (...read) => (opensCharge(...read) ? 'On Net Total' : '')),
  charge_account: lineField(
    'holds_charge_account',
    'code',
    (line, order, codes) => (opensCharge(line, order, codes) ? codes.taxAccountOf(line.taxRate) : ''),
    { ...fromProfile('taxAccount', 'taxAccounts'), mayBeBlank: true },
  ),
  charge_pct: lineField('holds_charge_pct', 'percent', (line, order, codes) => {
    if (!opensCharge(line, order, codes)) return '';
    // Each line's template then gives the rate.
    return hasSeveralRates(order) ? 0 : percentOf(line);
  }),
};
