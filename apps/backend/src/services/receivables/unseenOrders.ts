import { addDays, type Day, dayInZone, firstCountedDay, LIVE_ORDER_STATES } from '@sfr/domain';
import { sql as fragment } from 'kysely';

import type { Sql } from '../../db/database';
import { isAnyOf } from '../../db/isAnyOf';
import { unindexed } from '../../db/unindexed';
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

/** The orders that use up credit because the portfolio does not reflect them: of these customers, or of all. */
export const selectUnseenOrders = async (sql: Sql, companyId: string, today: Day, customerIds?: Iterable<string>) => {
  const company = await getCompany(sql, companyId);
  const portfolio = await currentPortfolio(sql, companyId);
  const delivered = await deliveriesSince(sql, company, firstCountedDay(today, company.unbilledDays));
  const undelivered = await sql
    .selectFrom('batches')
    .select('number')
    .where((eb) => eb.and({ companyId, deliveredAt: null }))
    .execute();

  const batches = [...delivered.keys(), ...undelivered.map(({ number }) => number)];
  const inBatches = isAnyOf(sql, 'batch', batches);
  const inNone = fragment<boolean>`batch is null and state in (${fragment.join(LIVE_ORDER_STATES)})`;
  // One that the office marked as billed is in the next portfolio, not in this one.
  const isUnbilled = fragment<boolean>`"postedWriteNumber" is null
    and ("invoicedWriteNumber" is null or "invoicedWriteNumber" > ${portfolio?.writeNumber ?? 0})`;

  const documents = sql
    .selectFrom('orders')
    .select('document')
    .where('companyId', '=', companyId)
    .$if(customerIds !== undefined, (all) => all.where(isAnyOf(sql, unindexed(sql, 'customerId'), customerIds ?? [])));
  const query = sql
    .selectFrom('orders')
    .where('orders.companyId', '=', companyId)
    .where('orders.document', 'in', documents.where(inBatches).unionAll(documents.where(inNone)))
    .where(isUnbilled);
  return { query, isUnseen: fragment<boolean>`((${inBatches} or ${inNone}) and ${isUnbilled})` };
};
