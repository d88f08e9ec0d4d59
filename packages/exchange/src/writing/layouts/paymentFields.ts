import type { FieldOf } from '@sfr/contract';

import type { FrozenPayment } from '../frozen';

import { externalIdOf, type Field, fieldMakers, fromProfile, sharedFields } from './fields';

const { documentField, lineField } = fieldMakers<FrozenPayment>();

const shared = sharedFields<FrozenPayment>();

export const depositAccountOf = ({ method }: FrozenPayment) => (method === 'cash' ? 'cashAccount' : 'bankAccount');

export const invoicesOf = ({ lines }: FrozenPayment): string[] => [
  ...new Set(lines.flatMap(({ invoice }) => invoice || [])),
];

export const PAYMENT_FIELDS: Record<FieldOf<'payments'>, Field<FrozenPayment>> = {
  ...shared,
  date: { ...shared.date, label: 'holds_payment_date' },
  order_constant: { ...shared.order_constant, label: 'holds_payment_constant' },
  receipt: documentField('holds_receipt', 'code', (payment) => payment.number),
  payment_id: documentField('holds_payment_id', 'code', (payment) => payment.id),
  payment_external_id: documentField('holds_payment_external_id', 'code', (payment) =>
    externalIdOf('payment', payment),
  ),
  payment_summary: documentField('holds_payment_summary', 'text', (payment) =>
    [payment.number, invoicesOf(payment).join(', ')].filter(Boolean).join(': '),
  ),
  method: documentField('holds_method', 'code', (payment) => payment.method),
  method_name: documentField(
    'holds_method_name',
    'code',
    ({ method }, codes) => codes[`${method}Method`],
    fromProfile('cashMethod', 'transferMethod', 'chequeMethod', 'cardMethod'),
  ),
  reference: documentField('holds_reference', 'text', (payment) => payment.reference),
  reference_or_receipt: documentField(
    'holds_reference_or_receipt',
    'text',
    ({ reference, number }) => reference || number,
  ),
  cheque_number: documentField('holds_cheque_number', 'text', ({ method, reference }) =>
    method === 'cheque' ? reference : '',
  ),
  payment_amount: documentField('holds_payment_amount', 'amount', (payment) => payment.amount),
  deposit_account: documentField(
    'holds_deposit_account',
    'code',
    (payment, codes) => codes[depositAccountOf(payment)],
    fromProfile('cashAccount', 'bankAccount'),
  ),
  receipt_voucher_type: documentField(
    'holds_receipt_voucher_type',
    'code',
    (_payment, codes) => codes.receiptVoucherType,
    fromProfile('receiptVoucherType'),
  ),

  invoice: lineField('holds_invoice', 'code', (line) => line.invoice, { mayBeBlank: true }),
  invoice_due_date: lineField('holds_invoice_due_date', 'day', (line) => line.dueDate ?? ''),
  amount: lineField('holds_amount', 'amount', (line) => line.amount),
  invoice_amount: lineField('holds_invoice_amount', 'amount', (line) => (line.invoice ? line.amount : '')),
  invoice_constant: lineField('holds_invoice_constant', 'code', (line) => line.invoice, { mayBeBlank: true }),
};
