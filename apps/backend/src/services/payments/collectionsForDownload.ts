import type { CollectionSections } from '@sfr/contract';
import { addDays, type Collected, type Day, fromCents, unshownAmountOf } from '@sfr/domain';

import type { Sql } from '../../db/database';
import { isAnyOf } from '../../db/isAnyOf';

import { selectUnshownPayments, withAllocations } from './paymentRows';

/** How long a phone is told what became of a payment, a promise or a dispute. */
const NOTICE_DAYS = 30;

/** What every seller has collected from these customers and the books do not show yet. */
export const collectedFrom = async (
  sql: Sql,
  companyId: string,
  customerIds: Iterable<string>,
): Promise<Collected[]> => {
  const rows = await selectUnshownPayments(sql, companyId)
    .selectAll()
    .where(isAnyOf(sql, 'customerId', customerIds))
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

export const collectionsForDownload = async (sql: Sql, scope: Scope): Promise<CollectionSections> => {
  const { companyId, sellerCode, customerIds, today } = scope;
  const firstDay = addDays(today, -NOTICE_DAYS);
  const ofCustomers = isAnyOf(sql, 'customerId', customerIds);

  const own = await sql
    .selectFrom('payments')
    .select(['id', 'state', 'shownWriteNumber'])
    .where((eb) => eb.and({ companyId, sellerCode }))
    .where('date', '>=', firstDay)
    .execute();
  const promises = await sql
    .selectFrom('promises')
    .select(['id', 'customerId', 'sellerCode', 'date', 'createdAt', 'dueOn', 'amountCents', 'paidCents'])
    .where((eb) => eb.and({ companyId, withdrawn: 0 }))
    .where('dueOn', '>=', firstDay)
    .where(ofCustomers)
    .execute();
  const disputes = await sql
    .selectFrom('disputes')
    .select(['id', 'customerId', 'date', 'createdAt', 'invoiceId', 'invoiceNumber as number', 'dueDate'])
    .select(['balanceCents', 'cause', 'note', 'answer'])
    .where('companyId', '=', companyId)
    .where((eb) => eb('answeredAt', 'is', null).or('answeredAt', '>=', firstDay as string))
    .where(ofCustomers)
    .execute();

  return {
    collected: await collectedFrom(sql, companyId, customerIds),
    closedPayments: own.flatMap(({ id: paymentId, state, shownWriteNumber }) => {
      if (state !== 'collected') return { paymentId, state };
      return shownWriteNumber === null ? [] : { paymentId, state: 'posted' as const };
    }),
    promises: promises.map(({ amountCents, paidCents, ...promise }) => ({
      ...promise,
      amount: fromCents(amountCents),
      paid: fromCents(paidCents),
    })),
    disputes: disputes.map(({ balanceCents, ...dispute }) => ({ ...dispute, balance: fromCents(balanceCents) })),
  };
};
