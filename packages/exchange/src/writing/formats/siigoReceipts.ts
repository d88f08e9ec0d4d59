import type { FormatFinding } from '@sfr/contract';

import type { FormatWriter } from '../exportFormat';
import { note } from '../findings';
import type { FrozenAllocation, FrozenPayment } from '../frozen';
import { builtInLayout } from '../layouts/builtInLayouts';
import { type Cells, columnsOf } from '../layouts/columns';
import { type FieldValue, fieldMakers, fromProfile } from '../layouts/fields';
import { depositAccountOf, PAYMENT_FIELDS } from '../layouts/paymentFields';
import type { Codes, Target } from '../targets/target';

import { layoutFormat } from './layoutFormat';

const { lineField, fixed } = fieldMakers<FrozenPayment>();

/** Siigo names an invoice by its voucher type and its number, as in FV-1-25. */
const INVOICE_NAME = /^(?<prefix>.*\S)[-\s](?<digits>\d+)$/;

const ofInvoice =
  (read: (name: Partial<Record<string, string>>, line: FrozenAllocation) => FieldValue | null | undefined) =>
  (line: FrozenAllocation) => {
    const name = INVOICE_NAME.exec(line.invoice)?.groups;
    return (name && read(name, line)) ?? '';
  };

const DEBIT_LINE = 0;

const blanks = (...headings: string[]) => Object.fromEntries(headings.map((heading) => [heading, fixed('')]));

// Some of Siigo's own headings end in spaces.
const CELLS: Cells<FrozenPayment> = {
  'Tipo de comprobante': [PAYMENT_FIELDS.receipt_voucher_type, null],
  'Consecutivo comprobante': PAYMENT_FIELDS.document_digits,
  'Fecha de elaboración ': PAYMENT_FIELDS.posting_date,
  ...blanks('Sigla moneda', 'Tasa de cambio'),
  'Código cuenta contable': lineField(
    'holds_deposit_account',
    'code',
    ({ line }, payment, codes) => codes[line === DEBIT_LINE ? depositAccountOf(payment) : 'receivableAccount'],
    fromProfile(),
  ),
  'Identificación tercero': [PAYMENT_FIELDS.customer_bare_tax_id, null],
  Sucursal: PAYMENT_FIELDS.customer_branch,
  ...blanks('Código producto', 'Código de bodega', 'Acción', 'Cantidad producto'),
  Prefijo: lineField(
    'holds_invoice',
    'code',
    ofInvoice(({ prefix }) => prefix),
  ),
  Consecutivo: lineField(
    'holds_invoice',
    'code',
    ofInvoice(({ digits }) => digits),
  ),
  'No. cuota': lineField(
    'holds_invoice',
    'count',
    ofInvoice(() => 1),
  ),
  'Fecha vencimiento': lineField(
    'holds_invoice_due_date',
    'day',
    ofInvoice((_name, { dueDate }) => dueDate),
  ),
  ...blanks('Código impuesto', 'Código grupo activo fijo', 'Código activo fijo'),
  Descripción: PAYMENT_FIELDS.receipt,
  ...blanks('Código centro/subcentro de costos'),
  Débito: lineField('holds_amount', 'amount', ({ line, amount }) => (line === DEBIT_LINE ? amount : '')),
  Crédito: lineField('holds_amount', 'amount', ({ line, amount }) => (line === DEBIT_LINE ? '' : amount)),
  Observaciones: PAYMENT_FIELDS.reference,
  ...blanks('Base gravable libro compras/ventas  ', 'Base exenta libro compras/ventas', 'Mes de cierre'),
};

const withDebit = (payment: FrozenPayment): FrozenPayment => ({
  ...payment,
  lines: [{ line: DEBIT_LINE, invoice: '', dueDate: null, amount: payment.amount }, ...payment.lines],
});

const unlinkedInvoices = ({ lines }: FrozenPayment): FormatFinding[] =>
  lines
    .filter(({ invoice }) => invoice !== '' && !INVOICE_NAME.test(invoice))
    .map(({ invoice }) => note('not_allowed', { code: 'siigo_invoice_number', params: { invoice } }, null));

/** Each payment as a journal voucher: the money comes in on its first row, and each later row credits an invoice. */
export const siigoReceipts = (codes: Codes, target: Target): FormatWriter<FrozenPayment> => {
  const table = {
    ...builtInLayout('orders', 'siigo'),
    kind: 'payments',
    sheet: 'Datos',
    columns: columnsOf(CELLS),
  } as const;
  const { limits, check, openFile, ...vouchers } = layoutFormat(table, codes, target);
  return {
    ...vouchers,
    limits: limits && { ...limits, rowsOf: (payment) => limits.rowsOf(withDebit(payment)) },
    check: (payment) => [...check(withDebit(payment)), ...unlinkedInvoices(payment)],
    openFile: () => {
      const file = openFile();
      return { ...file, add: (payments) => file.add(payments.map(withDebit)) };
    },
  };
};
