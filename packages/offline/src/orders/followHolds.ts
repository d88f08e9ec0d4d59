import type { HistoryAnswer } from '@sfr/contract/seller';
import { isSameValue } from '@sfr/domain';
import { isMessageCode } from '@sfr/messages';

import type { SyncRun } from '../sync/SyncRun';

import { subjectOfOrder } from './orderKind';

/** Marks the orders that the office holds, and tells the seller once of each hold and each release. */
export const followHolds = async ({ workspace, notice }: SyncRun, held: HistoryAnswer['held']): Promise<void> => {
  const reasons = new Map(
    held.map(({ id, why }) => [id, isMessageCode(why.code) ? why : { code: 'office_holds_order' }]),
  );

  for (const order of workspace.getState().owned.orders.values()) {
    const holdReason = reasons.get(order.id) ?? null;
    if (isSameValue(holdReason, order.holdReason ?? null)) continue;
    await workspace.change('orders', order.id, (current) => current && { ...current, holdReason });
    if (order.cancelReason === null && order.withdrawal === null) {
      notice({ ...subjectOfOrder(order), reason: holdReason ?? { code: 'office_released_order' } });
    }
  }
};
