import { type Day, firstOfMonth, firstReductionDay } from '@sfr/domain';

import type { Sql } from '../../../db/database';
import { isAnyOf } from '../../../db/isAnyOf';
import type { Portfolio } from '../../receivables/portfolios';

export const deletePortfolios = async (sql: Sql, companyId: string, ids: string[]): Promise<void> => {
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
export const prunePortfolios = async (sql: Sql, current: Portfolio, today: Day): Promise<void> => {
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
