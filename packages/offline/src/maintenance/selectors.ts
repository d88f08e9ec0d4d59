import { createSelector } from '@reduxjs/toolkit';
import { blocksReset, countOf } from '@sfr/domain';

import { selectUnsentCustomers } from '../customers/selectors';
import { selectOrders } from '../orders/selectors';
import { selectPendingCounts } from '../sync/selectors';
import { selectSyncNotes } from '../syncNotes/selectors';

/** The work that a reset would lose, in words. What the server cannot take does not count, or it would block for good. */
export const selectResetBlockers = createSelector(
  [selectOrders, selectPendingCounts, selectUnsentCustomers, selectSyncNotes],
  (orders, pending, unsentCustomers, { unsupported }): string[] => {
    const unsent = orders.filter((order) => blocksReset(order) || order.resend);
    const rejected = unsent.filter((order) => order.status === 'rejected').length;
    const ready = unsent.length - rejected;
    const customers = unsentCustomers.filter((change) => change.rejectReason === null).length;
    const withdrawals = unsupported.includes('withdrawals') ? 0 : pending.withdrawals;
    const visits = unsupported.includes('visits') ? 0 : pending.visits;
    const blockers = [
      { count: ready, words: `${countOf(ready, 'order')} ready to upload` },
      { count: rejected, words: countOf(rejected, 'rejected order') },
      { count: withdrawals, words: `${countOf(withdrawals, 'deleted order')} to withdraw` },
      { count: customers, words: `${countOf(customers, 'customer')} to upload` },
      { count: visits, words: `${countOf(visits, 'visit')} to upload` },
    ];
    return blockers.filter(({ count }) => count > 0).map(({ words }) => words);
  },
);
