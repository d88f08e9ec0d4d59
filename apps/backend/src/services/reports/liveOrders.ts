import type { ReportQuery } from '@sfr/contract';
import { LIVE_ORDER_STATES } from '@sfr/domain';

import type { Sql } from '../../db/database';

/** The orders that count as sales: waiting, held or exported, by the day that the seller confirmed them. */
export const liveOrders = (sql: Sql, companyId: string, { from, to, seller }: ReportQuery) => {
  let orders = sql
    .selectFrom('orders')
    .where('orders.companyId', '=', companyId)
    .where('orders.state', 'in', LIVE_ORDER_STATES);
  if (from) orders = orders.where('orders.date', '>=', from);
  if (to) orders = orders.where('orders.date', '<=', to);
  if (seller !== undefined) orders = orders.where('orders.sellerCode', '=', seller);
  return orders;
};
