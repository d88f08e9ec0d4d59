import type { HistoryAnswer } from '@sfr/contract';
import { RESTORE_HOLD_REASON } from '@sfr/domain';

import type { Sql } from '../../db/database';
import { holdReasonsIn } from '../../db/stateReasons';

/** What the office types when it holds an order is not for the seller, and a hold after a restore is only a check. */
export const heldOrders = async (sql: Sql, companyId: string, sellerCode: string): Promise<HistoryAnswer['held']> => {
  const orders = await sql
    .selectFrom('orders')
    .select(['id', 'holdReasons'])
    .where((eb) => eb.and({ companyId, state: 'held', sellerCode }))
    .orderBy('document')
    .execute();
  return orders.flatMap(({ id, holdReasons }) => {
    const all = holdReasonsIn(holdReasons);
    const reasons = all.filter(({ code }) => code !== RESTORE_HOLD_REASON.code);
    if (reasons.length > 0) return { id, why: { code: 'office_holds_order_for', params: { reasons } } };
    return all.length > 0 ? [] : { id, why: { code: 'office_holds_order' } };
  });
};
