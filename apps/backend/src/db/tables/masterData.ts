import {
  type Cents,
  type CustomerStatus,
  type Day,
  type DocumentKind,
  type Instant,
  type UnitPrice,
  type TaskKind,
  type Weekday,
  type WhichKind,
} from '@sfr/domain';

import type { Flag } from '../columns';

/** A product's, price list's or reason's code never changes, so it is also its id. A customer's can be replaced. */
export interface MasterDataTables {
  customers: {
    companyId: string;
    id: string;
    code: string;
    name: string;
    taxId: string;
    /** As accounting numbers the shops that share a tax ID. */
    branch: string;
    contact: string;
    phone: string;
    address: string;
    area: string;
    priceListId: string | null;
    creditLimitCents: Cents | null;
    termsDays: number;
    taxExempt: Flag;
    shopName: string;
    email: string;
    status: CustomerStatus;
    sellerCode: string | null;
    lat: number | null;
    lng: number | null;
    /** The code of the seller who created it on a phone. */
    createdBy: string | null;
    /** A JSON array of the fields that sellers changed and no batch has carried yet; imports leave those alone. */
    unexportedFields: string | null;
    /** Created on a phone, and no batch has carried it yet. */
    awaitsAccounting: Flag;
    updatedAt: Instant;
    writeNumber: number;
  };

  /** Codes that a customer had before. After a merge, `formerId` is the id of the customer that was absorbed. */
  customerAliases: { companyId: string; code: string; customerId: string; formerId: string | null };

  products: {
    companyId: string;
    code: string;
    name: string;
    barcode: string | null;
    supplier: string;
    packContent: number;
    unit: string;
    /** 5 is 5%; null is the company's rate. */
    taxPct: number | null;
    category: string;
    caseQty: number | null;
    active: Flag;
    /** The imported figure, which already allows for orders up to this export batch. */
    stock: number;
    stockSeenBatch: number;
    /** The company's counter when the stock was imported. */
    stockWriteNumber: number;
    /** The day of the count, which also allows for what was booked by then. Null when the office named the batch. */
    stockDay: Day | null;
  };

  /** The quantity in live orders that the imported stock does not allow for. */
  unseenStock: { companyId: string; productCode: string; qty: number };

  /** A price list exists while it has a price. */
  prices: { companyId: string; priceListId: string; productCode: string; price: UnitPrice };

  priceBreaks: { companyId: string; priceListId: string; productCode: string; minQty: number; price: UnitPrice };

  allowedProducts: { companyId: string; sellerCode: string; productCode: string };

  routeStops: {
    companyId: string;
    sellerCode: string;
    /** A day, or a weekday's number as text. A day's stops replace those of its weekday, unless they are extra. */
    slot: Day | `${Weekday}`;
    customerId: string;
    sequence: number;
    routeName: string;
    everyWeeks: number;
    week: number;
    isExtra: Flag;
  };

  reasons: {
    companyId: string;
    code: string;
    label: string;
    category: string;
    position: number;
    requiresNote: Flag;
    asksFollowUp: Flag;
    asksWhich: WhichKind | null;
    opensTask: TaskKind | null;
    countsAsVisited: Flag;
    active: Flag;
  };

  historyLines: {
    companyId: string;
    orderNumber: string;
    line: number;
    customerId: string;
    date: Day;
    productCode: string;
    qty: number;
    unitPrice: UnitPrice | null;
    discountPct: number;
  };

  /** One import of the portfolio. The current one, the one before and each month's last are kept. */
  portfolios: {
    companyId: string;
    id: string;
    asOf: Day;
    /** The last export batch that the office has called posted. */
    seenBatch: number;
    previousId: string | null;
    /** JSON: the unknown accounts that were left aside. */
    parked: string | null;
    importedAt: Instant;
    writeNumber: number;
  };

  invoices: {
    companyId: string;
    portfolioId: string;
    line: number;
    customerId: string;
    number: string;
    kind: DocumentKind;
    issueDate: Day | null;
    dueDate: Day | null;
    amountCents: Cents | null;
    balanceCents: Cents;
    /** Our order, as accounting named it. */
    orderReference: string | null;
  };

  reductions: {
    companyId: string;
    /** The import that showed it. */
    portfolioId: string;
    line: number;
    customerId: string;
    number: string;
    dueDate: Day | null;
    previousBalanceCents: Cents;
    balanceCents: Cents;
    noticedOn: Day;
  };
}
