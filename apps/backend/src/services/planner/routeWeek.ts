import type { OfficeCompany, PlannerDay, StopMove } from '@sfr/contract';
import { addDays, type Day, daysIn, groupBy, isDay, isDueOn, mondayOf, shopNameOf, weekdayOf } from '@sfr/domain';

import type { Backend } from '../../backend';
import type { Sql } from '../../db/database';
import { notFound } from '../../errors';
import { writePlans } from '../cover/writePlans';
import { reorderStops } from '../visits';
import { inRouteOrder, replacesWeekday, type RouteStop } from '../visits/planners';

const loadStops = async (sql: Sql, companyId: string, sellerCode: string, slots: RouteStop['slot'][]) => {
  const rows = await sql
    .selectFrom('routeStops as stops')
    .innerJoin('customers', (join) =>
      join.onRef('customers.companyId', '=', 'stops.companyId').onRef('customers.id', '=', 'stops.customerId'),
    )
    .selectAll('stops')
    .select(['code', 'name', 'shopName', 'address', 'status'])
    .where('stops.companyId', '=', companyId)
    .where('stops.sellerCode', '=', sellerCode)
    .where('slot', 'in', slots)
    .execute();
  return rows.sort(inRouteOrder).map(({ code, name, shopName, address, status, ...stop }) => ({
    stop,
    shop: { customer: code, name: shopNameOf({ name, shopName }), address, status },
  }));
};

export const routeWeek = async (sql: Sql, companyId: string, sellerCode: string, day: Day): Promise<PlannerDay[]> => {
  const dates = daysIn({ from: mondayOf(day), to: addDays(mondayOf(day), 6) });
  const slots = dates.flatMap((date) => [date, `${weekdayOf(date)}`]);
  const bySlot = groupBy(await loadStops(sql, companyId, sellerCode, slots), ({ stop }) => stop.slot);

  return dates.map((date) => {
    const dated = bySlot.get(date) ?? [];
    const isReplaced = replacesWeekday(dated.map(({ stop }) => stop));
    const shown = [...(isReplaced ? [] : (bySlot.get(`${weekdayOf(date)}`) ?? [])), ...dated];
    const stops = shown.map(({ stop, shop }) => ({
      ...shop,
      isDated: isDay(stop.slot),
      everyWeeks: stop.everyWeeks,
      week: stop.week,
      isDue: shop.status !== 'inactive' && isDueOn(stop, date),
    }));
    return { date, name: shown[0]?.stop.routeName ?? '', isReplaced, stops };
  });
};

/** It names a neighbour and not a whole order, so that a page left open undoes nobody's other moves. */
export const moveStop = (backend: Backend, company: OfficeCompany, move: StopMove, by: string): Promise<void> =>
  writePlans(backend, company, by, async (sql) => {
    const route = await loadStops(sql, company.id, move.seller, [`${move.day}`]);
    const moved = route.find(({ shop }) => shop.customer === move.customer);
    const others = route.filter((other) => other !== moved);
    const place = move.before === null ? others.length : others.findIndex(({ shop }) => shop.customer === move.before);
    if (!moved || place < 0) throw notFound({ code: 'record_gone' });

    const ordered = [...others.slice(0, place), moved, ...others.slice(place)];
    await reorderStops(
      sql,
      ordered.map(({ stop }) => stop),
    );
  });
