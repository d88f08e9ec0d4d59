import type { Cents, Day, DisputeCause, Instant, PaymentMethod, PaymentState } from '@sfr/domain';

import type { Flag } from '../columns';

/** What a seller records at a visit. */
interface FromSeller {
  companyId: string;
  id: string;
  sellerCode: string;
  customerId: string;
  date: Day;
  /** In UTC, so that it sorts as text. */
  createdAt: Instant;
  receivedAt: Instant;
  writeNumber: number;
}

/** A `shownWriteNumber` is the portfolio import that showed the thing in the books. */
export interface PaymentTables {
  payments: FromSeller & {
    /** The company-wide number that accounting knows it by. */
    document: number;
    /** The receipt's. */
    number: string;
    sequence: number;
    customerName: string;
    currency: string;
    method: PaymentMethod;
    reference: string;
    amountCents: Cents;
    state: PaymentState;
    /** Why, when and by whom it was voided, posted or bounced. */
    stateReason: string | null;
    stateAt: Instant | null;
    stateBy: string | null;
    /** A JSON array of the messages that the office should read; null when there is none. */
    flags: string | null;
    /** Kept out of exports until the office releases it, since it may have gone out before a restore. */
    held: Flag;
    /** The live batch that holds it. */
    batch: number | null;
    everExported: Flag;
    /** The last portfolio import before the money was taken. */
    booksWriteNumber: number;
    onAccountShownWriteNumber: number | null;
    /** For the whole payment. Until then one in the state `collected` counts towards the credit left. */
    shownWriteNumber: number | null;
  };

  /** What a payment's allocations leave over is on account. */
  allocations: {
    companyId: string;
    document: number;
    /** From 1. */
    line: number;
    invoiceId: string;
    invoiceNumber: string;
    dueDate: Day | null;
    amountCents: Cents;
    shownWriteNumber: number | null;
  };

  promises: FromSeller & {
    dueOn: Day;
    amountCents: Cents;
    /** Towards it, by its day: sellers' payments and what the books showed. */
    paidCents: Cents;
    /** Taken back by the seller, or replaced. It then counts nowhere. */
    withdrawn: Flag;
    booksWriteNumber: number;
  };

  disputes: FromSeller & {
    invoiceId: string;
    invoiceNumber: string;
    dueDate: Day | null;
    balanceCents: Cents;
    cause: DisputeCause;
    note: string;
    /** Null while it is open. */
    answer: string | null;
    answeredAt: Instant | null;
    answeredBy: string | null;
  };
}
