import type { NoSaleTrend, OfficeCompany } from '@sfr/contract';
import { addDays, compareKeys, type DayRange, daysIn, type NoSaleGrouping, periodBefore, rateOf } from '@sfr/domain';

import type { Backend } from '../../backend';
import type { Sql } from '../../db/database';
import { unindexed } from '../../db/unindexed';
import { standingNoSales, type VisitScope } from '../visits/loadVisits';

import { type Directory, loadDirectory, type Named } from './directory';
import { type Period, scopeOf } from './period';

export interface NoSaleCount {
  count: number;
  /** Of all the no-sales of the period. */
  share: number | null;
}

type Request = Period & { by: NoSaleGrouping };

const GROUPED_COLUMNS = {
  reason: 'reasonCode',
  category: 'reasonCode',
  seller: 'sellerCode',
  customer: 'customerId',
  area: 'customerId',
  date: 'date',
} as const satisfies Record<NoSaleGrouping, string>;

/** The database counts by the column that the grouping reads, and those few counts are then named and added up. */
const countBy = async (sql: Sql, scope: VisitScope, by: NoSaleGrouping, { groupOf }: Directory) => {
  const column = GROUPED_COLUMNS[by];
  const rows = await standingNoSales(sql, scope.companyId)
    .select((eb) => [eb.ref(column).$notNull().as('value'), eb.fn.countAll<number>().as('count')])
    .where((eb) => eb.between('date', scope.from, scope.to))
    .where((eb) => eb.and({ sellerCode: scope.sellerCode }))
    .groupBy(unindexed(sql, column))
    .execute();

  const counts = new Map<string, Named & { count: number }>();
  for (const { value, count } of rows) {
    const group = groupOf[by]({
      nonSaleReasonId: value,
      sellerCode: value,
      customerId: value,
      date: value,
      which: null,
    });
    counts.set(group.key, { ...group, count: (counts.get(group.key)?.count ?? 0) + count });
  }
  return counts;
};

const totalOf = (counts: ReadonlyMap<string, { count: number }>) =>
  [...counts.values()].reduce((total, { count }) => total + count, 0);

/** Days come in order; any other grouping has its commonest first. */
const rankRows = <Row extends Named & { count: number }>(rows: Row[], by: NoSaleGrouping, total: number) =>
  rows
    .map((row) => ({ ...row, share: rateOf(row.count, total) }))
    .sort((a, b) => (by === 'date' ? 0 : b.count - a.count) || compareKeys(a.key, b.key));

export const countNoSales = (backend: Backend, company: OfficeCompany, request: Request) =>
  backend.db.read(async (sql) => {
    const directory = await loadDirectory(backend, sql, company);
    const counts = await countBy(sql, scopeOf(backend, company, request), request.by, directory);
    const count = totalOf(counts);
    const totals: NoSaleCount = { count, share: rateOf(count, count) };
    return { rows: rankRows([...counts.values()], request.by, count), totals };
  });

/** A group that had no-sales only in the period before is listed too: that it fell to nothing is the news. */
export const noSaleTrend = (backend: Backend, company: OfficeCompany, request: Request & DayRange) =>
  backend.db.read(async (sql): Promise<NoSaleTrend> => {
    const directory = await loadDirectory(backend, sql, company);
    const before = periodBefore(request);
    const countIn = (days: DayRange, by: NoSaleGrouping) =>
      countBy(sql, scopeOf(backend, company, { ...request, ...days }), by, directory);
    const counts = await countIn({ from: request.from, to: request.to }, request.by);
    const countsBefore = await countIn(before, request.by);

    const byDay = await countIn({ from: before.from, to: request.to }, 'date');
    const days = daysIn(request).map((date, offset) => ({
      date,
      count: byDay.get(date)?.count ?? 0,
      countBefore: byDay.get(addDays(before.from, offset))?.count ?? 0,
    }));

    const groupRows = () =>
      [...new Map([...countsBefore, ...counts]).values()].map(({ key, label }) => ({
        key,
        label,
        count: counts.get(key)?.count ?? 0,
        countBefore: countsBefore.get(key)?.count ?? 0,
      }));
    const dayRows = () =>
      days
        .filter((day) => day.count + day.countBefore > 0)
        .map(({ date, ...counts }) => ({ key: date, label: date, ...counts }));

    return {
      before,
      rows: rankRows(request.by === 'date' ? dayRows() : groupRows(), request.by, totalOf(counts)),
      totals: { count: totalOf(counts), countBefore: totalOf(countsBefore) },
      days,
    };
  });
