import { groupBy } from '../collections';
import {
  addAmounts,
  type Amount,
  AMOUNT_DECIMALS,
  type Decimals,
  DISCOUNT_DECIMALS,
  fromCents,
  PRICE_DECIMALS,
  scaleRounded,
  shareAmount,
  stepOf,
  sumOf,
  TAX_RATE_DECIMALS,
  toCents,
  toUnits,
} from '../money';

import type { LineTerms, OrderTotals, RateTotals } from './types';

const FULL_PRICE = toUnits(100, DISCOUNT_DECIMALS);
const PRICE_UNITS_PER_CENT = toUnits(0.01, PRICE_DECIMALS);
const FULL_RATE = toUnits(1, TAX_RATE_DECIMALS);

/** What an order's tax is worked out from. A line with no rate of its own has the order's. */
export interface Basket {
  lines: readonly { lineTotal: Amount; taxRate?: number | null }[];
  taxRate: number;
  decimals: Decimals;
}

/** `value × numerator ÷ denominator` cents, rounded once. */
const roundedAmount = (value: number, numerator: number, denominator: number, decimals: Decimals): Amount =>
  fromCents(scaleRounded(value, numerator, denominator * stepOf(decimals)) * stepOf(decimals));

/** qty × unitPrice × (1 − discountPct/100), rounded once. */
export const lineTotalOf = (
  { qty, unitPrice, discountPct }: LineTerms,
  decimals: Decimals = AMOUNT_DECIMALS,
): Amount => {
  const charged = FULL_PRICE - toUnits(discountPct, DISCOUNT_DECIMALS);
  return roundedAmount(toUnits(unitPrice, PRICE_DECIMALS), qty * charged, FULL_PRICE * PRICE_UNITS_PER_CENT, decimals);
};

export const taxOn = (net: Amount, taxRate: number, decimals: Decimals = AMOUNT_DECIMALS): Amount =>
  roundedAmount(toCents(net), toUnits(taxRate, TAX_RATE_DECIMALS), FULL_RATE, decimals);

const lowestRateFirst = (a: RateTotals, b: RateTotals) => a.taxRate - b.taxRate;

/** Tax is rounded once for each rate, on that rate's subtotal. */
export const taxesOf = ({ lines, taxRate: usualRate, decimals }: Basket): RateTotals[] =>
  [...groupBy(lines, (line) => line.taxRate ?? usualRate)]
    .map(([taxRate, ofRate]) => {
      const net = sumOf(ofRate, (line) => line.lineTotal);
      return { taxRate, net, tax: taxOn(net, taxRate, decimals) };
    })
    .sort(lowestRateFirst);

export const orderTotalsOf = (
  lines: Basket['lines'],
  taxRate: number,
  decimals: Decimals = AMOUNT_DECIMALS,
): OrderTotals => {
  const taxes = taxesOf({ lines, taxRate, decimals });
  const subtotal = sumOf(taxes, (rate) => rate.net);
  const tax = sumOf(taxes, (rate) => rate.tax);
  return { subtotal, tax, total: addAmounts(subtotal, tax) };
};

/** Each line's share of its rate's tax, so that any grouping of lines adds up to the orders' totals. */
export const lineTaxesOf = (basket: Basket): Amount[] => {
  const taxes: Amount[] = basket.lines.map(() => 0);
  const placed = basket.lines.map(({ lineTotal, taxRate }, index) => ({ lineTotal, taxRate, index }));
  for (const { taxRate, tax } of taxesOf(basket)) {
    const ofRate = placed.filter((line) => (line.taxRate ?? basket.taxRate) === taxRate);
    const weights = ofRate.map((line) => line.lineTotal);
    const shares = shareAmount(tax, weights, basket.decimals);
    ofRate.forEach(({ index }, place) => (taxes[index] = shares[place] ?? 0));
  }
  return taxes;
};

/** The same totals as `taxesOf`, from lines that have their shares already. */
export const sumByRate = (lines: readonly RateTotals[]): RateTotals[] =>
  [...groupBy(lines, (line) => line.taxRate)]
    .map(([taxRate, ofRate]) => ({
      taxRate,
      net: sumOf(ofRate, ({ net }) => net),
      tax: sumOf(ofRate, ({ tax }) => tax),
    }))
    .sort(lowestRateFirst);

/** The rate that all of these lines have, or null when they have several. */
export const soleRateOf = ([first, ...others]: readonly { taxRate: number }[]): number | null =>
  first && others.every((line) => line.taxRate === first.taxRate) ? first.taxRate : null;
