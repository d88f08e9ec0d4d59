import type { Amount, Day, LineTerms, OrderTotals } from '@sfr/domain';

// The one model that every format is written from. Codes and names are those that accounting knows; `ownCode` is ours,
// and tells the office which record to fix.

export interface FrozenCustomer {
  ownCode: string;
  code: string;
  name: string;
  taxId: string;
  contact: string;
  phone: string;
  address: string;
  area: string;
}

export interface FrozenLine extends LineTerms {
  /** From 1. */
  line: number;
  ownCode: string;
  productCode: string;
  productName: string;
  barcode: string | null;
  supplier: string;
  unit: string;
  net: Amount;
  /** Its share of the order's tax. */
  tax: Amount;
}

export interface FrozenOrder extends OrderTotals {
  document: number;
  /** The document number with the profile's prefix. */
  documentName: string;
  id: string;
  /** The seller's own number. */
  number: string;
  date: Day;
  /** The same as `date`, unless the books were closed for that day. */
  postingDate: Day;
  dueDate: Day;
  termsDays: number;
  sellerCode: string;
  currency: string;
  taxRate: number;
  customer: FrozenCustomer;
  lines: FrozenLine[];
}
