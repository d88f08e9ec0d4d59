import { addDays, type Day } from '../days';
import { addAmounts, type Amount, subtractAmounts, sumOf } from '../money';

import type { FollowedPromise, Payment, PromiseToPay } from './types';

export const PROMISE_STATUSES = ['open', 'kept', 'broken'] as const;

export type PromiseStatus = (typeof PROMISE_STATUSES)[number];

/** The books run behind, so a fall that they show this soon after the promised day still keeps the promise. */
const BOOKS_LAG_DAYS = 3;

export const lastDayToKeep = ({ dueOn }: Pick<PromiseToPay, 'dueOn'>): Day => addDays(dueOn, BOOKS_LAG_DAYS);

export const promiseStatusOf = (
  { amount, paid, dueOn }: Pick<FollowedPromise, 'amount' | 'paid' | 'dueOn'>,
  today: Day,
): PromiseStatus => {
  if (paid >= amount) return 'kept';
  return dueOn < today ? 'broken' : 'open';
};

type Paid = Pick<Payment, 'date' | 'createdAt' | 'amount'>;

/** A payment taken just before the promise, as in "half now and half on Friday", is no part of it. */
export const collectedTowards = (
  promise: Pick<PromiseToPay, 'createdAt' | 'dueOn'>,
  payments: readonly Paid[],
): Amount =>
  sumOf(payments, ({ date, createdAt, amount }) =>
    Date.parse(createdAt) >= Date.parse(promise.createdAt) && date <= promise.dueOn ? amount : 0,
  );

/** Sellers' payments, and whatever else the books have shown since: their fall, less what those payments explain. */
export const paidTowards = (collected: Amount, books: { fell: Amount; explained: Amount }): Amount =>
  addAmounts(collected, Math.max(0, subtractAmounts(books.fell, books.explained)));
