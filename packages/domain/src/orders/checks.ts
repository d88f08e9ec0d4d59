import type { Message } from '@sfr/messages';

import type { Day } from '../days';
import { LIMITS } from '../limits';
import { DISCOUNT_DECIMALS, hasAtMostDecimals, PRICE_DECIMALS, type UnitPrice } from '../money';

import type { LineTerms, OrderDetails, OrderTotals } from './types';

// Each check returns what is wrong, or null.

export const qtyProblem = (qty: number): Message | null =>
  Number.isInteger(qty) && qty > 0 && qty <= LIMITS.qty ? null : { code: 'invalid_qty', params: { most: LIMITS.qty } };

export const discountProblem = (discountPct: number, maxDiscountPct: number): Message | null => {
  if (!(discountPct >= 0 && discountPct <= maxDiscountPct)) {
    return maxDiscountPct === 0
      ? { code: 'discounts_not_allowed' }
      : { code: 'discount_out_of_range', params: { most: maxDiscountPct } };
  }
  return hasAtMostDecimals(discountPct, DISCOUNT_DECIMALS) ? null : { code: 'discount_too_precise' };
};

export const priceProblem = (price: UnitPrice): Message | null =>
  price >= 0 && price <= LIMITS.unitPrice && hasAtMostDecimals(price, PRICE_DECIMALS)
    ? null
    : { code: 'invalid_price', params: { most: LIMITS.unitPrice } };

export const lineProblem = (line: LineTerms, maxDiscountPct: number): Message | null =>
  qtyProblem(line.qty) ?? discountProblem(line.discountPct, maxDiscountPct) ?? priceProblem(line.unitPrice);

export const orderSizeProblem = ({
  lines,
  total,
}: Pick<OrderTotals, 'total'> & { lines: readonly unknown[] }): Message | null => {
  if (lines.length === 0) return { code: 'order_is_empty' };
  if (lines.length > LIMITS.linesPerOrder)
    return { code: 'order_has_too_many_lines', params: { most: LIMITS.linesPerOrder } };
  return total > LIMITS.amount ? { code: 'order_total_too_large' } : null;
};

/** Only a warning: the order can still be confirmed. */
export const exceedsStock = (qty: number, stock: number): boolean => qty > stock;

export const deliveryProblem = ({ deliveryDate }: Pick<OrderDetails, 'deliveryDate'>, today: Day): Message | null =>
  deliveryDate !== null && deliveryDate < today
    ? { code: 'delivery_date_passed', params: { date: deliveryDate } }
    : null;
