import type { PaymentState } from './types';

export const PAYMENT_ACTIONS = ['posted', 'bounced', 'reopen', 'release'] as const;

export type PaymentAction = (typeof PAYMENT_ACTIONS)[number];

interface Standing {
  state: PaymentState;
  /** An import has shown it. */
  isShown: boolean;
  isHeld: boolean;
  isInBatch: boolean;
}

const ALLOWED: Record<PaymentAction, (payment: Standing) => boolean> = {
  posted: ({ state, isShown, isInBatch }) => state === 'collected' && !(isShown && isInBatch),
  // A cheque can bounce after the books have taken it.
  bounced: ({ state }) => state === 'collected' || state === 'posted',
  reopen: ({ state }) => state === 'posted' || state === 'bounced',
  // What the books seemed to show may have been other money.
  release: ({ state, isHeld, isShown, isInBatch }) => state === 'collected' && (isHeld || (isShown && !isInBatch)),
};

/** What the office may do with a payment. Only its seller can void it, and nothing follows a void. */
export const actionsOn = (payment: Standing): PaymentAction[] =>
  PAYMENT_ACTIONS.filter((action) => ALLOWED[action](payment));

export const paymentStateAfter = (action: PaymentAction): PaymentState =>
  action === 'posted' || action === 'bounced' ? action : 'collected';
