import type { ImportRow, PortfolioAccount } from '@sfr/contract';
import { type DocumentKind, groupBy, sumOf } from '@sfr/domain';
import { forEachPaced, someOf, type Table } from '@sfr/exchange';
import type { Message } from '@sfr/messages';

import { branchKeyOf, nameKeyOf, type Naming } from '../planning/createCustomerFinder';
import type { RecordOf, selectPortfolio } from '../records/selectRecords';
import type { Planning } from '../types';

import type { Placement } from './createAccountFinder';

export type Document = Omit<RecordOf<typeof selectPortfolio>, 'as_of' | 'line'>;

const CANDIDATES_SHOWN = 20;

const problemWith = ({ state, customers }: Placement): Message | undefined => {
  if (state === 'unknown') return { code: 'account_unknown' };
  if (state !== 'ambiguous') return undefined;
  return { code: 'account_ambiguous', params: { codes: someOf(customers.map(({ code }) => code)) } };
};

type Row = ImportRow<'portfolio'>;

/** Whether the file prints a credit's original amount without its sign, as an unused credit shows. */
const hasUnsignedCredits = (rows: readonly Row[]) =>
  rows.some(({ amount, balance }) => balance < 0 && amount === -balance);

/** With no kind, a balance below zero is a credit's, unless its amount shows an invoice that was overpaid. */
const kindOf = ({ kind, amount, balance }: Row, areCreditsUnsigned: boolean): DocumentKind =>
  kind ?? (balance >= 0 || ((amount ?? 0) > 0 && !areCreditsUnsigned) ? 'invoice' : 'credit_note');

const documentOf = (row: Row, kind: DocumentKind, customer: { id: string; code: string }): Document => ({
  customer: customer.code,
  customerId: customer.id,
  number: row.number ?? '',
  kind,
  issue_date: row.issue_date ?? null,
  // Packages print a credit with its own date as due date, or with none. Both are the same document.
  due_date: row.due_date ?? (row.balance < 0 ? row.issue_date : null) ?? null,
  amount: row.amount && kind !== 'invoice' && row.balance < 0 ? -Math.abs(row.amount) : (row.amount ?? null),
  balance: row.balance,
  order: row.order ?? null,
});

/** What a row's account is called: its customer, with the branch or tax ID that tells it from another of that name. */
const accountNamerOf = (rows: Partial<Row>[]) => {
  const taxIds = new Map<string | undefined, string>();
  const namesakes = new Set<string | undefined>();
  for (const { customer, tax_id: taxId } of rows) {
    if (taxId && (taxIds.get(customer) ?? taxId) !== taxId) namesakes.add(customer);
    if (taxId) taxIds.set(customer, taxId);
  }
  return ({ customer = '', tax_id: taxId, branch }: Partial<Row>): string => {
    const named = namesakes.has(customer) && taxId ? `${customer} (${taxId})` : customer;
    return named && branch && branchKeyOf(branch) !== '' ? `${named} / ${branch}` : named;
  };
};

/** Gives each row its customer. A row that has none is a problem, unless its account is ignored or parked. */
export const placeDocuments = async (
  { problems }: Planning,
  { rows, faultyRows }: Table<'portfolio'>,
  place: (account: string, naming: Naming) => Placement,
) => {
  const accountOf = accountNamerOf(faultyRows.concat(rows));
  const byAccount = groupBy(faultyRows.concat(rows), accountOf);
  byAccount.delete('');
  const placements = new Map<string, Placement>();
  const accounts: PortfolioAccount[] = [];

  await forEachPaced(byAccount, ([account, documents]) => {
    const placement = place(account, { customer: account, ...documents[0] });
    const { state, customers } = placement;
    const why = problemWith(placement);
    if (why === undefined) placements.set(account, placement);
    else
      for (const { row } of documents)
        problems.add({ row, column: 'customer', value: account, why, setting: 'accounts' });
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
  const setAside: Document[] = [];
  const areCreditsUnsigned = hasUnsignedCredits(rows);
  await forEachPaced(rows, (row) => {
    const placement = placements.get(accountOf(row));
    const customer = placement?.customers[0];
    if (!row.issue_date && !row.due_date && placement?.state !== 'ignore') {
      problems.add({ row: row.row, column: 'issue_date', value: '', why: { code: 'document_needs_date' } });
    }
    const kind = kindOf(row, areCreditsUnsigned);
    if (customer) documents.push(documentOf(row, kind, customer));
    else setAside.push(documentOf(row, kind, { id: '', code: row.customer }));
  });

  const customerIds = new Map<string, string>();
  for (const [account, { customers }] of placements) {
    for (const { id, code, name } of customers)
      for (const key of [name, code, account]) customerIds.set(nameKeyOf(key), id);
  }
  return { documents, setAside, accounts, customerIdOf: (account: string) => customerIds.get(nameKeyOf(account)) };
};
