import {
  type BillingRow,
  type Credit,
  type Day,
  groupBy,
  pairDocuments,
  type Pairing,
  reductionsIn,
  subtractAmounts,
  sumOf,
} from '@sfr/domain';

import type { Portfolio } from '../../receivables/portfolios';

import type { Document } from './placeDocuments';

interface Compared {
  asOf: Day;
  /** Settled ones included. */
  documents: Document[];
  /** The rows of ignored accounts. */
  setAside: Document[];
  current: Portfolio | undefined;
  currentDocuments: Document[];
}

type Row = BillingRow & Pick<Document, 'kind'>;

const listedOf = (document: Document): Row => ({
  customerId: document.customerId,
  number: document.number,
  kind: document.kind,
  issueDate: document.issue_date,
  dueDate: document.due_date,
  amount: document.amount,
  balance: document.balance,
  order: document.order,
  isNew: false,
});

/** Each customer's credits. Where accounting keeps one running line of money on account, what it grew by is new. */
const creditsIn = (rows: Row[], { added, changed }: Pairing<Row>, known: ReadonlySet<string>, asOf: Day) => {
  const appeared = new Set(added);
  // An overpaid invoice is dated when it was issued, not when the money came.
  const credits = rows
    .filter(({ balance }) => balance < 0)
    .map((row) => ({
      ...row,
      paidBy: known.has(row.customerId + row.number) ? asOf : (row.issueDate ?? asOf),
      amount: 0 - row.balance,
      isNew: appeared.has(row),
    }));
  for (const { before, after } of changed) {
    const growth = subtractAmounts(
      sumOf(before, ({ balance }) => balance),
      sumOf(after, ({ balance }) => balance),
    );
    if (after[0] && after[0].balance < 0 && growth > 0)
      credits.push({ ...after[0], paidBy: asOf, amount: growth, isNew: true });
  }
  return groupBy<Credit & { customerId: string }, string>(credits, ({ customerId }) => customerId);
};

/** What a file has that the current portfolio lacks, and which debts it shows smaller. */
export const compareBooks = ({ asOf, documents, setAside, current, currentDocuments }: Compared) => {
  const rows = documents.map(listedOf);
  const pairing = pairDocuments(currentDocuments.map(listedOf), rows);
  // A further instalment, or an invoice that is now overpaid, is a new row and no new invoice.
  const addedNumbers = new Set(currentDocuments.length > 0 ? pairing.added.map(({ number }) => number) : []);
  const known = new Set(
    currentDocuments.flatMap(({ customerId, number }) =>
      number && addedNumbers.has(number) ? customerId + number : [],
    ),
  );
  for (const row of pairing.added) row.isNew = !known.has(row.customerId + row.number);

  // What an older file lacks had not been invoiced yet; it was not paid.
  const isLater = current !== undefined && asOf >= current.asOf;
  return {
    invoices: rows.filter(({ kind }) => kind === 'invoice'),
    creditsOf: creditsIn(rows, pairing, known, asOf),
    reductions: isLater ? reductionsIn(pairing, asOf, setAside.map(listedOf)) : [],
  };
};
