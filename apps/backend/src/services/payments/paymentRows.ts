import { type Allocation, fromCents, groupBy, LIVE_PAYMENT_STATES, type TrackedPayment } from '@sfr/domain';
import type { Coded } from '@sfr/messages';

import type { Sql } from '../../db/database';
import { isAnyOf } from '../../db/isAnyOf';
import type { Tables } from '../../db/tables';

export type PaymentRow = Tables['payments'];

export interface LoadedPayment extends TrackedPayment {
  row: PaymentRow;
  isLive: boolean;
  allocations: (Allocation & { line: number; shownAt: number | null })[];
}

export const flagsOf = ({ flags }: Pick<PaymentRow, 'flags'>): Coded[] => JSON.parse(flags ?? '[]') as Coded[];

/** Such a payment's other flags and its shares give away balances, so its sender is not shown them. */
export const isNotSellers = ({ code }: Coded): boolean => code === 'payment_for_anothers_customer';

export const storedFlags = (flags: readonly Coded[]): string | null =>
  flags.length === 0 ? null : JSON.stringify(flags);

/** The payments that count towards the credit left, as a query to narrow. */
export const selectUnshownPayments = (sql: Sql, companyId: string) =>
  sql.selectFrom('payments').where((eb) => eb.and({ companyId, shownWriteNumber: null, state: 'collected' }));

/** By their payment's document number. */
export const loadAllocations = async (sql: Sql, companyId: string, payments: readonly { document: number }[]) => {
  const allocations = await sql
    .selectFrom('allocations')
    .selectAll()
    .where('companyId', '=', companyId)
    .where(
      isAnyOf(
        sql,
        'document',
        payments.map(({ document }) => document),
      ),
    )
    .orderBy('document')
    .orderBy('line')
    .execute();
  return groupBy(allocations, ({ document }) => document);
};

export const withAllocations = async (
  sql: Sql,
  companyId: string,
  rows: readonly PaymentRow[],
): Promise<LoadedPayment[]> => {
  const byPayment = await loadAllocations(sql, companyId, rows);

  return rows.map((row) => ({
    row,
    isLive: LIVE_PAYMENT_STATES.some((state) => state === row.state),
    number: row.number,
    reference: row.reference,
    date: row.date,
    amount: fromCents(row.amountCents),
    takenAfter: row.booksWriteNumber,
    onAccountShownAt: row.onAccountShownWriteNumber,
    shownAt: row.shownWriteNumber,
    allocations: (byPayment.get(row.document) ?? []).map((part) => ({
      line: part.line,
      invoiceId: part.invoiceId,
      number: part.invoiceNumber,
      dueDate: part.dueDate,
      amount: fromCents(part.amountCents),
      shownAt: part.shownWriteNumber,
    })),
  }));
};
