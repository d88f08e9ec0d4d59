import { LIMITS } from '../limits';
import { DISCOUNT_DECIMALS, hasAtMostDecimals, PRICE_DECIMALS, type UnitPrice } from '../money';

import type { LineTerms, OrderTotals } from './types';

// Each check returns what is wrong in words that a seller can act on, or null.

export const qtyProblem = (qty: number): string | null =>
  Number.isInteger(qty) && qty > 0 && qty <= LIMITS.qty
    ? null
    : `Quantity must be a whole number from 1 to ${LIMITS.qty}`;

export const discountProblem = (discountPct: number, maxDiscountPct: number): string | null => {
  if (!(discountPct >= 0 && discountPct <= maxDiscountPct)) {
    return maxDiscountPct === 0 ? 'Discounts are not allowed' : `Discount must be from 0 to ${maxDiscountPct}%`;
  }
  return hasAtMostDecimals(discountPct, DISCOUNT_DECIMALS) ? null : 'Discount can have two decimals at most';
};

export const priceProblem = (price: UnitPrice): string | null =>
  price >= 0 && price <= LIMITS.unitPrice && hasAtMostDecimals(price, PRICE_DECIMALS)
    ? null
    : `Price must be from 0 to ${LIMITS.unitPrice}, with four decimals at most`;

export const lineProblem = (line: LineTerms, maxDiscountPct: number): string | null =>
  qtyProblem(line.qty) ?? discountProblem(line.discountPct, maxDiscountPct) ?? priceProblem(line.unitPrice);

export const orderSizeProblem = ({ lines, total }: Pick<OrderTotals, 'total'> & { lines: readonly unknown[] }) => {
  if (lines.length === 0) return 'Add at least one product';
  if (lines.length > LIMITS.linesPerOrder) return `An order holds ${LIMITS.linesPerOrder} lines at most; split it`;
  return total > LIMITS.amount ? 'The total is too large for one order; split it' : null;
};

/** Only a warning: the order can still be confirmed. */
export const exceedsStock = (qty: number, stock: number): boolean => qty > stock;
