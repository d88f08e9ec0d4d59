import type { UnitPrice } from '../money';

import type { Price } from './types';

/** A product's price for a customer's list, or null when it has none. */
export type PriceLookup = (productId: string, priceListId: string | null) => UnitPrice | null;

/** A customer with no list, and a product missing from the customer's list, take the default list's price. */
export const createPriceLookup = (prices: readonly Price[], defaultPriceListId: string | null): PriceLookup => {
  const lists = new Map<string, Map<string, UnitPrice>>();
  for (const { priceListId, productId, price } of prices) {
    const list = lists.get(priceListId);
    if (list) list.set(productId, price);
    else lists.set(priceListId, new Map([[productId, price]]));
  }
  const priceIn = (priceListId: string | null, productId: string) =>
    priceListId === null ? undefined : lists.get(priceListId)?.get(productId);

  return (productId, priceListId) => priceIn(priceListId, productId) ?? priceIn(defaultPriceListId, productId) ?? null;
};
