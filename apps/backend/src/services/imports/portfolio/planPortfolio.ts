import { setImmediate as letOthersRun } from 'node:timers/promises';

import type { PortfolioAccount } from '@sfr/contract';
import { type Day, sumOf } from '@sfr/domain';
import { someOf, type Table } from '@sfr/exchange';
import type { Message } from '@sfr/messages';

import { addCustomers } from '../../customers/customerRows';
import { settleByImport } from '../../payments';
import { currentPortfolio } from '../../receivables/portfolios';
import { toCustomerRow } from '../kinds/planCustomers';
import { ROWS_PER_STEP, withSharedTexts } from '../planning/loadInSteps';
import { KEY_GAP, replaceLists, type Replacing } from '../planning/replaceLists';
import { namedBatchOf } from '../planning/seenBatchOf';
import { selectPortfolio } from '../records/selectRecords';
import type { Planner, Planning } from '../types';

import { checkedChoices, saveChoices } from './accountChoices';
import { compareBooks } from './compareBooks';
import { countedRows } from './countedRows';
import { createAccountFinder } from './createAccountFinder';
import { doubtsAbout } from './doubtsAbout';
import { type Document, placeDocuments } from './placeDocuments';
import { planBilling } from './planBilling';
import { writePortfolio } from './writePortfolio';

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

const totalOf = (documents: { balance?: number }[]) => sumOf(documents, ({ balance }) => balance ?? 0);

const withBalances = (accounts: PortfolioAccount[]) =>
  someOf(
    accounts.map(({ account, balance }): Message => ({ code: 'account_with_balance', params: { account, balance } })),
  );

const loadCurrentDocuments = async ({ sql, company }: Planning): Promise<Document[]> => {
  const documents: Document[] = [];
  for (let lastLine = 0; ;) {
    const some = await selectPortfolio(sql, company)
      .where('line', '>', lastLine)
      .orderBy('line')
      .limit(ROWS_PER_STEP)
      .execute();
    documents.push(...withSharedTexts(some, ['customer', 'customerId', 'kind', 'issue_date', 'due_date', 'as_of']));
    if (some.length < ROWS_PER_STEP) return documents;
    lastLine = some.at(-1)?.line ?? lastLine;
    await letOthersRun();
  }
};

const asOfDay = ({ options, today, notices }: Planning, { rows, report }: Table<'portfolio'>): Day => {
  const stated = rows[0]?.as_of ?? report?.asOf ?? today;
  // A report run to the month's end is still today's books.
  const asOf = options.asOf ?? (stated < today ? stated : today);
  if (asOf > today) notices.push({ code: 'portfolio_in_future', params: { asOf } });
  return asOf;
};

export const planPortfolio: Planner<'portfolio'> = async (planning, table) => {
  const { sql, company, options, problems, notices, doubts } = planning;
  const choices = await checkedChoices(sql, company.id, options.accounts ?? []);
  const { place, created } = await createAccountFinder(planning, choices);
  const counted = countedRows(planning, table);
  const placed = await placeDocuments(planning, { ...table, rows: counted.rows }, place);
  const documents = placed.documents.filter(({ balance }) => balance !== 0);

  const current = await currentPortfolio(sql, company.id);
  const currentDocuments = await loadCurrentDocuments(planning);
  const { lists } = await replaceLists<Document>(planning, documents, currentDocuments, REPLACING);

  const asOf = asOfDay(planning, table);
  const isSameBooks = current?.asOf === asOf && lists.size === 0;
  const { invoices, reductions, creditsOf } = compareBooks({ ...placed, asOf, current, currentDocuments });
  const postedThrough = await namedBatchOf(planning);
  const seenBatch = Math.max(postedThrough ?? 0, current?.seenBatch ?? 0);
  const billing = await planBilling(planning, { asOf, invoices, postedThrough, customerIdOf: placed.customerIdOf });
  const ignored = placed.accounts.filter(({ state }) => state === 'ignore');
  const parked = placed.accounts.filter(({ state }) => state === 'parked');
  const summary = {
    asOf,
    throughBatch: seenBatch,
    billing: billing.summary,
    totalRead: totalOf(table.faultyRows.concat(counted.rows)),
    fileTotal: table.report?.total ?? null,
    ignored: totalOf(ignored),
    parked: totalOf(parked),
    repeated: counted.repeated,
    total: totalOf(documents),
    previousTotal: current ? totalOf(currentDocuments) : null,
    accounts: placed.accounts,
  };

  if (ignored.length > 0) notices.push({ code: 'portfolio_ignored', params: { accounts: withBalances(ignored) } });
  if (parked.length > 0) notices.push({ code: 'portfolio_parked', params: { accounts: withBalances(parked) } });
  if (lists.size > 0) doubts.push(...counted.doubts);
  // With rows unread or unplaced, the totals and counts would raise false doubts.
  if (problems.count === 0) {
    const compared = current && { asOf: current.asOf, documents: currentDocuments };
    doubts.push(...doubtsAbout({ summary, report: table.report, documents, current: compared }));
  }

  const write = async (writeNumber: number) => {
    await saveChoices(sql, choices);
    const parkedJson = parked.length > 0 ? JSON.stringify(parked) : null;
    if (isSameBooks && parkedJson === current.parked && seenBatch === current.seenBatch && !billing.isChanged) return;
    const customers = [...created.values()].map((customer) => toCustomerRow(planning, writeNumber, customer));
    await addCustomers(sql, customers);
    await writePortfolio(
      planning,
      { asOf, seenBatch, documents, current, reductions, parked: parkedJson },
      writeNumber,
    );
    await billing.write(writeNumber);
    const shown = {
      creditsOf,
      reducedIds: reductions.map(({ customerId }) => customerId),
    };
    await settleByImport(sql, { companyId: company.id, today: planning.today, writeNumber }, shown);
  };
  return { write, portfolio: summary };
};
