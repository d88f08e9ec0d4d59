import type { Message } from '@sfr/messages';

import { groupBy, indexBy } from '../collections';
import { addAmounts, type Amount, subtractAmounts, sumOf } from '../money';
import { type AgedDocument, type Invoice, sortDocuments } from '../receivables';

import { type Allocation, type InvoiceReference, type Payment, PAYMENT_METHODS } from './types';

type Findable = Pick<Invoice, 'id' | 'number' | 'dueDate' | 'balance'>;

/** The open rows that a reference may mean, likeliest first: an id is reused by the next import, and a due date moves. */
export const invoicesMeantBy = <Row extends Findable>(reference: InvoiceReference, invoices: readonly Row[]): Row[] => {
  const numbered = invoices.filter(({ number, balance }) => number === reference.number && balance > 0);
  const dated = numbered.filter(({ dueDate }) => dueDate === reference.dueDate);
  const meant = dated.length > 0 || (reference.number === '' && reference.dueDate !== null) ? dated : numbered;
  return meant.sort((a, b) => Number(b.id === reference.invoiceId) - Number(a.id === reference.invoiceId));
};

/** How much of each of a customer's invoices is collected, by its id. */
export const collectedByInvoice = (invoices: readonly Findable[], allocations: readonly Allocation[]) => {
  const collected = new Map<string, Amount>();
  for (const allocation of allocations) {
    const meant = invoicesMeantBy(allocation, invoices);
    const invoice = meant.find(({ id, balance }) => (collected.get(id) ?? 0) < balance) ?? meant[0];
    if (invoice) collected.set(invoice.id, addAmounts(collected.get(invoice.id) ?? 0, allocation.amount));
  }
  return collected;
};

/** An invoice with what is left of it once the collected payments are taken off. */
export interface Payable extends InvoiceReference {
  open: Amount;
}

/** What is left to collect of each invoice, the longest overdue first. */
export const payablesOf = (
  invoices: readonly Invoice[],
  aged: readonly AgedDocument[],
  collected: ReadonlyMap<string, Amount>,
) => {
  const byId = indexBy(invoices, ({ id }) => id);
  return sortDocuments(aged, 'due').flatMap(({ id, number, balance, daysOverdue }) => {
    const open = subtractAmounts(balance, collected.get(id) ?? 0);
    return open > 0 ? { invoiceId: id, number, dueDate: byId.get(id)?.dueDate ?? null, open, daysOverdue } : [];
  });
};

/** What a seller can ask for. Credits and money on account lower the total, and what is overdue cannot be more. */
export const amountsToCollect = (
  payables: readonly (Payable & { daysOverdue: number })[],
  totalDue: Amount,
  collected: Amount,
) => {
  const total = Math.max(0, subtractAmounts(totalDue, collected));
  const overdue = sumOf(payables, ({ open, daysOverdue }) => (daysOverdue > 0 ? open : 0));
  return { total, overdue: Math.min(total, overdue) };
};

/** Fills the invoices in their order. The seller's own figures, by invoice id, are kept and the rest flows round them. */
export const allocate = (
  amount: Amount,
  payables: readonly Payable[],
  chosen: ReadonlyMap<string, Amount> = new Map(),
): Allocation[] => {
  let left = subtractAmounts(
    amount,
    sumOf(payables, ({ invoiceId }) => chosen.get(invoiceId) ?? 0),
  );
  return payables.flatMap(({ invoiceId, number, dueDate, open }) => {
    const own = chosen.get(invoiceId);
    const share = own ?? Math.max(0, Math.min(left, open));
    if (own === undefined) left = subtractAmounts(left, share);
    return share > 0 ? { invoiceId, number, dueDate, amount: share } : [];
  });
};

export const onAccountOf = ({ amount, allocations }: Pick<Payment, 'amount' | 'allocations'>): Amount =>
  subtractAmounts(
    amount,
    sumOf(allocations, (allocation) => allocation.amount),
  );

/** The count and sum of each method that has a payment. */
export const totalsByMethod = (payments: readonly Pick<Payment, 'method' | 'amount'>[]) => {
  const byMethod = groupBy(payments, ({ method }) => method);
  return PAYMENT_METHODS.flatMap((method) => {
    const own = byMethod.get(method);
    return own ? { method, count: own.length, amount: sumOf(own, ({ amount }) => amount) } : [];
  });
};

/** For Confirm: what is past the company's first ageing edge and still to be collected. */
export const oldDebtMessage = (
  payables: readonly (Payable & { daysOverdue: number })[],
  totalToCollect: Amount,
  [days = 0]: readonly number[],
): Message | null => {
  const amount = Math.min(
    totalToCollect,
    sumOf(payables, ({ open, daysOverdue }) => (daysOverdue > days ? open : 0)),
  );
  return amount > 0 ? { code: 'old_overdue_debt', params: { amount, days } } : null;
};
