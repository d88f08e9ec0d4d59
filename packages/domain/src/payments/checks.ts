import type { Message } from '@sfr/messages';

import { type Day, daysBetween } from '../days';
import { LIMITS } from '../limits';
import { addAmounts, type Amount, AMOUNT_DECIMALS, hasAtMostDecimals, subtractAmounts, sumOf } from '../money';
import type { Invoice } from '../receivables';

import { invoicesMeantBy, onAccountOf, type Payable } from './allocation';
import type { Allocation, Dispute, Payment } from './types';

export const MAX_PROMISE_DAYS = 30;

export const paymentNumber = (sellerCode: string, sequence: number): string => `${sellerCode}-R${sequence}`;

export const paymentSequenceOf = (number: string): number => Number(/\d{1,9}$/.exec(number)?.[0] ?? 0);

export const amountProblem = (amount: Amount, decimals = AMOUNT_DECIMALS): Message | null => {
  if (!(amount > 0)) return { code: 'payment_amount_zero' };
  if (amount > LIMITS.amount) return { code: 'payment_amount_too_large' };
  return hasAtMostDecimals(amount, decimals) ? null : { code: 'payment_amount_decimals', params: { decimals } };
};

/** What the phone checks before the seller takes the money. */
export const paymentProblem = (
  payment: Pick<Payment, 'amount' | 'method' | 'reference' | 'allocations'>,
  payables: readonly Payable[],
): Message | null => {
  const { amount, method, reference, allocations } = payment;
  const problem = [amount, ...allocations.map((allocation) => allocation.amount)]
    .map((each) => amountProblem(each))
    .find(Boolean);
  if (problem) return problem;

  for (const { invoiceId, number, amount: share } of allocations) {
    const open = payables.find((payable) => payable.invoiceId === invoiceId && payable.number === number)?.open ?? 0;
    if (share > open) return { code: 'payment_above_balance', params: { number, open } };
  }
  if (onAccountOf(payment) < 0)
    return { code: 'payment_over_allocated', params: { excess: Math.abs(onAccountOf(payment)) } };
  if (reference.length > LIMITS.codeLength) return { code: 'field_too_long', params: { most: LIMITS.codeLength } };
  return method === 'cheque' && reference === '' ? { code: 'payment_needs_cheque_number' } : null;
};

/**
 * The server's reading of a payment that has been taken, and so cannot be refused: what does not fit the customer's
 * invoices goes on account, and is flagged.
 */
export const fitToInvoices = (
  payment: Pick<Payment, 'amount' | 'allocations'>,
  invoices: readonly Pick<Invoice, 'id' | 'number' | 'dueDate' | 'balance'>[],
) => {
  const allocations: Allocation[] = [];
  const flags: Message[] = [];
  const taken = new Map<string, Amount>();
  const roomOn = ({ id, balance }: { id: string; balance: Amount }) => subtractAmounts(balance, taken.get(id) ?? 0);

  for (const given of payment.allocations.filter(({ amount }) => amount > 0)) {
    const { number } = given;
    const meant = invoicesMeantBy(given, invoices);
    const wanted = Math.min(given.amount, onAccountOf({ amount: payment.amount, allocations }));
    let left = wanted;
    for (const invoice of meant) {
      const amount = Math.min(left, roomOn(invoice));
      if (amount <= 0) continue;
      allocations.push({ invoiceId: invoice.id, number, dueDate: invoice.dueDate, amount });
      taken.set(invoice.id, addAmounts(taken.get(invoice.id) ?? 0, amount));
      left = subtractAmounts(left, amount);
    }
    if (meant.length === 0) flags.push({ code: 'payment_unknown_invoice', params: { number, amount: wanted } });
    else if (left > 0) {
      flags.push({
        code: 'payment_above_books',
        params: { number, balance: sumOf(meant, ({ balance }) => balance), excess: left },
      });
    }
  }
  const excess = 0 - onAccountOf(payment);
  if (excess > 0) flags.push({ code: 'payment_over_allocated', params: { excess } });
  return { allocations, flags };
};

export const promiseProblem = ({ date, dueOn, amount }: { date: Day; dueOn: Day; amount: Amount }): Message | null => {
  const days = daysBetween(date, dueOn);
  if (days < 0 || days > MAX_PROMISE_DAYS) return { code: 'promise_bad_day', params: { days: MAX_PROMISE_DAYS } };
  return amountProblem(amount);
};

export const disputeProblem = ({ cause, note }: Pick<Dispute, 'cause' | 'note'>): Message | null => {
  if (note.length > LIMITS.noteLength) return { code: 'field_too_long', params: { most: LIMITS.noteLength } };
  return cause === 'other' && note.trim() === '' ? { code: 'dispute_needs_note' } : null;
};
