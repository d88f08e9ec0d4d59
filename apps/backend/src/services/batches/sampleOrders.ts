import type { ExportProfile } from '@sfr/contract';
import type { FrozenOrder } from '@sfr/exchange';

import type { Sql } from '../../db/database';

import { freezeOrders } from './freezeOrders';
import { createPartyCollector } from './parties';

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
  const parties = createPartyCollector(sql, company.id);
  await parties.addOrders(latest);
  return freezeOrders(sql, latest.reverse(), { ...parties, companyId: company.id, profile });
};
