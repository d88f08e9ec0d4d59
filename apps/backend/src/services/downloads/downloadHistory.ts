import type { HistoryAnswer, OfficeCompany } from '@sfr/contract';

import type { Backend } from '../../backend';
import type { Sql } from '../../db/database';
import { companyToday } from '../companies';
import { sellerCustomerIds, recentOutcomes } from '../visits';

import { heldOrders } from './heldOrders';
import { lastOrders } from './lastOrders';

const cancelledOrders = async (sql: Sql, companyId: string, sellerCode: string) => {
  const orders = await sql
    .selectFrom('orders')
    .select(['id', 'stateReason'])
    .where((eb) => eb.and({ companyId, state: 'cancelled', sellerCode }))
    .orderBy('document')
    .execute();
  return orders.map(({ id, stateReason }) => ({ id, reason: stateReason ?? '' }));
};

export const readHistory = (backend: Backend, company: OfficeCompany, sellerCode: string) =>
  backend.db.read(async (sql) => {
    const scope = { companyId: company.id, sellerCode, today: companyToday(backend, company) };
    const customerIds = await sellerCustomerIds(sql, scope);
    return {
      history: await lastOrders(backend, sql, company, customerIds),
      visits: await recentOutcomes(sql, scope, customerIds),
      cancelled: await cancelledOrders(sql, company.id, sellerCode),
      held: await heldOrders(sql, company.id, sellerCode),
    };
  });

/** The plain answer, in full. */
export const downloadHistory = async (
  backend: Backend,
  company: OfficeCompany,
  sellerCode: string,
): Promise<HistoryAnswer> => {
  const { history, ...rest } = await readHistory(backend, company, sellerCode);
  return { history: await history.readAll(), ...rest };
};
