import type { OfficeCompany, OrderFilter } from '@sfr/contract';
import { type Day, LIVE_ORDER_STATES } from '@sfr/domain';

import type { Sql } from '../../db/database';
import { creditOfOrders } from '../credit/creditOfOrders';
import { checkInProfileFormat } from '../exportCheck/checkInProfileFormat';
import { isBlocking } from '../exportCheck/Finding';

import { SUMMED_ORDERS, toControlTotals } from './controlTotals';
import { filterOrders } from './filterOrders';
import { readOfficeOrders } from './officeOrders';

const blockedAmong = async (sql: Sql, company: OfficeCompany, waiting: number[]): Promise<Set<number>> => {
  const checked = await checkInProfileFormat(sql, company, waiting);
  return new Set(checked.filter(({ findings }) => findings.some(isBlocking)).map(({ order }) => order.document));
};

export const listOrders = async (
  sql: Sql,
  company: OfficeCompany,
  { page, pageSize, ...filter }: OrderFilter & { page: number; pageSize: number },
  today: Day,
) => {
  const matching = sql.selectFrom('orders').where(await filterOrders(sql, company.id, filter));
  const { count } = await matching.select((eb) => eb.fn.countAll<number>().as('count')).executeTakeFirstOrThrow();
  const counted = filter.state ? matching : matching.where('state', 'in', LIVE_ORDER_STATES);
  const totals = await counted.select(SUMMED_ORDERS).executeTakeFirstOrThrow();
  const shown = await matching
    .select('document')
    .orderBy('document', 'desc')
    .limit(pageSize)
    .offset(page * pageSize)
    .execute();
  const documents = shown.map((order) => order.document);
  const orders = await readOfficeOrders(sql, company.id, documents);
  const waiting = orders.filter(({ state }) => state === 'waiting').map(({ document }) => document);
  const blocked = await blockedAmong(sql, company, waiting);
  const credit = await creditOfOrders(sql, company, today, documents);
  const rows = orders.map((order) => ({
    ...order,
    blocked: blocked.has(order.document),
    credit: credit.get(order.document) ?? null,
  }));
  return { rows, count, totals: toControlTotals(totals) };
};
