import type { Day } from '@sfr/domain';

import type { Sql } from '../../db/database';

/** The number of the last batch made before that day in the company's time zone, or 0 when there is none. */
export const lastBatchBefore = async (sql: Sql, company: { id: string }, day: Day): Promise<number> => {
  const batch = await sql
    .selectFrom('batches')
    .select('number')
    .where('companyId', '=', company.id)
    .where('day', '<', day)
    .orderBy('number', 'desc')
    .limit(1)
    .executeTakeFirst();
  return batch?.number ?? 0;
};
