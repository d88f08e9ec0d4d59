import { indexBy } from '@sfr/domain';

import type { Sql } from '../../db/database';
import { isAnyOf } from '../../db/isAnyOf';

import { combineVisits, orderedVisits } from './loadVisits';
import { blankRow, idOf, type OfficeVisit, toOfficeVisit, type VisitKey } from './visitRows';

/** A visit changes when its row does, and when one of its orders arrives or stops being live. */
const SOURCES = ['visits', 'orders'] as const;

const visitsAt = async (sql: Sql, companyId: string, keys: VisitKey[]): Promise<OfficeVisit[]> => {
  const customerIds = [...new Set(keys.map((key) => key.customerId))];
  const dates = [...new Set(keys.map((key) => key.date))];
  const rows = await sql
    .selectFrom('visits')
    .selectAll()
    .where('companyId', '=', companyId)
    .where(isAnyOf(sql, 'customerId', customerIds))
    .where(isAnyOf(sql, 'date', dates))
    .execute();
  const ordered = await orderedVisits(sql, companyId)
    .where(isAnyOf(sql, 'customerId', customerIds))
    .where(isAnyOf(sql, 'date', dates))
    .execute();
  const visitById = indexBy(combineVisits(companyId, { rows, ordered }), idOf);
  return keys.map((key) => visitById.get(idOf(key)) ?? toOfficeVisit(blankRow(companyId, key)));
};

/**
 * The visits that changed after a position, as they stand now, and the position to ask from next time. A page never
 * splits one write, so it can hold more than `limit`.
 */
export const visitChanges = async (
  sql: Sql,
  companyId: string,
  { after, limit }: { after: number; limit: number },
): Promise<{ visits: OfficeVisit[]; position: number }> => {
  const changedIn = (table: (typeof SOURCES)[number]) =>
    sql
      .selectFrom(table)
      .select(['sellerCode', 'date', 'customerId', 'position'])
      .where('companyId', '=', companyId)
      .where('position', '>', after)
      .orderBy('position');

  const first = await Promise.all(SOURCES.map((table) => changedIn(table).limit(limit).execute()));
  const positions = first.flat().map((change) => change.position);
  const position = positions.sort((a, b) => a - b)[Math.min(limit, positions.length) - 1] ?? after;

  const changes = await Promise.all(
    SOURCES.map((table) => changedIn(table).where('position', '<=', position).execute()),
  );
  return { visits: await visitsAt(sql, companyId, [...indexBy(changes.flat(), idOf).values()]), position };
};
