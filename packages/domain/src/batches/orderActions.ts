import type { OrderState } from '../orders';

export const ORDER_ACTIONS = ['hold', 'release', 'cancel', 'billed'] as const;

export type OrderAction = (typeof ORDER_ACTIONS)[number];

const TRANSITIONS: Record<OrderAction, { from: readonly OrderState[]; to: OrderState }> = {
  hold: { from: ['waiting'], to: 'held' },
  release: { from: ['held'], to: 'waiting' },
  cancel: { from: ['waiting', 'held'], to: 'cancelled' },
  billed: { from: ['held'], to: 'exported' },
};

/** `billed` says that accounting has the order already, which only one that may have been in a batch can be. */
export const canApplyAction = (action: OrderAction, order: { state: OrderState; everExported: boolean }): boolean =>
  TRANSITIONS[action].from.includes(order.state) && (action !== 'billed' || order.everExported);

export const stateAfterAction = (action: OrderAction): OrderState => TRANSITIONS[action].to;
