import { setImmediate as letOthersRun } from 'node:timers/promises';

import type { HistoryAnswer, OfficeCompany } from '@sfr/contract';
import { chunksOf, compareKeys, groupBy, HISTORY_ORDERS_KEPT, type HistoryOrder, isNameOfOrder } from '@sfr/domain';

import type { Backend } from '../../backend';
import type { Sql } from '../../db/database';
import { sellingState, type SellingState } from '../catalogue';
import { companyToday } from '../companies';
import { getProfile } from '../profile/profile';
import { sellerCustomerIds } from '../visits';
import { recentOutcomes } from '../visits/downloads';

import { acceptedHistory } from './acceptedHistory';
import { importedHistory } from './importedHistory';

/** More than are kept, since an order can be in both sources, and under different dates. */
const ORDERS_COMPARED = HISTORY_ORDERS_KEPT + 5;

const CUSTOMERS_BETWEEN_PAUSES = 100;

/** Accounting's history names an order of ours by its number, its UUID or its document number. Our copy stays. */
const lastOrdersOfFew = async (
  sql: Sql,
  state: SellingState,
  customerIds: ReadonlySet<string>,
): Promise<HistoryOrder[]> => {
  const { documentPrefix } = await getProfile(sql, state.company.id);
  const accepted = await acceptedHistory(sql, state.company.id, customerIds, ORDERS_COMPARED);
  const imported = await importedHistory(sql, state, customerIds, ORDERS_COMPARED);

  const acceptedByCustomer = groupBy(accepted, (order) => order.customerId);
  const isOurs = ({ number, customerId }: (typeof imported)[number]) => {
    const ours = acceptedByCustomer.get(customerId) ?? [];
    return ours.some(
      (order) => order.number === number || order.id === number || isNameOfOrder(number, order, documentPrefix),
    );
  };

  const orders = [...accepted, ...imported.filter((order) => !isOurs(order))];
  return [...groupBy(orders, (order) => order.customerId).values()].flatMap((ofCustomer) =>
    ofCustomer
      .sort((a, b) => compareKeys(b.date, a.date))
      .slice(0, HISTORY_ORDERS_KEPT)
      .flatMap((order) => order.rows),
  );
};

export const lastOrders = async (sql: Sql, state: SellingState, customerIds: ReadonlySet<string>) => {
  const parts: HistoryOrder[][] = [];
  for (const few of chunksOf([...customerIds].sort(compareKeys), CUSTOMERS_BETWEEN_PAUSES)) {
    if (parts.length > 0) await letOthersRun();
    parts.push(await lastOrdersOfFew(sql, state, new Set(few)));
  }
  return parts.flat();
};

const cancelledOrders = async (sql: Sql, companyId: string, sellerCode: string) => {
  const orders = await sql
    .selectFrom('orders')
    .select(['id', 'stateReason'])
    .where((eb) => eb.and({ companyId, state: 'cancelled', sellerCode }))
    .orderBy('document')
    .execute();
  return orders.map(({ id, stateReason }) => ({ id, reason: stateReason ?? '' }));
};

export const downloadHistory = (backend: Backend, company: OfficeCompany, sellerCode: string): Promise<HistoryAnswer> =>
  backend.db.read(async (sql) => {
    const state = await sellingState(backend.db, sql, company.id);
    const scope = { companyId: company.id, sellerCode, today: companyToday(backend, company) };
    const customerIds = await sellerCustomerIds(sql, scope);
    return {
      history: await lastOrders(sql, state, customerIds),
      visits: await recentOutcomes(sql, { ...scope, customerIds }),
      cancelled: await cancelledOrders(sql, company.id, sellerCode),
    };
  });
