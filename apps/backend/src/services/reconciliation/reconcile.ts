import type { OrderFilter, Reconciliation } from '@sfr/contract';
import {
  indexBy,
  type OrderState,
  addDays,
  BILLING_STANDINGS,
  type Cents,
  type Day,
  fromCents,
  LIVE_ORDER_STATES,
} from '@sfr/domain';
import { sql as fragment } from 'kysely';

import type { Sql } from '../../db/database';
import { unindexed } from '../../db/unindexed';
import { invalid } from '../../errors';
import { NO_ORDERS, SUMMED_ORDERS, toControlTotals } from '../orders/controlTotals';
import { filterOrders, BILLING_STANDING } from '../orders/filterOrders';

const STATES_IN_ORDER: readonly OrderState[] = ['exported', 'waiting', 'held', 'withdrawn', 'cancelled'];

export type Period = Pick<OrderFilter, 'from' | 'to'>;

export const refuseBackwards = ({ from, to }: Period) => {
  if (from && to && from > to) throw invalid({ code: 'period_reversed', params: { from, to } });
};

/** Without one, every exported order would look unbilled. */
export const hasPortfolio = async (sql: Sql, companyId: string): Promise<boolean> =>
  (await sql.selectFrom('portfolios').select('companyId').where('companyId', '=', companyId).limit(1).execute())
    .length > 0;

/** What became of the orders dated in a period. */
export const reconcile = async (
  sql: Sql,
  companyId: string,
  { from, to }: Period,
  today: Day,
): Promise<Reconciliation> => {
  refuseBackwards({ from, to });
  const sumOrders = async (filter: OrderFilter) =>
    sql
      .selectFrom('orders')
      .select(SUMMED_ORDERS)
      .where(await filterOrders(sql, companyId, { from, to, ...filter }));

  const received = await sumOrders({});
  const states = indexBy(await received.select('state').groupBy(unindexed(sql, 'state')).execute(), (row) => row.state);
  const batches = await received

    // In a cross join SQLite keeps this order, and so starts from the period's orders.
    .crossJoin('batchOrders as taken')
    .whereRef('taken.companyId', '=', 'orders.companyId')
    .whereRef('taken.document', '=', 'orders.document')
    .select('taken.batch')
    .where('taken.voiding', 'is', null)
    .groupBy('taken.batch')
    .orderBy('taken.batch')
    .execute();
  const billed = await received.where('state', '=', 'exported').where('batch', 'is', null).executeTakeFirstOrThrow();
  const parts = billed.orders > 0 ? [...batches, { batch: null, ...billed }] : batches;
  const uninvoiced = (await hasPortfolio(sql, companyId)) ? await sumOrders({ uninvoiced: true }) : null;
  const standings = await received
    .where('state', '=', 'exported')
    .select([
      BILLING_STANDING.as('standing'),
      fragment<Cents>`coalesce(sum("totalCents" - "billedCents"), 0)`.as('lessCents'),
    ])
    .groupBy('standing')
    .execute();
  const postdated =
    to === undefined ? null : await sumOrders({ from: addDays(to > today ? to : today, 1), to: undefined });

  return {
    received: toControlTotals(await received.executeTakeFirstOrThrow()),
    states: STATES_IN_ORDER.map((state) => ({ state, ...toControlTotals(states.get(state) ?? NO_ORDERS) })),
    batches: parts.map((row) => ({ batch: row.batch, ...toControlTotals(row) })),
    uninvoiced: uninvoiced && toControlTotals(await uninvoiced.executeTakeFirstOrThrow()),
    billing: BILLING_STANDINGS.map((standing) => {
      const row = standings.find((found) => found.standing === standing);
      const difference = standing === 'short' ? fromCents(row?.lessCents ?? 0) : 0;
      return { standing, difference, ...toControlTotals(row ?? NO_ORDERS) };
    }),
    postdated: toControlTotals(
      (await postdated?.where('state', 'in', LIVE_ORDER_STATES).executeTakeFirst()) ?? NO_ORDERS,
    ),
  };
};
