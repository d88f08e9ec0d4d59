import { subtractAmounts } from '@sfr/domain';

import type { FormatWriter } from '../exportFormat';
import type { FrozenDocument, FrozenOrder, FrozenPayment } from '../frozen';
import { type CellStyle, cellWriter } from '../layouts/cellText';
import { columnChecks } from '../layouts/checkColumns';
import { type Cells, columnsOf, rowMaker, type RowShape } from '../layouts/columns';
import { fieldMakers } from '../layouts/fields';
import { ORDER_FIELDS } from '../layouts/orderFields';
import { PAYMENT_FIELDS } from '../layouts/paymentFields';
import { netPriceOf, partsByRate } from '../lineFigures';
import type { Codes, Target } from '../targets/target';
import { delimitedText } from '../text/csv';
import { percentText } from '../text/decimalText';

import { openTextFile } from './textFile';

const STYLE: CellStyle = {
  dateStyle: 'MM/DD/YYYY',
  decimalMark: '.',
  encoding: 'ascii',
  guardsFormulas: true,
  flattens: true,
  unit: 'characters',
};

const NUMBER_LENGTH = 11;
const CUSTOMER_LENGTH = 41;
const NAME_LENGTH = 31;
const IIF_PRICE_DECIMALS = 5;

const rowsPer = <Frozen extends FrozenDocument>(rowPer: 'line' | 'order', cells: Cells<Frozen>): RowShape<Frozen> => ({
  rowPer,
  orderCells: 'repeated',
  columns: columnsOf(cells),
});

const tabbed = (rows: string[][]) => delimitedText(rows, '\t');

/** A transaction is its TRNS row, the SPL rows that bring it to zero, then ENDTRNS. The first two shapes give the headings. */
const iifFormat =
  <Frozen extends FrozenDocument>(shapes: RowShape<Frozen>[]) =>
  (codes: Codes, target: Target): FormatWriter<Frozen> => {
    const parts = shapes.map((shape) => ({
      rowsOf: rowMaker(shape, codes, (column) => cellWriter(column, STYLE)),
      checks: columnChecks(shape, { style: STYLE, codes, target, notesGuards: true }),
    }));
    const rowsOf = (document: Frozen) => [...parts.flatMap((part) => part.rowsOf(document)), ['ENDTRNS']];
    const headings = shapes.slice(0, 2).map(({ columns }) => columns.map(({ heading }) => heading));
    const start = tabbed([...headings, ['!ENDTRNS']]);

    return {
      extension: 'iif',
      mediaType: 'text/plain',
      matchesByName: { customer: true, product: false },
      needsCheck: true,
      check: (document) => parts.flatMap((part) => part.checks.flatMap((check) => check(document))),
      openFile: () =>
        openTextFile({ encoding: 'ascii', start, textOf: (documents) => tabbed(documents.flatMap(rowsOf)) }),
    };
  };

const { documentField, lineField, fixed } = fieldMakers<FrozenOrder>();

const INVOICE = rowsPer('order', {
  '!TRNS': fixed('TRNS'),
  TRNSID: fixed(''),
  TRNSTYPE: fixed('INVOICE'),
  DATE: ORDER_FIELDS.posting_date,
  ACCNT: [ORDER_FIELDS.receivable_account, NAME_LENGTH],
  NAME: [ORDER_FIELDS.customer_name, CUSTOMER_LENGTH],
  AMOUNT: ORDER_FIELDS.order_total,
  DOCNUM: [ORDER_FIELDS.document, NUMBER_LENGTH],
  MEMO: ORDER_FIELDS.order_summary,
  TERMS: fixed(''),
  DUEDATE: ORDER_FIELDS.due_date,
});

const ITEM_CELLS: Cells<FrozenOrder> = {
  '!SPL': fixed('SPL'),
  SPLID: fixed(''),
  TRNSTYPE: fixed('INVOICE'),
  DATE: ORDER_FIELDS.posting_date,
  ACCNT: [ORDER_FIELDS.sales_account, NAME_LENGTH],
  NAME: fixed(''),
  AMOUNT: lineField('holds_net', 'amount', (line) => subtractAmounts(0, line.net)),
  MEMO: ORDER_FIELDS.product_name,
  QNTY: lineField('holds_qty', 'count', (line) => -line.qty),
  PRICE: lineField('holds_net_price', 'price', (line) => netPriceOf(line, IIF_PRICE_DECIMALS)),
  INVITEM: [ORDER_FIELDS.product_code, NAME_LENGTH],
  TAXABLE: lineField('holds_tax_pct', 'code', (line) => (line.taxRate > 0 ? 'Y' : 'N')),
  EXTRA: fixed(''),
};

const TAX = rowsPer('order', {
  ...ITEM_CELLS,
  ACCNT: [ORDER_FIELDS.tax_account, NAME_LENGTH],
  AMOUNT: documentField('holds_order_tax', 'amount', (order) => subtractAmounts(0, order.tax)),
  MEMO: fixed(''),
  QNTY: fixed(''),
  PRICE: documentField('holds_tax_pct', 'code', (order) => `${percentText(order.taxRate)}%`),
  INVITEM: [ORDER_FIELDS.tax_code, NAME_LENGTH],
  TAXABLE: fixed('N'),
  EXTRA: fixed('AUTOSTAX'),
});

/** QuickBooks Desktop invoices: the receivable, then the items and the tax as negatives. */
export const iifOrders = iifFormat([
  INVOICE,
  rowsPer('line', ITEM_CELLS),
  { ...TAX, partsOf: (order) => partsByRate(order).filter(({ taxRate }) => taxRate > 0) },
]);

const paid = fieldMakers<FrozenPayment>();

/** A receipt's own number may be longer than DOCNUM takes, so it goes in the memo with its invoices. */
const DEPOSIT = rowsPer('order', {
  '!TRNS': paid.fixed('TRNS'),
  TRNSID: paid.fixed(''),
  TRNSTYPE: paid.fixed('PAYMENT'),
  DATE: PAYMENT_FIELDS.posting_date,
  ACCNT: [PAYMENT_FIELDS.deposit_account, NAME_LENGTH],
  NAME: [PAYMENT_FIELDS.customer_name, CUSTOMER_LENGTH],
  AMOUNT: PAYMENT_FIELDS.payment_amount,
  DOCNUM: PAYMENT_FIELDS.document_digits,
  MEMO: PAYMENT_FIELDS.payment_summary,
  PAYMETH: [PAYMENT_FIELDS.method_name, NAME_LENGTH],
});

const SETTLEMENT = rowsPer('order', {
  '!SPL': paid.fixed('SPL'),
  SPLID: paid.fixed(''),
  TRNSTYPE: paid.fixed('PAYMENT'),
  DATE: PAYMENT_FIELDS.posting_date,
  ACCNT: [PAYMENT_FIELDS.receivable_account, NAME_LENGTH],
  NAME: [PAYMENT_FIELDS.customer_name, CUSTOMER_LENGTH],
  AMOUNT: paid.documentField('holds_payment_amount', 'amount', (payment) => subtractAmounts(0, payment.amount)),
  MEMO: PAYMENT_FIELDS.reference,
});

export const iifPayments = iifFormat([DEPOSIT, SETTLEMENT]);
