import type { Day } from '../days';
import type { Amount } from '../money';

export const DOCUMENT_KINDS = ['invoice', 'credit_note', 'payment'] as const;

export type DocumentKind = (typeof DOCUMENT_KINDS)[number];

/** An open document of the portfolio. Credit notes and payments on account have a negative balance. */
export interface Invoice {
  id: string;
  customerId: string;
  number: string;
  kind: DocumentKind;
  issueDate: Day | null;
  /** Null when accounting gave none: it then follows from the issue date and the customer's terms. */
  dueDate: Day | null;
  /** The original amount, when accounting gave it. */
  amount: Amount | null;
  balance: Amount;
}

/** A debt that one import showed smaller than the import before, or no longer listed (a balance of 0). */
export interface Reduction {
  customerId: string;
  number: string;
  dueDate: Day | null;
  previousBalance: Amount;
  balance: Amount;
  noticedOn: Day;
}

/** An order that the backend holds and the portfolio does not reflect yet. */
export interface UninvoicedOrder {
  orderId: string;
  customerId: string;
  total: Amount;
}
