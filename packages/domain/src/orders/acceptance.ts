import type { Message } from '@sfr/messages';

import {
  PRODUCT_BLOCK_MESSAGES,
  productBlock,
  type ProductOffer,
  type Product,
  type SellingPolicy,
  taxRateFor,
} from '../catalogue';
import { indexBy } from '../collections';
import type { Company } from '../company';
import type { Customer } from '../customers';
import type { Day } from '../days';
import { type Amount, AMOUNT_DECIMALS, type Decimals } from '../money';

import { lineProblem, orderSizeProblem } from './checks';
import { lineTotalOf, orderTotalsOf } from './totals';
import type { LineTerms, OrderTotals } from './types';

interface ArrivingLine extends LineTerms {
  productId: string;
  taxRate: number;
  lineTotal: Amount;
}

/** An order as the backend receives it. */
export interface ArrivingOrder extends OrderTotals {
  date: Day;
  taxRate: number;
  decimals: Decimals;
  lines: readonly ArrivingLine[];
}

export interface AcceptanceTerms extends SellingPolicy {
  maxDiscountPct: number;
  /** It was sent before a restore and may have been billed, so only its arithmetic can be held against it. */
  wasAccepted?: boolean;
  /** The product's name, its price for this customer, and its stock before this order. */
  offerOf: (productId: string) => ProductOffer & { name: string };
}

const PROBLEMS_NAMED = 5;

const figuresProblem = (line: ArrivingLine, decimals: Decimals, maxDiscountPct: number): Message | null => {
  const problem = lineProblem(line, maxDiscountPct);
  if (problem) return problem;
  const total = lineTotalOf(line, decimals);
  return line.lineTotal === total ? null : { code: 'wrong_line_total', params: { total } };
};

const arrivingLineProblem = (line: ArrivingLine, decimals: Decimals, terms: AcceptanceTerms): Message | null => {
  if (terms.wasAccepted) return figuresProblem(line, decimals, 100);
  const block = productBlock(terms.offerOf(line.productId), terms);
  return block ? PRODUCT_BLOCK_MESSAGES[block] : figuresProblem(line, decimals, terms.maxDiscountPct);
};

const linesProblem = ({ lines, decimals }: ArrivingOrder, terms: AcceptanceTerms): Message | null => {
  const problems = lines.flatMap((line): Message[] => {
    const problem = arrivingLineProblem(line, decimals, terms);
    return problem ? [{ code: 'line_problem', params: { product: terms.offerOf(line.productId).name, problem } }] : [];
  });
  if (problems.length === 0) return null;
  const named = problems.slice(0, PROBLEMS_NAMED);
  return { code: 'line_problems', params: { problems: named, more: problems.length - named.length } };
};

const totalsProblem = (order: ArrivingOrder): Message | null => {
  const { subtotal, tax, total } = orderTotalsOf(order.lines, order.taxRate, order.decimals);
  return order.subtotal === subtotal && order.tax === tax && order.total === total
    ? null
    : { code: 'wrong_order_totals', params: { subtotal, tax, total } };
};

/** Why the backend rejects an order: only ever something that the seller can fix. Null when it is accepted. */
export const rejectionReason = (order: ArrivingOrder, terms: AcceptanceTerms): Message | null =>
  orderSizeProblem(order) ?? linesProblem(order, terms) ?? totalsProblem(order);

/** For an order that does not say how it was rounded. The first release's phones know only cents. */
export const likelyDecimals = (order: Omit<ArrivingOrder, 'decimals'>, companyDecimals: Decimals): Decimals => {
  const addsUp = (decimals: Decimals) =>
    order.lines.every((line) => !lineProblem(line, 100) && line.lineTotal === lineTotalOf(line, decimals)) &&
    totalsProblem({ ...order, decimals }) === null;
  return companyDecimals !== AMOUNT_DECIMALS && !addsUp(companyDecimals) && addsUp(AMOUNT_DECIMALS)
    ? AMOUNT_DECIMALS
    : companyDecimals;
};

export interface Arrival {
  today: Day;
  company: Pick<Company, 'taxRate' | 'decimals'>;
  customer: Pick<Customer, 'taxExempt' | 'status'>;
  productOf: (productId: string) => Pick<Product, 'name' | 'taxRate'> | undefined;
  isSellersCustomer: boolean;
  /** The backend was restored from a backup, and may have had and exported this order before that. */
  mayPredateRestore: boolean;
}

export const RESTORE_HOLD_REASON: Message = { code: 'held_after_restore' };

const taxReasons = (lines: ArrivingOrder['lines'], { company, customer, productOf }: Arrival): Message[] => {
  const reasons = lines.flatMap(({ productId, taxRate: taken }): Message[] => {
    const product = productOf(productId);
    const current = taxRateFor(product, customer, company);
    if (taken === current) return [];
    if (customer.taxExempt) return [{ code: 'held_for_exempt_customer' }];
    return (product?.taxRate ?? null) === null
      ? [{ code: 'held_for_tax_rate', params: { taken, current } }]
      : [{ code: 'held_for_product_tax', params: { product: product?.name ?? productId, taken, current } }];
  });
  return [...indexBy(reasons, (reason) => JSON.stringify(reason)).values()].slice(0, PROBLEMS_NAMED);
};

/** Why an accepted order waits for the office before it can be exported. Empty when it need not. */
export const holdReasons = (order: ArrivingOrder, arrival: Arrival): Message[] => {
  const reasons: Message[] = [];
  if (arrival.mayPredateRestore) reasons.push(RESTORE_HOLD_REASON);
  reasons.push(...taxReasons(order.lines, arrival));
  if (order.decimals !== arrival.company.decimals) reasons.push({ code: 'held_for_rounding' });
  if (arrival.customer.status === 'blocked') reasons.push({ code: 'held_for_blocked_customer' });
  if (arrival.customer.status === 'inactive') reasons.push({ code: 'held_for_inactive_customer' });
  if (!arrival.isSellersCustomer) reasons.push({ code: 'held_for_other_seller' });
  if (order.date > arrival.today) reasons.push({ code: 'held_for_future_date', params: { date: order.date } });
  return reasons;
};
