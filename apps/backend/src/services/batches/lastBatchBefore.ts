import type { Day } from '@sfr/domain';

import type { Sql } from '../../db/database';

/**
 * The number of the last batch made before that day in the company's time zone, or 0 when there is none. A batch dated
 * after today was made while the clock was ahead, and goes by the dates that phones gave its orders.
 */
export const lastBatchBefore = async (sql: Sql, company: { id: string }, day: Day, today: Day): Promise<number> => {
  const batch = await sql
    .selectFrom('batches')
    .select('number')
    .where('companyId', '=', company.id)
    .where((eb) => {
      const orderedSince = eb
        .selectFrom('orders')
        .select('orders.document')
        .where('orders.companyId', '=', company.id)
        .where((order) => order.between('orders.date', day, today))
        .whereRef('orders.batch', '=', 'batches.number');
      return eb('day', '<', day).or(eb.and([eb('day', '>', today), eb.not(eb.exists(orderedSince))]));
    })
    .orderBy('number', 'desc')
    .limit(1)
    .executeTakeFirst();
  return batch?.number ?? 0;
};
