import {
  addAmounts,
  type Amount,
  AMOUNT_DECIMALS,
  lineTotalOf,
  PRICE_DECIMALS,
  scaleRounded,
  subtractAmounts,
  sumByRate,
  sumOf,
  toCents,
} from '@sfr/domain';

import type { FrozenLine, FrozenOrder } from './frozen';

export const amountBeforeDiscount = ({ qty, unitPrice }: FrozenLine, { decimals }: FrozenOrder): Amount =>
  lineTotalOf({ qty, unitPrice, discountPct: 0 }, decimals);

export const discountOf = (line: FrozenLine, order: FrozenOrder): Amount =>
  subtractAmounts(amountBeforeDiscount(line, order), line.net);

export const orderDiscountOf = (order: FrozenOrder): Amount => sumOf(order.lines, (line) => discountOf(line, order));

/**
 * The price with the discount and any rounding to whole units folded in, for targets that have no discount column. It is worked back from the line's
 * net, since that is the price most likely to multiply out to the same cent.
 */
export const netPriceOf = (line: FrozenLine, decimals = PRICE_DECIMALS): number =>
  line.discountPct === 0 && lineTotalOf(line) === line.net
    ? line.unitPrice
    : scaleRounded(toCents(line.net), 10 ** (decimals - AMOUNT_DECIMALS), line.qty) / 10 ** decimals;

/** The order as one order for each of its rates, lowest first. Their totals add up to its own. */
export const partsByRate = (order: FrozenOrder): FrozenOrder[] =>
  sumByRate(order.lines).map(({ taxRate, net, tax }) => ({
    ...order,
    taxRate,
    subtotal: net,
    tax,
    total: addAmounts(net, tax),
    lines: order.lines.filter((line) => line.taxRate === taxRate),
  }));
