import type { OfficeCompany } from '@sfr/contract';
import { type Day, type Debt, debtOf, groupBy, type Invoice } from '@sfr/domain';

import type { Sql } from '../../db/database';
import { toInvoice } from '../../db/entities';
import { isAnyOf } from '../../db/isAnyOf';
import type { Tables } from '../../db/tables';

import { type Portfolio, portfolioOn, selectInvoices } from './portfolios';

const CUSTOMER_COLUMNS = ['id', 'code', 'name', 'area', 'sellerCode', 'termsDays'] as const;

export type DebtCustomer = Pick<Tables['customers'], (typeof CUSTOMER_COLUMNS)[number]>;

export interface CustomerDebt {
  customer: DebtCustomer;
  invoices: Invoice[];
  debt: Debt;
}

/** What each customer with open documents owes on a day. With no portfolio there are no rows. */
export const customerDebts = async (
  sql: Sql,
  company: OfficeCompany,
  day: Day,
  isWanted?: (customer: DebtCustomer) => boolean,
): Promise<{ portfolio: Portfolio | undefined; rows: CustomerDebt[] }> => {
  const portfolio = await portfolioOn(sql, company.id, day);
  if (!portfolio) return { portfolio, rows: [] };

  const all = await sql.selectFrom('customers').select(CUSTOMER_COLUMNS).where('companyId', '=', company.id).execute();
  const customers = isWanted ? all.filter(isWanted) : all;
  const customerIds = customers.map(({ id }) => id);
  const invoiceRows = await selectInvoices(sql, portfolio)
    .$if(isWanted !== undefined, (query) => query.where(isAnyOf(sql, 'customerId', customerIds)))
    .execute();
  const invoicesByCustomer = groupBy(invoiceRows.map(toInvoice), ({ customerId }) => customerId);

  const basis = { today: day, edges: company.ageingEdges };
  const rows = customers.flatMap((customer) => {
    const invoices = invoicesByCustomer.get(customer.id);
    return invoices ? [{ customer, invoices, debt: debtOf(invoices, customer.termsDays, basis) }] : [];
  });
  return { portfolio, rows };
};
