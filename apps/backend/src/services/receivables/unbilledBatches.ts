import type { OfficeCompany } from '@sfr/contract';
import { addDays, type Day, DAYS_BEFORE_UNBILLED_WARNING, daysBetween } from '@sfr/domain';

import type { Sql } from '../../db/database';

import { deliveriesSince } from './unseenOrders';

const DAYS_WARNED = 30;

/** Batches delivered days ago of which the books show nothing. Cash sales leave no open invoice, so they prove nothing. */
export const unbilledBatches = async (sql: Sql, company: OfficeCompany, today: Day) => {
  const found: { batch: number; deliveredOn: Day }[] = [];
  for (const [batch, deliveredOn] of await deliveriesSince(sql, company, addDays(today, -DAYS_WARNED))) {
    if (daysBetween(deliveredOn, today) < DAYS_BEFORE_UNBILLED_WARNING) continue;
    const orders = sql
      .selectFrom('orders')
      .select('document')
      .where('orders.companyId', '=', company.id)
      .where('batch', '=', batch)
      .limit(1);
    const booked = orders.where((eb) =>
      eb('invoicedWriteNumber', 'is not', null).or('postedWriteNumber', 'is not', null),
    );
    if (await booked.executeTakeFirst()) continue;

    const onCredit = orders
      .innerJoin('customers', (join) =>
        join.onRef('customers.companyId', '=', 'orders.companyId').onRef('customers.id', '=', 'orders.customerId'),
      )
      .where((eb) => eb('creditLimitCents', 'is', null).or('creditLimitCents', '>', 0));
    if (await onCredit.executeTakeFirst()) found.push({ batch, deliveredOn });
  }
  return found.sort((a, b) => a.batch - b.batch);
};
