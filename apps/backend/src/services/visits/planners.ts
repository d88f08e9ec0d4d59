import {
  addDays,
  compareKeys,
  type Day,
  type DayRange,
  daysIn,
  groupBy,
  indexBy,
  isDueOn,
  weekdayOf,
} from '@sfr/domain';
import { sql as fragment } from 'kysely';

import type { Sql } from '../../db/database';
import { isAnyOf } from '../../db/isAnyOf';
import type { Tables } from '../../db/tables';

import type { PlannedStop } from './visitRows';

export type RouteStop = Tables['routeStops'];

/** In place of a seller's code, it makes a day off a holiday. */
export const EVERY_SELLER = '';

export const isWeekdaySlot = fragment<boolean>`length(slot) = 1`;

/** One seller's routes as they stand now, and how much of the past has been fixed already. */
export interface Planner {
  sellerCode: string;
  fixedThrough: Day;
  /** The seller's own route of that day, whoever works it. */
  routeOn: (day: Day) => RouteStop[];
  /** Where the seller is expected that day. */
  stopsOn: (day: Day) => PlannedStop[];
}

export interface PlannerScope {
  companyId: string;
  today: Day;
  /** Without one, every seller. */
  sellerCode?: string;
}

/** Puts stops at the end of a route, less those with customers whom it has already. */
export const appendStops = (route: readonly RouteStop[], stops: readonly RouteStop[]): RouteStop[] => {
  const known = new Set(route.map((stop) => stop.customerId));
  const last = Math.max(0, ...route.map((stop) => stop.sequence));
  const added = stops.filter((stop) => !known.has(stop.customerId));
  return [...route, ...added.map((stop, index) => ({ ...stop, sequence: last + index + 1 }))];
};

export const inRouteOrder = (a: RouteStop, b: RouteStop): number =>
  a.sequence - b.sequence || compareKeys(a.customerId, b.customerId);

/** Whether a date's stops stand in for those of its weekday, and do not just follow them. */
export const replacesWeekday = (dated: readonly Pick<RouteStop, 'isExtra'>[]): boolean =>
  dated.some((stop) => stop.isExtra === 0);

const loadRoutes = async (sql: Sql, companyId: string, sellerCodes: string[], from: Day) => {
  const stops = await sql
    .selectFrom('routeStops')
    .selectAll()
    .where('companyId', '=', companyId)
    .where(isAnyOf(sql, 'sellerCode', sellerCodes))
    .where((eb) => eb('slot', '>=', from).or(isWeekdaySlot))
    .where((eb) =>
      eb.not(
        eb.exists(
          eb
            .selectFrom('customers')
            .select('id')
            .where('customers.companyId', '=', companyId)
            .whereRef('id', '=', 'routeStops.customerId')
            .where('status', '=', 'inactive'),
        ),
      ),
    )
    .execute();
  const bySlot = groupBy(stops.sort(inRouteOrder), (stop) => `${stop.slot} ${stop.sellerCode}`);
  return (sellerCode: string, day: Day): RouteStop[] => {
    const dated = bySlot.get(`${day} ${sellerCode}`) ?? [];
    const weekly = (bySlot.get(`${weekdayOf(day)} ${sellerCode}`) ?? []).filter((stop) => isDueOn(stop, day));
    return replacesWeekday(dated)
      ? dated
      : appendStops(
          weekly,
          dated.map((stop) => ({ ...stop, routeName: stop.routeName || (weekly[0]?.routeName ?? '') })),
        );
  };
};

export const loadPlanners = async (sql: Sql, { companyId, today, sellerCode }: PlannerScope): Promise<Planner[]> => {
  const sellers = await sql
    .selectFrom('companySellers')
    .select(['code', 'disabled'])
    .where((eb) => eb.and({ companyId, code: sellerCode }))
    .execute();
  const plans = await sql
    .selectFrom('sellerPlans')
    .selectAll()
    .where((eb) => eb.and({ companyId, sellerCode }))
    .execute();
  const planBySeller = indexBy(plans, (plan) => plan.sellerCode);
  const from = plans.reduce((first, { fixedThrough }) => (fixedThrough < first ? fixedThrough : first), today);

  const absences = await sql
    .selectFrom('absences')
    .selectAll()
    .where('companyId', '=', companyId)
    .where('date', '>=', from)
    .orderBy('sellerCode')
    .execute();
  const absencesByDay = groupBy(absences, (absence) => absence.date);
  const routeOwners = [...sellers.map(({ code }) => code), ...absences.map((absence) => absence.sellerCode)];
  const routeOf = await loadRoutes(sql, companyId, routeOwners, from);

  const expectedOf = (code: string, day: Day): RouteStop[] => {
    const absent = absencesByDay.get(day) ?? [];
    if (absent.some((absence) => absence.sellerCode === code || absence.sellerCode === EVERY_SELLER)) return [];
    return absent
      .filter(({ coveredBy }) => coveredBy === code)
      .reduce((route, covered) => appendStops(route, routeOf(covered.sellerCode, day)), routeOf(code, day));
  };

  return sellers.map(({ code, disabled }) => ({
    sellerCode: code,
    fixedThrough: planBySeller.get(code)?.fixedThrough ?? addDays(today, -1),
    routeOn: (day) => routeOf(code, day),
    // A disabled seller keeps the routes, for a return, but is expected nowhere.
    stopsOn: (date) =>
      (disabled === 1 ? [] : expectedOf(code, date)).map(({ customerId, routeName, sequence }) => ({
        sellerCode: code,
        date,
        customerId,
        routeName,
        sequence,
      })),
  }));
};

/** The stops of those days of the range whose plan is not in `visits` yet. */
export const unfixedStops = ({ fixedThrough, stopsOn }: Planner, { from, to }: DayRange): PlannedStop[] =>
  daysIn({ from: from > fixedThrough ? from : addDays(fixedThrough, 1), to }).flatMap(stopsOn);
