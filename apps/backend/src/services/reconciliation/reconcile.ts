import type { OrderFilter, Reconciliation } from '@sfr/contract';
import { indexBy, type OrderState } from '@sfr/domain';

import type { Sql } from '../../db/database';
import { NO_ORDERS, SUMMED_ORDERS, toControlTotals } from '../orders/controlTotals';
import { filterOrders } from '../orders/filterOrders';

const STATES_IN_ORDER: readonly OrderState[] = ['exported', 'waiting', 'held', 'withdrawn', 'cancelled'];

export type Period = Pick<OrderFilter, 'from' | 'to'>;

/** Without order numbers in the portfolio, every exported order would look unbilled. */
export const portfolioNamesOrders = async (sql: Sql, companyId: string): Promise<boolean> => {
  const naming = await sql
    .selectFrom('invoices')
    .select('line')
    .where('companyId', '=', companyId)
    .where('orderReference', 'is not', null)
    .limit(1)
    .executeTakeFirst();
  return naming !== undefined;
};

/** What became of the orders dated in a period. */
export const reconcile = async (sql: Sql, companyId: string, { from, to }: Period): Promise<Reconciliation> => {
  const sumOrders = async (filter: OrderFilter) =>
    sql
      .selectFrom('orders')
      .select(SUMMED_ORDERS)
      .where(await filterOrders(sql, companyId, { from, to, ...filter }));

  const received = await sumOrders({});
  const states = indexBy(await received.select('state').groupBy('state').execute(), (row) => row.state);
  const batches = await received
    .innerJoin('batchOrders as taken', (join) =>
      join.onRef('taken.companyId', '=', 'orders.companyId').onRef('taken.document', '=', 'orders.document'),
    )
    .select('taken.batch')
    .where('taken.voiding', 'is', null)
    .groupBy('taken.batch')
    .orderBy('taken.batch')
    .execute();
  const billed = await received.where('state', '=', 'exported').where('batch', 'is', null).executeTakeFirstOrThrow();
  const parts = billed.orders > 0 ? [...batches, { batch: null, ...billed }] : batches;
  const uninvoiced = (await portfolioNamesOrders(sql, companyId)) ? await sumOrders({ uninvoiced: true }) : null;

  return {
    received: toControlTotals(await received.executeTakeFirstOrThrow()),
    states: STATES_IN_ORDER.map((state) => ({ state, ...toControlTotals(states.get(state) ?? NO_ORDERS) })),
    batches: parts.map((row) => ({ batch: row.batch, ...toControlTotals(row) })),
    uninvoiced: uninvoiced && toControlTotals(await uninvoiced.executeTakeFirstOrThrow()),
  };
};
