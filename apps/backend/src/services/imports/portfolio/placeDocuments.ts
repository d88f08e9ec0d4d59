import type { ImportRow, PortfolioAccount } from '@sfr/contract';
import { type Amount, groupBy, sumOf } from '@sfr/domain';
import { forEachPaced, type Table } from '@sfr/exchange';

import { listed } from '../planning/references';
import type { RecordOf, selectPortfolio } from '../records/selectRecords';
import type { Planning } from '../types';

import type { Placement } from './createAccountFinder';

export type Document = Omit<RecordOf<typeof selectPortfolio>, 'as_of' | 'line'>;

const CANDIDATES_SHOWN = 20;

const problemWith = ({ state, customers }: Placement): string | undefined => {
  if (state === 'unknown') return 'No customer has this code, tax ID or name. Match, create or ignore the account';
  if (state !== 'ambiguous') return undefined;
  return `This could be any of ${listed(customers.map(({ code }) => code))}. Match the account to one`;
};

/** Reports print a credit's original amount with or without its sign. */
const signedLike = (balance: Amount, amount: Amount | null): Amount | null =>
  amount !== null && balance < 0 && amount > 0 ? 0 - amount : amount;

const documentOf = (row: ImportRow<'portfolio'>, customer: { id: string; code: string }): Document => ({
  customer: customer.code,
  customerId: customer.id,
  number: row.number ?? '',
  kind: row.kind ?? (row.balance < 0 ? 'credit_note' : 'invoice'),
  issue_date: row.issue_date ?? null,
  // Packages print a credit with its own date as due date, or with none. Both are the same document.
  due_date: row.due_date ?? (row.balance < 0 ? row.issue_date : null) ?? null,
  amount: signedLike(row.balance, row.amount ?? null),
  balance: row.balance,
  order: row.order ?? null,
});

/** Gives each row its customer. A row that has none is a problem, unless its account is ignored. */
export const placeDocuments = async (
  { problems }: Planning,
  { rows, faultyRows }: Table<'portfolio'>,
  place: (account: string) => Placement,
) => {
  const byAccount = groupBy(faultyRows.concat(rows), ({ customer }) => customer ?? '');
  byAccount.delete('');
  const placements = new Map<string, Placement>();
  const accounts: PortfolioAccount[] = [];

  await forEachPaced(byAccount, ([account, documents]) => {
    const placement = place(account);
    const { state, customers } = placement;
    const message = problemWith(placement);
    if (message === undefined) placements.set(account, placement);
    else
      for (const { row } of documents)
        problems.add({ row, column: 'customer', value: account, message, setting: 'accounts' });
    if (state === 'found') return;
    accounts.push({
      account,
      state,
      customers: customers.slice(0, CANDIDATES_SHOWN).map(({ code, name }) => ({ code, name })),
      documents: documents.length,
      balance: sumOf(documents, ({ balance }) => balance ?? 0),
    });
  });

  const documents: Document[] = [];
  await forEachPaced(rows, (row) => {
    const placement = placements.get(row.customer);
    const customer = placement?.customers[0];
    if (!row.issue_date && !row.due_date && placement?.state !== 'ignore') {
      problems.add({ row: row.row, column: 'issue_date', value: '', message: 'Give an issue date or a due date' });
    }
    if (customer) documents.push(documentOf(row, customer));
  });
  return { documents, accounts };
};
