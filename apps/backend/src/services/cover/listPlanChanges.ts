import type { ListedPlanChange } from '@sfr/contract';

import type { Sql } from '../../db/database';

export const listPlanChanges = async (
  sql: Sql,
  companyId: string,
  { page, pageSize }: { page: number; pageSize: number },
) => {
  const changes = sql.selectFrom('planChanges').where('companyId', '=', companyId);
  const { count } = await changes.select(({ fn }) => fn.countAll<number>().as('count')).executeTakeFirstOrThrow();
  const rows = await changes
    .selectAll()
    .orderBy('date', 'desc')
    .orderBy('writeNumber', 'desc')
    .orderBy('sellerCode', 'desc')
    .limit(pageSize)
    .offset(page * pageSize)
    .execute();

  return {
    count,
    rows: rows.map(({ writeNumber, sellerCode, at, added, removed, by }): ListedPlanChange => ({
      id: `${writeNumber}:${sellerCode}`,
      at,
      seller: sellerCode,
      added: JSON.parse(added) as string[],
      removed: JSON.parse(removed) as string[],
      by,
    })),
  };
};
