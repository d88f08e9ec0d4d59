import { createSelector } from '@reduxjs/toolkit';
import { isConfirmed, newestFirst, type OrderedBefore, pastOrdersOf, usualProductsOf } from '@sfr/domain';

import { selectCustomerHistory } from '../cached/selectors';
import { selectOffers } from '../products/selectors';
import type { SellerState } from '../state';

import { selectClosedOrders } from './selectors';

/** What a customer has ordered, on this phone and by its history; newest first. Editing a draft leaves it as it is. */
export const selectPastOrders = createSelector(
  [selectClosedOrders, selectCustomerHistory, (_state: SellerState, customerId: string) => customerId],
  (closed, history, customerId): OrderedBefore[] => {
    const own = closed.filter((order) => order.customerId === customerId);
    // The phone's own copy knows of a deletion or a cancellation that the history may not.
    const elsewhere = pastOrdersOf(history).filter(({ id }) => !own.some((order) => order.id === id));
    return newestFirst([...own.filter((order) => order.withdrawal === null && isConfirmed(order)), ...elsewhere]);
  },
);

/** The products that a customer buys and this seller may offer, with their last quantities by product id. */
export const selectUsualProducts = createSelector([selectPastOrders, selectOffers], (orders, offerOf) => {
  const lastQuantities = usualProductsOf(orders);
  const products = [...lastQuantities.keys()].flatMap((productId) => {
    const { product, restricted } = offerOf(productId, null);
    return product?.active && !restricted ? [product] : [];
  });
  return { products, lastQuantities };
});
