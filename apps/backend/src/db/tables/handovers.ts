import type { Cents, Day, Instant, PaymentMethod } from '@sfr/domain';

export interface HandoverTables {
  /** What the cashier counted of a seller's day. Rows are only ever added: an entry has one for each method. */
  handovers: {
    companyId: string;
    date: Day;
    sellerCode: string;
    /** From 1. The last one stands. */
    entry: number;
    method: PaymentMethod;
    /** As the server knew it at that moment. */
    collectedCents: Cents;
    handedOverCents: Cents;
    note: string;
    at: Instant;
    by: string;
  };
}
