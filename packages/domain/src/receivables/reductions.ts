import { addDays, type Day } from '../days';
import { addAmounts } from '../money';
import { compareKeys } from '../text';

import type { Invoice, Reduction } from './types';

export const REDUCTION_DAYS = 30;

type Compared = Pick<Invoice, 'customerId' | 'number' | 'dueDate' | 'balance'>;

const keyOf = ({ customerId, number, dueDate }: Omit<Compared, 'balance'>) =>
  JSON.stringify([customerId, number, dueDate]);

/** Rows that share a customer, number and due date cannot be told apart, so they are compared as one. */
const debtsByKey = (documents: Iterable<Compared>): Map<string, Compared> => {
  const debts = new Map<string, Compared>();
  for (const document of documents) {
    if (document.balance <= 0) continue;
    const key = keyOf(document);
    const same = debts.get(key);
    debts.set(key, same ? { ...same, balance: addAmounts(same.balance, document.balance) } : document);
  }
  return debts;
};

/** The debts that one import shows smaller than the import before, or no longer lists. */
export const reductionsBetween = (before: Iterable<Compared>, after: Iterable<Compared>, noticedOn: Day) => {
  const remaining = debtsByKey(after);
  const reductions: Reduction[] = [];
  for (const [key, { customerId, number, dueDate, balance: previousBalance }] of debtsByKey(before)) {
    const balance = remaining.get(key)?.balance ?? 0;
    if (balance < previousBalance)
      reductions.push({ customerId, number, dueDate, previousBalance, balance, noticedOn });
  }
  return reductions;
};

export const firstReductionDay = (today: Day): Day => addDays(today, -REDUCTION_DAYS);

/** Newest first. A reduction that accounting has since taken back, as with a bounced cheque, is left out. */
export const recentReductions = (reductions: readonly Reduction[], open: Iterable<Compared>, today: Day) => {
  const firstDay = firstReductionDay(today);
  const debts = debtsByKey(open);
  return reductions
    .filter((reduction) => reduction.noticedOn >= firstDay)
    .filter((reduction) => (debts.get(keyOf(reduction))?.balance ?? 0) < reduction.previousBalance)
    .sort((a, b) => compareKeys(b.noticedOn, a.noticedOn) || compareKeys(a.number, b.number));
};
