import { addDays, type Day, dayInZone, firstCountedDay, LIVE_ORDER_STATES } from '@sfr/domain';

import type { Sql } from '../../db/database';
import { isAnyOf } from '../../db/isAnyOf';
import { getCompany } from '../companies';

import { currentPortfolio } from './portfolios';

/** The day on which each batch was delivered, for those delivered on `firstDay` or later. */
export const deliveriesSince = async (sql: Sql, company: { id: string; timeZone: string }, firstDay: Day) => {
  const batches = await sql
    .selectFrom('batches')
    .select(['number', 'deliveredAt'])
    .where('companyId', '=', company.id)
    // A day starts up to fourteen hours before it does in UTC.
    .where('deliveredAt', '>=', addDays(firstDay, -1) as string)
    .$narrowType<{ deliveredAt: string }>()
    .execute();
  const days = batches.map(
    ({ number, deliveredAt }) => [number, dayInZone(new Date(deliveredAt), company.timeZone)] as const,
  );
  return new Map<number, Day>(days.filter(([, day]) => day >= firstDay));
};

/** The orders that use up credit because the portfolio does not reflect them, as a `query` to narrow. */
export const selectUnseenOrders = async (sql: Sql, companyId: string, today: Day) => {
  const company = await getCompany(sql, companyId);
  const portfolio = await currentPortfolio(sql, companyId);
  const delivered = await deliveriesSince(sql, company, firstCountedDay(today, company.unbilledDays));
  const undelivered = await sql
    .selectFrom('batches')
    .select('number')
    .where((eb) => eb.and({ companyId, deliveredAt: null }))
    .execute();

  const documents = sql.selectFrom('orders').select('document').where('companyId', '=', companyId);
  const inBatches = documents.where(
    isAnyOf(sql, 'batch', [...delivered.keys(), ...undelivered.map(({ number }) => number)]),
  );
  const inNone = documents.where('batch', 'is', null).where('state', 'in', LIVE_ORDER_STATES);
  const query = sql
    .selectFrom('orders')
    .where('orders.companyId', '=', companyId)
    .where('orders.document', 'in', inBatches.unionAll(inNone))
    .where('postedWriteNumber', 'is', null)
    // One that the office marked as billed is in the next portfolio, not in this one.
    .where((eb) => eb('invoicedWriteNumber', 'is', null).or('invoicedWriteNumber', '>', portfolio?.writeNumber ?? 0));
  return { query };
};
