import type { Day } from '@sfr/domain';

import type { Sql } from '../../db/database';
import type { Tables } from '../../db/tables';
import { unindexed } from '../../db/unindexed';

export type Portfolio = Tables['portfolios'];

export const currentPortfolio = (sql: Sql, companyId: string): Promise<Portfolio | undefined> =>
  sql
    .selectFrom('portfolios')
    .innerJoin('companies', (join) =>
      join.onRef('companies.id', '=', 'portfolios.companyId').onRef('companies.portfolioId', '=', 'portfolios.id'),
    )
    .selectAll('portfolios')
    .where('portfolios.companyId', '=', companyId)
    .executeTakeFirst();

/** Newest first. */
export const keptPortfolios = (sql: Sql, companyId: string): Promise<Portfolio[]> =>
  sql
    .selectFrom('portfolios')
    .selectAll()
    .where('companyId', '=', companyId)
    .orderBy('asOf', 'desc')
    .orderBy('writeNumber', 'desc')
    .execute();

/**
 * The books as they stood on a day: the current portfolio or, for an earlier day, the last one kept up to it. For a
 * day before them all it is the oldest, so whoever shows figures must show the portfolio's date too.
 */
export const portfolioOn = async (sql: Sql, companyId: string, day: Day): Promise<Portfolio | undefined> => {
  const current = await currentPortfolio(sql, companyId);
  if (!current || current.asOf <= day) return current;
  const kept = await keptPortfolios(sql, companyId);
  const oldestDay = kept.at(-1)?.asOf;
  return kept.find(({ asOf }) => asOf <= day || asOf === oldestDay);
};

export const selectInvoices = (sql: Sql, { companyId, id }: Portfolio) =>
  sql
    .selectFrom('invoices')
    .select(['line', 'customerId', 'number', 'kind', 'issueDate', 'dueDate', 'amountCents', 'balanceCents'])
    .where('companyId', '=', companyId)
    .where('portfolioId', '=', id)
    .orderBy(unindexed(sql, 'line'));
