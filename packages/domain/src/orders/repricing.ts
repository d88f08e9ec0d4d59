import { priceAt, type Pricing } from '../catalogue';
import { indexBy } from '../collections';
import type { Company } from '../company';
import type { UnitPrice } from '../money';

import { withLines, withTerms } from './editing';
import type { Order } from './types';

export interface PriceChange {
  productId: string;
  /** The price at which the seller took the line. */
  previousPrice: UnitPrice;
}

export interface TaxChange {
  productId: string;
  previousRate: number;
}

export interface RepriceableOrder extends Order {
  priceChanges: PriceChange[];
  taxChanges: TaxChange[];
}

/**
 * The draft at today's prices and tax rates, or the same object when they have not changed. A line that has lost its
 * price stays as it is, and is flagged instead.
 */
export const repriced = <Draft extends RepriceableOrder>(
  draft: Draft,
  offerOf: (productId: string) => Pricing & { taxRate: number },
  { taxRate, decimals }: Pick<Company, 'taxRate' | 'decimals'>,
): Draft => {
  const pairs = draft.lines.map((before) => {
    const offer = offerOf(before.productId);
    const unitPrice = priceAt(offer, before.qty);
    return {
      before,
      line: withTerms(before, unitPrice === null ? {} : { unitPrice, taxRate: offer.taxRate }, decimals),
    };
  });
  const isSame = taxRate === draft.taxRate && decimals === draft.decimals;
  if (isSame && pairs.every(({ before, line }) => line === before)) return draft;

  const firstPrices = indexBy(draft.priceChanges, (change) => change.productId);
  const priceChanges = pairs.flatMap(({ before, line: { productId, unitPrice } }) => {
    const previousPrice = firstPrices.get(productId)?.previousPrice ?? before.unitPrice;
    return previousPrice === unitPrice ? [] : [{ productId, previousPrice }];
  });
  const firstRates = indexBy(draft.taxChanges, (change) => change.productId);
  const taxChanges = pairs.flatMap(({ before, line: { productId, taxRate: rate } }) => {
    const previousRate = firstRates.get(productId)?.previousRate ?? before.taxRate;
    return previousRate === rate ? [] : [{ productId, previousRate }];
  });
  const lines = pairs.map(({ line }) => line);
  return withLines({ ...draft, taxRate, decimals, priceChanges, taxChanges }, lines);
};

/** For a line that is gone, or that the seller has since taken at another price. */
export const withoutChangesTo = <Draft extends RepriceableOrder>(draft: Draft, productId: string): Draft => ({
  ...draft,
  priceChanges: draft.priceChanges.filter((change) => change.productId !== productId),
  taxChanges: draft.taxChanges.filter((change) => change.productId !== productId),
});
