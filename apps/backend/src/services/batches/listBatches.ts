import type { Sql } from '../../db/database';

import { selectBatches, toBatch } from './batchRows';

export const listBatches = async (
  sql: Sql,
  companyId: string,
  { page, pageSize }: { page: number; pageSize: number },
) => {
  const rows = await selectBatches(sql, companyId)
    .orderBy('number', 'desc')
    .limit(pageSize)
    .offset(page * pageSize)
    .execute();
  const { count } = await sql
    .selectFrom('batches')
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where('companyId', '=', companyId)
    .executeTakeFirstOrThrow();
  return { rows: rows.map(toBatch), count };
};
