import {
  type Amount,
  AMOUNT_DECIMALS,
  lineTotalOf,
  PRICE_DECIMALS,
  scaleRounded,
  subtractAmounts,
  sumOf,
  toCents,
} from '@sfr/domain';

import type { FrozenLine, FrozenOrder } from './frozen';

export const amountBeforeDiscount = ({ qty, unitPrice }: FrozenLine): Amount =>
  lineTotalOf({ qty, unitPrice, discountPct: 0 });

export const discountOf = (line: FrozenLine): Amount => subtractAmounts(amountBeforeDiscount(line), line.net);

export const orderDiscountOf = (order: FrozenOrder): Amount => sumOf(order.lines, discountOf);

/**
 * The price with the discount folded in, for targets that have no discount column. It is worked back from the line's
 * net, since that is the price most likely to multiply out to the same cent.
 */
export const netPriceOf = (line: FrozenLine, decimals = PRICE_DECIMALS): number =>
  line.discountPct === 0
    ? line.unitPrice
    : scaleRounded(toCents(line.net), 10 ** (decimals - AMOUNT_DECIMALS), line.qty) / 10 ** decimals;
