import type { OfficeCompany } from '@sfr/contract';
import { addDays, type Day, type DayRange } from '@sfr/domain';

import type { Backend } from '../../backend';
import type { Sql } from '../../db/database';
import { companyToday } from '../companies/companyToday';
import type { VisitScope } from '../visits/loadVisits';

/** A day that is left out sets no limit. */
export interface Period extends Partial<DayRange> {
  seller?: string;
}

/** No period runs past tomorrow, which is today for a phone in another time zone. */
export const scopeOf = (backend: Backend, company: OfficeCompany, period: Period): VisitScope => {
  const today = companyToday(backend, company);
  const tomorrow = addDays(today, 1);
  return {
    companyId: company.id,
    today,
    from: period.from ?? '0000-01-01',
    to: period.to !== undefined && period.to < tomorrow ? period.to : tomorrow,
    sellerCode: period.seller,
  };
};

const firstDayOnRecord = async (sql: Sql, { companyId, today }: VisitScope): Promise<Day> => {
  const firstIn = (table: 'visits' | 'orders' | 'sellerPlans', column: 'date' | 'fixedThrough') =>
    sql
      .selectFrom(table)
      .select(({ fn }) => fn.min<Day | null>(column).as('day'))
      .where('companyId', '=', companyId)
      .executeTakeFirstOrThrow();
  const firsts = [
    await firstIn('visits', 'date'),
    await firstIn('orders', 'date'),
    await firstIn('sellerPlans', 'fixedThrough'),
  ];
  return firsts.reduce((first, { day }) => (day !== null && day < first ? day : first), today);
};

/** The period a week at a time, newest first, so that reading a year takes no more memory than reading a week. */
export const weeksOf = async (sql: Sql, scope: VisitScope): Promise<VisitScope[]> => {
  const firstDay = await firstDayOnRecord(sql, scope);
  const first = scope.from > firstDay ? scope.from : firstDay;
  const weeks: VisitScope[] = [];
  for (let { to } = scope; to >= first; to = addDays(to, -7)) {
    const from = addDays(to, -6);
    weeks.push({ ...scope, from: from > first ? from : first, to });
  }
  return weeks;
};
