import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import {
  type CreditStanding,
  creditWarningOf,
  groupBy,
  type Invoice,
  mergeUnseenOrders,
  sumOf,
  type UninvoicedOrder,
} from '@sfr/domain';

import { selectInvoiced, selectPortfolioDownload, selectUninvoiced } from '../cached/selectors';
import { selectCustomer } from '../customers/selectors';
import { selectConfirmedOrders, selectOrder, selectOrderRecords } from '../orders/selectors';
import type { LocalOrder } from '../orders/types';
import { isInDownload } from '../owned/isInDownload';
import { selectCollectedAmount } from '../payments/selectors';
import type { SellerState } from '../state';

import { selectCustomerInvoices } from './portfolioSelectors';

const NO_ORDERS: readonly UninvoicedOrder[] = [];

const isNewerThan = (download: number, order: LocalOrder) => order.resend || !isInDownload(order, download);

const keepWhileSame = lruMemoize(
  (ids: string[]) => ids,
  (a: string[], b: string[]) => a.join() === b.join(),
);

/** The last download may still list these. The list keeps its identity while a draft is edited. */
const selectCalledOffIds = createSelector([selectOrderRecords], (orders) =>
  keepWhileSame(
    [...orders.values()]
      .filter((order) => order.withdrawal !== null || order.cancelReason !== null)
      .map(({ id }) => id),
  ),
);

/** The confirmed orders that the portfolio does not reflect yet, this seller's and others'. */
export const selectUnseenOrdersByCustomer = createSelector(
  [selectUninvoiced, selectInvoiced, selectConfirmedOrders, selectCalledOffIds, selectPortfolioDownload],
  (uninvoiced, invoiced, confirmed, calledOff, download): ReadonlyMap<string, UninvoicedOrder[]> => {
    const own = confirmed
      .filter((order) => isNewerThan(download, order))
      .map(({ id, customerId, total }) => ({ orderId: id, customerId, total }));
    const unseen = mergeUnseenOrders({ uninvoiced, own, settledIds: [...invoiced, ...calledOff] });
    return groupBy(unseen, ({ customerId }) => customerId);
  },
);

/** `openOrderId` is the order on screen, which is counted apart whatever its status. */
export const selectCreditStanding = createSelector(
  [
    (state: SellerState, customerId: string) => selectCustomer(state, customerId)?.creditLimit ?? null,
    selectCustomerInvoices,
    (state: SellerState, customerId: string) => selectUnseenOrdersByCustomer(state).get(customerId) ?? NO_ORDERS,
    selectCollectedAmount,
    (_: SellerState, _customerId: string, openOrderId?: string) => openOrderId,
  ],
  (creditLimit, invoices: readonly Invoice[], unseen, collected, openOrderId): CreditStanding => ({
    creditLimit,
    collected,
    totalDue: sumOf(invoices, ({ balance }) => balance),
    unseenOrders: sumOf(unseen, ({ orderId, total }) => (orderId === openOrderId ? 0 : total)),
  }),
);

export const selectCreditWarning = createSelector(
  [
    (state: SellerState, orderId: string) => {
      const order = selectOrder(state, orderId);
      return order && selectCreditStanding(state, order.customerId, orderId);
    },
    (state: SellerState, orderId: string) => selectOrder(state, orderId)?.total ?? 0,
  ],
  (standing, orderTotal) => (standing ? creditWarningOf(standing, orderTotal) : null),
);
