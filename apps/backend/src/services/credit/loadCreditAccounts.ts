import type { OfficeCompany } from '@sfr/contract';
import {
  collectedByInvoice,
  type Collected,
  type CreditAccount,
  type Day,
  debtOf,
  fromCents,
  groupBy,
  type Invoice,
  subtractAmounts,
  sumOf,
} from '@sfr/domain';

import type { Sql } from '../../db/database';
import { toInvoice } from '../../db/entities';
import { isAnyOf } from '../../db/isAnyOf';
import { collectedFrom } from '../payments';
import { currentPortfolio, selectInvoices, selectUnseenOrders } from '../receivables';

const lessCollected = (invoices: readonly Invoice[], payments: readonly Collected[]): Invoice[] => {
  const collected = collectedByInvoice(
    invoices,
    payments.flatMap(({ allocations }) => allocations),
  );
  return invoices.map((invoice) => {
    const paid = collected.get(invoice.id);
    return paid === undefined ? invoice : { ...invoice, balance: Math.max(0, subtractAmounts(invoice.balance, paid)) };
  });
};

/** The accounts of these customers as they stand today, by customer id. */
export const loadCreditAccounts = async (
  sql: Sql,
  company: Pick<OfficeCompany, 'id' | 'ageingEdges'>,
  today: Day,
  customerIds: Iterable<string>,
): Promise<Map<string, CreditAccount>> => {
  const ids = new Set(customerIds);
  if (ids.size === 0) return new Map();
  const ofCustomers = isAnyOf(sql, 'customerId', ids);
  const byCustomer = <Row extends { customerId: string }>(rows: Row[]) => groupBy(rows, ({ customerId }) => customerId);

  const customers = await sql
    .selectFrom('customers')
    .select(['id', 'creditLimitCents', 'termsDays'])
    .where('companyId', '=', company.id)
    .where(isAnyOf(sql, 'id', ids))
    .execute();
  const portfolio = await currentPortfolio(sql, company.id);
  const invoicesOf = byCustomer(
    portfolio ? (await selectInvoices(sql, portfolio).clearOrderBy().where(ofCustomers).execute()).map(toInvoice) : [],
  );
  const paymentsOf = byCustomer(await collectedFrom(sql, company.id, ids));
  const { query: unseen } = await selectUnseenOrders(sql, company.id, today, ids);
  const ordersOf = byCustomer(await unseen.select(['customerId', 'totalCents']).execute());

  return new Map(
    customers.map(({ id, creditLimitCents, termsDays }) => {
      const [invoices = [], payments = []] = [invoicesOf.get(id), paymentsOf.get(id)];
      const totalDue = sumOf(invoices, ({ balance }) => balance);
      const collected = sumOf(payments, ({ amount }) => amount);
      const left = debtOf(lessCollected(invoices, payments), termsDays, { today, edges: company.ageingEdges });
      // Credits and money on account leave no more overdue than is owed in all.
      const overdue = Math.max(0, Math.min(left.overdue, subtractAmounts(totalDue, collected)));
      const account = {
        creditLimit: creditLimitCents === null ? null : fromCents(creditLimitCents),
        totalDue,
        collected,
        unseenOrders: sumOf(ordersOf.get(id) ?? [], ({ totalCents }) => fromCents(totalCents)),
        overdue,
        daysOverdue: overdue > 0 ? left.worstDaysOverdue : 0,
      };
      return [id, account];
    }),
  );
};
