import type { FormatFinding } from '@sfr/contract';
import {
  addAmounts,
  type Amount,
  AMOUNT_DECIMALS,
  fromCents,
  PRICE_DECIMALS,
  subtractAmounts,
  sumOf,
  TAX_RATE_DECIMALS,
  taxOn,
  toUnits,
  groupBy,
  toCents,
} from '@sfr/domain';
import { type Message } from '@sfr/messages';

import { note } from '../findings';
import { type FrozenOrder, type FrozenLine } from '../frozen';
import { netPriceOf } from '../lineFigures';

/** The figures that a target arrives at when it works an order out again. */
interface Recomputed {
  net: Amount;
  tax: Amount;
}

/** `units` has that many decimals. A half goes to the even cent. */
const roundHalfEven = (units: bigint, decimals: number): Amount => {
  const perCent = 10n ** BigInt(decimals - AMOUNT_DECIMALS);
  const cents = units / perCent;
  const twiceLeft = (units % perCent) * 2n;
  const roundsUp = twiceLeft > perCent || (twiceLeft === perCent && cents % 2n === 1n);
  return fromCents(Number(roundsUp ? cents + 1n : cents));
};

/** Tryton rounds each line half to even, and the tax once, on the lines as they were before rounding. */
export const asTrytonRounds = (order: FrozenOrder): Recomputed => {
  const lines = order.lines.map((line) => BigInt(toUnits(netPriceOf(line), PRICE_DECIMALS)) * BigInt(line.qty));
  const base = lines.reduce((sum, units) => sum + units, 0n);
  return {
    net: sumOf(lines, (units) => roundHalfEven(units, PRICE_DECIMALS)),
    tax: roundHalfEven(base * BigInt(toUnits(order.taxRate, TAX_RATE_DECIMALS)), PRICE_DECIMALS + TAX_RATE_DECIMALS),
  };
};

/** ERPNext rounds each price to cents, halves to even, and each tax once. */
export const asErpnextRounds = ({ lines }: FrozenOrder): Recomputed => {
  const netOf = (line: FrozenLine) =>
    fromCents(toCents(roundHalfEven(BigInt(toUnits(netPriceOf(line), PRICE_DECIMALS)), PRICE_DECIMALS)) * line.qty);
  const taxAt = ([taxRate, ofRate]: [number, FrozenLine[]]) => {
    const units = BigInt(toCents(sumOf(ofRate, netOf))) * BigInt(toUnits(taxRate, TAX_RATE_DECIMALS));
    return roundHalfEven(units, AMOUNT_DECIMALS + TAX_RATE_DECIMALS);
  };
  return {
    net: sumOf(lines, netOf),
    tax: sumOf(
      groupBy(lines, (line) => line.taxRate),
      taxAt,
    ),
  };
};

export const withTaxRoundedPerLine = (order: FrozenOrder): Recomputed => ({
  net: order.subtotal,
  tax: sumOf(order.lines, (line) => taxOn(line.net, line.taxRate)),
});

/** A note that carries the exact difference, when there is one. */
export const roundingFindings = (order: FrozenOrder, theirs: Recomputed, why: Message): FormatFinding[] => {
  const net = subtractAmounts(theirs.net, order.subtotal);
  const tax = subtractAmounts(theirs.tax, order.tax);
  if (net === 0 && tax === 0) return [];
  return [{ ...note('rounding', why, null), difference: { net, tax, total: addAmounts(net, tax) } }];
};
