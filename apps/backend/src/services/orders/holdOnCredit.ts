import type { OfficeCompany } from '@sfr/contract';
import { creditHoldReasons, type Day, fromCents, subtractAmounts } from '@sfr/domain';

import type { Sql } from '../../db/database';
import { isAnyOf } from '../../db/isAnyOf';
import { holdReasonsIn, storedHoldReasons } from '../../db/stateReasons';
import { loadCreditAccounts } from '../credit/loadCreditAccounts';

/** Applies the company's holds to orders that this write has just stored. Each answers only for those before it. */
export const holdOnCredit = async (
  sql: Sql,
  company: OfficeCompany,
  today: Day,
  orderIds: readonly string[],
): Promise<void> => {
  if (!company.holdOverLimit && company.holdOverdueDays === null && !company.holdNewCustomers) return;
  const orders = await sql
    .selectFrom('orders')
    .innerJoin('customers', (join) =>
      join.onRef('customers.companyId', '=', 'orders.companyId').onRef('customers.id', '=', 'orders.customerId'),
    )
    .select(['document', 'customerId', 'totalCents', 'holdReasons', 'awaitsAccounting'])
    .where('orders.companyId', '=', company.id)
    .where(isAnyOf(sql, 'orders.id', orderIds))
    .execute();
  const accounts = await loadCreditAccounts(
    sql,
    company,
    today,
    orders.map(({ customerId }) => customerId),
  );

  for (const { document, customerId, totalCents, holdReasons, awaitsAccounting } of orders.sort(
    (a, b) => b.document - a.document,
  )) {
    const account = accounts.get(customerId);
    if (!account) continue;
    const reasons = creditHoldReasons(account, awaitsAccounting === 1, company);
    account.unseenOrders = subtractAmounts(account.unseenOrders, fromCents(totalCents));
    if (reasons.length === 0) continue;
    await sql
      .updateTable('orders')
      .set({ state: 'held', holdReasons: storedHoldReasons([...holdReasonsIn(holdReasons), ...reasons]) })
      .where((eb) => eb.and({ companyId: company.id, document }))
      .execute();
  }
};
