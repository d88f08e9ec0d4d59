import type { Cents, Day, Decimals, Instant, OrderState, UnitPrice } from '@sfr/domain';

import type { Flag } from '../columns';

export interface OrderTables {
  orders: {
    companyId: string;
    /** The company-wide number that accounting knows it by. */
    document: number;
    id: string;
    number: string;
    sequence: number;
    sellerCode: string;
    customerId: string;
    customerName: string;
    visitId: string | null;
    date: Day;
    createdAt: Instant;
    receivedAt: Instant;
    currency: string;
    /** The rate of all its lines, or else the company's when it was taken. */
    taxRate: number;
    decimals: Decimals;
    note: string | null;
    deliveryDate: Day | null;
    poNumber: string | null;
    lineCount: number;
    subtotalCents: Cents;
    taxCents: Cents;
    totalCents: Cents;
    state: OrderState;
    /** Why the office held or cancelled it, as typed. The first release wrote the backend's own reasons here too. */
    stateReason: string | null;
    /** Why the backend held it: a JSON array of messages. */
    holdReasons: string | null;
    /** The live batch that holds it. */
    batch: number | null;
    /** Stays set after a void, since accounting may have the order all the same. */
    everExported: Flag;
    /** The name that accounting was given, kept for ever. An exported order always has one. */
    exportedName: string | null;
    priceDiffers: Flag;
    /** The import whose invoice billed it, or the write in which the office marked it as billed. */
    invoicedWriteNumber: number | null;
    /** Of that invoice. */
    invoiceNumber: string | null;
    billedCents: Cents | null;
    /** Billed for less than its total, beyond rounding. */
    billedShort: Flag;
    /** The import that took it as booked with no invoice: its batch was posted, or it is a cash sale in a billed one. */
    postedWriteNumber: number | null;
    /** The first day on which the books are known to have it. */
    bookedOn: Day | null;
    writeNumber: number;
  };

  orderLines: {
    companyId: string;
    document: number;
    /** From 1. */
    line: number;
    id: string;
    productCode: string;
    productName: string;
    supplier: string;
    unit: string;
    qty: number;
    unitPrice: UnitPrice;
    /** The list's price when the order arrived. */
    listPrice: UnitPrice | null;
    discountPct: number;
    taxRate: number;
    netCents: Cents;
    taxCents: Cents;
  };

  /** Kept for orders that never arrived too, so that a late upload cannot bring one back. */
  withdrawals: { companyId: string; orderId: string; sellerCode: string; at: Instant };

  /** The answer to the highest revision of a record that an install has sent. */
  uploadAnswers: {
    companyId: string;
    sellerCode: string;
    /** The upload's name, such as `orders`. */
    kind: string;
    recordId: string;
    installId: string;
    revision: number;
    /** The result, less its id, as JSON. */
    verdict: string;
  };

  pings: {
    companyId: string;
    sellerCode: string;
    id: string;
    lat: number;
    lng: number;
    accuracy: number | null;
    /** In UTC, so that it sorts as text. */
    at: Instant;
  };
}
