import type { OrderFilter } from '@sfr/contract';
import { LIVE_ORDER_STATES } from '@sfr/domain';

import type { Sql } from '../../db/database';

import { SUMMED_ORDERS, toControlTotals } from './controlTotals';
import { filterOrders } from './filterOrders';
import { readOfficeOrders } from './officeOrders';

export const listOrders = async (
  sql: Sql,
  companyId: string,
  { page, pageSize, ...filter }: OrderFilter & { page: number; pageSize: number },
) => {
  const matching = sql.selectFrom('orders').where(await filterOrders(sql, companyId, filter));
  const { count } = await matching.select((eb) => eb.fn.countAll<number>().as('count')).executeTakeFirstOrThrow();
  const counted = filter.state ? matching : matching.where('state', 'in', LIVE_ORDER_STATES);
  const totals = await counted.select(SUMMED_ORDERS).executeTakeFirstOrThrow();
  const shown = await matching
    .select('document')
    .orderBy('document', 'desc')
    .limit(pageSize)
    .offset(page * pageSize)
    .execute();
  const documents = shown.map((order) => order.document);
  return { rows: await readOfficeOrders(sql, companyId, documents), count, totals: toControlTotals(totals) };
};
