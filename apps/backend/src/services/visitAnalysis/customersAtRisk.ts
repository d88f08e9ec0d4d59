import { type CustomerAtRisk, MAX_ANALYSIS_DAYS, type OfficeCompany } from '@sfr/contract';
import { addDays, type Amount, compareKeys, countReasons, type Day, groupBy, indexBy, noSaleStreak } from '@sfr/domain';

import type { Backend } from '../../backend';
import type { Sql } from '../../db/database';
import { isAnyOf } from '../../db/isAnyOf';
import { companyToday } from '../companies/companyToday';
import { usualOrders } from '../downloads/lastOrders';
import { customerDebts } from '../receivables/customerDebts';
import { lastOrderDay, orderedOn } from '../visits/orderDays';
import { toOfficeVisit } from '../visits/visitRows';

import { loadDirectory } from './directory';

/** Each customer's no-sales in a row, within a year. The query only skips what lies before the last order. */
const loadStreaks = async (sql: Sql, companyId: string, today: Day) => {
  const shops = await sql
    .selectFrom('customers')
    .select(['id', lastOrderDay('customers.id').as('lastOrderOn')])
    .where('companyId', '=', companyId)
    .execute();
  const firstDay = addDays(today, 1 - MAX_ANALYSIS_DAYS);

  const streaks = [];
  // A query for each day of a last order, so that both databases read only the end of each customer's visits.
  for (const [lastOrderOn, some] of groupBy(shops, (shop) => shop.lastOrderOn)) {
    const ids = some.map(({ id }) => id);
    const rows = await sql
      .selectFrom('visits')
      .selectAll()
      .where('companyId', '=', companyId)
      .where(isAnyOf(sql, 'customerId', ids))
      .where('date', '>=', lastOrderOn !== null && lastOrderOn > firstDay ? lastOrderOn : firstDay)
      .where('reasonCode', 'is not', null)
      .execute();
    const recent = rows.filter(({ date }) => date <= today);
    for (const [customerId, noSales] of groupBy(recent, (row) => row.customerId)) {
      const visits = [...noSales.map(toOfficeVisit), ...(lastOrderOn ? [orderedOn(customerId, lastOrderOn)] : [])];
      streaks.push({ customerId, streak: noSaleStreak(visits) });
    }
  }
  return streaks;
};

const byUsualOrder = (a: CustomerAtRisk, b: CustomerAtRisk) =>
  (b.usualOrder ?? -1) - (a.usualOrder ?? -1) || b.noSales - a.noSales || compareKeys(a.code, b.code);

/** With a seller, only the customers whom that seller was the last to visit. */
export const customersAtRisk = (
  backend: Backend,
  company: OfficeCompany,
  { inARow, seller }: { inARow: number; seller?: string },
): Promise<CustomerAtRisk[]> =>
  backend.db.read(async (sql) => {
    const today = companyToday(backend, company);
    const { customerOf, isInactive, sellerName, reasonOf } = await loadDirectory(backend, sql, company);
    const streaks = (await loadStreaks(sql, company.id, today)).filter(
      ({ customerId, streak }) =>
        streak.length >= inARow &&
        !isInactive(customerId) &&
        (seller === undefined || streak[0]?.sellerCode === seller),
    );
    const customerIds = new Set(streaks.map(({ customerId }) => customerId));

    const usualByCustomer = await usualOrders(sql, company, customerIds);
    const debts = await customerDebts(sql, company, today, ({ id }) => customerIds.has(id));
    const debtByCustomer = indexBy(debts.rows, (row) => row.customer.id);
    const overdueOf = (customerId: string): Amount | null =>
      debts.portfolio ? (debtByCustomer.get(customerId)?.debt.overdue ?? 0) : null;

    return streaks
      .map(({ customerId, streak }) => {
        const { code, name, area } = customerOf(customerId);
        const usual = usualByCustomer.get(customerId);
        return {
          code,
          name,
          area,
          sellerName: sellerName(streak[0]?.sellerCode ?? ''),
          noSales: streak.length,
          since: streak.at(-1)?.date ?? '',
          reasons: countReasons(streak.map((visit) => ({ ...visit, reasonLabel: reasonOf(visit).label }))),
          lastOrderOn: usual?.lastOrderOn ?? null,
          usualOrder: usual?.value ?? null,
          overdue: overdueOf(customerId),
        };
      })
      .sort(byUsualOrder);
  });
