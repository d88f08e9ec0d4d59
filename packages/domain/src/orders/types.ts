import type { Coded } from '@sfr/messages';

import type { Day, Instant } from '../days';
import type { Amount, Decimals, UnitPrice } from '../money';

export type OrderStatus = 'draft' | 'ready' | 'sent' | 'rejected';

/** What a line's total is worked out from. */
export interface LineTerms {
  qty: number;
  unitPrice: UnitPrice;
  discountPct: number;
}

/** The product's code, name, supplier and case are kept as they were when the line was taken. */
export interface OrderLine extends LineTerms {
  id: string;
  productId: string;
  productCode: string;
  productName: string;
  supplierName: string;
  caseQty: number | null;
  /** The rate that it was sold at. */
  taxRate: number;
  lineTotal: Amount;
}

export interface OrderTotals {
  subtotal: Amount;
  tax: Amount;
  total: Amount;
}

/** What is sold at one rate of tax. */
export interface RateTotals {
  taxRate: number;
  net: Amount;
  tax: Amount;
}

/** What the customer asked for, beside the goods. */
export interface OrderDetails {
  note: string | null;
  deliveryDate: Day | null;
  /** The customer's own purchase order number. */
  poNumber: string | null;
}

export const NO_DETAILS: OrderDetails = { note: null, deliveryDate: null, poNumber: null };

export interface Order extends OrderTotals, OrderDetails {
  id: string;
  number: string;
  customerId: string;
  customerName: string;
  visitId: string | null;
  /** Stamped again at Confirm, until its first upload. */
  createdAt: Instant;
  /** The phone's own day, stamped again at Confirm. */
  date: Day;
  status: OrderStatus;
  /** The company's rate. A line can have another. */
  taxRate: number;
  decimals: Decimals;
  lines: OrderLine[];
  rejectReason: Coded | null;
  /** Set when the office cancelled it after it was sent. */
  cancelReason: string | null;
  /** Set while the office holds it. It is still `sent`, and counts in every total. */
  holdReason?: Coded | null;
  printedCount: number;
}

/** Where an order that the backend accepted stands with the office. */
export const ORDER_STATES = ['waiting', 'held', 'exported', 'withdrawn', 'cancelled'] as const;

export type OrderState = (typeof ORDER_STATES)[number];

/** One line of a past order. A server with only the spec's fields leaves the nullable ones out. */
export interface HistoryOrder {
  id: string;
  customerId: string;
  date: Day;
  productId: string;
  qty: number;
  orderId: string | null;
  number: string | null;
  productName: string | null;
  lineTotal: Amount | null;
  orderTotal: Amount | null;
}
