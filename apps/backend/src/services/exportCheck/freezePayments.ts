import { fromCents, postingDateOf, subtractAmounts, sumOf } from '@sfr/domain';
import type { FrozenAllocation, FrozenPayment } from '@sfr/exchange';

import type { Sql } from '../../db/database';
import type { Tables } from '../../db/tables';
import { loadAllocations } from '../payments';

import type { FreezingContext } from './freezeOrders';

/** The columns of a payment that never change. */
export const FIXED_PAYMENT_COLUMNS = [
  'id',
  'number',
  'date',
  'sellerCode',
  'currency',
  'method',
  'reference',
  'amountCents',
] as const;

type PaymentToFreeze = Pick<Tables['payments'], (typeof FIXED_PAYMENT_COLUMNS)[number] | 'document' | 'customerId'>;

/** Money for an invoice that has no number cannot be linked to it, and so is on account too. */
const linesOf = (payment: PaymentToFreeze, allocations: readonly Tables['allocations'][]): FrozenAllocation[] => {
  const parts = allocations
    .filter(({ invoiceNumber }) => invoiceNumber !== '')
    .map(({ invoiceNumber, dueDate, amountCents }) => ({
      invoice: invoiceNumber,
      dueDate,
      amount: fromCents(amountCents),
    }));
  const onAccount = subtractAmounts(
    fromCents(payment.amountCents),
    sumOf(parts, (part) => part.amount),
  );
  if (onAccount !== 0) parts.push({ invoice: '', dueDate: null, amount: onAccount });
  return parts.map((part, index) => ({ line: index + 1, ...part }));
};

/** Turns a page of stored payments into the model that every format is written from. */
export const freezePayments = async (
  sql: Sql,
  payments: readonly PaymentToFreeze[],
  { companyId, customers, profile }: FreezingContext,
): Promise<FrozenPayment[]> => {
  const allocations = await loadAllocations(sql, companyId, payments);

  return payments.map((payment) => {
    const { document, id, number, date, sellerCode, currency, method, reference, customerId } = payment;
    const customer = customers.get(customerId);
    if (!customer) throw new Error(`Payment ${document} names the unknown customer ${customerId}`);
    return {
      ...{ document, id, number, date, sellerCode, currency, method, reference },
      postingDate: postingDateOf(date, profile.closedThrough),
      amount: fromCents(payment.amountCents),
      customer: customer.inOrders,
      lines: linesOf(payment, allocations.get(document) ?? []),
    };
  });
};
