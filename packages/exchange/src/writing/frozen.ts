import type { Amount, Day, Decimals, LineTerms, OrderDetails, OrderTotals } from '@sfr/domain';

// The one model that every format is written from.

/** Under the code and name that accounting knows. `ownCode` is ours, and tells the office which record to fix. */
export interface FrozenCustomer {
  ownCode: string;
  code: string;
  name: string;
  taxId: string;
  contact: string;
  phone: string;
  address: string;
  area: string;
  branch?: string;
}

/** What an order and a payment have in common. */
export interface FrozenDocument {
  /** Company-wide, within its kind. */
  document: number;
  id: string;
  /** The seller's own number. */
  number: string;
  date: Day;
  /** The same as `date`, unless the books were closed for that day. */
  postingDate: Day;
  sellerCode: string;
  currency: string;
  customer: FrozenCustomer;
  lines: { line: number }[];
}

export type LineOf<Frozen extends FrozenDocument> = Frozen['lines'][number];

export interface FrozenLine extends LineTerms {
  /** From 1. */
  line: number;
  productCode: string;
  /** What accounting calls the product, which is what files carry. */
  accountingCode: string;
  accountingName: string;
  barcode: string | null;
  supplier: string;
  unit: string;
  net: Amount;
  taxRate: number;
  /** Its share of its rate's tax. */
  tax: Amount;
}

export interface FrozenOrder extends FrozenDocument, OrderTotals, OrderDetails {
  /** The name that accounting knows it by. */
  documentName: string;
  dueDate: Day;
  termsDays: number;
  /** Stands for its lines only when they all have one rate. */
  taxRate: number;
  decimals: Decimals;
  lines: FrozenLine[];
}

/** A part of a payment. Money on account has a blank `invoice`, and comes last. */
export interface FrozenAllocation {
  /** From 1. */
  line: number;
  invoice: string;
  dueDate: Day | null;
  amount: Amount;
}

export interface FrozenPayment extends FrozenDocument {
  method: 'cash' | 'transfer' | 'cheque' | 'card';
  reference: string;
  amount: Amount;
  /** They add up to the amount. */
  lines: FrozenAllocation[];
}

export interface FrozenByKind {
  orders: FrozenOrder;
  payments: FrozenPayment;
}
