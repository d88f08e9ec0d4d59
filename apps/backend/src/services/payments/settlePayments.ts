import { type Credit, showPayments } from '@sfr/domain';

import type { Sql } from '../../db/database';
import { isAnyOf } from '../../db/isAnyOf';

import { loadFallsOf, loadPaymentsOf } from './accountHistory';
import { type LoadedPayment, selectUnshownPayments } from './paymentRows';
import { type PaymentsWrite, reviewPromises } from './reviewPromises';

export interface ShownBooks {
  /** The write of the portfolio import. */
  at: number;
  creditsOf: ReadonlyMap<string, readonly Credit[]>;
}

const saveShown = async (
  sql: Sql,
  { companyId, writeNumber }: PaymentsWrite,
  before: LoadedPayment,
  after: LoadedPayment,
) => {
  const key = { companyId, document: after.row.document };
  const parts = after.allocations.filter(({ shownAt }, index) => shownAt !== before.allocations[index]?.shownAt);
  for (const { line, shownAt } of parts) {
    await sql
      .updateTable('allocations')
      .set({ shownWriteNumber: shownAt })
      .where((eb) => eb.and({ ...key, line }))
      .execute();
  }
  if (parts.length === 0 && after.shownAt === before.shownAt && after.onAccountShownAt === before.onAccountShownAt)
    return;
  await sql
    .updateTable('payments')
    .set({ shownWriteNumber: after.shownAt, onAccountShownWriteNumber: after.onAccountShownAt, writeNumber })
    .where((eb) => eb.and(key))
    .execute();
};

/** A voided or bounced payment keeps the falls that showed it, and claims no more. */
const asTracked = (payment: LoadedPayment): LoadedPayment =>
  payment.isLive
    ? payment
    : { ...payment, shownAt: 0, allocations: payment.allocations.filter(({ shownAt }) => shownAt !== null) };

/** Marks what the books show of these customers' payments. */
export const settlePaymentsOf = async (
  sql: Sql,
  write: PaymentsWrite,
  customerIds: readonly string[],
  books: ShownBooks,
) => {
  const paymentsOf = await loadPaymentsOf(sql, write.companyId, customerIds, write.today);
  const fallsOf = await loadFallsOf(sql, write.companyId, [...paymentsOf.keys()]);
  for (const [customerId, payments] of paymentsOf) {
    const account = {
      at: books.at,
      falls: fallsOf.get(customerId) ?? [],
      credits: books.creditsOf.get(customerId) ?? [],
    };
    for (const [index, after] of showPayments(payments.map(asTracked), account).entries()) {
      if (after.isLive) await saveShown(sql, write, payments[index] ?? after, after);
    }
  }
};

interface ImportedBooks extends Pick<ShownBooks, 'creditsOf'> {
  /** The customers whose debts fell. */
  reducedIds: readonly string[];
  /** The delivered batches that the office calls posted. */
  postedBatches: readonly number[];
}

/** After a portfolio import has stored its reductions. */
export const settleByImport = async (
  sql: Sql,
  write: PaymentsWrite,
  { creditsOf, reducedIds, postedBatches }: ImportedBooks,
) => {
  const { companyId, writeNumber } = write;
  await settlePaymentsOf(sql, write, [...new Set([...reducedIds, ...creditsOf.keys()])], {
    at: writeNumber,
    creditsOf,
  });
  const posted = selectUnshownPayments(sql, companyId)
    .select('document')
    .where(isAnyOf(sql, 'batch', postedBatches));
  await sql
    .updateTable('payments')
    .set({ shownWriteNumber: writeNumber, writeNumber })
    .where('companyId', '=', companyId)
    .where('document', 'in', posted)
    .execute();
  await reviewPromises(sql, write);
};

/** After the import of the write `undone` and its reductions have been removed. */
export const undoSettlement = async (sql: Sql, write: PaymentsWrite, undone: number): Promise<void> => {
  const { companyId, writeNumber } = write;
  // Showing any part of a payment raised its write number.
  const touched = sql
    .selectFrom('payments')
    .select('document')
    .where('companyId', '=', companyId)
    .where('writeNumber', '>=', undone);
  await sql
    .updateTable('allocations')
    .set({ shownWriteNumber: null })
    .where((eb) => eb.and({ companyId, shownWriteNumber: undone }))
    .where('document', 'in', touched)
    .execute();
  for (const column of ['shownWriteNumber', 'onAccountShownWriteNumber'] as const) {
    await sql
      .updateTable('payments')
      .set({ [column]: null, writeNumber })
      .where('companyId', '=', companyId)
      .where('writeNumber', '>=', undone)
      .where(column, '=', undone)
      .execute();
  }
  await reviewPromises(sql, write);
};
