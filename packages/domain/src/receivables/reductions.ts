import { groupBy } from '../collections';
import { addDays, type Day } from '../days';
import { addAmounts, sumOf } from '../money';
import { compareKeys } from '../text';

import type { Listed, Pairing } from './pairing';
import type { Reduction } from './types';

export const REDUCTION_DAYS = 30;

const balanceOf = (rows: readonly Listed[]) => sumOf(rows, ({ balance }) => balance);

const keyOf = ({ customerId, number, dueDate }: Pick<Listed, 'customerId' | 'number' | 'dueDate'>) =>
  JSON.stringify([customerId, number, dueDate]);

const likenessOf = ({ number, issueDate, dueDate, balance }: Listed) =>
  JSON.stringify(number === '' ? [issueDate, dueDate, balance] : [number, issueDate ?? dueDate]);

/**
 * The debts that really fell between two imports. A document that is now under another account has only moved.
 */
export const reductionsIn = (pairing: Pairing<Listed>, noticedOn: Day): Reduction[] => {
  const elsewhere = groupBy(
    pairing.added.filter(({ balance }) => balance > 0),
    likenessOf,
  );
  const gone = pairing.gone.filter((row) => row.balance > 0 && !elsewhere.get(likenessOf(row))?.pop());
  const emptied = [...groupBy(gone, keyOf).values()].map((before) => ({ before, after: [] }));

  return [...pairing.changed, ...emptied].flatMap(({ before, after }) => {
    const [previousBalance, balance] = [balanceOf(before), balanceOf(after)];
    const [first] = before;
    if (!first || previousBalance <= 0 || balance >= previousBalance) return [];
    const { customerId, number, dueDate } = first;
    return { customerId, number, dueDate, previousBalance, balance, noticedOn };
  });
};

export const firstReductionDay = (today: Day): Day => addDays(today, -REDUCTION_DAYS);

/** Newest first. A reduction that accounting has since taken back, as with a bounced cheque, is left out. */
export const recentReductions = (reductions: readonly Reduction[], open: Iterable<Listed>, today: Day) => {
  const firstDay = firstReductionDay(today);
  const debts = new Map<string, number>();
  for (const row of open) debts.set(keyOf(row), addAmounts(debts.get(keyOf(row)) ?? 0, Math.max(0, row.balance)));
  return reductions
    .filter((reduction) => reduction.noticedOn >= firstDay)
    .filter((reduction) => (debts.get(keyOf(reduction)) ?? 0) < reduction.previousBalance)
    .sort((a, b) => compareKeys(b.noticedOn, a.noticedOn) || compareKeys(a.number, b.number));
};
