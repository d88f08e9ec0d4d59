import { PRODUCT_BLOCK_TEXT, productBlock, type ProductOffer, type SellingPolicy } from '../catalogue';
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

const arrivingLineProblem = (line: ArrivingLine, terms: AcceptanceTerms): string | null => {
  const block = productBlock(terms.offerOf(line.productId), terms);
  if (block) return PRODUCT_BLOCK_TEXT[block];
  const problem = lineProblem(line, terms.maxDiscountPct);
  if (problem) return problem;
  return line.lineTotal === lineTotalOf(line) ? null : `The line total should be ${lineTotalOf(line)}`;
};

const linesProblem = (lines: readonly ArrivingLine[], terms: AcceptanceTerms): string | null => {
  const problems = lines.flatMap((line) => {
    const problem = arrivingLineProblem(line, terms);
    return problem ? [`${terms.offerOf(line.productId).name}: ${problem}`] : [];
  });
  const unnamed = problems.length - PROBLEMS_NAMED;
  return [...problems.slice(0, PROBLEMS_NAMED), ...(unnamed > 0 ? [`and ${unnamed} more`] : [])].join('; ') || null;
};

const totalsProblem = (order: ArrivingOrder): string | null => {
  const { subtotal, tax, total } = orderTotalsOf(order.lines, order.taxRate);
  return order.subtotal === subtotal && order.tax === tax && order.total === total
    ? null
    : `The totals do not add up: the subtotal should be ${subtotal}, the tax ${tax} and the total ${total}`;
};

/** Why the backend rejects an order: only ever something that the seller can fix. Null when it is accepted. */
export const rejectionReason = (order: ArrivingOrder, terms: AcceptanceTerms): string | null =>
  orderSizeProblem(order) ?? linesProblem(order.lines, terms) ?? totalsProblem(order);

export interface Arrival {
  today: Day;
  companyTaxRate: number;
  isSellersCustomer: boolean;
  /** The backend was restored from a backup, and may have had and exported this order before that. */
  mayPredateRestore: boolean;
}

export const RESTORE_HOLD_REASON =
  'The server was restored from a backup, and this order may have been exported since. Look for it in accounting first';

/** Why an accepted order waits for the office before it can be exported. Null when it need not. */
export const holdReason = (order: Pick<ArrivingOrder, 'date' | 'taxRate'>, arrival: Arrival): string | null =>
  [
    arrival.mayPredateRestore && RESTORE_HOLD_REASON,
    order.taxRate !== arrival.companyTaxRate &&
      `It was taken at a tax rate of ${order.taxRate}, and the company's is ${arrival.companyTaxRate}`,
    !arrival.isSellersCustomer && 'The customer now belongs to another seller',
    order.date > arrival.today && `It is dated ${order.date}, which was in the future when it arrived`,
  ]
    .filter(Boolean)
    .join('. ') || null;
