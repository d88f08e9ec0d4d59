import type { KeyChange } from '../../db/cascadeKey';
import type { Sql } from '../../db/database';
import { insertRows } from '../../db/insertRows';
import { isAnyOf } from '../../db/isAnyOf';

import type { RouteStop } from './planners';

const KEY = ['companyId', 'sellerCode', 'slot', 'customerId'] as const;

interface Routes {
  companyId: string;
  sellerCodes: readonly string[];
  slots: Iterable<RouteStop['slot']>;
}

/** Empties these sellers' routes of these days, and stores the stops. */
export const replaceStops = async (
  sql: Sql,
  { companyId, sellerCodes, slots }: Routes,
  stops: readonly RouteStop[],
) => {
  await sql
    .deleteFrom('routeStops')
    .where('companyId', '=', companyId)
    .where('sellerCode', 'in', sellerCodes)
    .where(isAnyOf(sql, 'slot', slots))
    .execute();
  await insertRows(sql, 'routeStops', stops);
};

/** Numbers a route's stops in the given order. */
export const reorderStops = (sql: Sql, stops: readonly RouteStop[]) =>
  insertRows(
    sql,
    'routeStops',
    stops.map((stop, index) => ({ ...stop, sequence: index + 1 })),
    { key: KEY, update: ['sequence'] },
  );

export const removeStop = (sql: Sql, key: Record<(typeof KEY)[number], string>) =>
  sql
    .deleteFrom('routeStops')
    .where((eb) => eb.and(key))
    .executeTakeFirstOrThrow();

/** Gives every stop of one seller or customer to another. Where both have the same stop, that of `to` stands. */
export const passStopsOn = async (
  sql: Sql,
  { companyId, from, to }: KeyChange,
  column: 'sellerCode' | 'customerId',
) => {
  const stops = await sql
    .deleteFrom('routeStops')
    .where((eb) => eb.and({ companyId, [column]: from }))
    .returningAll()
    .execute();
  await insertRows(
    sql,
    'routeStops',
    stops.map((stop) => ({ ...stop, [column]: to })),
    { key: KEY },
  );
};
