import type { OfficeCompany } from '@sfr/contract';
import { type Instant, PRICE_DECIMALS, type Product, toUnits } from '@sfr/domain';

import type { Database, Sql } from '../../db/database';
import { toCompany } from '../../db/entities';

import { type Catalogue, loadCatalogue } from './loadCatalogue';
import { unseenQuantities } from './unseenQuantities';

const COMPANIES_KEPT = 20;

interface Tally {
  lastDocument: number;
  unseen: ReadonlyMap<string, number>;
}

/** What was worked out at one revision of a company. Between revisions, orders are only ever added. */
interface Kept {
  revision: string;
  catalogue: Catalogue;
  tally: Tally;
}

const NO_ORDERS: Tally = { lastDocument: 0, unseen: new Map() };

const keptByDatabase = new WeakMap<Database, Map<string, Kept>>();

const keep = (db: Database, companyId: string, kept: Kept) => {
  const companies = keptByDatabase.get(db) ?? new Map<string, Kept>();
  companies.delete(companyId);
  keptByDatabase.set(db, companies.set(companyId, kept));
  const [leastRecent = ''] = companies.keys();
  if (companies.size > COMPANIES_KEPT) companies.delete(leastRecent);
};

const tallyUpTo = async (sql: Sql, companyId: string, earlier: Tally, lastDocument: number): Promise<Tally> => {
  if (earlier.lastDocument === lastDocument) return earlier;
  const start = earlier.lastDocument < lastDocument ? earlier : NO_ORDERS;
  const unseen = new Map(start.unseen);
  for (const { productCode, qty } of await unseenQuantities(sql, companyId, start.lastDocument)) {
    unseen.set(productCode, (unseen.get(productCode) ?? 0) + qty);
  }
  return { lastDocument, unseen };
};

/** Stock can be fractional, and 0.3 must not come out as 0.2999999999999998. */
const less = (stock: number, qty: number) =>
  qty === 0 ? stock : toUnits(stock - qty, PRICE_DECIMALS) / 10 ** PRICE_DECIMALS;

export interface SellingState {
  company: OfficeCompany;
  epoch: string;
  restoredAt: Instant | null;
  lastDocument: number;
  catalogue: Catalogue;
  /** Counts the orders, and then gives a product's imported stock less those that its import has not seen. */
  countStock: () => Promise<(product: Product) => number>;
}

/**
 * The company and its catalogue as this transaction sees them. Every sync needs these and they seldom change, so they are
 * kept in memory until the company's revision moves. Call it first in a read or in a routine write.
 */
export const sellingState = async (db: Database, sql: Sql, companyId: string): Promise<SellingState> => {
  // Taken before the snapshot is, so that it is never ahead of it.
  const earlier = keptByDatabase.get(db)?.get(companyId);
  const earlierTally = earlier?.tally;

  const row = await sql.selectFrom('companies').selectAll().where('id', '=', companyId).executeTakeFirstOrThrow();
  const revision = `${row.epoch} ${row.revision}`;
  const kept =
    earlier?.revision === revision
      ? earlier
      : { revision, catalogue: await loadCatalogue(sql, companyId, row.defaultPriceListId), tally: NO_ORDERS };
  keep(db, companyId, kept);
  const start = kept === earlier && earlierTally ? earlierTally : NO_ORDERS;

  return {
    company: toCompany(row),
    epoch: row.epoch,
    restoredAt: row.restoredAt,
    lastDocument: row.lastDocument,
    catalogue: kept.catalogue,
    countStock: async () => {
      const tally = await tallyUpTo(sql, companyId, start, row.lastDocument);
      if (tally.lastDocument > kept.tally.lastDocument) kept.tally = tally;
      return (product) => less(product.stock, tally.unseen.get(product.code) ?? 0);
    },
  };
};
