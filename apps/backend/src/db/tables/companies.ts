import type { Decimals, Instant } from '@sfr/domain';
import type { Language } from '@sfr/messages';

import type { Flag } from '../columns';

export interface CompanyTables {
  companies: {
    id: string;
    name: string;
    currency: string;
    language: Language;
    taxRate: number;
    decimals: Decimals;
    showPricesWithTax: Flag;
    maxDiscountPct: number;
    blockOutOfStock: Flag;
    collecting: Flag;
    timeZone: string;
    trackingEnabled: Flag;
    /** A JSON array of days. */
    ageingEdges: string;
    defaultPriceListId: string;
    /** How long after its batch's delivery an order with no invoice counts against credit. */
    unbilledDays: number;
    holdOverLimit: Flag;
    holdOverdueDays: number | null;
    holdNewCustomers: Flag;
    /** Raised first by every write. It orders writers, and rows record it as their `writeNumber`. */
    counter: number;
    /** Raised by every change to products or prices, but not to stock alone. */
    revision: number;
    /** Changes when the data is restored from a backup, on which phones upload again all that they hold. */
    epoch: string;
    restoredAt: Instant | null;
    lastDocument: number;
    /** Orders that a restore lost may have had numbers up to this one. */
    lastLostDocument: number;
    lastPayment: number;
    lastBatch: number;
    /** The current portfolio; null until one is imported. */
    accountingPackage: string | null;
    portfolioId: string | null;
    createdAt: Instant;
  };

  /** A seller's place in one company. */
  companySellers: {
    companyId: string;
    code: string;
    sellerId: string;
    name: string;
    disabled: Flag;
    /** Null for a seller of the first release. */
    addedAt: Instant | null;
    lastSyncAt: Instant | null;
    /** When the phone last had no orders or outcomes left to send. */
    caughtUpAt: Instant | null;
  };
}
