import type { UnitPrice } from '../money';

import type { Price, PriceBreak } from './types';

/** What a product costs one customer. */
export interface Pricing {
  /** Of a single unit. Null when it has no price. */
  price: UnitPrice | null;
  /** By rising quantity, each cheaper than the one before. */
  breaks: readonly PriceBreak[];
}

export type PriceLookup = (productId: string, priceListId: string | null) => Pricing;

const NO_BREAKS: readonly PriceBreak[] = [];

/** By list, then by product. Rows of one product in one list are folded together. */
const byListAndProduct = <Row extends Price, Kept>(rows: readonly Row[], fold: (row: Row, kept?: Kept) => Kept) => {
  const lists = new Map<string | null, Map<string, Kept>>();
  for (const row of rows) {
    const list = lists.get(row.priceListId) ?? new Map<string, Kept>();
    lists.set(row.priceListId, list.set(row.productId, fold(row, list.get(row.productId))));
  }
  return (priceListId: string | null, productId: string) => lists.get(priceListId)?.get(productId);
};

/** Buying more never makes a unit dearer, so a break that an earlier price has undercut is passed over. */
const fallingFrom = (price: UnitPrice, breaks: readonly PriceBreak[]): PriceBreak[] => {
  const falling: PriceBreak[] = [];
  for (const next of [...breaks].sort((a, b) => a.minQty - b.minQty)) {
    if (next.price < (falling.at(-1)?.price ?? price)) falling.push(next);
  }
  return falling;
};

/**
 * A customer with no list, and a product missing from the customer's list, take the default list's price. The default
 * list's breaks come only with its price.
 */
export const createPriceLookup = (
  prices: readonly Price[],
  defaultPriceListId: string | null,
  priceBreaks: readonly PriceBreak[] = NO_BREAKS,
): PriceLookup => {
  const priceIn = byListAndProduct(prices, (row): UnitPrice => row.price);
  const breaksIn = byListAndProduct<PriceBreak, PriceBreak[]>(priceBreaks, (row, kept = []) => [...kept, row]);

  return (productId, priceListId) => {
    const pricedIn = priceIn(priceListId, productId) === undefined ? defaultPriceListId : priceListId;
    const price = priceIn(pricedIn, productId) ?? null;
    const breaks = breaksIn(priceListId, productId) ?? breaksIn(pricedIn, productId);
    return { price, breaks: breaks && price !== null ? fallingFrom(price, breaks) : NO_BREAKS };
  };
};

/** The price of every unit on a line of this quantity. */
export const priceAt = ({ price, breaks }: Pricing, qty: number): UnitPrice | null =>
  breaks.filter(({ minQty }) => minQty <= qty).at(-1)?.price ?? price;

export const nextBreak = ({ breaks }: Pricing, qty: number): PriceBreak | undefined =>
  breaks.find(({ minQty }) => minQty > qty);
