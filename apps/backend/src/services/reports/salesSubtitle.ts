import type { OfficeCompany, ReportQuery } from '@sfr/contract';
import { countOf, periodLabel } from '@sfr/domain';

import type { Sql } from '../../db/database';

import { liveOrders } from './liveOrders';

/** The period, and a warning where it holds orders from before the company changed its currency. */
export const salesSubtitle = async (sql: Sql, company: OfficeCompany, period: ReportQuery): Promise<string> => {
  const foreign = await liveOrders(sql, company.id, period)
    .select(({ fn }) => ['currency', fn.countAll<number>().as('orders')])
    .where('currency', '!=', company.currency)
    .groupBy('currency')
    .execute();
  const warnings = foreign.map(({ currency, orders }) => `${countOf(orders, 'order')} in ${currency}, not converted`);
  return [periodLabel(period), ...warnings].join('; includes ');
};
