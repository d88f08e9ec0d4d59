import type { Sql } from '../../db/database';
import { isAnyOf } from '../../db/isAnyOf';
import { holdOnCredit } from '../orders/holdOnCredit';

import { createOrderChecker } from './createOrderChecker';
import { defineIntake } from './defineIntake';
import { ACCEPTED, rejected, type Verdict } from './verdicts';

/** The verdict on each of these ids that we hold already, or that was withdrawn. */
const settledVerdicts = async (sql: Sql, companyId: string, sellerCode: string, ids: string[]) => {
  const held = await sql
    .selectFrom('orders')
    .select(['id', 'sellerCode'])
    .where('companyId', '=', companyId)
    .where(isAnyOf(sql, 'id', ids))
    .execute();
  const withdrawn = await sql
    .selectFrom('withdrawals')
    .select('orderId')
    .where((eb) => eb.and({ companyId, sellerCode }))
    .where(isAnyOf(sql, 'orderId', ids))
    .execute();

  const verdicts = new Map<string, Verdict>();
  for (const order of held) {
    verdicts.set(order.id, order.sellerCode === sellerCode ? ACCEPTED : rejected({ code: 'upload_anothers_order' }));
  }
  for (const { orderId } of withdrawn) verdicts.set(orderId, rejected({ code: 'upload_order_withdrawn' }));
  return verdicts;
};

/** The UUID is looked up before any check, so a repeated upload is accepted whatever has changed since. */
export const acceptOrders = defineIntake({
  name: 'orders',
  extras: {},
  revised: 'perUpload',
  open: async (arrival, orders, ids) => {
    const { sql, company, scope } = arrival;
    const settled = await settledVerdicts(sql, scope.companyId, scope.sellerCode, ids);
    const checker = await createOrderChecker(arrival, orders);
    const taken: string[] = [];
    return {
      ...checker,
      keyOf: ({ id }) => id,
      settled: (id) => settled.get(id),
      take: (order) => {
        const why = checker.take(order);
        if (why) return rejected(why);
        settled.set(order.id, ACCEPTED);
        taken.push(order.id);
        return ACCEPTED;
      },
      store: async () => {
        await checker.store();
        await holdOnCredit(sql, company, scope.today, taken);
      },
    };
  },
});
