import type { ExportProfile } from '@sfr/contract';
import type { FrozenOrder } from '@sfr/exchange';

import type { Sql } from '../../db/database';

import { freezeOrders } from './freezeOrders';
import { loadParties } from './parties';

/** The latest orders as an export would freeze them now, oldest first. */
export const sampleOrders = async (
  sql: Sql,
  company: { id: string },
  profile: ExportProfile,
  limit: number,
): Promise<FrozenOrder[]> => {
  const latest = await sql
    .selectFrom('orders')
    .selectAll()
    .where('companyId', '=', company.id)
    .orderBy('document', 'desc')
    .limit(limit)
    .execute();
  const documents = latest.map((order) => order.document);
  const parties = await loadParties(sql, company.id, documents);
  return freezeOrders(sql, latest.reverse(), { ...parties, companyId: company.id, profile });
};
