import { type Day, firstOfMonth, firstReductionDay } from '@sfr/domain';
import type { Insertable } from 'kysely';

import type { Sql } from '../../db/database';
import { insertRows } from '../../db/insertRows';
import { isAnyOf } from '../../db/isAnyOf';
import type { Tables } from '../../db/tables';
import { setCurrentPortfolio } from '../companies';

import type { Portfolio } from './portfolios';

const deletePortfolios = async (sql: Sql, companyId: string, ids: string[]): Promise<void> => {
  await sql
    .deleteFrom('invoices')
    .where('companyId', '=', companyId)
    .where(isAnyOf(sql, 'portfolioId', ids))
    .execute();
  await sql
    .deleteFrom('portfolios')
    .where('companyId', '=', companyId)
    .where(isAnyOf(sql, 'id', ids))
    .execute();
};

/**
 * Makes room before a new portfolio is stored. The current one stays, for undoing, and so does each month's last, for
 * month-end ageings. The new one is not counted as a month's last yet, since it may be undone.
 */
const prunePortfolios = async (sql: Sql, current: Portfolio, today: Day): Promise<void> => {
  const { companyId } = current;
  const portfolios = await sql
    .selectFrom('portfolios')
    .select(['id', 'asOf'])
    .where('companyId', '=', companyId)
    .orderBy('asOf')
    .orderBy('writeNumber')
    .execute();
  const lastOfEachMonth = new Map(portfolios.map(({ id, asOf }) => [firstOfMonth(asOf), id]));
  const kept = new Set([current.id, ...lastOfEachMonth.values()]);

  const superseded = portfolios.map(({ id }) => id).filter((id) => !kept.has(id));
  await deletePortfolios(sql, companyId, superseded);
  await sql
    .deleteFrom('reductions')
    .where('companyId', '=', companyId)
    .where('noticedOn', '<', firstReductionDay(today))
    .execute();
};

interface NewPortfolio {
  portfolio: Insertable<Portfolio>;
  /** Both come a step at a time. */
  invoices: Iterable<Tables['invoices'][]>;
  reductions: Iterable<Tables['reductions'][]>;
}

/** Stores a portfolio beside the current one, and makes it current. */
export const storePortfolio = async (
  sql: Sql,
  { portfolio, invoices, reductions }: NewPortfolio,
  current: Portfolio | undefined,
  today: Day,
): Promise<void> => {
  if (current) await prunePortfolios(sql, current, today);
  await sql
    .insertInto('portfolios')
    .values({ ...portfolio, previousId: current?.id })
    .execute();
  for (const rows of invoices) await insertRows(sql, 'invoices', rows);
  for (const rows of reductions) await insertRows(sql, 'reductions', rows);
  await setCurrentPortfolio(sql, portfolio.companyId, portfolio.id);
};

/** Removes the current portfolio, and makes the one before it current again. */
export const dropPortfolio = async (sql: Sql, { companyId, id, previousId }: Portfolio): Promise<void> => {
  await setCurrentPortfolio(sql, companyId, previousId);
  await deletePortfolios(sql, companyId, [id]);
  await sql
    .deleteFrom('reductions')
    .where((eb) => eb.and({ companyId, portfolioId: id }))
    .execute();
};
