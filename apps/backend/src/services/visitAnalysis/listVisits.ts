import type { ListedVisit, OfficeCompany, VisitListQuery } from '@sfr/contract';
import { compareKeys, isOnRecord, isPlanned, type VisitResult } from '@sfr/domain';

import type { Backend } from '../../backend';
import { loadVisits, type VisitScope } from '../visits/loadVisits';
import { loadPlanners } from '../visits/planners';
import type { OfficeVisit } from '../visits/visitRows';

import { type Directory, loadDirectory } from './directory';
import { scopeOf, weeksOf } from './period';

const latestFirst = (a: OfficeVisit, b: OfficeVisit) =>
  compareKeys(b.date, a.date) || compareKeys(b.visitedAt ?? '', a.visitedAt ?? '') || compareKeys(a.id, b.id);

/** A planned stop with a reason that does not count as visited is both a no-sale and missed, as in the rates. */
const hasResult = (visit: OfficeVisit, actual: VisitResult, wanted: VisitResult) =>
  actual === wanted || (wanted === 'missed' && actual === 'no_sale' && isPlanned(visit) && !visit.made);

const toListed = (visit: OfficeVisit, directory: Directory): ListedVisit => {
  const { id, date, sellerCode, made, reasonLabel, which, note, visitedAt, distance, followUpOn } = visit;
  const customer = directory.customerOf(visit.customerId);
  return {
    id,
    date,
    sellerCode,
    sellerName: directory.sellerName(sellerCode),
    customerCode: customer.code,
    customerName: customer.name,
    area: customer.area,
    planned: isPlanned(visit),
    made,
    result: directory.resultOf(visit),
    reasonLabel,
    which,
    note,
    visitedAt,
    distance,
    followUpOn,
  };
};

/** One customer's or one seller's visits are read without everybody else's. */
const narrowed = (scope: VisitScope, { by, key }: VisitListQuery, { customers }: Directory): VisitScope => {
  if (by === 'customer') return { ...scope, customerId: customers.find(({ code }) => code === key)?.id ?? key };
  return by === 'seller' ? { ...scope, sellerCode: scope.sellerCode ?? key } : scope;
};

export const listVisits = (backend: Backend, company: OfficeCompany, query: VisitListQuery) =>
  backend.db.read(async (sql) => {
    const { result, by, key, page, pageSize } = query;
    const directory = await loadDirectory(backend, sql, company);
    const scope = narrowed(scopeOf(backend, company, query), query, directory);
    const planners = await loadPlanners(sql, scope);

    const rows: ListedVisit[] = [];
    let count = 0;
    for (const week of await weeksOf(sql, scope)) {
      const visits = (await loadVisits(sql, week, { planners }))
        .filter(isOnRecord)
        .filter((visit) => result === undefined || hasResult(visit, directory.resultOf(visit), result))
        .filter((visit) => by === undefined || directory.groupOf[by](visit).key === key);
      const start = Math.max(0, page * pageSize - count);
      const onPage =
        rows.length < pageSize ? visits.sort(latestFirst).slice(start, start + pageSize - rows.length) : [];
      rows.push(...onPage.map((visit) => toListed(visit, directory)));
      count += visits.length;
    }
    return { rows, count };
  });
