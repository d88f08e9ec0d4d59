import {
  addAmounts,
  type Amount,
  type BillingRow,
  type Credit,
  type Day,
  groupBy,
  pairDocuments,
  type Pairing,
  type Reduction,
  reductionsIn,
  subtractAmounts,
  sumOf,
} from '@sfr/domain';
import type { Message } from '@sfr/messages';

import { isAnyOf } from '../../../db/isAnyOf';
import type { Portfolio } from '../../receivables/portfolios';
import { forEachStored, loadInSteps, ROWS_PER_STEP, stepsOf, withSharedTexts } from '../planning/loadInSteps';
import { KEY_GAP, replaceLists, type Replacing } from '../planning/replaceLists';
import { selectPortfolio } from '../records/selectRecords';
import type { Planning } from '../types';

import type { Document } from './placeDocuments';

interface Compared {
  asOf: Day;
  /** Settled ones included. */
  documents: Document[];
  /** The rows of ignored accounts. */
  setAside: Document[];
  current: Portfolio | undefined;
}

/** What is known of the current portfolio once it has been compared. */
export interface StoredFacts {
  count: number;
  total: Amount;
  hasNumbers: boolean;
}

type Row = BillingRow & Pick<Document, 'kind'>;

const subjectOf = ({ customer, number }: Document): Message =>
  number === ''
    ? { code: 'unnumbered_of_customer', params: { customer } }
    : { code: 'document_of_customer', params: { number, customer } };

const REPLACING: Replacing<Document> = {
  columns: ['balance', 'issue_date', 'due_date', 'amount', 'kind', 'order'],
  subjectOf,
  listOf: () => 'portfolio',
  keyOf: (document) => document.customerId + KEY_GAP + document.number + KEY_GAP + document.due_date,
};

/** Stored documents can be looked up only by their line. */
const linesByCustomer = async ({ sql }: Planning, current: Portfolio | undefined) => {
  const lines = new Map<string, number[]>();
  if (!current) return lines;
  await forEachStored<{ customerId: string; line: number }>(
    (last) =>
      sql
        .selectFrom('invoices')
        .select(['customerId', 'line'])
        .where('companyId', '=', current.companyId)
        .where('portfolioId', '=', current.id)
        .where('line', '>', last?.line ?? 0)
        .orderBy('line')
        .limit(ROWS_PER_STEP)
        .execute(),
    ({ customerId, line }) => lines.get(customerId)?.push(line) ?? lines.set(customerId, [line]),
  );
  return lines;
};

const loadStored = async ({ sql, company }: Planning, lines: number[]): Promise<Document[]> => {
  const documents = await loadInSteps(lines, async (some) =>
    withSharedTexts(
      await selectPortfolio(sql, company)
        .where(isAnyOf(sql, 'line', some))
        .execute(),
      ['customer', 'customerId', 'kind', 'issue_date', 'due_date', 'as_of'],
    ),
  );
  return documents.sort((a, b) => a.line - b.line);
};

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

const compareAccounts = (stored: Document[], documents: Document[], asOf: Day) => {
  const rows = documents.map(listedOf);
  const pairing = pairDocuments(stored.map(listedOf), rows);
  // A further instalment, or an invoice that is now overpaid, is a new row and no new invoice.
  const addedNumbers = new Set(pairing.added.map(({ number }) => number));
  const known = new Set(
    stored.flatMap(({ customerId, number }) => (number && addedNumbers.has(number) ? customerId + number : [])),
  );
  for (const row of pairing.added) row.isNew = !known.has(row.customerId + row.number);
  return {
    pairing,
    invoices: rows.filter(({ kind }) => kind === 'invoice'),
    credits: creditsIn(rows, pairing, known, asOf),
  };
};

/**
 * A document that has left its account may stand under another, or among the rows set aside. Only those whose number
 * is in the file wait until every account has been seen.
 */
const createReductionFinder = ({ asOf, documents, setAside }: Compared) => {
  const numbers = new Set(documents.concat(setAside).map(({ number }) => number));
  const found: Reduction[][] = [];
  const waiting: Row[][] = [];
  const arrived: Row[][] = [setAside.map(listedOf)];

  return {
    see: ({ changed, gone, added }: Pairing<Row>) => {
      found.push(reductionsIn({ changed, gone: gone.filter(({ number }) => !numbers.has(number)), added: [] }, asOf));
      waiting.push(gone.filter(({ number }) => numbers.has(number)));
      arrived.push(added);
    },
    all: () => {
      const gone = waiting.flat();
      const wanted = new Set(gone.map(({ number }) => number));
      const added = arrived.flatMap((rows) => rows.filter(({ number }) => wanted.has(number)));
      return found.flat().concat(reductionsIn({ changed: [], gone, added }, asOf));
    },
  };
};

/**
 * What a file has that the current portfolio lacks, and which debts it shows smaller. It goes a few customers at a
 * time, so that the stored portfolio is never in memory whole.
 */
export const compareBooks = async (planning: Planning, compared: Compared) => {
  const { asOf, documents, current } = compared;
  // What an older file lacks had not been invoiced yet; it was not paid.
  const reductions = current && asOf >= current.asOf ? createReductionFinder(compared) : undefined;
  const before: StoredFacts = { count: 0, total: 0, hasNumbers: false };
  const invoices: Row[][] = [];
  const creditsOf = new Map<string, Credit[]>();
  let isChanged = false;

  const lines = await linesByCustomer(planning, current);
  for (const { keys, items } of stepsOf(documents, ({ customerId }) => customerId, lines)) {
    const stored = await loadStored(
      planning,
      keys.flatMap((key) => lines.get(key) ?? []),
    );
    const open = items.filter(({ balance }) => balance !== 0);
    const { lists } = await replaceLists(planning, open, stored, REPLACING);
    isChanged ||= lists.size > 0;

    const accounts = compareAccounts(stored, items, asOf);
    invoices.push(accounts.invoices);
    for (const [customerId, credits] of accounts.credits) creditsOf.set(customerId, credits);
    reductions?.see(accounts.pairing);

    before.count += stored.length;
    before.total = addAmounts(
      before.total,
      sumOf(stored, ({ balance }) => balance),
    );
    before.hasNumbers ||= stored.some(({ number }) => number !== '');
  }
  return { isChanged, before, invoices: invoices.flat(), creditsOf, reductions: reductions?.all() ?? [] };
};
