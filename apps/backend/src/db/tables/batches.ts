import { type Cents, type Day, type Instant, type OrderAction, type BatchKind } from '@sfr/domain';

import type { Flag } from '../columns';

/** An order or payment that a batch took. `voiding` is the number of the void that freed it. */
interface Taken {
  companyId: string;
  batch: number;
  document: number;
  customerId: string;
  voiding: number | null;
}

export interface BatchTables {
  /** The profile is one JSON value. A company without a row has the defaults. */
  exportProfiles: { companyId: string; profile: string };

  /** What accounting calls a customer (by id) or a product (by code). Blank means the same as here. */
  accountingNames: { companyId: string; kind: 'customer' | 'product'; id: string; code: string; name: string };

  /** Both kinds share one series of numbers. In a batch of payments, `orders` counts those, and has no lines or tax. */
  batches: {
    companyId: string;
    number: number;
    kind: BatchKind;
    /** In the company's time zone. */
    day: Day;
    createdAt: Instant;
    createdBy: string;
    format: string;
    /** JSON: the company, profile and products as they were at the claim. */
    settings: string;
    /** JSON: what the check said about the orders that went. */
    checkItems: string;
    currency: string;
    orders: number;
    lines: number;
    subtotalCents: Cents;
    taxCents: Cents;
    totalCents: Cents;
    firstDate: Day;
    lastDate: Day;
    /** The rendering whose chunks hold its files; null until they are all stored. */
    renderingId: string | null;
    deliveredAt: Instant | null;
    deliveredBy: string | null;
    /** Figures that were imported before this write cannot allow for the batch. */
    deliveredWriteNumber: number | null;
    /** The export that is working on it, and until when it is believed to be alive. */
    leaseId: string | null;
    leasedUntil: Instant | null;
    voidedOrders: number;
    voidedCents: Cents;
    /** Nothing in it stands. */
    voided: Flag;
  };

  batchOrders: Taken;
  batchPayments: Taken;

  /** Whoever has a batch's files, or some of them, and since when. */
  batchHolders: { companyId: string; batch: number; by: string; at: Instant };

  /** The customers of a batch as they were at the claim: those of its orders, and those of its customers file. */
  batchCustomers: {
    companyId: string;
    batch: number;
    customerId: string;
    /** JSON. */
    customer: string;
    /** Set for a row of the customers file, until a void hands the change back. */
    carried: Flag;
  };

  /** A batch's files lie end to end in one run of bytes, so that thousands of small ones share chunks. */
  batchFiles: {
    companyId: string;
    batch: number;
    /** From 1. */
    number: number;
    kind: BatchKind | 'customers';
    name: string;
    mediaType: string;
    start: number;
    size: number;
    sha256: string;
    orders: number;
    firstDocument: number | null;
    lastDocument: number | null;
    downloaded: Flag;
  };

  /** Equal lengths of that run of bytes, each deflated. */
  batchChunks: { companyId: string; batch: number; renderingId: string; number: number; bytes: Buffer };

  batchVoids: {
    companyId: string;
    batch: number;
    /** From 1 within its batch. */
    number: number;
    at: Instant;
    by: string;
    reason: string;
    /** JSON: the reason as a message, where no person typed it. */
    why: string | null;
    orders: number;
    totalCents: Cents;
  };

  /** Who held, released or cancelled an order. */
  orderEvents: {
    companyId: string;
    document: number;
    writeNumber: number;
    action: OrderAction;
    at: Instant;
    by: string;
    reason: string | null;
  };
}
