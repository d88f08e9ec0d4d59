import type { Message } from '@sfr/messages';

import { PRODUCT_BLOCK_MESSAGES, productBlock, type ProductOffer, type SellingPolicy } from '../catalogue';
import type { Day } from '../days';
import type { Amount } from '../money';

import { lineProblem, orderSizeProblem } from './checks';
import { lineTotalOf, orderTotalsOf } from './totals';
import type { LineTerms, OrderTotals } from './types';

interface ArrivingLine extends LineTerms {
  productId: string;
  lineTotal: Amount;
}

/** An order as the backend receives it. */
export interface ArrivingOrder extends OrderTotals {
  date: Day;
  taxRate: number;
  lines: readonly ArrivingLine[];
}

export interface AcceptanceTerms extends SellingPolicy {
  maxDiscountPct: number;
  /** The product's name, its price for this customer, and its stock before this order. */
  offerOf: (productId: string) => ProductOffer & { name: string };
}

const PROBLEMS_NAMED = 5;

const arrivingLineProblem = (line: ArrivingLine, terms: AcceptanceTerms): Message | null => {
  const block = productBlock(terms.offerOf(line.productId), terms);
  if (block) return PRODUCT_BLOCK_MESSAGES[block];
  const problem = lineProblem(line, terms.maxDiscountPct);
  if (problem) return problem;
  const total = lineTotalOf(line);
  return line.lineTotal === total ? null : { code: 'wrong_line_total', params: { total } };
};

const linesProblem = (lines: readonly ArrivingLine[], terms: AcceptanceTerms): Message | null => {
  const problems = lines.flatMap((line): Message[] => {
    const problem = arrivingLineProblem(line, terms);
    return problem ? [{ code: 'line_problem', params: { product: terms.offerOf(line.productId).name, problem } }] : [];
  });
  if (problems.length === 0) return null;
  const named = problems.slice(0, PROBLEMS_NAMED);
  return { code: 'line_problems', params: { problems: named, more: problems.length - named.length } };
};

const totalsProblem = (order: ArrivingOrder): Message | null => {
  const { subtotal, tax, total } = orderTotalsOf(order.lines, order.taxRate);
  return order.subtotal === subtotal && order.tax === tax && order.total === total
    ? null
    : { code: 'wrong_order_totals', params: { subtotal, tax, total } };
};

/** Why the backend rejects an order: only ever something that the seller can fix. Null when it is accepted. */
export const rejectionReason = (order: ArrivingOrder, terms: AcceptanceTerms): Message | null =>
  orderSizeProblem(order) ?? linesProblem(order.lines, terms) ?? totalsProblem(order);

export interface Arrival {
  today: Day;
  companyTaxRate: number;
  isSellersCustomer: boolean;
  /** The backend was restored from a backup, and may have had and exported this order before that. */
  mayPredateRestore: boolean;
}

export const RESTORE_HOLD_REASON: Message = { code: 'held_after_restore' };

/** Why an accepted order waits for the office before it can be exported. Empty when it need not. */
export const holdReasons = (order: Pick<ArrivingOrder, 'date' | 'taxRate'>, arrival: Arrival): Message[] => {
  const reasons: Message[] = [];
  if (arrival.mayPredateRestore) reasons.push(RESTORE_HOLD_REASON);
  if (order.taxRate !== arrival.companyTaxRate) {
    reasons.push({ code: 'held_for_tax_rate', params: { taken: order.taxRate, current: arrival.companyTaxRate } });
  }
  if (!arrival.isSellersCustomer) reasons.push({ code: 'held_for_other_seller' });
  if (order.date > arrival.today) reasons.push({ code: 'held_for_future_date', params: { date: order.date } });
  return reasons;
};
