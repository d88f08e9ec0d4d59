import type { FeedQuery } from '@sfr/contract';
import { indexBy } from '@sfr/domain';
import { sql as fragment } from 'kysely';

import type { Sql } from '../../db/database';
import { isAnyOf } from '../../db/isAnyOf';
import { combineVisits, orderedVisits } from '../visits/loadVisits';
import { blankRow, idOf, type OfficeVisit, toOfficeVisit, type VisitKey } from '../visits/visitRows';

import { readCursor, writeCursor } from './cursor';

const KEY = fragment<string>`"date" || "customerId" || "sellerCode"`;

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

/** A visit changes when its row does, and when one of its orders arrives or changes state. */
export const changedVisits = async (sql: Sql, companyId: string, { cursor, limit }: FeedQuery) => {
  const after = readCursor(cursor);
  const changedIn = (table: 'visits' | 'orders') =>
    sql
      .selectFrom(table)
      .select(['writeNumber', KEY.as('key'), 'sellerCode', 'date', 'customerId'])
      .where('companyId', '=', companyId)
      .where('writeNumber', '>=', after.writeNumber)
      .where((eb) => eb.or([eb('writeNumber', '>', after.writeNumber), eb(KEY, '>', after.key)]));
  // Each side is cut to a page first, or PostgreSQL sorts all that follows the cursor.
  const firstIn = (table: 'visits' | 'orders') =>
    sql.selectFrom(changedIn(table).orderBy('writeNumber').orderBy('key').limit(limit).as('page')).selectAll();
  const changes = await firstIn('visits')
    .unionAll(firstIn('orders'))
    .orderBy('writeNumber')
    .orderBy('key')
    .limit(limit)
    .execute();

  const last = changes.at(-1);
  return {
    rows: await visitsAt(sql, companyId, [...indexBy(changes, idOf).values()]),
    cursor: last ? writeCursor(last) : cursor,
  };
};
