import { repriced } from '@sfr/domain';

import { selectCustomer } from '../customers/selectors';
import { selectOffers } from '../products/selectors';
import { selectCompany } from '../session/selectors';
import type { SellerState } from '../state';
import type { Workspace } from '../workspace/types';

import { selectUnsentOrders } from './selectors';
import type { LocalOrder } from './types';

/** Looks products up at the price list of the order's customer. */
export const offersFor = (state: SellerState, order: Pick<LocalOrder, 'customerId'>) => {
  const priceListId = selectCustomer(state, order.customerId)?.priceListId ?? null;
  const offerOf = selectOffers(state);
  return (productId: string) => offerOf(productId, priceListId);
};

/** Only a draft follows the downloads. Any other order keeps the prices that were quoted. */
export const atTodaysPrices = (state: SellerState, order: LocalOrder): LocalOrder => {
  if (order.status !== 'draft') return order;
  const offerOf = offersFor(state, order);
  return repriced(order, (productId) => offerOf(productId).price, selectCompany(state).taxRate);
};

export const repriceDrafts = async ({ change, getState }: Workspace) => {
  for (const { id } of selectUnsentOrders(getState())) {
    await change('orders', id, (order) => order && atTodaysPrices(getState(), order));
  }
};
