import type { OfficeCompany, PastPlan } from '@sfr/contract';
import {
  addDays,
  compareKeys,
  dayInZone,
  daysIn,
  type FollowUp,
  groupBy,
  indexBy,
  isPlanned,
  newestFirst,
  type Route,
  routeIdFor,
  type Task,
  type Visit,
} from '@sfr/domain';

import type { Sql } from '../../db/database';
import { isAnyOf } from '../../db/isAnyOf';

import { loadFollowUps } from './followUps';
import { loadVisits, standingNoSales } from './loadVisits';
import type { SellerDay } from './sellerCustomers';
import { idOf, type OfficeVisit, toOfficeVisit } from './visitRows';

const DAYS_PLANNED_AHEAD = 7;
const PAST_PLAN_DAYS = 7;
const RECENT_DAYS = 120;
const RECENT_PER_CUSTOMER = 10;

/** Another seller's visit carries their name. Where they stood is for the office alone. */
const visitsAsSeenBy = async (sql: Sql, { companyId, sellerCode: reader }: SellerDay) => {
  const sellers = await sql
    .selectFrom('companySellers')
    .select(['code', 'name'])
    .where('companyId', '=', companyId)
    .execute();
  const sellerByCode = indexBy(sellers, (seller) => seller.code);
  return ({ sellerCode, routeName, distance, made, ...visit }: OfficeVisit): Visit =>
    sellerCode === reader
      ? visit
      : { ...visit, lat: null, lng: null, sellerName: sellerByCode.get(sellerCode)?.name ?? sellerCode };
};

const inVisitOrder = (a: Visit, b: Visit): number =>
  compareKeys(a.date, b.date) || a.sequence - b.sequence || compareKeys(a.id, b.id);

/** A day that covers for a colleague has both routes' names. */
const routesOf = (sellerCode: string, visits: OfficeVisit[]): Route[] =>
  [...groupBy(visits.filter(isPlanned), (visit) => visit.date)].map(([date, stops]) => ({
    id: routeIdFor(sellerCode, date),
    sellerCode,
    date,
    name: [...new Set(stops.map((stop) => stop.routeName))].filter(Boolean).join(' + '),
  }));

/** A plan can change after the phone's last download of the day, and its summary must still agree with the office. */
const loadPastPlans = async (sql: Sql, { companyId, sellerCode, today }: SellerDay): Promise<PastPlan[]> => {
  const days = { from: addDays(today, -PAST_PLAN_DAYS), to: addDays(today, -1) };
  const stops = await sql
    .selectFrom('visits')
    .select(['date', 'customerId'])
    .where((eb) => eb.and({ companyId, sellerCode }))
    .where((eb) => eb.between('date', days.from, days.to))
    .where('routeName', 'is not', null)
    .orderBy('sequence')
    .orderBy('customerId')
    .execute();
  const stopsByDay = groupBy(stops, (stop) => stop.date);
  return daysIn(days).map((date) => ({
    date,
    customerIds: (stopsByDay.get(date) ?? []).map((stop) => stop.customerId),
  }));
};

/** The tasks that wait, and those answered lately. */
const loadTasks = async (
  sql: Sql,
  company: OfficeCompany,
  { today }: SellerDay,
  customerIds: ReadonlySet<string>,
): Promise<Task[]> => {
  const tasks = sql
    .selectFrom('visits')
    .selectAll()
    .where('companyId', '=', company.id)
    .where(isAnyOf(sql, 'customerId', customerIds))
    .where('task', 'is not', null);
  const rows = await tasks
    .where('answeredAt', 'is', null)
    .unionAll(tasks.where('answeredAt', '>=', `${addDays(today, -RECENT_DAYS)}T00`))
    .execute();
  return rows
    .map((row) => ({
      id: idOf(row),
      customerId: row.customerId,
      date: row.date,
      reasonLabel: row.reasonLabel ?? '',
      note: row.note,
      answer: row.answer,
      answeredOn: row.answeredAt && dayInZone(new Date(row.answeredAt), company.timeZone),
    }))
    .sort((a, b) => compareKeys(b.date, a.date) || compareKeys(a.id, b.id));
};

/** Today's and the coming days' routes with their stops, today's outcomes, and what earlier no-sales have left open. */
export const visitsForDownload = async (
  sql: Sql,
  company: OfficeCompany,
  scope: SellerDay,
  customerIds: ReadonlySet<string>,
) => {
  const { sellerCode, today } = scope;
  const lastDay = addDays(today, DAYS_PLANNED_AHEAD);
  const coming = await loadVisits(sql, { ...scope, from: today, to: lastDay }, { plannedThrough: lastDay });
  coming.sort(inVisitOrder);
  const open = (await loadFollowUps(sql, scope, customerIds)).sort((a, b) => inVisitOrder(a.visit, b.visit));
  // The first release's phones look for their own follow-ups among the visits.
  const ownOpen = open.flatMap(({ visit, isSellers }) =>
    isSellers && visit.sellerCode === sellerCode && visit.date < today ? [visit] : [],
  );
  const asSeen = await visitsAsSeenBy(sql, scope);
  const isSeen = ({ customerId }: { customerId: string }) => customerIds.has(customerId);

  return {
    routes: routesOf(sellerCode, coming),
    visits: [...ownOpen, ...coming].filter(isSeen).map(asSeen),
    followUps: open.map(({ visit, isSellers }): FollowUp => ({ ...asSeen(visit), isSellers })),
    tasks: await loadTasks(sql, company, scope, customerIds),
    pastPlans: await loadPastPlans(sql, scope),
  };
};

/** These customers' latest no-sales, whoever recorded them. */
export const recentOutcomes = async (
  sql: Sql,
  scope: SellerDay,
  customerIds: ReadonlySet<string>,
): Promise<Visit[]> => {
  const rows = await standingNoSales(sql, scope.companyId)
    .selectAll('visits')
    .where(isAnyOf(sql, 'visits.customerId', [...customerIds]))
    .where('visits.date', '>=', addDays(scope.today, -RECENT_DAYS))
    .execute();
  const visits = rows.map((row) => toOfficeVisit({ ...row, lat: null, lng: null }));
  return [...groupBy(visits, (visit) => visit.customerId).values()]
    .flatMap((ofCustomer) => newestFirst(ofCustomer).slice(0, RECENT_PER_CUSTOMER))
    .map(await visitsAsSeenBy(sql, scope));
};
