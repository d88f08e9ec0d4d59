import type { OfficePromise } from '@sfr/contract';
import { addDays, compareKeys, fromCents, type PromiseStatus, promiseStatusOf } from '@sfr/domain';

import type { Sql } from '../../db/database';

import { customersNamedIn } from './customersNamedIn';
import type { CompanyDay } from './listPayments';

const DAYS_LISTED = 60;

/** Open ones with the soonest first, and the others with the latest first. */
export const listPromises = async (
  sql: Sql,
  { companyId, today }: CompanyDay,
  { status, seller, days = DAYS_LISTED }: { status: PromiseStatus; seller?: string; days?: number },
): Promise<OfficePromise[]> => {
  const rows = await sql
    .selectFrom('promises')
    .selectAll()
    .where((eb) => eb.and({ companyId, withdrawn: 0, sellerCode: seller }))
    .where('dueOn', '>=', status === 'open' ? today : addDays(today, -days))
    .execute();
  const promises = rows
    .map((row) => ({ ...row, amount: fromCents(row.amountCents), paid: fromCents(row.paidCents) }))
    .filter((promise) => promiseStatusOf(promise, today) === status)
    .sort((a, b) => compareKeys(a.dueOn, b.dueOn) || compareKeys(a.createdAt, b.createdAt));
  if (status !== 'open') promises.reverse();

  const customerOf = await customersNamedIn(sql, companyId, promises);
  return promises.map((promise) => {
    const { id, date, sellerCode, dueOn, amount, paid } = promise;
    return { id, date, sellerCode, ...customerOf(promise), dueOn, amount, paid, status };
  });
};
