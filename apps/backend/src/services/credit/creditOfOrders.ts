import type { OfficeCompany, OrderCredit } from '@sfr/contract';
import { creditConcernsOf, type Day } from '@sfr/domain';

import type { Sql } from '../../db/database';
import { isAnyOf } from '../../db/isAnyOf';

import { loadCreditAccounts } from './loadCreditAccounts';

/** Their customers' accounts as they stand today, by document, for those orders that can still be stopped. */
export const creditOfOrders = async (sql: Sql, company: OfficeCompany, today: Day, documents: readonly number[]) => {
  const orders = await sql
    .selectFrom('orders')
    .select(['document', 'customerId', 'state'])
    .where('companyId', '=', company.id)
    .where(isAnyOf(sql, 'document', documents))
    .execute();
  const open = orders.filter(({ state }) => state === 'waiting' || state === 'held');
  const accounts = await loadCreditAccounts(
    sql,
    company,
    today,
    open.map(({ customerId }) => customerId),
  );

  const credit = new Map<number, OrderCredit>();
  for (const { document, customerId } of open) {
    const account = accounts.get(customerId);
    if (account) credit.set(document, { ...account, concerns: creditConcernsOf(account) });
  }
  return credit;
};
