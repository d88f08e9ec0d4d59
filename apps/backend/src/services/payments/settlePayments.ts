import { type Credit, groupBy, showPayments } from '@sfr/domain';

import type { Sql } from '../../db/database';
import { isAnyOf } from '../../db/isAnyOf';

import { loadFallsOf, loadPaymentsOf } from './accountHistory';
import { type LoadedPayment } from './paymentRows';
import { type PaymentsWrite, reviewPromises } from './reviewPromises';

export interface ShownBooks {
  /** The write of the portfolio import. */
  at: number;
  creditsOf: ReadonlyMap<string, readonly Credit[]>;
}

interface Change {
  before: LoadedPayment;
  after: LoadedPayment;
}

/** Whatever is newly shown is shown by the same import, so a few statements store it all. */
const saveShown = async (
  sql: Sql,
  { companyId, writeNumber }: PaymentsWrite,
  changes: readonly Change[],
  at: number,
) => {
  const among = (rows: readonly { document: number }[]) =>
    isAnyOf(
      sql,
      'document',
      rows.map(({ document }) => document),
    );
  const parts = changes.flatMap(({ before, after }) =>
    after.allocations.flatMap(({ line, shownAt }, index) =>
      shownAt === before.allocations[index]?.shownAt ? [] : { document: after.row.document, line },
    ),
  );
  for (const [line, onLine] of groupBy(parts, (part) => part.line)) {
    await sql
      .updateTable('allocations')
      .set({ shownWriteNumber: at })
      .where((eb) => eb.and({ companyId, line }))
      .where(among(onLine))
      .execute();
  }

  const changedIn = (part: 'shownAt' | 'onAccountShownAt') =>
    changes.flatMap(({ before, after }) => (before[part] === after[part] ? [] : after.row));
  const update = sql.updateTable('payments').set({ writeNumber }).where('companyId', '=', companyId);
  await update.where(among(parts)).execute();
  await update
    .set({ onAccountShownWriteNumber: at })
    .where(among(changedIn('onAccountShownAt')))
    .execute();
  await update
    .set({ shownWriteNumber: at })
    .where(among(changedIn('shownAt')))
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
  const changes = [...paymentsOf].flatMap(([customerId, payments]) => {
    const account = {
      at: books.at,
      falls: fallsOf.get(customerId) ?? [],
      credits: books.creditsOf.get(customerId) ?? [],
    };
    return showPayments(payments.map(asTracked), account).flatMap((after, index) =>
      after.isLive ? { before: payments[index] ?? after, after } : [],
    );
  });
  await saveShown(sql, write, changes, books.at);
};

interface ImportedBooks extends Pick<ShownBooks, 'creditsOf'> {
  /** The customers whose debts fell. */
  reducedIds: readonly string[];
}

/** After a portfolio import has stored its reductions. */
export const settleByImport = async (sql: Sql, write: PaymentsWrite, { creditsOf, reducedIds }: ImportedBooks) => {
  await settlePaymentsOf(sql, write, [...new Set([...reducedIds, ...creditsOf.keys()])], {
    at: write.writeNumber,
    creditsOf,
  });
  await reviewPromises(sql, write);
};

/** The office says that the books do not have these payments after all, so only a later import can show them. */
export const takeBackShown = async (sql: Sql, companyId: string, documents: readonly number[]): Promise<void> => {
  const shown = await sql
    .updateTable('payments')
    .set((eb) => ({ booksWriteNumber: eb.ref('shownWriteNumber').$notNull() }))
    .set({ shownWriteNumber: null, onAccountShownWriteNumber: null })
    .where('companyId', '=', companyId)
    .where(isAnyOf(sql, 'document', documents))
    .where('shownWriteNumber', 'is not', null)
    .returning('document')
    .execute();
  await sql
    .updateTable('allocations')
    .set({ shownWriteNumber: null })
    .where('companyId', '=', companyId)
    .where(
      isAnyOf(
        sql,
        'document',
        shown.map(({ document }) => document),
      ),
    )
    .execute();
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
