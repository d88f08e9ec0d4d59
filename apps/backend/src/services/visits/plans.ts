import { addDays, type Day, groupBy, indexBy, type Instant, isPlanned } from '@sfr/domain';

import type { Sql } from '../../db/database';
import { insertRows } from '../../db/insertRows';
import { isAnyOf } from '../../db/isAnyOf';

import { loadVisits } from './loadVisits';
import { loadPlanners, type Planner, type PlannerScope, unfixedStops } from './planners';
import {
  blankRow,
  idOf,
  DROPPED,
  PLAN_COLUMNS,
  type PlannedStop,
  saveVisitRows,
  type VisitKey,
  type VisitRow,
} from './visitRows';

// Nothing runs at midnight. Until routes change they still say what was planned, so the days through today are copied
// into `visits` just before a change, or at a download. Past days then stay as they are, and today follows each change.

export interface PlanWrite extends PlannerScope {
  writeNumber: number;
}

export interface PlanChange extends Omit<PlanWrite, 'sellerCode'> {
  now: Instant;
  /** Null when the change only follows from another, as from disabling a seller. */
  by: string | null;
}

/** A machine that has lost its clock starts before this day. Its "today" must not undo what has been planned since. */
const FIRST_CREDIBLE_DAY = '2020-01-01';

const savePlan = (sql: Sql, write: PlanWrite, stops: readonly (VisitKey & Partial<VisitRow>)[]) => {
  const rows = stops.map((stop) => ({ ...blankRow(write.companyId, stop), ...stop, writeNumber: write.writeNumber }));
  return saveVisitRows(sql, rows, PLAN_COLUMNS);
};

const setFixedThrough = (sql: Sql, companyId: string, sellerCode: string, fixedThrough: Day) =>
  insertRows(sql, 'sellerPlans', [{ companyId, sellerCode, fixedThrough }], {
    key: ['companyId', 'sellerCode'],
    update: ['fixedThrough'],
  });

/**
 * Makes today's stored plan what the routes now say. A stop that has been visited stays with the seller who visited it,
 * and goes to nobody else.
 */
const replanToday = async (sql: Sql, { companyId, today, writeNumber }: PlanWrite) => {
  const stored = (await loadVisits(sql, { companyId, today, from: today, to: today })).filter(isPlanned);
  const storedById = indexBy(stored, idOf);
  const visited = new Set(stored.filter((visit) => visit.made).map((visit) => visit.customerId));
  const wanted = (await loadPlanners(sql, { companyId, today }))
    .flatMap((planner) => planner.stopsOn(today))
    .filter((stop) => storedById.has(idOf(stop)) || !visited.has(stop.customerId));
  const wantedIds = new Set(wanted.map(idOf));

  const isStored = (stop: PlannedStop) => {
    const visit = storedById.get(idOf(stop));
    return visit?.routeName === stop.routeName && visit.sequence === stop.sequence;
  };
  const removed = stored
    .filter((visit) => !visit.made && !wantedIds.has(visit.id))
    .map(({ sellerCode, date, customerId }) => ({ sellerCode, date, customerId, ...DROPPED }));
  await savePlan(sql, { companyId, today, writeNumber }, [...wanted.filter((stop) => !isStored(stop)), ...removed]);
  return { added: wanted.filter((stop) => !storedById.has(idOf(stop))), removed };
};

/** A clock that was ahead fixed days that are still to come. They follow the routes again, unless they were worked. */
const releaseComingDays = async (sql: Sql, { companyId, today, writeNumber }: PlanWrite, sellerCode: string) => {
  const comingIn = (table: 'visits' | 'orders') =>
    sql
      .selectFrom(table)
      .select('date')
      .where((eb) => eb.and({ companyId, sellerCode }))
      .where('date', '>', today);
  const worked = await comingIn('orders')
    .union(comingIn('visits').where('reasonCode', 'is not', null))
    .execute();
  await sql
    .updateTable('visits')
    .set({ ...DROPPED, writeNumber })
    .where((eb) => eb.and({ companyId, sellerCode }))
    .where('date', '>', today)
    .where('routeName', 'is not', null)
    .where((eb) =>
      eb.not(
        isAnyOf(
          sql,
          'date',
          worked.map(({ date }) => date),
        ),
      ),
    )
    .execute();
  await setFixedThrough(sql, companyId, sellerCode, today);
};

const fixSellerPlan = async (sql: Sql, write: PlanWrite, planner: Planner) => {
  const { companyId, today } = write;
  const { sellerCode, fixedThrough } = planner;
  const kept = await sql
    .selectFrom('visits')
    .select('date')
    .distinct()
    .where((eb) => eb.and({ companyId, sellerCode }))
    .where('date', '>', fixedThrough)
    .where('routeName', 'is not', null)
    .execute();
  const keptDays = new Set(kept.map(({ date }) => date));
  const stops = unfixedStops(planner, { from: fixedThrough, to: today });
  await savePlan(
    sql,
    write,
    stops.filter(({ date }) => !keptDays.has(date)),
  );
  await setFixedThrough(sql, companyId, sellerCode, today);
};

/** Stores the plans through today. */
export const fixPlans = async (sql: Sql, write: PlanWrite): Promise<void> => {
  if (write.today < FIRST_CREDIBLE_DAY) return;
  const planners = await loadPlanners(sql, write);
  const behind = planners.filter(({ fixedThrough }) => fixedThrough < write.today);
  const ahead = planners.filter(({ fixedThrough }) => fixedThrough > write.today);
  for (const planner of behind) await fixSellerPlan(sql, write, planner);
  for (const { sellerCode } of ahead) await releaseComingDays(sql, write, sellerCode);
  if (ahead.length > 0) await replanToday(sql, write);
};

const recordChanges = async (sql: Sql, change: PlanChange, stops: Record<'added' | 'removed', VisitKey[]>) => {
  const { companyId, today, writeNumber, now, by } = change;
  const all = [...stops.added, ...stops.removed];
  const customers = await sql
    .selectFrom('customers')
    .select(['id', 'code'])
    .where('companyId', '=', companyId)
    .where(
      isAnyOf(
        sql,
        'id',
        all.map((stop) => stop.customerId),
      ),
    )
    .execute();
  const customerById = indexBy(customers, ({ id }) => id);
  const codesOf = (some: VisitKey[], sellerCode: string) =>
    JSON.stringify(
      some.flatMap((stop) => (stop.sellerCode === sellerCode ? (customerById.get(stop.customerId)?.code ?? []) : [])),
    );

  const rows = [...groupBy(all, (stop) => stop.sellerCode).keys()].map((sellerCode) => ({
    companyId,
    date: today,
    writeNumber,
    sellerCode,
    added: codesOf(stops.added, sellerCode),
    removed: codesOf(stops.removed, sellerCode),
    at: now,
    by,
  }));
  await insertRows(sql, 'planChanges', rows);
};

/** Wraps, once in a write, whatever changes who is expected where. Past days keep their plan; today follows, on record. */
export const changePlans = async <Result>(sql: Sql, change: PlanChange, apply: () => Promise<Result>) => {
  const { companyId, today, writeNumber } = change;
  await fixPlans(sql, { companyId, today, writeNumber });
  const result = await apply();
  await recordChanges(sql, change, await replanToday(sql, change));
  return result;
};

/** A new seller's plan counts from today, also where the routes were loaded first. */
export const startPlan = (sql: Sql, { companyId, sellerCode, today }: Required<PlannerScope>): Promise<void> =>
  setFixedThrough(sql, companyId, sellerCode, addDays(today, -1));

/** Treats today's routes as having been the plan since `from`. This gives a sample company its past. */
export const backdatePlans = async (sql: Sql, write: PlanWrite & { from: Day }): Promise<void> => {
  for (const planner of await loadPlanners(sql, write)) {
    await fixSellerPlan(sql, write, { ...planner, fixedThrough: addDays(write.from, -1) });
  }
};
