import type { Absence, AbsenceInput, OfficeCompany } from '@sfr/contract';
import { type Day, daysIn, weekdayOf } from '@sfr/domain';

import type { Backend } from '../../backend';
import type { Sql } from '../../db/database';
import { insertRows } from '../../db/insertRows';
import { conflict, invalid, notFound } from '../../errors';
import { companyToday } from '../companies';
import { getSeller } from '../sellers';
import { EVERY_SELLER, loadPlanners, type Planner } from '../visits/planners';

import { getTaker, writePlans } from './writePlans';

const absencesFrom = (sql: Sql, companyId: string, from: Day) =>
  sql.selectFrom('absences').selectAll().where('companyId', '=', companyId).where('date', '>=', from);

const countStops = (planners: readonly Planner[], sellerCode: string, days: readonly Day[]): number =>
  planners
    .filter((planner) => sellerCode === EVERY_SELLER || planner.sellerCode === sellerCode)
    .flatMap((planner) => days.flatMap(planner.routeOn)).length;

const refusePast = (date: Day, today: Day) => {
  if (date < today) throw conflict('day_is_past', { code: 'day_is_past', params: { date } });
};

/** Cover is never passed on, so whoever covers must be at work that day. */
const checkedSellers = async (sql: Sql, companyId: string, { seller, coveredBy, from, to }: AbsenceInput) => {
  if (seller === null && coveredBy !== null) throw invalid({ code: 'holiday_has_no_cover' });
  if (seller === null) return { absent: null, taker: null };
  const absent = await getSeller(sql, companyId, seller);
  const taker = coveredBy === null ? null : await getTaker(sql, companyId, coveredBy, absent);

  const others = await absencesFrom(sql, companyId, from).where('date', '<=', to).orderBy('date').execute();
  const away = taker && others.find(({ sellerCode }) => sellerCode === taker.code || sellerCode === EVERY_SELLER);
  if (away) {
    throw conflict('seller_unavailable', { code: 'seller_is_away', params: { seller: taker.name, date: away.date } });
  }
  const covered = others.find((other) => other.coveredBy === absent.code);
  if (covered) {
    const { name: other } = await getSeller(sql, companyId, covered.sellerCode);
    const params = { seller: absent.name, other, date: covered.date };
    throw conflict('seller_unavailable', { code: 'seller_is_covering', params });
  }
  return { absent, taker };
};

/** Gives a seller's days to another, or to nobody. It replaces what was set for those days, and counts their stops. */
export const addAbsence = (backend: Backend, company: OfficeCompany, input: AbsenceInput, by: string) =>
  writePlans(backend, company, by, async (sql, { companyId, today }) => {
    refusePast(input.from, today);
    const { absent, taker } = await checkedSellers(sql, companyId, input);
    const sellerCode = absent?.code ?? EVERY_SELLER;
    const days = daysIn(input);
    const stops = countStops(await loadPlanners(sql, { companyId, today }), sellerCode, days);
    if (absent && taker && stops === 0) {
      throw conflict('no_stops', { code: 'nothing_to_cover', params: { seller: absent.name } });
    }

    const coveredBy = taker?.code ?? null;
    await insertRows(
      sql,
      'absences',
      days.map((date) => ({ companyId, date, sellerCode, weekday: `${weekdayOf(date)}` as const, coveredBy, by })),
      { key: ['companyId', 'date', 'sellerCode'], update: ['coveredBy', 'by'] },
    );
    return { stops };
  });

export const removeAbsence = (
  backend: Backend,
  company: OfficeCompany,
  { date, seller }: { date: Day; seller?: string },
  by: string,
): Promise<void> =>
  writePlans(backend, company, by, async (sql, { companyId, today }) => {
    refusePast(date, today);
    const sellerCode = seller === undefined ? EVERY_SELLER : (await getSeller(sql, companyId, seller)).code;
    const { numDeletedRows } = await sql
      .deleteFrom('absences')
      .where((eb) => eb.and({ companyId, date, sellerCode }))
      .executeTakeFirstOrThrow();
    if (numDeletedRows === 0n) throw notFound({ code: 'no_such_absence', params: { date } });
  });

export const listAbsences = (backend: Backend, company: OfficeCompany): Promise<Absence[]> =>
  backend.db.read(async (sql) => {
    const today = companyToday(backend, company);
    const planners = await loadPlanners(sql, { companyId: company.id, today });
    const rows = await absencesFrom(sql, company.id, today).orderBy('date').orderBy('sellerCode').execute();
    return rows.map(({ date, sellerCode, coveredBy, by }) => ({
      date,
      seller: sellerCode === EVERY_SELLER ? null : sellerCode,
      coveredBy,
      stops: countStops(planners, sellerCode, [date]),
      by,
    }));
  });
