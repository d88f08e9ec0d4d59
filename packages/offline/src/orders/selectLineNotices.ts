import { createSelector } from '@reduxjs/toolkit';
import { canEditOrder, type LineNotice, lineNoticesOf } from '@sfr/domain';

import { selectCustomer } from '../customers/selectors';
import { selectOffers } from '../products/selectors';
import { selectCompanyOrNull } from '../session/selectors';
import type { SellerState } from '../state';

import { selectOrder } from './selectors';

const selectOrderPriceListId = (state: SellerState, orderId: string) =>
  selectCustomer(state, selectOrder(state, orderId)?.customerId ?? '')?.priceListId ?? null;

/** By product id. An order that can no longer be edited has none. */
export const selectLineNotices = createSelector(
  [selectOrder, selectOffers, selectOrderPriceListId, selectCompanyOrNull],
  (order, offerOf, priceListId, company): ReadonlyMap<string, LineNotice> =>
    order && company && canEditOrder(order)
      ? lineNoticesOf(order, (productId) => offerOf(productId, priceListId), company.maxDiscountPct)
      : new Map(),
);
