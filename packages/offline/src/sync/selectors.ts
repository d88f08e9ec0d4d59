import { createSelector } from '@reduxjs/toolkit';

import { selectUnsentCustomers } from '../customers/selectors';
import { selectOrdersToUpload, selectPendingWithdrawals, selectUnsentOrders } from '../orders/selectors';
import type { SellerState } from '../state';
import { selectSyncNotes } from '../syncNotes/selectors';
import { selectUnsentVisitCount } from '../visits/selectors';

export const selectSyncProgress = (state: SellerState) => state.sync.progress;

export const selectSyncResults = (state: SellerState) => state.sync.results;

export const selectLastSync = createSelector(
  [(state: SellerState) => state.cached.stamps, (state: SellerState) => selectSyncNotes(state).lastUploadAt],
  ({ master, history, portfolio }, upload) => ({
    master: master?.syncedAt ?? null,
    upload,
    history: history?.syncedAt ?? null,
    debts: portfolio?.syncedAt ?? null,
  }),
);

const unsentCount = (status: 'draft' | 'rejected') => (state: SellerState) =>
  selectUnsentOrders(state).filter((order) => order.status === status).length;

export const selectPendingCounts = createSelector(
  [
    (state: SellerState) => selectOrdersToUpload(state).length,
    unsentCount('rejected'),
    unsentCount('draft'),
    (state: SellerState) => selectPendingWithdrawals(state).length,
    (state: SellerState) => selectUnsentCustomers(state).length,
    selectUnsentVisitCount,
    (state: SellerState) => state.owned.pings.size,
  ],
  (orders, rejected, drafts, withdrawals, customers, visits, pings) => ({
    orders,
    rejected,
    drafts,
    withdrawals,
    customers,
    visits,
    pings,
  }),
);
