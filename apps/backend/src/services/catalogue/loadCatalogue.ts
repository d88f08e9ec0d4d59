import { createPriceLookup, indexBy, type Price, type PriceLookup, type Product } from '@sfr/domain';

import type { Sql } from '../../db/database';
import { toPrice, toProduct } from '../../db/entities';

export interface Catalogue {
  /** By code, with the imported stock. */
  products: ReadonlyMap<string, Product>;
  /** Each product's place among them. */
  places: ReadonlyMap<string, number>;
  /** The last export batch that every product's stock allows for. */
  batchSeenByAll: number;
  prices: Price[];
  priceListIds: ReadonlySet<string>;
  priceOf: PriceLookup;
}

export const loadCatalogue = async (sql: Sql, companyId: string, defaultPriceListId: string): Promise<Catalogue> => {
  const productRows = await sql
    .selectFrom('products')
    .select(['code', 'name', 'barcode', 'supplier', 'packContent', 'unit', 'active', 'stock', 'stockSeenBatch'])
    .where('companyId', '=', companyId)
    .orderBy('code')
    .execute();
  const priceRows = await sql
    .selectFrom('prices')
    .select(['productCode', 'priceListId', 'price'])
    .where('companyId', '=', companyId)
    .orderBy('productCode')
    .orderBy('priceListId')
    .execute();

  const prices = priceRows.map(toPrice);
  const listsWithPrices = [...new Set(prices.map((price) => price.priceListId))].sort();
  return {
    products: indexBy(productRows.map(toProduct), (product) => product.code),
    places: new Map(productRows.map(({ code }, place) => [code, place])),
    batchSeenByAll: productRows.reduce((least, row) => Math.min(least, row.stockSeenBatch), Number.MAX_SAFE_INTEGER),
    prices,
    priceListIds: new Set([defaultPriceListId, ...listsWithPrices]),
    priceOf: createPriceLookup(prices, defaultPriceListId),
  };
};
