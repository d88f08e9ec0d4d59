import { type Customer, taxIdKey } from '../customers';
import type { Amount } from '../money';
import { createSearch, type Search } from '../search';

import { type Debt, standingOf } from './ageing';
import { referenceKey } from './documents';

/** A row of the Debts list. */
export interface Debtor {
  customer: Customer;
  debt: Debt;
  /** Not yet in the books. */
  collected: Amount;
  creditLeft: Amount | null;
}

export const DEBT_FILTERS = ['all', 'overdue', 'overLimit', 'dueSoon', 'onRoute', 'inCredit'] as const;

export type DebtFilter = (typeof DEBT_FILTERS)[number];

export type DebtSort = 'amount' | 'age';

type DebtorTest = (debtor: Debtor, onRoute: ReadonlySet<string>) => boolean;

const owes: DebtorTest = ({ debt }) => debt.total > 0;

/** `onRoute` holds the ids of the customers on today's route. */
export const DEBTOR_TESTS: Record<DebtFilter, DebtorTest> = {
  all: owes,
  overdue: ({ debt }) => standingOf(debt) === 'overdue',
  overLimit: ({ creditLeft }) => creditLeft !== null && creditLeft < 0,
  dueSoon: (debtor, onRoute) => owes(debtor, onRoute) && debtor.debt.dueSoon > 0,
  onRoute: (debtor, onRoute) => owes(debtor, onRoute) && onRoute.has(debtor.customer.id),
  inCredit: ({ debt }) => standingOf(debt) === 'inCredit',
};

type Owing = Pick<Debtor, 'debt'>;

const byAmount = (a: Owing, b: Owing) => Math.abs(b.debt.total) - Math.abs(a.debt.total);

const byAge = (a: Owing, b: Owing) =>
  b.debt.worstDaysOverdue - a.debt.worstDaysOverdue ||
  (b.debt.oldestInvoiceDays ?? 0) - (a.debt.oldestInvoiceDays ?? 0) ||
  byAmount(a, b);

/** The largest or the latest first. */
export const sortDebtors = <Row extends Owing>(debtors: readonly Row[], sort: DebtSort): Row[] =>
  [...debtors].sort(sort === 'amount' ? byAmount : byAge);

type Numbered = ReadonlyMap<string, readonly { number: string }[]>;

/** By name, code, tax ID or the number of any open or just reduced document, with or without its punctuation. */
export const createDebtorSearch = (customers: readonly Customer[], ...documents: Numbered[]): Search<Customer> => {
  const numbersOf = (id: string) =>
    documents
      .flatMap((some) => some.get(id) ?? [])
      .map(({ number }) => number)
      .join('|');
  const search = createSearch(customers, {
    name: (customer) => customer.name,
    details: ({ id, name, code, taxId }) =>
      [name.replace(/\s+/g, '|'), code, taxId, taxIdKey(taxId), numbersOf(id)].map(referenceKey).join('|'),
  });
  return (query) => search(query.split(/\s+/).map(referenceKey).join(' ').trim() || query);
};
