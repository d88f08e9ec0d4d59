import { canEditOrder, repriced } from '@sfr/domain';

import { selectCompany } from '../session/selectors';
import type { SellerState } from '../state';
import type { Workspace } from '../workspace/types';

import { buyerOf, selectOrderOffers } from './orderOffers';
import { selectUnsentOrders } from './selectors';
import type { LocalOrder } from './types';

/** An order follows the downloads for as long as it can be edited. Any other keeps the prices that were quoted. */
export const atTodaysPrices = (state: SellerState, order: LocalOrder): LocalOrder => {
  if (!canEditOrder(order)) return order;
  const buyer = buyerOf(state, order);
  const isSameBuyer = buyer.priceListId === order.priceListId && buyer.taxExempt === order.taxExempt;
  const current = isSameBuyer ? order : { ...order, ...buyer };
  return repriced(current, selectOrderOffers(state, order.id), selectCompany(state));
};

export const repriceDrafts = async ({ change, getState }: Workspace) => {
  for (const { id } of selectUnsentOrders(getState())) {
    await change('orders', id, (order) => order && atTodaysPrices(getState(), order));
  }
};
