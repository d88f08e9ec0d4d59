import type { LostSales, OfficeCompany } from '@sfr/contract';
import { compareKeys, createLossCounter, type LossGrouping } from '@sfr/domain';

import type { Backend } from '../../backend';
import { usualOrders } from '../downloads/lastOrders';
import { standingNoSales } from '../visits/loadVisits';
import { nextOrderDay } from '../visits/orderDays';
import { whichOf } from '../visits/visitRows';

import { loadDirectory, type Named } from './directory';
import { type Period, scopeOf, weeksOf } from './period';

/** By product or competitor, it has only the no-sales that name one. The largest loss comes first. */
export const lostSales = (backend: Backend, company: OfficeCompany, request: Period & { by: LossGrouping }) =>
  backend.db.read(async (sql): Promise<LostSales> => {
    const { by } = request;
    const { groupOf } = await loadDirectory(backend, sql, company);
    const all = createLossCounter();
    const groups = new Map<string, Named & { counter: typeof all }>();

    for (const { from, to, sellerCode } of await weeksOf(sql, scopeOf(backend, company, request))) {
      const noSales = await standingNoSales(sql, company.id)
        .select(['sellerCode', 'date', 'customerId', 'reasonCode', 'whichKind', 'whichId', 'whichLabel'])
        .select(nextOrderDay.as('nextOrderOn'))
        .where((eb) => eb.between('date', from, to))
        .where((eb) => eb.and({ sellerCode, whichKind: by === 'reason' ? undefined : by }))
        .execute();
      for (const noSale of noSales) {
        const named = groupOf[by]({ ...noSale, nonSaleReasonId: noSale.reasonCode, which: whichOf(noSale) });
        const group = groups.get(named.key) ?? { ...named, counter: createLossCounter() };
        groups.set(named.key, group);
        for (const counter of [all, group.counter]) counter.add(noSale);
      }
    }

    const usualByCustomer = await usualOrders(sql, company, all.shopIds());
    const usualOrderOf = (customerId: string) => usualByCustomer.get(customerId)?.value ?? null;
    return {
      rows: [...groups.values()]
        .map(({ counter, ...named }) => ({ ...named, ...counter.result(usualOrderOf) }))
        .sort((a, b) => b.lost - a.lost || b.count - a.count || compareKeys(a.key, b.key)),
      totals: all.result(usualOrderOf),
    };
  });
