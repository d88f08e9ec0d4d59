import type { NoSaleTrend, OfficeCompany } from '@sfr/contract';
import { addDays, compareKeys, type DayRange, daysIn, type NoSaleGrouping, periodBefore, rateOf } from '@sfr/domain';

import type { Backend } from '../../backend';
import type { Sql } from '../../db/database';
import { standingNoSales, type VisitScope } from '../visits/loadVisits';

import { type GroupedVisit, loadDirectory, type Named } from './directory';
import { type Period, scopeOf } from './period';

export interface NoSaleCount {
  count: number;
  /** Of all the no-sales of the period. */
  share: number | null;
}

type Request = Period & { by: NoSaleGrouping };

const loadNoSales = (sql: Sql, { companyId, sellerCode, from, to }: VisitScope): Promise<GroupedVisit[]> =>
  standingNoSales(sql, companyId)
    .select(['sellerCode', 'date', 'customerId', 'reasonCode as nonSaleReasonId'])
    .where((eb) => eb.between('date', from, to))
    .where((eb) => eb.and({ sellerCode }))
    .execute();

const countBy = (noSales: readonly GroupedVisit[], groupOf: (visit: GroupedVisit) => Named) => {
  const counts = new Map<string, Named & { count: number }>();
  for (const noSale of noSales) {
    const group = groupOf(noSale);
    counts.set(group.key, { ...group, count: (counts.get(group.key)?.count ?? 0) + 1 });
  }
  return counts;
};

/** Days come in order; any other grouping has its commonest first. */
const rankRows = <Row extends Named & { count: number }>(rows: Row[], by: NoSaleGrouping, total: number) =>
  rows
    .map((row) => ({ ...row, share: rateOf(row.count, total) }))
    .sort((a, b) => (by === 'date' ? 0 : b.count - a.count) || compareKeys(a.key, b.key));

export const countNoSales = (backend: Backend, company: OfficeCompany, request: Request) =>
  backend.db.read(async (sql) => {
    const { groupOf } = await loadDirectory(sql, company);
    const noSales = await loadNoSales(sql, scopeOf(backend, company, request));
    const count = noSales.length;
    const totals: NoSaleCount = { count, share: rateOf(count, count) };
    return { rows: rankRows([...countBy(noSales, groupOf[request.by]).values()], request.by, count), totals };
  });

/** A group that had no-sales only in the period before is listed too: that it fell to nothing is the news. */
export const noSaleTrend = (backend: Backend, company: OfficeCompany, request: Request & DayRange) =>
  backend.db.read(async (sql): Promise<NoSaleTrend> => {
    const { groupOf } = await loadDirectory(sql, company);
    const before = periodBefore(request);
    const noSales = await loadNoSales(sql, scopeOf(backend, company, request));
    const noSalesBefore = await loadNoSales(sql, scopeOf(backend, company, { ...request, ...before }));

    const byDay = countBy([...noSales, ...noSalesBefore], groupOf.date);
    const days = daysIn(request).map((date, offset) => ({
      date,
      count: byDay.get(date)?.count ?? 0,
      countBefore: byDay.get(addDays(before.from, offset))?.count ?? 0,
    }));

    const groupRows = () => {
      const counts = countBy(noSales, groupOf[request.by]);
      const countsBefore = countBy(noSalesBefore, groupOf[request.by]);
      return [...new Map([...countsBefore, ...counts]).values()].map(({ key, label }) => ({
        key,
        label,
        count: counts.get(key)?.count ?? 0,
        countBefore: countsBefore.get(key)?.count ?? 0,
      }));
    };
    const dayRows = () =>
      days
        .filter((day) => day.count + day.countBefore > 0)
        .map(({ date, ...counts }) => ({ key: date, label: date, ...counts }));

    return {
      before,
      rows: rankRows(request.by === 'date' ? dayRows() : groupRows(), request.by, noSales.length),
      totals: { count: noSales.length, countBefore: noSalesBefore.length },
      days,
    };
  });
