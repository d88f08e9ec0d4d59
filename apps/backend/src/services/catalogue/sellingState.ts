import type { OfficeCompany } from '@sfr/contract';
import type { Instant } from '@sfr/domain';

import type { Database, Sql } from '../../db/database';
import { toCompany } from '../../db/entities';

import { basisOfTally } from './basisOfTally';
import { type Catalogue, loadCatalogue } from './loadCatalogue';
import { Tally } from './Tally';
import { unseenQuantities } from './unseenQuantities';

const COMPANIES_KEPT = 20;

/** What was worked out at one revision of a company. Within a revision, orders are only ever added. */
interface Kept {
  revision: string;
  catalogue: Catalogue;
  basis: string;
  tally: Tally;
}

export interface SellingState {
  company: OfficeCompany;
  epoch: string;
  restoredAt: Instant | null;
  lastDocument: number;
  catalogue: Catalogue;
  /** Reads only the orders that arrived since the last count. */
  countStock: () => Promise<Tally>;
  /** Saves the next count its work. Only for a tally of orders that are committed. */
  keepTally: (tally: Tally) => void;
}

const keptByDatabase = new WeakMap<Database, Map<string, Kept>>();

const keep = (db: Database, companyId: string, kept: Kept) => {
  const companies = keptByDatabase.get(db) ?? new Map<string, Kept>();
  companies.delete(companyId);
  keptByDatabase.set(db, companies.set(companyId, kept));
  const [leastRecent = ''] = companies.keys();
  if (companies.size > COMPANIES_KEPT) companies.delete(leastRecent);
};

/**
 * The company and its catalogue as this transaction sees them. Every sync needs these and they seldom change, so they are
 * kept in memory until the company's revision moves. Call it first in a read, or in a routine write.
 */
export const sellingState = async (db: Database, sql: Sql, companyId: string): Promise<SellingState> => {
  // Looked up before the first query takes the snapshot, so that this tally is not ahead of it.
  const earlier = keptByDatabase.get(db)?.get(companyId);
  const earlierTally = earlier?.tally;

  const row = await sql.selectFrom('companies').selectAll().where('id', '=', companyId).executeTakeFirstOrThrow();
  const { epoch, restoredAt, lastDocument } = row;
  const revision = `${epoch} ${row.revision}`;
  const loadAfresh = async (): Promise<Kept> => {
    const catalogue = await loadCatalogue(sql, companyId, row.defaultPriceListId);
    const basis = `${epoch} ${await basisOfTally(sql, companyId)}`;
    return { revision, catalogue, basis, tally: earlier?.basis === basis ? earlier.tally : Tally.empty(catalogue) };
  };
  const kept = earlier?.revision === revision ? earlier : await loadAfresh();
  keep(db, companyId, kept);

  const keepTally = (tally: Tally) => {
    if (tally.lastDocument > kept.tally.lastDocument) kept.tally = tally;
  };

  const countStock = async () => {
    const candidates = kept.basis === earlier?.basis ? [kept.tally, earlierTally] : [kept.tally];
    const start =
      candidates.find((tally) => tally && tally.lastDocument <= lastDocument) ?? Tally.empty(kept.catalogue);
    if (start.lastDocument === lastDocument) return start;
    const span = { afterDocument: start.lastDocument, batchSeenByAll: kept.catalogue.batchSeenByAll };
    const tally = start.plus(await unseenQuantities(sql, companyId, span), lastDocument);
    keepTally(tally);
    return tally;
  };

  return { company: toCompany(row), epoch, restoredAt, lastDocument, catalogue: kept.catalogue, countStock, keepTally };
};
