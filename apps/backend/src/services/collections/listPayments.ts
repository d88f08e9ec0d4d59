import type { OfficePayment, PaymentFilter, PaymentView } from '@sfr/contract';
import {
  actionsOn,
  addDays,
  type Day,
  DAYS_BEFORE_UNSHOWN_WARNING,
  fromCents,
  LIVE_PAYMENT_STATES,
  onAccountOf,
} from '@sfr/domain';

import type { Sql } from '../../db/database';
import { unindexed } from '../../db/unindexed';
import { flagsOf, type PaymentRow, selectUnshownPayments, withAllocations } from '../payments';
import { wholeBatches } from '../wholeBatches';

import { customersNamedIn } from './customersNamedIn';
import { EXPORT_STANDING } from './exportStanding';

/** A void after the export leaves money in the books that was never taken. */
const DAYS_A_VOID_IS_FLAGGED = 14;

export interface CompanyDay {
  companyId: string;
  today: Day;
}

export const selectPayments = (sql: Sql, { companyId, today }: CompanyDay, view?: PaymentView) => {
  const all = sql.selectFrom('payments').where('companyId', '=', companyId);
  const unshown = selectUnshownPayments(sql, companyId);
  const voidedLately = all.where('state', '=', 'voided').where('date', '>=', addDays(today, -DAYS_A_VOID_IS_FLAGGED));
  const views: Record<PaymentView, typeof all> = {
    unshown,
    late: unshown.where(unindexed(sql, 'date'), '<=', addDays(today, -DAYS_BEFORE_UNSHOWN_WARNING)),
    flagged: all
      .where('document', 'in', unshown.select('document').unionAll(voidedLately.select('document')))
      .where('flags', 'is not', null),
    held: unshown.where('held', '=', 1),
    entered: all.where((eb) => eb.and({ batch: null, state: 'collected' })).where('shownWriteNumber', 'is not', null),
    bounced: all.where('state', '=', 'bounced'),
    voided: all.where('state', '=', 'voided'),
  };
  return view === undefined ? all : views[view];
};

export const toOfficePayments = async (sql: Sql, companyId: string, rows: PaymentRow[]): Promise<OfficePayment[]> => {
  const customerOf = await customersNamedIn(sql, companyId, rows);
  return (await withAllocations(sql, companyId, rows)).map(({ row, amount, allocations }) => {
    const { state, stateAt, stateBy, stateReason } = row;
    const isShown = row.shownWriteNumber !== null;
    return {
      id: row.id,
      document: row.document,
      number: row.number,
      date: row.date,
      createdAt: row.createdAt,
      sellerCode: row.sellerCode,
      customerCode: customerOf(row).customerCode,
      customerName: row.customerName,
      method: row.method,
      reference: row.reference,
      amount,
      allocations: allocations.map((part) => ({ number: part.number, amount: part.amount })),
      onAccount: onAccountOf({ amount, allocations }),
      state: state === 'collected' && isShown ? 'posted' : state,
      marked: stateAt === null ? null : { at: stateAt, by: stateBy ?? row.sellerCode, reason: stateReason },
      flags: flagsOf(row),
      held: row.held === 1,
      batch: row.batch,
      actions: actionsOn({ state, isShown, isHeld: row.held === 1, isInBatch: row.batch !== null }),
    };
  });
};

type Payments = ReturnType<typeof selectPayments>;

const sumOfPayments = (payments: Payments, onlyLiveMoney = false) =>
  payments
    .select(({ fn, lit }) => {
      const sum = fn.sum<number | null>('amountCents');
      return [
        fn.countAll<number>().as('count'),
        fn.coalesce(onlyLiveMoney ? sum.filterWhere('state', 'in', LIVE_PAYMENT_STATES) : sum, lit(0)).as('cents'),
      ];
    })
    .executeTakeFirstOrThrow();

/** Counts every payment, and the money of the live ones. */
const sumAll = async (sql: Sql, scope: CompanyDay) => {
  const { totals, isRest } = await wholeBatches(sql, scope.companyId, 'payments');
  const rest = await sumOfPayments(selectPayments(sql, scope).where(isRest));
  const bounced = await sumOfPayments(selectPayments(sql, scope, 'bounced'));
  const voided = await sumOfPayments(selectPayments(sql, scope, 'voided'));
  return { count: totals.orders + rest.count, cents: totals.totalCents + rest.cents - bounced.cents - voided.cents };
};

export const listPayments = async (
  sql: Sql,
  scope: CompanyDay,
  {
    from,
    to,
    seller,
    method,
    show,
    batch,
    payment,
    standing,
    page,
    pageSize,
  }: PaymentFilter & { page: number; pageSize: number },
) => {
  let matching = selectPayments(sql, scope, show).where((eb) =>
    eb.and({ sellerCode: seller, method, batch, document: payment }),
  );
  if (standing === 'unshown') {
    matching = matching
      .where('batch', 'is not', null)
      .where((eb) => eb.and({ state: 'collected', shownWriteNumber: null }));
  } else if (standing !== undefined) {
    matching = matching.where(EXPORT_STANDING, '=', standing);
  }
  if (from !== undefined) matching = matching.where('date', '>=', from);
  if (to !== undefined) matching = matching.where('date', '<=', to);

  const isUnfiltered = [from, to, seller, method, show, batch, payment, standing].every((value) => value === undefined);
  const { count, cents } = isUnfiltered
    ? await sumAll(sql, scope)
    : await sumOfPayments(matching, (show ?? standing ?? batch) === undefined);
  const rows = await matching
    .selectAll()
    .orderBy((show ?? batch ?? payment) === undefined ? 'date' : unindexed(sql, 'date'), 'desc')
    .orderBy('document', 'desc')
    .limit(pageSize)
    .offset(page * pageSize)
    .execute();
  return { rows: await toOfficePayments(sql, scope.companyId, rows), count, amount: fromCents(cents) };
};
