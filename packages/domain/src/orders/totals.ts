import {
  addAmounts,
  type Amount,
  DISCOUNT_DECIMALS,
  fromCents,
  PRICE_DECIMALS,
  scaleRounded,
  shareAmount,
  sumOf,
  TAX_RATE_DECIMALS,
  toCents,
  toUnits,
} from '../money';

import type { LineTerms, OrderTotals } from './types';

const FULL_PRICE = toUnits(100, DISCOUNT_DECIMALS);
const PRICE_UNITS_PER_CENT = toUnits(0.01, PRICE_DECIMALS);
const FULL_RATE = toUnits(1, TAX_RATE_DECIMALS);

interface Totalled {
  lineTotal: Amount;
}

/** qty × unitPrice × (1 − discountPct/100), rounded once. */
export const lineTotalOf = ({ qty, unitPrice, discountPct }: LineTerms): Amount => {
  const charged = FULL_PRICE - toUnits(discountPct, DISCOUNT_DECIMALS);
  return fromCents(scaleRounded(toUnits(unitPrice, PRICE_DECIMALS), qty * charged, FULL_PRICE * PRICE_UNITS_PER_CENT));
};

export const taxOn = (net: Amount, taxRate: number): Amount =>
  fromCents(scaleRounded(toCents(net), toUnits(taxRate, TAX_RATE_DECIMALS), FULL_RATE));

/** Tax is rounded once, on the subtotal. */
export const orderTotalsOf = (lines: readonly Totalled[], taxRate: number): OrderTotals => {
  const subtotal = sumOf(lines, (line) => line.lineTotal);
  const tax = taxOn(subtotal, taxRate);
  return { subtotal, tax, total: addAmounts(subtotal, tax) };
};

/** Each line's share of its order's tax, so that any grouping of lines adds up to the orders' totals. */
export const lineTaxesOf = ({ lines, tax }: { lines: readonly Totalled[]; tax: Amount }): Amount[] =>
  shareAmount(
    tax,
    lines.map((line) => line.lineTotal),
  );
