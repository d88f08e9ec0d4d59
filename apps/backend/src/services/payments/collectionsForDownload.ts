import type { CollectionSections } from '@sfr/contract';
import {
  addDays,
  type Collected,
  compareKeys,
  type Day,
  fromCents,
  type StatedPayment,
  unshownAmountOf,
} from '@sfr/domain';

import type { Sql } from '../../db/database';
import { isAnyOf } from '../../db/isAnyOf';
import { unindexed } from '../../db/unindexed';

import { flagsOf, isNotSellers, selectUnshownPayments, withAllocations } from './paymentRows';

/** How long a phone is told what became of a payment, a promise or a dispute. */
const NOTICE_DAYS = 30;
const OWN_PAYMENT_DAYS = 7;

/** What every seller has collected from these customers and the books do not show yet. */
export const collectedFrom = async (
  sql: Sql,
  companyId: string,
  customerIds: Iterable<string>,
): Promise<Collected[]> => {
  const rows = await selectUnshownPayments(sql, companyId)
    .selectAll()
    .where(isAnyOf(sql, unindexed(sql, 'customerId'), customerIds))
    .execute();
  rows.sort((a, b) => a.document - b.document);
  return (await withAllocations(sql, companyId, rows)).map((payment) => ({
    paymentId: payment.row.id,
    customerId: payment.row.customerId,
    amount: unshownAmountOf(payment),
    allocations: payment.allocations.flatMap(({ line, shownAt, ...allocation }) =>
      shownAt === null ? allocation : [],
    ),
  }));
};

interface Scope {
  companyId: string;
  sellerCode: string;
  customerIds: ReadonlySet<string>;
  today: Day;
}

/** So that the cash to hand over and the receipts outlive a reset or a lost phone. */
const ownPayments = async (sql: Sql, { companyId, sellerCode, today }: Scope): Promise<StatedPayment[]> => {
  const rows = await sql
    .selectFrom('payments')
    .selectAll()
    .where((eb) => eb.and({ companyId, sellerCode }))
    .where('date', '>=', addDays(today, -NOTICE_DAYS))
    .where((eb) => eb('date', '>=', addDays(today, -OWN_PAYMENT_DAYS)).or('state', '=', 'bounced'))
    .execute();
  rows.sort((a, b) => a.document - b.document);
  return (await withAllocations(sql, companyId, rows)).map(({ row, amount, allocations }) => {
    const { id, number, customerId, customerName, date, createdAt, method, reference, stateReason } = row;
    const state = row.state === 'collected' && row.shownWriteNumber !== null ? 'posted' : row.state;
    const parts = allocations.map(({ line, shownAt, ...allocation }) => allocation);
    return {
      id,
      number,
      customerId,
      customerName,
      date,
      createdAt,
      method,
      reference,
      amount,
      allocations: flagsOf(row).some(isNotSellers) ? [] : parts,
      state,
      stateReason,
    };
  });
};

export const lastPaymentSequenceOf = async (sql: Sql, companyId: string, sellerCode: string): Promise<number> => {
  const { last } = await sql
    .selectFrom('payments')
    .select(({ fn }) => fn.max<number | null>('sequence').as('last'))
    .where((eb) => eb.and({ companyId, sellerCode }))
    .executeTakeFirstOrThrow();
  return last ?? 0;
};

export const collectionsForDownload = async (sql: Sql, scope: Scope): Promise<CollectionSections> => {
  const { companyId, customerIds, today } = scope;
  const firstDay = addDays(today, -NOTICE_DAYS);
  const ofCustomers = isAnyOf(sql, 'customerId', customerIds);

  const promises = await sql
    .selectFrom('promises')
    .select(['id', 'customerId', 'sellerCode', 'date', 'createdAt', 'dueOn', 'amountCents', 'paidCents'])
    .where((eb) => eb.and({ companyId, withdrawn: 0 }))
    .where('dueOn', '>=', firstDay)
    .where(ofCustomers)
    .orderBy('dueOn')
    .orderBy('id')
    .execute();
  const theirDisputes = sql
    .selectFrom('disputes')
    .select(['id', 'customerId', 'date', 'createdAt', 'invoiceId', 'invoiceNumber as number', 'dueDate'])
    .select(['balanceCents', 'cause', 'note', 'answer'])
    .where('companyId', '=', companyId)
    .where(ofCustomers);
  const disputes = await theirDisputes
    .where('answeredAt', 'is', null)
    .unionAll(theirDisputes.where('answeredAt', '>=', firstDay as string))
    .execute();

  disputes.sort((a, b) => compareKeys(a.createdAt + a.id, b.createdAt + b.id));

  return {
    collected: await collectedFrom(sql, companyId, customerIds),
    payments: await ownPayments(sql, scope),
    promises: promises.map(({ amountCents, paidCents, ...promise }) => ({
      ...promise,
      amount: fromCents(amountCents),
      paid: fromCents(paidCents),
    })),
    disputes: disputes.map(({ balanceCents, ...dispute }) => ({ ...dispute, balance: fromCents(balanceCents) })),
  };
};
