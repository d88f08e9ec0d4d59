import type { Price, PriceBreak, Product } from '@sfr/domain';

import type { Sql } from '../../db/database';
import { toPrice, toProduct } from '../../db/entities';
import { isAnyOf } from '../../db/isAnyOf';

export interface Catalogue {
  /** In the order of their codes. Their stock is 0: `loadStock` has it. */
  products: Product[];
  prices: Price[];
  priceBreaks: PriceBreak[];
}

/** The part of the catalogue that some orders need. */
interface Part {
  codes: ReadonlySet<string>;
  priceListIds: ReadonlySet<string>;
}

export const loadCatalogue = async (sql: Sql, companyId: string, part?: Part): Promise<Catalogue> => {
  const inPart = (column: string) => (part ? [isAnyOf(sql, column, part.codes)] : []);
  const pricesIn = (table: 'prices' | 'priceBreaks') =>
    sql
      .selectFrom(table)
      .where((eb) => eb.and([eb('companyId', '=', companyId), ...inPart('productCode')]))
      .$if(part !== undefined, (query) => query.where(isAnyOf(sql, 'priceListId', part?.priceListIds ?? [])))
      .orderBy('productCode')
      .orderBy('priceListId');

  const products = await sql
    .selectFrom('products')
    .select(['code', 'name', 'barcode', 'supplier', 'packContent', 'unit', 'active', 'taxPct', 'category', 'caseQty'])
    .select((eb) => eb.lit(0).as('stock'))
    .where((eb) => eb.and([eb('companyId', '=', companyId), ...inPart('code')]))
    .orderBy('code')
    .execute();
  const prices = await pricesIn('prices').select(['productCode', 'priceListId', 'price']).execute();
  const priceBreaks = await pricesIn('priceBreaks')
    .select(['productCode as productId', 'priceListId', 'minQty', 'price'])
    .orderBy('minQty')
    .$castTo<PriceBreak>()
    .execute();
  return { products: products.map(toProduct), prices: prices.map(toPrice), priceBreaks };
};

/** A price list exists while it has a price. */
export const hasPrices = async (sql: Sql, companyId: string, priceListId: string): Promise<boolean> => {
  const listIn = (table: 'prices' | 'priceBreaks') =>
    sql
      .selectFrom(table)
      .select('priceListId')
      .where((eb) => eb.and({ companyId, priceListId }));
  return (await listIn('prices').unionAll(listIn('priceBreaks')).limit(1).execute()).length > 0;
};
