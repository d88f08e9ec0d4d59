import type { UnitPrice } from '../money';

import { withLines, withTerms } from './editing';
import type { Order } from './types';

export interface PriceChange {
  productId: string;
  /** The price at which the seller took the line. */
  previousPrice: UnitPrice;
}

export interface RepriceableOrder extends Order {
  priceChanges: PriceChange[];
}

/**
 * The draft at today's prices and tax rate, or the same object when they have not changed. A line that has lost its
 * price keeps the old one, and is flagged instead.
 */
export const repriced = <Draft extends RepriceableOrder>(
  draft: Draft,
  priceOf: (productId: string) => UnitPrice | null,
  taxRate: number,
): Draft => {
  const lines = draft.lines.map((line) => {
    const unitPrice = priceOf(line.productId) ?? line.unitPrice;
    return unitPrice === line.unitPrice ? line : withTerms(line, { unitPrice });
  });
  if (taxRate === draft.taxRate && lines.every((line, index) => line === draft.lines[index])) return draft;

  const firstPrices = new Map(draft.lines.map((line) => [line.productId, line.unitPrice]));
  for (const { productId, previousPrice } of draft.priceChanges) firstPrices.set(productId, previousPrice);
  const priceChanges = lines.flatMap(({ productId, unitPrice }) => {
    const previousPrice = firstPrices.get(productId) ?? unitPrice;
    return previousPrice === unitPrice ? [] : [{ productId, previousPrice }];
  });
  return withLines({ ...draft, taxRate, priceChanges }, lines);
};
