import type { OfficeCompany } from '@sfr/contract';
import { compareKeys, groupBy, isOnRecord, type VisitGrouping, visitRatesOf } from '@sfr/domain';

import type { Backend } from '../../backend';
import { loadVisits } from '../visits/loadVisits';

import { loadDirectory } from './directory';
import { type Period, scopeOf } from './period';

/** Strike rate, compliance and coverage. A seller who has customers is listed even without a visit. */
export const rateVisits = (backend: Backend, company: OfficeCompany, request: Period & { by: VisitGrouping }) =>
  backend.db.read(async (sql) => {
    const { by, seller } = request;
    const directory = await loadDirectory(sql, company);
    const visits = (await loadVisits(sql, scopeOf(backend, company, request))).filter(isOnRecord).map((visit) => ({
      key: directory.groupOf[by](visit).key,
      routeId: visit.routeId,
      customerId: visit.customerId,
      status: visit.status,
      made: visit.made,
      result: directory.resultOf(visit),
      assigned: directory.customerOf(visit.customerId).sellerCode === visit.sellerCode,
    }));

    const assignedTo = directory.customers.flatMap(({ sellerCode }) =>
      sellerCode !== null && (seller === undefined || sellerCode === seller) ? [sellerCode] : [],
    );
    const assignedBySeller = groupBy(assignedTo, (sellerCode) => sellerCode);
    const visitsByKey = groupBy(visits, (visit) => visit.key);

    const sellerRow = (key: string) => ({
      key,
      label: directory.sellerName(key),
      ...visitRatesOf(visitsByKey.get(key) ?? [], assignedBySeller.get(key)?.length ?? 0),
    });
    const dayRow = (key: string) => ({
      key,
      label: key,
      ...visitRatesOf(visitsByKey.get(key) ?? [], assignedTo.length),
    });
    const rows =
      by === 'seller'
        ? [...new Set([...visitsByKey.keys(), ...assignedBySeller.keys()])].map(sellerRow)
        : [...visitsByKey.keys()].map(dayRow);

    return { rows: rows.sort((a, b) => compareKeys(a.key, b.key)), totals: visitRatesOf(visits, assignedTo.length) };
  });
