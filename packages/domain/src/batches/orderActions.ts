import type { OrderState } from '../orders';

export const ORDER_ACTIONS = ['hold', 'release', 'cancel'] as const;

export type OrderAction = (typeof ORDER_ACTIONS)[number];

const TRANSITIONS: Record<OrderAction, { from: readonly OrderState[]; to: OrderState }> = {
  hold: { from: ['waiting'], to: 'held' },
  release: { from: ['held'], to: 'waiting' },
  cancel: { from: ['waiting', 'held'], to: 'cancelled' },
};

export const canApplyAction = (action: OrderAction, state: OrderState): boolean =>
  TRANSITIONS[action].from.includes(state);

export const stateAfterAction = (action: OrderAction): OrderState => TRANSITIONS[action].to;
