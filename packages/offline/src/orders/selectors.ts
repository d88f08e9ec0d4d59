import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { canEditOrder, compareKeys, isConfirmed, lineOf, type OrderLine, sequenceOf } from '@sfr/domain';

import type { SellerState } from '../state';

import type { LocalOrder } from './types';

const areSameOrders = (a: readonly LocalOrder[], b: readonly LocalOrder[]) =>
  a.length === b.length && a.every((order, index) => order === b[index]);

export const newestFirst = (a: LocalOrder, b: LocalOrder) =>
  compareKeys(b.createdAt, a.createdAt) || sequenceOf(b.number) - sequenceOf(a.number);

/** Every stored order by id, with those that the seller deleted after an upload. */
export const selectOrderRecords = (state: SellerState) => state.owned.orders;

/** The orders that pass a test, newest first. An edit to any other order neither sorts them again nor changes the list. */
const ordersWhere = (test: (order: LocalOrder) => boolean) => {
  const sorted = lruMemoize((orders: LocalOrder[]) => [...orders].sort(newestFirst), areSameOrders);
  return createSelector([selectOrderRecords], (records) => sorted([...records.values()].filter(test)));
};

const isKept = (order: LocalOrder) => order.withdrawal === null;

export const selectOrders = ordersWhere(isKept);

export const selectConfirmedOrders = ordersWhere((order) => isKept(order) && isConfirmed(order));

/** Those that can no longer be edited, whatever has become of them. */
export const selectClosedOrders = ordersWhere((order) => !isKept(order) || !canEditOrder(order));

export const selectUnsentOrders = ordersWhere((order) => isKept(order) && order.status !== 'sent');

/** An upload with no answer may have arrived, so only an order that never left the phone can be changed again. */
export const canReopen = ({ status, wasUploaded }: LocalOrder) => status === 'ready' && !wasUploaded;

export const selectOrder = (state: SellerState, orderId: string): LocalOrder | undefined => {
  const order = selectOrderRecords(state).get(orderId);
  return order && isKept(order) ? order : undefined;
};

export const selectLine = (state: SellerState, orderId: string, productId: string): OrderLine | undefined => {
  const order = selectOrder(state, orderId);
  return order && lineOf(order, productId);
};

export const selectCustomerOrders = createSelector(
  [selectOrderRecords, (_: SellerState, customerId: string) => customerId],
  (records, customerId) =>
    [...records.values()].filter((order) => order.customerId === customerId && isKept(order)).sort(newestFirst),
);
