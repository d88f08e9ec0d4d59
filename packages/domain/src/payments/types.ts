import type { Day, Instant } from '../days';
import type { Amount } from '../money';

export const PAYMENT_METHODS = ['cash', 'transfer', 'cheque', 'card'] as const;

export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

/** An invoice's id lasts for one import only, so its number and due date go with it. */
export interface InvoiceReference {
  invoiceId: string;
  number: string;
  /** As accounting gave it, not as the terms would. */
  dueDate: Day | null;
}

export interface Allocation extends InvoiceReference {
  amount: Amount;
}

/** Money that a seller took. What its allocations leave over is on account. It never changes, and can only be voided. */
export interface Payment {
  id: string;
  /** The receipt's. */
  number: string;
  customerId: string;
  date: Day;
  createdAt: Instant;
  method: PaymentMethod;
  reference: string;
  amount: Amount;
  allocations: Allocation[];
}

/** The seller voids, and the office marks as posted or bounced. What imports show leaves a payment `collected`. */
export const PAYMENT_STATES = ['collected', 'posted', 'bounced', 'voided'] as const;

export type PaymentState = (typeof PAYMENT_STATES)[number];

/** Those in which the money is real. */
export const LIVE_PAYMENT_STATES = ['collected', 'posted'] as const satisfies readonly PaymentState[];

/** The part of a payment that the books do not show yet. */
export interface Collected {
  paymentId: string;
  customerId: string;
  amount: Amount;
  allocations: Allocation[];
}

/** A seller's own payment as it stands: `posted` also when an import showed it. */
export interface StatedPayment extends Payment {
  customerName: string;
  state: PaymentState;
  /** Why it was voided or bounced. */
  stateReason: string | null;
}

export interface PromiseToPay {
  id: string;
  customerId: string;
  /** The day on which it was made. */
  date: Day;
  createdAt: Instant;
  dueOn: Day;
  amount: Amount;
}

/** A promise, with what has been paid towards it. */
export interface FollowedPromise extends PromiseToPay {
  sellerCode: string;
  paid: Amount;
}

export const DISPUTE_CAUSES = ['already_paid', 'not_delivered', 'returned', 'wrong_price', 'other'] as const;

export type DisputeCause = (typeof DISPUTE_CAUSES)[number];

/** The invoice stays a debt meanwhile. */
export interface Dispute extends InvoiceReference {
  id: string;
  customerId: string;
  date: Day;
  createdAt: Instant;
  /** The invoice's, when it was disputed. */
  balance: Amount;
  cause: DisputeCause;
  note: string;
}

export interface AnsweredDispute extends Dispute {
  /** The office's; null while the dispute is open. */
  answer: string | null;
}
