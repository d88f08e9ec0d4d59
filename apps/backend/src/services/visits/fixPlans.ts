import { createHash } from 'node:crypto';

import { addDays, type Day, daysIn } from '@sfr/domain';

import type { Sql } from '../../db/database';

import { loadPlanners, type Planner, type PlannerScope, unfixedStops } from './planners';
import { blankRow, PLAN_COLUMNS, type PlannedStop, saveVisitRows } from './visitRows';

// A day's plan is fixed once the day has begun and a phone has it, or once the day is over. Nothing runs at midnight:
// until routes change, they still say what was planned, so the days are copied out just before that, or at a download.

export const DAYS_PLANNED_AHEAD = 7;

interface PlanWrite {
  companyId: string;
  today: Day;
  writeNumber: number;
}

const fingerprintOf = (stops: PlannedStop[]): string =>
  createHash('sha256').update(JSON.stringify(stops)).digest('base64url').slice(0, 16);

const fixSellerPlan = async (sql: Sql, { companyId, today, writeNumber }: PlanWrite, planner: Planner) => {
  // A day with no stops stays open, so that a route added during the day still reaches the seller.
  const todaysStops = planner.stopsOn(today);
  const phoneHasToday = todaysStops.length > 0 && planner.delivered.includes(fingerprintOf(todaysStops));
  const through = phoneHasToday ? today : addDays(today, -1);

  const stops = unfixedStops(planner, { from: planner.fixedThrough, to: through });
  const rows = stops.map((stop) => ({ ...blankRow(companyId, stop), ...stop, writeNumber }));
  await saveVisitRows(sql, rows, PLAN_COLUMNS);

  const plan = {
    fixedThrough: through > planner.fixedThrough ? through : planner.fixedThrough,
    delivered: JSON.stringify(planner.delivered),
  };
  await sql
    .insertInto('sellerPlans')
    .values({ companyId, sellerCode: planner.sellerCode, ...plan })
    .onConflict((conflict) => conflict.columns(['companyId', 'sellerCode']).doUpdateSet(plan))
    .execute();
};

/** Call inside the transaction that is about to change what is planned, so that past and begun days keep their plan. */
export const fixPlans = async (sql: Sql, write: PlanWrite): Promise<void> => {
  for (const planner of await loadPlanners(sql, write)) await fixSellerPlan(sql, write, planner);
};

/** A new seller's plan counts from today, also where the routes were loaded first. */
export const startPlan = async (sql: Sql, { companyId, sellerCode, today }: Required<PlannerScope>): Promise<void> => {
  const plan = { companyId, sellerCode, fixedThrough: addDays(today, -1), delivered: '[]' };
  await sql.insertInto('sellerPlans').values(plan).execute();
};

/** Call before a master download is read: it notes which plans the phone is getting, and fixes today's. */
export const deliverPlans = async (sql: Sql, write: PlanWrite & { sellerCode: string }): Promise<void> => {
  const days = daysIn({ from: write.today, to: addDays(write.today, DAYS_PLANNED_AHEAD) });
  for (const planner of await loadPlanners(sql, write)) {
    const delivered = days.map((day) => fingerprintOf(planner.stopsOn(day)));
    await fixSellerPlan(sql, write, { ...planner, delivered });
  }
};

/** Treats today's routes as having been the plan since `from`. This gives a sample company its past. */
export const backdatePlans = async (sql: Sql, write: PlanWrite & { from: Day }): Promise<void> => {
  for (const planner of await loadPlanners(sql, write)) {
    await fixSellerPlan(sql, write, { ...planner, fixedThrough: addDays(write.from, -1) });
  }
};
