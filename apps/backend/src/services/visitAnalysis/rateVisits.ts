import type { OfficeCompany } from '@sfr/contract';
import {
  compareKeys,
  createRateCounter,
  groupBy,
  isOnRecord,
  LIVE_ORDER_STATES,
  type VisitGrouping,
} from '@sfr/domain';

import type { Backend } from '../../backend';
import type { Sql } from '../../db/database';
import { unindexed } from '../../db/unindexed';
import { loadVisits, type VisitScope } from '../visits/loadVisits';
import { loadPlanners } from '../visits/planners';

import { loadDirectory } from './directory';
import { type Period, scopeOf, weeksOf } from './period';

const sumOrders = (sql: Sql, { companyId, sellerCode, from, to }: VisitScope, by: VisitGrouping) => {
  const column = by === 'seller' ? 'sellerCode' : 'date';
  return sql
    .selectFrom('orders')
    .select(({ fn, ref }) => [
      ref(column).as('key'),
      fn.countAll<number>().as('orders'),
      fn.sum<number>('totalCents').as('cents'),
      fn.sum<number>('lineCount').as('lines'),
    ])
    .where((eb) => eb.and({ companyId, sellerCode }))
    .where((eb) => eb.between('date', from, to))
    .where('state', 'in', LIVE_ORDER_STATES)
    .groupBy(unindexed(sql, column))
    .execute();
};

/** Strike rate, compliance and coverage. A seller who has customers is listed even without a visit. */
export const rateVisits = (backend: Backend, company: OfficeCompany, request: Period & { by: VisitGrouping }) =>
  backend.db.read(async (sql) => {
    const { by, seller } = request;
    const scope = scopeOf(backend, company, request);
    const directory = await loadDirectory(backend, sql, company);
    const planners = await loadPlanners(sql, scope);

    const all = createRateCounter(company.decimals);
    const counters = new Map<string, typeof all>();
    const counterOf = (key: string) => {
      const counter = counters.get(key) ?? createRateCounter(company.decimals);
      counters.set(key, counter);
      return counter;
    };

    for (const week of await weeksOf(sql, scope)) {
      for (const visit of (await loadVisits(sql, week, { planners })).filter(isOnRecord)) {
        const { routeId, customerId, status, made } = visit;
        const assigned = directory.assignedTo(customerId) === visit.sellerCode;
        const rated = { routeId, customerId, status, made, assigned, result: directory.resultOf(visit) };
        for (const counter of [all, counterOf(directory.groupOf[by](visit).key)]) counter.addVisit(rated);
      }
    }
    for (const sums of await sumOrders(sql, scope, by)) {
      for (const counter of [all, counterOf(sums.key)]) counter.addOrders(sums);
    }

    const assignedTo = directory.customers
      .flatMap(({ id }) => directory.assignedTo(id) ?? [])
      .filter((sellerCode) => seller === undefined || sellerCode === seller);
    const assignedBySeller = groupBy(assignedTo, (sellerCode) => sellerCode);
    const sellerRow = (key: string) => ({
      key,
      label: directory.sellerName(key),
      ...counterOf(key).result(assignedBySeller.get(key)?.length ?? 0),
    });
    const dayRow = (key: string) => ({ key, label: key, ...counterOf(key).result(assignedTo.length) });
    const rows =
      by === 'seller'
        ? [...new Set([...counters.keys(), ...assignedBySeller.keys()])].map(sellerRow)
        : [...counters.keys()].map(dayRow);

    return { rows: rows.sort((a, b) => compareKeys(a.key, b.key)), totals: all.result(assignedTo.length) };
  });
