import type { Day, Instant } from '../days';
import type { Amount, UnitPrice } from '../money';

export type OrderStatus = 'draft' | 'ready' | 'sent' | 'rejected';

/** What a line's total is worked out from. */
export interface LineTerms {
  qty: number;
  unitPrice: UnitPrice;
  discountPct: number;
}

/** The product's code, name and supplier are kept as they were when the line was taken. */
export interface OrderLine extends LineTerms {
  id: string;
  productId: string;
  productCode: string;
  productName: string;
  supplierName: string;
  lineTotal: Amount;
}

export interface OrderTotals {
  subtotal: Amount;
  tax: Amount;
  total: Amount;
}

export interface Order extends OrderTotals {
  id: string;
  number: string;
  customerId: string;
  customerName: string;
  visitId: string | null;
  createdAt: Instant;
  /** The phone's own day, stamped again at Confirm. */
  date: Day;
  status: OrderStatus;
  taxRate: number;
  lines: OrderLine[];
  rejectReason: string | null;
  /** Set when the office cancelled it after it was sent. */
  cancelReason: string | null;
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
