import type {
  AgeingAnswer,
  AgeingDocumentsAnswer,
  AgeingDocumentsQuery,
  AgeingQuery,
  OfficeCompany,
} from '@sfr/contract';
import {
  addAgeings,
  ageDocument,
  type AgeingGrouping,
  compareKeys,
  type Day,
  groupBy,
  sortDocuments,
  standingOf,
  sumOf,
} from '@sfr/domain';
import { ageingWords, inEnglish } from '@sfr/messages';

import type { Backend } from '../../backend';
import type { Sql } from '../../db/database';
import { invalid } from '../../errors';
import { companyToday } from '../companies';

import { type CustomerDebt, customerDebts, type DebtCustomer } from './customerDebts';
import { keptPortfolios, type Portfolio } from './portfolios';

/** Customers with no seller or no area share the empty key. */
const KEYS: Record<AgeingGrouping, (customer: DebtCustomer) => string> = {
  customer: ({ code }) => code,
  seller: ({ sellerCode }) => sellerCode ?? '',
  area: ({ area }) => area,
};

const labelsFor = async (sql: Sql, companyId: string, by: AgeingGrouping, debts: readonly CustomerDebt[]) => {
  if (by === 'customer') return new Map(debts.map(({ customer }) => [customer.code, customer.name]));
  if (by === 'area') return new Map([['', inEnglish(ageingWords.noArea)]]);
  const sellers = await sql
    .selectFrom('companySellers')
    .select(['code', 'name'])
    .where('companyId', '=', companyId)
    .execute();
  return new Map(sellers.map(({ code, name }) => [code, name])).set('', inEnglish(ageingWords.noSeller));
};

/** They would show invoices that were not yet issued, and miss those that have since been paid. */
const refuseLaterBooks = (portfolio: Portfolio | undefined, day: Day) => {
  if (portfolio && portfolio.asOf > day)
    throw invalid({ code: 'ageing_too_early', params: { day, earliest: portfolio.asOf } });
};

const figuresOf = (rows: readonly CustomerDebt[], edges: readonly number[]) => {
  const debts = rows.map(({ debt }) => debt);
  const late = debts.filter((debt) => standingOf(debt) === 'overdue');
  return {
    ...addAgeings(debts, edges),
    customers: debts.length,
    overdueCustomers: late.length,
    worstDaysOverdue: late.reduce((worst, debt) => Math.max(worst, debt.worstDaysOverdue), 0),
  };
};

/** The largest total first. */
export const ageingOf = (
  backend: Backend,
  company: OfficeCompany,
  { by, asOf, seller }: AgeingQuery,
): Promise<AgeingAnswer> =>
  backend.db.read(async (sql) => {
    const day = asOf ?? companyToday(backend, company);
    const edges = company.ageingEdges;
    const isSellers = seller === undefined ? undefined : ({ sellerCode }: DebtCustomer) => sellerCode === seller;
    const { portfolio, rows: debts } = await customerDebts(sql, company, day, isSellers);
    refuseLaterBooks(portfolio, day);
    const labels = await labelsFor(sql, company.id, by, debts);
    const kept = await keptPortfolios(sql, company.id);

    const rows = [...groupBy(debts, ({ customer }) => KEYS[by](customer))]
      .map(([key, group]) => ({ key, label: labels.get(key) ?? key, ...figuresOf(group, edges) }))
      .sort((a, b) => b.total - a.total || compareKeys(a.key, b.key));

    return {
      day,
      edges,
      portfolioAsOf: portfolio?.asOf ?? null,
      keptDays: [...new Set(kept.map((candidate) => candidate.asOf))],
      rows,
      totals: figuresOf(debts, edges),
    };
  });

/** The documents behind one row or one column of the ageing, the longest overdue first. */
export const ageingDocuments = (
  backend: Backend,
  company: OfficeCompany,
  { by, key, band, asOf, page, pageSize }: AgeingDocumentsQuery,
): Promise<AgeingDocumentsAnswer> =>
  backend.db.read(async (sql) => {
    const basis = { today: asOf ?? companyToday(backend, company), edges: company.ageingEdges };
    const isInRow = key === undefined ? undefined : (customer: DebtCustomer) => KEYS[by](customer) === key;
    const { portfolio, rows: debts } = await customerDebts(sql, company, basis.today, isInRow);
    refuseLaterBooks(portfolio, basis.today);

    const documents = debts
      .flatMap(({ customer, invoices }) =>
        invoices.map((invoice) =>
          Object.assign(ageDocument(invoice, customer.termsDays, basis), {
            customerCode: customer.code,
            customerName: customer.name,
          }),
        ),
      )
      .filter((document) => band === undefined || document.band === band);

    return {
      rows: sortDocuments(documents, 'due').slice(page * pageSize, (page + 1) * pageSize),
      count: documents.length,
      balance: sumOf(documents, ({ balance }) => balance),
    };
  });
