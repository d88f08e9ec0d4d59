import { createPriceLookup, indexBy, type Price, type PriceBreak, type PriceLookup, type Product } from '@sfr/domain';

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
  priceBreaks: PriceBreak[];
  priceListIds: ReadonlySet<string>;
  priceOf: PriceLookup;
}

const batchSeenByAll = async (sql: Sql, companyId: string): Promise<number> => {
  const oldest = await sql
    .selectFrom('products')
    .select(({ fn }) => [
      fn.min<number | null>('stockSeenBatch').as('batch'),
      fn.min<number | null>('stockWriteNumber').as('writeNumber'),
    ])
    .where('companyId', '=', companyId)
    .executeTakeFirstOrThrow();
  const firstMissed = await sql
    .selectFrom('batches')
    .select('number')
    .where('companyId', '=', companyId)
    .where('number', '<=', oldest.batch ?? 0)
    .where((eb) => eb('deliveredWriteNumber', 'is', null).or('deliveredWriteNumber', '>', oldest.writeNumber ?? 0))
    .where('kind', '=', 'orders')
    .whereRef('voidedOrders', '<', 'orders')
    .orderBy('number')
    .limit(1)
    .executeTakeFirst();
  return firstMissed ? firstMissed.number - 1 : (oldest.batch ?? 0);
};

export const loadCatalogue = async (sql: Sql, companyId: string, defaultPriceListId: string): Promise<Catalogue> => {
  const productRows = await sql
    .selectFrom('products')
    .select(['code', 'name', 'barcode', 'supplier', 'packContent', 'unit', 'active', 'stock'])
    .select(['taxPct', 'category', 'caseQty'])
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
  const priceBreaks = await sql
    .selectFrom('priceBreaks')
    .select(['productCode as productId', 'priceListId', 'minQty', 'price'])
    .where('companyId', '=', companyId)
    .orderBy('productCode')
    .orderBy('priceListId')
    .orderBy('minQty')
    .execute();

  const prices = priceRows.map(toPrice);
  const listsWithPrices = [...new Set([...prices, ...priceBreaks].map((price) => price.priceListId))].sort();
  return {
    products: indexBy(productRows.map(toProduct), (product) => product.code),
    places: new Map(productRows.map(({ code }, place) => [code, place])),
    batchSeenByAll: await batchSeenByAll(sql, companyId),
    prices,
    priceBreaks,
    priceListIds: new Set([defaultPriceListId, ...listsWithPrices]),
    priceOf: createPriceLookup(prices, defaultPriceListId, priceBreaks),
  };
};
