import type { CollectionsAttention, PaymentView } from '@sfr/contract';
import { type Amount, fromCents, subtractAmounts, sumOf } from '@sfr/domain';

import type { Sql } from '../../db/database';

import { listDisputes } from './disputes';
import { type CompanyDay, selectPayments } from './listPayments';
import { listPromises } from './listPromises';

const BROKEN_PROMISE_DAYS = 7;

const tallyOf = <Row>(rows: Row[], amountOf: (row: Row) => Amount) => ({
  count: rows.length,
  amount: sumOf(rows, amountOf),
});

/** What Home raises. */
export const collectionsAttention = async (sql: Sql, scope: CompanyDay): Promise<CollectionsAttention> => {
  const tallyPayments = async (view: PaymentView) => {
    const { count, cents } = await selectPayments(sql, scope, view)
      .select(({ fn }) => [fn.countAll<number>().as('count'), fn.sum<number | null>('amountCents').as('cents')])
      .executeTakeFirstOrThrow();
    return { count, amount: fromCents(cents ?? 0) };
  };
  const broken = await listPromises(sql, scope, { status: 'broken', days: BROKEN_PROMISE_DAYS });
  return {
    late: await tallyPayments('late'),
    flagged: await tallyPayments('flagged'),
    held: await tallyPayments('held'),
    brokenPromises: tallyOf(broken, ({ amount, paid }) => subtractAmounts(amount, paid)),
    openDisputes: tallyOf(await listDisputes(sql, scope, { answered: false }), ({ balance }) => balance),
  };
};
