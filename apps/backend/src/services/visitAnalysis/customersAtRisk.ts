import type { CustomerAtRisk, OfficeCompany } from '@sfr/contract';
import {
  type Amount,
  compareKeys,
  countReasons,
  groupBy,
  indexBy,
  LIVE_ORDER_STATES,
  newestFirst,
  pastOrdersOf,
  usualOrderValue,
} from '@sfr/domain';

import type { Backend } from '../../backend';
import type { Sql } from '../../db/database';
import { sellingState } from '../catalogue';
import { companyToday } from '../companies/companyToday';
import { lastOrders } from '../downloads/downloadHistory';
import { customerDebts } from '../receivables/customerDebts';

import { loadDirectory } from './directory';

/** Visits that were made and brought nothing, since each customer's last order, here or in imported history. */
const noSalesSinceLastOrder = (sql: Sql, companyId: string) =>
  sql
    .selectFrom('visits')
    .select(['customerId', 'sellerCode', 'date', 'reasonLabel'])
    .where((eb) => eb.and({ companyId, countsAsVisited: 1 }))
    .where(({ not, exists, selectFrom }) => {
      const laterOrder = selectFrom('orders')
        .select('orders.date')
        .whereRef('orders.companyId', '=', 'visits.companyId')
        .whereRef('orders.customerId', '=', 'visits.customerId')
        .whereRef('orders.date', '>=', 'visits.date')
        .where('orders.state', 'in', LIVE_ORDER_STATES);
      const laterImportedOrder = selectFrom('historyLines')
        .select('historyLines.date')
        .whereRef('historyLines.companyId', '=', 'visits.companyId')
        .whereRef('historyLines.customerId', '=', 'visits.customerId')
        .whereRef('historyLines.date', '>=', 'visits.date');
      return not(exists(laterOrder)).and(not(exists(laterImportedOrder)));
    })
    .execute();

const byUsualOrder = (a: CustomerAtRisk, b: CustomerAtRisk) =>
  (b.usualOrder ?? -1) - (a.usualOrder ?? -1) || b.noSales - a.noSales || compareKeys(a.code, b.code);

/** With a seller, only the customers whom that seller was the last to visit. */
export const customersAtRisk = (
  backend: Backend,
  company: OfficeCompany,
  { inARow, seller }: { inARow: number; seller?: string },
): Promise<CustomerAtRisk[]> =>
  backend.db.read(async (sql) => {
    const noSales = newestFirst(await noSalesSinceLastOrder(sql, company.id));
    const streaks = [...groupBy(noSales, (noSale) => noSale.customerId)].filter(
      ([, streak]) => streak.length >= inARow && (seller === undefined || streak[0]?.sellerCode === seller),
    );
    const customerIds = new Set(streaks.map(([customerId]) => customerId));

    const { customerOf, sellerName } = await loadDirectory(sql, company);
    const history = await lastOrders(sql, await sellingState(backend.db, sql, company.id), customerIds);
    const historyByCustomer = groupBy(history, (row) => row.customerId);
    const debts = await customerDebts(sql, company, companyToday(backend, company), ({ id }) => customerIds.has(id));
    const debtByCustomer = indexBy(debts.rows, (row) => row.customer.id);
    const overdueOf = (customerId: string): Amount | null =>
      debts.portfolio ? (debtByCustomer.get(customerId)?.debt.overdue ?? 0) : null;

    return streaks
      .map(([customerId, streak]) => {
        const { code, name, area } = customerOf(customerId);
        const orders = pastOrdersOf(historyByCustomer.get(customerId) ?? []);
        return {
          code,
          name,
          area,
          sellerName: sellerName(streak[0]?.sellerCode ?? ''),
          noSales: streak.length,
          since: streak.at(-1)?.date ?? '',
          reasons: countReasons(streak),
          lastOrderOn: orders[0]?.date ?? null,
          usualOrder: usualOrderValue(orders),
          overdue: overdueOf(customerId),
        };
      })
      .sort(byUsualOrder);
  });
