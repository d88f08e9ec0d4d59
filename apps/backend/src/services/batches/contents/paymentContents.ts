import { type Cents, sumOf, toCents, foldText } from '@sfr/domain';
import type { FrozenPayment } from '@sfr/exchange';
import { plainText } from '@sfr/messages';
import { sql as fragment } from 'kysely';

import type { Sql } from '../../../db/database';
import { isAnyOf } from '../../../db/isAnyOf';
import { conflict, invalid } from '../../../errors';
import { checkPayments } from '../../exportCheck/checkPayments';
import { DOCUMENTS_PER_PAGE } from '../../exportCheck/freezeOrders';
import { FIXED_PAYMENT_COLUMNS, freezePayments } from '../../exportCheck/freezePayments';
import { loadCustomers } from '../../exportCheck/parties';
import { type CentTotals, NO_ORDERS } from '../../orders/controlTotals';
import { changePayments, claimPayments, IS_HELD_PAYMENT, IS_WAITING_PAYMENT } from '../../payments';
import { type BatchKey } from '../batchRows';

import type { BatchContents } from './BatchContents';

const summedAmount = fragment<number>`coalesce(sum("amountCents"), 0)`;

const onePaymentOf = (cents: Cents): CentTotals => ({
  ...NO_ORDERS,
  orders: 1,
  subtotalCents: cents,
  totalCents: cents,
});

const selectPayments = (sql: Sql, companyId: string, documents: readonly number[]) =>
  sql
    .selectFrom('payments')
    .where('companyId', '=', companyId)
    .where(isAnyOf(sql, 'document', documents));

export const paymentContents: BatchContents<FrozenPayment> = {
  table: 'payments',
  taken: 'batchPayments',
  carriesCustomers: false,
  isWaiting: IS_WAITING_PAYMENT,
  isHeld: IS_HELD_PAYMENT,
  summed: [
    fragment<number>`count(*)`.as('orders'),
    fragment<number>`0`.as('lines'),
    summedAmount.as('subtotalCents'),
    fragment<number>`0`.as('taxCents'),
    summedAmount.as('totalCents'),
  ],

  loadParties: async (sql, companyId, documents) => {
    const paying = await selectPayments(sql, companyId, documents).select('customerId').execute();
    const customerIds = new Set(paying.map(({ customerId }) => customerId));
    return { customers: await loadCustomers(sql, companyId, [...customerIds]), products: new Map() };
  },

  check: async (sql, documents, context) =>
    (await checkPayments(sql, documents, context)).map(({ payment, findings }) => {
      const { document, number, customerId, amountCents } = payment;
      return { document, number, customerId, findings, totals: onePaymentOf(amountCents) };
    }),

  claim: claimPayments,

  free: (sql, write, documents) => changePayments(sql, write, documents, { batch: null }),

  readPage: async (sql, batch, after, context) => {
    const payments = await sql
      .selectFrom('batchPayments as taken')
      .innerJoin('payments', (join) =>
        join.onRef('payments.companyId', '=', 'taken.companyId').onRef('payments.document', '=', 'taken.document'),
      )
      .select([...FIXED_PAYMENT_COLUMNS, 'taken.document', 'taken.customerId'])
      .where((eb) => eb.and({ 'taken.companyId': context.companyId, 'taken.batch': batch }))
      .where('taken.document', '>', after)
      .orderBy('taken.document')
      .limit(DOCUMENTS_PER_PAGE)
      .execute();
    return freezePayments(sql, payments, context);
  },

  totalsOf: ({ lines }) => onePaymentOf(toCents(sumOf(lines, (line) => line.amount))),

  namesOf: async (sql, companyId, documents) => {
    const payments = await selectPayments(sql, companyId, documents).select(['document', 'number']).execute();
    return payments.map(({ document, number }) => [document, number]);
  },
};

/** The payment of a batch that a person means by its receipt or its document number. Two phones can use one receipt number. */
export const findReceipt = async (sql: Sql, { companyId, number: batch }: BatchKey, text: string): Promise<number> => {
  const payments = await sql
    .selectFrom('payments')
    .select(['document', 'number'])
    .where((eb) => eb.and({ companyId, batch }))
    .execute();
  const [found, other] = payments.filter(({ document, number }) =>
    [foldText(number), String(document)].includes(foldText(text)),
  );
  if (!found)
    throw conflict('not_in_batch', { code: 'not_in_batch', params: { kind: 'payments', document: text, batch } });
  if (other)
    throw invalid(
      plainText(`Payments ${found.document} and ${other.document} are both "${text}". Give one of those numbers`),
    );
  return found.document;
};
