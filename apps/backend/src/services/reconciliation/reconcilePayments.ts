import type { PaymentReconciliation } from '@sfr/contract';
import { type Cents, EXPORT_STANDINGS, fromCents } from '@sfr/domain';
import { sql as fragment } from 'kysely';

import type { Sql } from '../../db/database';
import { unindexed } from '../../db/unindexed';
import { EXPORT_STANDING } from '../collections';

import { type Period, refuseBackwards } from './reconcile';

const totalsOf = ({ payments, cents }: { payments: number; cents: Cents } = { payments: 0, cents: 0 }) => ({
  payments,
  total: fromCents(cents),
});

/** What became of the payments dated in a period. */
export const reconcilePayments = async (
  sql: Sql,
  companyId: string,
  period: Period,
): Promise<PaymentReconciliation> => {
  refuseBackwards(period);
  let received = sql
    .selectFrom('payments')
    .select([fragment<number>`count(*)`.as('payments'), fragment<Cents>`coalesce(sum("amountCents"), 0)`.as('cents')])
    .where('companyId', '=', companyId);
  if (period.from) received = received.where('date', '>=', period.from);
  if (period.to) received = received.where('date', '<=', period.to);

  const standings = await received.select(EXPORT_STANDING.as('standing')).groupBy('standing').execute();
  const exported = received.where('batch', 'is not', null);
  const batches = await exported
    .select('batch')
    .$narrowType<{ batch: number }>()
    .groupBy(unindexed(sql, 'batch'))
    .orderBy(unindexed(sql, 'batch'))
    .execute();
  const unshown = exported.where((eb) => eb.and({ state: 'collected', shownWriteNumber: null }));

  return {
    received: totalsOf(await received.executeTakeFirst()),
    standings: EXPORT_STANDINGS.map((standing) => ({
      standing,
      ...totalsOf(standings.find((row) => row.standing === standing)),
    })),
    batches: batches.map((row) => ({ batch: row.batch, ...totalsOf(row) })),
    unshown: totalsOf(await unshown.executeTakeFirst()),
  };
};
