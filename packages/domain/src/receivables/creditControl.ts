import type { Message } from '@sfr/messages';

import { addAmounts, type Amount, subtractAmounts } from '../money';

/** Which orders a company holds on arrival. All are off by default. */
export interface CreditHolds {
  holdOverLimit: boolean;
  /** Holds when an invoice is overdue by more days than this. */
  holdOverdueDays: number | null;
  holdNewCustomers: boolean;
}

/** A customer's account as the office judges it. */
export interface CreditAccount {
  /** Null is no limit; 0 is no credit. */
  creditLimit: Amount | null;
  /** Accounting's balance. */
  totalDue: Amount;
  /** By sellers, and not yet in the books. */
  collected: Amount;
  /** Orders that accounting has not billed yet. */
  unseenOrders: Amount;
  /** These two leave out what has been collected. */
  overdue: Amount;
  daysOverdue: number;
}

/** A cash customer's order is paid on delivery, so only an unpaid debt puts them over their limit of 0. */
const limitConcern = ({ creditLimit: limit, totalDue, collected, unseenOrders }: CreditAccount): Message | null => {
  if (limit === null) return null;
  const debt = subtractAmounts(totalDue, collected);
  if (limit === 0) return debt > 0 ? { code: 'credit_cash_customer_owes', params: { debt } } : null;
  const excess = subtractAmounts(addAmounts(debt, unseenOrders), limit);
  return excess > 0 ? { code: 'credit_over_limit', params: { limit, excess } } : null;
};

const overdueConcern = ({ overdue, daysOverdue: days }: CreditAccount, allowedDays: number): Message | null =>
  overdue > 0 && days > allowedDays ? { code: 'credit_overdue', params: { overdue, days } } : null;

/** What the office should know before it sends this customer more goods. */
export const creditConcernsOf = (account: CreditAccount): Message[] =>
  [limitConcern(account), overdueConcern(account, 0)].filter((concern) => concern !== null);

/** Why an arriving order is held. `account` counts that order among the unseen ones. */
export const creditHoldReasons = (account: CreditAccount, isNewCustomer: boolean, holds: CreditHolds): Message[] => {
  const reasons: (Message | null)[] = [
    holds.holdOverLimit ? limitConcern(account) : null,
    holds.holdOverdueDays === null ? null : overdueConcern(account, holds.holdOverdueDays),
    holds.holdNewCustomers && isNewCustomer ? { code: 'held_for_new_customer' } : null,
  ];
  return reasons.filter((reason) => reason !== null);
};
