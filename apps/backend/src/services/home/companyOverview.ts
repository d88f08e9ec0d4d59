import type { CompanyOverview, OfficeCompany } from '@sfr/contract';
import {
  addDays,
  sumOf,
  type Day,
  dayInZone,
  daysBetween,
  fromCents,
  LIVE_ORDER_STATES,
  type OrderState,
} from '@sfr/domain';

import type { Sql } from '../../db/database';
import { collectionsAttention } from '../collections';
import { hasDefaultPrices } from '../companies';
import { parkedAccounts, standingRefusals } from '../imports';
import { countTasks } from '../reasons/tasks';
import { currentPortfolio, unbilledBatches } from '../receivables';

/** A seller who synced yesterday may simply not have started yet. */
const DAYS_BEFORE_UNSYNCED = 2;

const DAYS_A_REFUSAL_SHOWS = 7;

const hasAny = async (sql: Sql, table: 'customers' | 'products' | 'routeStops', companyId: string) =>
  (await sql.selectFrom(table).select('companyId').where('companyId', '=', companyId).limit(1).execute()).length > 0;

const tallyOrders = async (sql: Sql, companyId: string, states: readonly OrderState[], date?: Day) => {
  const { orders, cents } = await sql
    .selectFrom('orders')
    .select(({ fn }) => [fn.countAll<number>().as('orders'), fn.sum<number | null>('totalCents').as('cents')])
    .where((eb) => eb.and({ companyId, date }))
    .where('state', 'in', states)
    .executeTakeFirstOrThrow();
  return { orders, total: fromCents(cents ?? 0) };
};

const sellerCodesInUse = async (sql: Sql, companyId: string) => {
  const codesIn = (table: 'customers' | 'routeStops') =>
    sql.selectFrom(table).select('sellerCode').where('companyId', '=', companyId);
  const rows = await codesIn('customers').union(codesIn('routeStops')).execute();
  return rows.flatMap(({ sellerCode }) => sellerCode ?? []);
};

const countUndeliveredBatches = (sql: Sql, companyId: string) =>
  sql
    .selectFrom('batches')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where((eb) => eb.and({ companyId, deliveredAt: null, voided: 0 }))
    .executeTakeFirstOrThrow();

const countNewCustomers = (sql: Sql, companyId: string) =>
  sql
    .selectFrom('customers')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where((eb) => eb.and({ companyId, awaitsAccounting: 1 }))
    .executeTakeFirstOrThrow();

export const companyOverview = async (sql: Sql, company: OfficeCompany, today: Day): Promise<CompanyOverview> => {
  const { id, timeZone } = company;
  const sellers = await sql
    .selectFrom('companySellers')
    .selectAll()
    .where('companyId', '=', id)
    .orderBy('code')
    .execute();
  const working = sellers.filter((seller) => seller.disabled === 0);
  const workingCodes = new Set(working.map((seller) => seller.code));
  const portfolio = await currentPortfolio(sql, id);
  const parked = await parkedAccounts(sql, id);
  const isUnsynced = (since: string | null) =>
    since === null || daysBetween(dayInZone(new Date(since), timeZone), today) >= DAYS_BEFORE_UNSYNCED;

  return {
    loaded: {
      customers: await hasAny(sql, 'customers', id),
      products: await hasAny(sql, 'products', id),
      prices: await hasDefaultPrices(sql, company),
      sellers: sellers.length > 0,
      routes: await hasAny(sql, 'routeStops', id),
      portfolio: portfolio !== undefined,
    },
    today: await tallyOrders(sql, id, LIVE_ORDER_STATES, today),
    waiting: await tallyOrders(sql, id, ['waiting']),
    held: await tallyOrders(sql, id, ['held']),
    openTasks: await countTasks(sql, id),
    undeliveredBatches: (await countUndeliveredBatches(sql, id)).count,
    unbilledBatches: portfolio ? await unbilledBatches(sql, company, today) : [],
    parked: { accounts: parked.length, total: sumOf(parked, ({ balance }) => balance) },
    refusedImports: await standingRefusals(sql, id, addDays(today, -DAYS_A_REFUSAL_SHOWS)),
    portfolioAsOf: portfolio?.asOf ?? null,
    unsyncedSellers: working
      .filter((seller) => isUnsynced(seller.lastSyncAt ?? seller.addedAt))
      .map(({ code, name, lastSyncAt }) => ({ code, name, lastSyncAt })),
    missingSellers: (await sellerCodesInUse(sql, id)).filter((code) => !workingCodes.has(code)).sort(),
    collections: await collectionsAttention(sql, { companyId: id, today }),
    newCustomers: (await countNewCustomers(sql, id)).count,
  };
};
