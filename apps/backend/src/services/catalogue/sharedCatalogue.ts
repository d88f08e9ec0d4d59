import type { Database, Sql } from '../../db/database';
import { versionOf } from '../versionOf';

import { type Catalogue, loadCatalogue } from './loadCatalogue';

const COMPANIES_KEPT = 20;

interface SharedCatalogue extends Catalogue {
  listsWithPrices: string[];
  versions: Record<keyof Catalogue, string>;
}

type Kept = Map<string, { revision: string; catalogue: SharedCatalogue }>;

const keptByDatabase = new WeakMap<Database, Kept>();

const loadShared = async (sql: Sql, companyId: string): Promise<SharedCatalogue> => {
  const { products, prices, priceBreaks } = await loadCatalogue(sql, companyId);
  return {
    products,
    prices,
    priceBreaks,
    listsWithPrices: [...new Set([...prices, ...priceBreaks].map((price) => price.priceListId))].sort(),
    versions: { products: versionOf(products), prices: versionOf(prices), priceBreaks: versionOf(priceBreaks) },
  };
};

/** Every seller downloads the same products and prices, so they stay in memory until the next `noteCatalogueChange`. */
export const sharedCatalogue = async (db: Database, sql: Sql, companyId: string): Promise<SharedCatalogue> => {
  const company = await sql
    .selectFrom('companies')
    .select(['epoch', 'revision'])
    .where('id', '=', companyId)
    .executeTakeFirstOrThrow();
  const revision = `${company.epoch} ${company.revision}`;
  const kept: Kept = keptByDatabase.get(db) ?? new Map();
  keptByDatabase.set(db, kept);

  const earlier = kept.get(companyId);
  const catalogue = earlier?.revision === revision ? earlier.catalogue : await loadShared(sql, companyId);
  kept.delete(companyId);
  kept.set(companyId, { revision, catalogue });
  const [leastRecent = ''] = kept.keys();
  if (kept.size > COMPANIES_KEPT) kept.delete(leastRecent);
  return catalogue;
};
