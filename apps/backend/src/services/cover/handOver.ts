import type { HandOver, OfficeCompany } from '@sfr/contract';
import { type Day, EVERY_WEEK, groupBy, isDay, type Weekday, weekdayOf } from '@sfr/domain';
import { sql as fragment } from 'kysely';

import type { Backend } from '../../backend';
import type { Sql } from '../../db/database';
import { isAnyOf } from '../../db/isAnyOf';
import { conflict } from '../../errors';
import { passCustomersOn } from '../customers/customerRows';
import { getSeller } from '../sellers';
import { type PlanChange, replaceStops } from '../visits';
import { appendStops, inRouteOrder, isWeekdaySlot, loadPlanners, replacesWeekday } from '../visits/planners';

import { getTaker, writePlans } from './writePlans';

const comingStops = (sql: Sql, companyId: string, today: Day) =>
  sql
    .selectFrom('routeStops')
    .where('companyId', '=', companyId)
    .where((eb) => eb('slot', '>=', today).or(isWeekdaySlot));

const weekdayOfSlot = (slot: string) => (isDay(slot) ? weekdayOf(slot) : (Number(slot) as Weekday));

/** Puts the giver's stops after the taker's own, and returns them. */
const moveStops = async (sql: Sql, { companyId, today }: PlanChange, { from, to, weekday }: HandOver) => {
  const planners = await loadPlanners(sql, { companyId, today });
  const stops = await comingStops(sql, companyId, today).selectAll().where('sellerCode', 'in', [from, to]).execute();
  const affected = stops.filter(({ slot }) => weekday === null || weekdayOfSlot(slot) === weekday).sort(inRouteOrder);

  for (const [slot, ofSlot] of groupBy(affected, (stop) => stop.slot)) {
    // Where either seller's dated stops stand in for the weekday's, both routes of that date go in.
    const isWholeDay = isDay(slot) && replacesWeekday(ofSlot);
    const routeOf = (code: string) =>
      isWholeDay
        ? (planners.find((planner) => planner.sellerCode === code)?.routeOn(slot) ?? [])
        : ofSlot.filter((stop) => stop.sellerCode === code);
    const route = appendStops(routeOf(to), routeOf(from));
    const routeName = route[0]?.routeName ?? '';
    await replaceStops(
      sql,
      { companyId, sellerCodes: [from, to], slots: [slot] },
      route.map((stop) => ({
        ...stop,
        sellerCode: to,
        slot,
        routeName,
        ...(isWholeDay && { ...EVERY_WEEK, isExtra: 0 as const }),
      })),
    );
  }
  return affected.filter((stop) => stop.sellerCode === from);
};

/**
 * Gives routes to another seller for good, from today. With one weekday, only the customers whom the giver then no longer
 * calls on change hands.
 */
export const handOver = (backend: Backend, company: OfficeCompany, request: HandOver, by: string) =>
  writePlans(backend, company, by, async (sql, change) => {
    const { companyId, today, writeNumber, now } = change;
    const giver = await getSeller(sql, companyId, request.from);
    const taker = await getTaker(sql, companyId, request.to, giver);
    const moved = await moveStops(sql, change, { from: giver.code, to: taker.code, weekday: request.weekday });

    const stillCalledOn = comingStops(sql, companyId, today).select('customerId').where('sellerCode', '=', giver.code);
    const movedIds = moved.map((stop) => stop.customerId);
    const onlyMoved = [isAnyOf(sql, 'id', movedIds), fragment<boolean>`id not in ${stillCalledOn}`];
    const customers = await passCustomersOn(
      sql,
      { companyId, from: giver.code, to: taker.code },
      { updatedAt: now, writeNumber },
      request.weekday === null ? [] : onlyMoved,
    );

    const counts = { stops: moved.length, customers };
    if (counts.stops + counts.customers === 0) {
      throw conflict('no_stops', { code: 'nothing_to_hand_over', params: { seller: giver.name } });
    }
    return counts;
  });
