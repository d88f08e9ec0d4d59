import type { OfficeCompany, OrderFilter } from '@sfr/contract';
import { type Day, LIVE_ORDER_STATES } from '@sfr/domain';
import type { SelectQueryBuilder } from 'kysely';

import type { Sql } from '../../db/database';
import type { Tables } from '../../db/tables';
import { unindexed } from '../../db/unindexed';
import { creditOfOrders } from '../credit/creditOfOrders';
import { checkInProfileFormat } from '../exportCheck/checkInProfileFormat';
import { isBlocking } from '../exportCheck/Finding';
import { wholeBatches } from '../wholeBatches';

import { addTotals, NO_ORDERS, SUMMED_ORDERS, toControlTotals } from './controlTotals';
import { filterOrders } from './filterOrders';
import { readOfficeOrders } from './officeOrders';

type Matching = SelectQueryBuilder<Tables, 'orders', object>;

const blockedAmong = async (sql: Sql, company: OfficeCompany, waiting: number[]): Promise<Set<number>> => {
  const checked = await checkInProfileFormat(sql, company, waiting);
  return new Set(checked.filter(({ findings }) => findings.some(isBlocking)).map(({ order }) => order.document));
};

/** How many orders match, and the totals of the live ones, or of those in the state that is asked for. */
const sumMatching = async (sql: Sql, companyId: string, { state, ...narrowing }: OrderFilter, matching: Matching) => {
  const spansAllBatches =
    (state ?? 'exported') === 'exported' && !Object.values(narrowing).some((value) => value || value === 0);
  const whole = spansAllBatches ? await wholeBatches(sql, companyId, 'orders') : undefined;
  const rest = whole ? sql.selectFrom('orders').where('companyId', '=', companyId).where(whole.isRest) : matching;
  const summed = await rest
    .select([...SUMMED_ORDERS, unindexed<string>(sql, 'state').as('inState')])
    .groupBy('inState')
    .execute();

  const parts = [...summed, { ...(whole?.totals ?? NO_ORDERS), inState: 'exported' }].filter(
    ({ inState }) => inState === (state ?? inState),
  );
  const counted = parts.filter(
    ({ inState }) => state !== undefined || LIVE_ORDER_STATES.some((live) => live === inState),
  );
  return { count: parts.reduce(addTotals, NO_ORDERS).orders, totals: counted.reduce(addTotals, NO_ORDERS) };
};

export const listOrders = async (
  sql: Sql,
  company: OfficeCompany,
  { page, pageSize, ...filter }: OrderFilter & { page: number; pageSize: number },
  today: Day,
) => {
  const matching = sql.selectFrom('orders').where(await filterOrders(sql, company.id, filter));
  const { count, totals } = await sumMatching(sql, company.id, filter, matching);
  const shown = await matching
    .select('document')
    .orderBy(filter.from ? unindexed(sql, 'document') : 'document', 'desc')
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
