import { createSelector } from '@reduxjs/toolkit';
import { isConfirmed, newestFirst, type OrderedBefore, pastOrdersOf } from '@sfr/domain';

import { selectCustomerHistory } from '../cached/selectors';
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
