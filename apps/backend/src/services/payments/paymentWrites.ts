import { type Insertable, sql as fragment } from 'kysely';

import type { Sql } from '../../db/database';
import { insertRows } from '../../db/insertRows';
import { isAnyOf } from '../../db/isAnyOf';
import type { Tables } from '../../db/tables';

import type { PaymentRow } from './paymentRows';

interface Write {
  companyId: string;
  writeNumber: number;
}

/** Accounting has a posted payment already, and a voided or bounced one is no money. */
const IS_UNEXPORTED = fragment<boolean>`batch is null and state = 'collected'`;
export const IS_WAITING_PAYMENT = fragment<boolean>`${IS_UNEXPORTED} and held = 0`;
export const IS_HELD_PAYMENT = fragment<boolean>`${IS_UNEXPORTED} and held = 1`;

/** What may change once a payment is stored. Its money never does. */
export type PaymentChanges = Partial<
  Pick<PaymentRow, 'state' | 'stateReason' | 'stateAt' | 'stateBy' | 'flags' | 'held' | 'batch'>
>;

const updatePayments = (sql: Sql, { companyId, writeNumber }: Write, documents: Iterable<number>) =>
  sql
    .updateTable('payments')
    .set({ writeNumber })
    .where('companyId', '=', companyId)
    .where(isAnyOf(sql, 'document', documents));

export const addPayment = async (
  sql: Sql,
  payment: Insertable<PaymentRow>,
  allocations: readonly Insertable<Tables['allocations']>[],
) => {
  await sql.insertInto('payments').values(payment).execute();
  await insertRows(sql, 'allocations', allocations);
};

export const changePayments = (sql: Sql, write: Write, documents: Iterable<number>, changes: PaymentChanges) =>
  updatePayments(sql, write, documents).set(changes).execute();

/** Puts those that are still waiting into the batch. */
export const claimPayments = (sql: Sql, write: Write & { batch: number }, documents: Iterable<number>) =>
  updatePayments(sql, write, documents)
    .set({ batch: write.batch, everExported: 1 })
    .where(IS_WAITING_PAYMENT)
    .execute();

export const addPromise = (sql: Sql, promise: Insertable<Tables['promises']>) =>
  sql.insertInto('promises').values(promise).execute();

export const withdrawPromise = (sql: Sql, { companyId, writeNumber }: Write, id: string) =>
  sql
    .updateTable('promises')
    .set({ withdrawn: 1, writeNumber })
    .where((eb) => eb.and({ companyId, id }))
    .execute();

export const addDispute = (sql: Sql, dispute: Insertable<Tables['disputes']>) =>
  sql.insertInto('disputes').values(dispute).execute();

export const saveDisputeAnswer = (
  sql: Sql,
  { companyId, writeNumber }: Write,
  id: string,
  answer: Pick<Tables['disputes'], 'answer' | 'answeredAt' | 'answeredBy'>,
) =>
  sql
    .updateTable('disputes')
    .set({ ...answer, writeNumber })
    .where((eb) => eb.and({ companyId, id }))
    .execute();
