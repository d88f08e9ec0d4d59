import {
  addDays,
  collectedTowards,
  type Day,
  lastDayToKeep,
  paidTowards,
  subtractAmounts,
  sumOf,
  toCents,
} from '@sfr/domain';

import type { Sql } from '../../db/database';
import { isAnyOf } from '../../db/isAnyOf';

import { loadFallsOf, loadPaymentsOf } from './accountHistory';

/** A payment can be synced, or bounce, this long after the promised day and still change its outcome. */
const REVIEWED_DAYS = 14;

export interface PaymentsWrite {
  companyId: string;
  today: Day;
  writeNumber: number;
}

/** Works out again what has been paid towards recent promises. Call it after any change to payments or the books. */
export const reviewPromises = async (
  sql: Sql,
  write: PaymentsWrite,
  customerIds?: readonly string[],
): Promise<void> => {
  const { companyId, today, writeNumber } = write;
  const promises = await sql
    .selectFrom('promises')
    .selectAll()
    .where((eb) => eb.and({ companyId, withdrawn: 0 }))
    .where('dueOn', '>=', addDays(today, -REVIEWED_DAYS))
    .$if(customerIds !== undefined, (query) => query.where(isAnyOf(sql, 'customerId', customerIds ?? [])))
    .execute();
  if (promises.length === 0) return;
  const promising = promises.map(({ customerId }) => customerId);
  const paymentsOf = await loadPaymentsOf(sql, companyId, promising, today);
  const fallsOf = await loadFallsOf(sql, companyId, promising);

  for (const promise of promises) {
    const payments = paymentsOf.get(promise.customerId) ?? [];
    const falls = (fallsOf.get(promise.customerId) ?? []).filter(
      ({ at, noticedOn }) => at > promise.booksWriteNumber && noticedOn <= lastDayToKeep(promise),
    );
    const imports = new Set<number | null>(falls.map(({ at }) => at));
    const explained = sumOf(payments, ({ amount, allocations, onAccountShownAt }) => {
      const onInvoices = sumOf(allocations, (part) => (imports.has(part.shownAt) ? part.amount : 0));
      const unshownOnInvoices = sumOf(allocations, (part) => (imports.has(part.shownAt) ? 0 : part.amount));
      return imports.has(onAccountShownAt) ? subtractAmounts(amount, unshownOnInvoices) : onInvoices;
    });
    const fell = sumOf(falls, ({ previousBalance, balance }) => subtractAmounts(previousBalance, balance));
    const collected = collectedTowards(
      promise,
      payments.flatMap(({ row, amount, isLive }) => (isLive ? { ...row, amount } : [])),
    );

    const paidCents = toCents(paidTowards(collected, { fell, explained }));
    if (paidCents === promise.paidCents) continue;
    await sql
      .updateTable('promises')
      .set({ paidCents, writeNumber })
      .where((eb) => eb.and({ companyId, id: promise.id }))
      .execute();
  }
};
