import { createSelector } from '@reduxjs/toolkit';

import { selectCustomer } from '../customers/selectors';
import { type Offer, selectOffers } from '../products/selectors';
import type { SellerState } from '../state';

import { selectOrder } from './selectors';
import type { LocalOrder } from './types';

type Buyer = Pick<LocalOrder, 'priceListId' | 'taxExempt'>;

/** The customer's terms today, or those that the order last saw when the customer has left the seller's list. */
export const buyerOf = (state: SellerState, order: Buyer & Pick<LocalOrder, 'customerId'>): Buyer => {
  const { priceListId, taxExempt = false } = selectCustomer(state, order.customerId) ?? order;
  return { priceListId, taxExempt };
};

const selectBuyer = (state: SellerState, orderId: string) => {
  const order = selectOrder(state, orderId);
  return order && buyerOf(state, order);
};

/** Looks products up on the terms of the order's customer. An edit to the order leaves it the same function. */
export const selectOrderOffers = createSelector(
  [
    selectOffers,
    (state: SellerState, orderId: string) => selectBuyer(state, orderId)?.priceListId ?? null,
    (state: SellerState, orderId: string) => selectBuyer(state, orderId)?.taxExempt,
  ],
  (offerOf, priceListId, taxExempt) =>
    (productId: string): Offer =>
      offerOf(productId, priceListId, taxExempt),
);
