import type { PortfolioAccount } from '@sfr/contract';
import { type Day, sumOf } from '@sfr/domain';
import { someOf, type Table } from '@sfr/exchange';
import type { Message } from '@sfr/messages';

import { addCustomers } from '../../customers/customerRows';
import { settleByImport } from '../../payments';
import { currentPortfolio } from '../../receivables/portfolios';
import { toCustomerRow } from '../kinds/planCustomers';
import { namedBatchOf } from '../planning/seenBatchOf';
import type { Planner, Planning } from '../types';

import { checkedChoices, saveChoices } from './accountChoices';
import { compareBooks } from './compareBooks';
import { countedRows } from './countedRows';
import { createAccountFinder } from './createAccountFinder';
import { doubtsAbout } from './doubtsAbout';
import { placeDocuments } from './placeDocuments';
import { planBilling } from './planBilling';
import { writePortfolio } from './writePortfolio';

const totalOf = (documents: { balance?: number }[]) => sumOf(documents, ({ balance }) => balance ?? 0);

const withBalances = (accounts: PortfolioAccount[]) =>
  someOf(
    accounts.map(({ account, balance }): Message => ({ code: 'account_with_balance', params: { account, balance } })),
  );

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

  const asOf = asOfDay(planning, table);
  const totalRead = totalOf(table.faultyRows.concat(counted.rows));
  // The documents hold all that is still needed, and a large file cannot be held twice.
  table.rows.length = counted.rows.length = 0;

  const current = await currentPortfolio(sql, company.id);
  const { isChanged, before, invoices, reductions, creditsOf } = await compareBooks(planning, {
    ...placed,
    asOf,
    current,
  });
  const isSameBooks = current?.asOf === asOf && !isChanged;
  const postedThrough = await namedBatchOf(planning);
  const seenBatch = Math.max(postedThrough ?? 0, current?.seenBatch ?? 0);
  const billing = await planBilling(planning, { asOf, invoices, postedThrough, customerIdOf: placed.customerIdOf });
  const ignored = placed.accounts.filter(({ state }) => state === 'ignore');
  const parked = placed.accounts.filter(({ state }) => state === 'parked');
  const summary = {
    asOf,
    throughBatch: seenBatch,
    billing: billing.summary,
    totalRead,
    fileTotal: table.report?.total ?? null,
    ignored: totalOf(ignored),
    parked: totalOf(parked),
    repeated: counted.repeated,
    total: totalOf(documents),
    previousTotal: current ? before.total : null,
    accounts: placed.accounts,
  };

  if (ignored.length > 0) notices.push({ code: 'portfolio_ignored', params: { accounts: withBalances(ignored) } });
  if (parked.length > 0) notices.push({ code: 'portfolio_parked', params: { accounts: withBalances(parked) } });
  if (isChanged) doubts.push(...counted.doubts);
  // With rows unread or unplaced, the totals and counts would raise false doubts.
  if (problems.count === 0) {
    const compared = current && { ...before, asOf: current.asOf };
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
