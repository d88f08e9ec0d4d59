import { addDays, compareKeys, type Day, type DayRange, daysIn, groupBy, indexBy, weekdayOf } from '@sfr/domain';

import type { Sql } from '../../db/database';

import type { PlannedStop } from './visitRows';

/** One seller's routes as they stand now, and how much of the past has been fixed already. */
export interface Planner {
  sellerCode: string;
  fixedThrough: Day;
  delivered: string[];
  stopsOn: (day: Day) => PlannedStop[];
}

export interface PlannerScope {
  companyId: string;
  today: Day;
  /** Without one, every seller. */
  sellerCode?: string;
}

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
  const stops = await sql
    .selectFrom('routeStops')
    .selectAll()
    .where((eb) => eb.and({ companyId, sellerCode }))
    .execute();

  stops.sort((a, b) => a.sequence - b.sequence || compareKeys(a.customerId, b.customerId));
  const stopsBySeller = groupBy(stops, (stop) => stop.sellerCode);
  const planBySeller = indexBy(plans, (plan) => plan.sellerCode);

  return sellers.map(({ code, disabled }) => {
    const plan = planBySeller.get(code);
    // A disabled seller keeps the routes, for a return, but is expected nowhere.
    const expected = disabled === 1 ? [] : (stopsBySeller.get(code) ?? []);
    const bySlot = groupBy(expected, (stop) => stop.slot);
    return {
      sellerCode: code,
      fixedThrough: plan?.fixedThrough ?? addDays(today, -1),
      delivered: plan ? (JSON.parse(plan.delivered) as string[]) : [],
      stopsOn: (date) =>
        (bySlot.get(date) ?? bySlot.get(`${weekdayOf(date)}`) ?? []).map(({ customerId, routeName, sequence }) => ({
          sellerCode: code,
          date,
          customerId,
          routeName,
          sequence,
        })),
    };
  });
};

/** The stops of those days of the range whose plan is not in `visits` yet. */
export const unfixedStops = ({ fixedThrough, stopsOn }: Planner, { from, to }: DayRange): PlannedStop[] =>
  daysIn({ from: from > fixedThrough ? from : addDays(fixedThrough, 1), to }).flatMap(stopsOn);
