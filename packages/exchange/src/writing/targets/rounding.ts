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
  type Decimals,
  stepOf,
  toCents,
} from '@sfr/domain';
import { type Message } from '@sfr/messages';

import { note } from '../findings';
import { type FrozenOrder, type FrozenLine } from '../frozen';
import { netPriceOf, partsByRate } from '../lineFigures';

/** The figures that a target arrives at when it works an order out again. */
interface Recomputed {
  net: Amount;
  tax: Amount;
}

/** `units` has `unitDecimals` decimals. A half goes to the even side. */
const roundHalfEven = (units: bigint, unitDecimals: number, decimals: Decimals): Amount => {
  const perStep = 10n ** BigInt(unitDecimals - decimals);
  const steps = units / perStep;
  const twiceLeft = (units % perStep) * 2n;
  const roundsUp = twiceLeft > perStep || (twiceLeft === perStep && steps % 2n === 1n);
  return fromCents(Number(roundsUp ? steps + 1n : steps) * stepOf(decimals));
};

const priceUnitsOf = (line: FrozenLine) => BigInt(toUnits(netPriceOf(line), PRICE_DECIMALS));

/** Each rate's tax, rounded once. `baseOf` gives a line's base with `baseDecimals` decimals. */
const taxHalfEven = (order: FrozenOrder, baseOf: (line: FrozenLine) => bigint, baseDecimals: number): Amount =>
  sumOf(partsByRate(order), ({ lines, taxRate }) => {
    const base = lines.reduce((sum, line) => sum + baseOf(line), 0n);
    return roundHalfEven(
      base * BigInt(toUnits(taxRate, TAX_RATE_DECIMALS)),
      baseDecimals + TAX_RATE_DECIMALS,
      order.decimals,
    );
  });

/** Tryton rounds each line half to even, and each tax once, on the lines as they were before rounding. */
export const asTrytonRounds = (order: FrozenOrder): Recomputed => {
  const unitsOf = (line: FrozenLine) => priceUnitsOf(line) * BigInt(line.qty);
  return {
    net: sumOf(order.lines, (line) => roundHalfEven(unitsOf(line), PRICE_DECIMALS, order.decimals)),
    tax: taxHalfEven(order, unitsOf, PRICE_DECIMALS),
  };
};

/** ERPNext rounds each price as it does amounts, halves to even, and each tax once. */
export const asErpnextRounds = (order: FrozenOrder): Recomputed => {
  const centsOf = (line: FrozenLine) =>
    toCents(roundHalfEven(priceUnitsOf(line), PRICE_DECIMALS, order.decimals)) * line.qty;
  return {
    net: sumOf(order.lines, (line) => fromCents(centsOf(line))),
    tax: taxHalfEven(order, (line) => BigInt(centsOf(line)), AMOUNT_DECIMALS),
  };
};

export const withTaxRoundedPerLine = (order: FrozenOrder): Recomputed => ({
  net: order.subtotal,
  tax: sumOf(order.lines, (line) => taxOn(line.net, line.taxRate, order.decimals)),
});

/** A note that carries the exact difference, when there is one. */
export const roundingFindings = (order: FrozenOrder, theirs: Recomputed, why: Message): FormatFinding[] => {
  const net = subtractAmounts(theirs.net, order.subtotal);
  const tax = subtractAmounts(theirs.tax, order.tax);
  if (net === 0 && tax === 0) return [];
  return [{ ...note('rounding', why, null), difference: { net, tax, total: addAmounts(net, tax) } }];
};
