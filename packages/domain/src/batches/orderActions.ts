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

/** What accounting has made of an exported order. A `posted` one counts as booked though no invoice was seen. */
export const BILLING_STANDINGS = ['billed', 'short', 'posted', 'unbilled'] as const;

export type BillingStanding = (typeof BILLING_STANDINGS)[number];

/** Where a payment stands with the export. A `reversed` one was voided or bounced after its batch was made. */
export const EXPORT_STANDINGS = ['exported', 'reversed', 'waiting', 'held', 'posted', 'bounced', 'voided'] as const;

export type ExportStanding = (typeof EXPORT_STANDINGS)[number];
