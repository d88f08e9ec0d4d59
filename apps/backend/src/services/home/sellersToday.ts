import type { SellerToday, StopToday } from '@sfr/contract';
import {
  type Day,
  fromCents,
  groupBy,
  indexBy,
  isOnRecord,
  isPlanned,
  LIVE_ORDER_STATES,
  LIVE_PAYMENT_STATES,
  shopNameOf,
} from '@sfr/domain';

import type { Sql } from '../../db/database';
import { isAnyOf } from '../../db/isAnyOf';
import { loadVisits } from '../visits/loadVisits';

const moneyBySeller = async (sql: Sql, companyId: string, date: Day) => {
  const sold = await sql
    .selectFrom('orders')
    .select(({ fn }) => ['sellerCode', fn.countAll<number>().as('orders'), fn.sum<number>('totalCents').as('cents')])
    .where((eb) => eb.and({ companyId, date }))
    .where('state', 'in', LIVE_ORDER_STATES)
    .groupBy(['date', 'sellerCode'])
    .execute();
  const collected = await sql
    .selectFrom('payments')
    .select(({ fn }) => ['sellerCode', fn.sum<number>('amountCents').as('cents')])
    .where((eb) => eb.and({ companyId, date }))
    .where('state', 'in', LIVE_PAYMENT_STATES)
    .groupBy(['date', 'sellerCode'])
    .execute();
  return { sold: indexBy(sold, (row) => row.sellerCode), collected: indexBy(collected, (row) => row.sellerCode) };
};

export const sellersToday = async (sql: Sql, companyId: string, today: Day) => {
  const visits = (await loadVisits(sql, { companyId, today, from: today, to: today })).filter(isOnRecord);
  const visitsBySeller = groupBy(visits, (visit) => visit.sellerCode);
  const { sold, collected } = await moneyBySeller(sql, companyId, today);
  const staff = await sql
    .selectFrom('companySellers')
    .selectAll()
    .where('companyId', '=', companyId)
    .orderBy('code')
    .execute();

  const sellers = staff
    .filter(({ code, disabled }) => disabled === 0 || visitsBySeller.has(code) || collected.has(code))
    .map(({ code, name, lastSyncAt }): SellerToday => {
      const own = visitsBySeller.get(code) ?? [];
      const planned = own.filter(isPlanned);
      return {
        code,
        name,
        planned: planned.length,
        done: planned.filter(({ made, status }) => made || status !== 'pending').length,
        orders: sold.get(code)?.orders ?? 0,
        sales: fromCents(sold.get(code)?.cents ?? 0),
        noSales: own.filter(({ status }) => status === 'no_sale').length,
        collected: fromCents(collected.get(code)?.cents ?? 0),
        lastSyncAt,
      };
    });

  const customers = await sql
    .selectFrom('customers')
    .select(['id', 'name', 'shopName', 'lat', 'lng'])
    .where('companyId', '=', companyId)
    .where(isAnyOf(sql, 'id', new Set(visits.map((visit) => visit.customerId))))
    .execute();
  const customerById = indexBy(customers, (customer) => customer.id);
  const stops = visits.flatMap(({ sellerCode, customerId, status }): StopToday[] => {
    const customer = customerById.get(customerId);
    if (!customer || customer.lat === null || customer.lng === null) return [];
    return [{ seller: sellerCode, name: shopNameOf(customer), status, lat: customer.lat, lng: customer.lng }];
  });
  return { date: today, sellers, stops };
};
