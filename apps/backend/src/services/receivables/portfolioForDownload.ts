import {
  addDays,
  type Day,
  firstReductionDay,
  fromCents,
  groupBy,
  type Invoice,
  LIVE_ORDER_STATES,
  type Reduction,
  type UninvoicedOrder,
} from '@sfr/domain';

import type { Sql } from '../../db/database';
import { toInvoice, toReduction } from '../../db/entities';
import { isAnyOf } from '../../db/isAnyOf';

import { currentPortfolio, selectInvoices } from './portfolios';
import { selectUnseenOrders } from './unseenOrders';

/** How long a phone is told that an order was invoiced, in case it never heard that the order had arrived. */
const INVOICED_NOTICE_DAYS = 30;

interface PortfolioScope {
  sellerCode: string;
  /** The customers that this seller may see. */
  customerIds: ReadonlySet<string>;
  today: Day;
}

export interface PortfolioDownload {
  portfolioAsOf: Day | null;
  invoices: Invoice[];
  reductions: Reduction[];
  uninvoiced: UninvoicedOrder[];
  invoiced: string[];
}

/** A customer's id is a UUID, which compresses only when its rows lie together. */
const byCustomer = <Row extends { customerId: string }>(rows: Row[]): Row[] =>
  [...groupBy(rows, ({ customerId }) => customerId).values()].flat();

/**
 * A document's line changes with every import, and would make each look new to a phone. Only those that share a number
 * need it to tell them apart.
 */
const withLastingIds = (invoices: Invoice[]): Invoice[] => {
  const byNumber = groupBy(invoices, ({ number }) => number);
  return invoices.map((invoice) =>
    byNumber.get(invoice.number)?.length === 1 ? { ...invoice, id: `#${invoice.number}` } : invoice,
  );
};

const recentReductions = async (sql: Sql, companyId: string, { customerIds, today }: PortfolioScope) => {
  const rows = await sql
    .selectFrom('reductions')
    .select(['customerId', 'number', 'dueDate', 'previousBalanceCents', 'balanceCents', 'noticedOn'])
    .where('companyId', '=', companyId)
    .where('noticedOn', '>=', firstReductionDay(today))
    .where(isAnyOf(sql, 'customerId', customerIds))
    .orderBy('portfolioId')
    .orderBy('line')
    .execute();
  return byCustomer(rows.map(toReduction));
};

/** A seller's part of the portfolio. `uninvoiced` has every seller's orders, since they all use up the same credit. */
export const portfolioForDownload = async (
  sql: Sql,
  companyId: string,
  scope: PortfolioScope,
): Promise<PortfolioDownload> => {
  const portfolio = await currentPortfolio(sql, companyId);
  const invoices = portfolio
    ? await selectInvoices(sql, portfolio)
        .where(isAnyOf(sql, 'customerId', scope.customerIds))
        .execute()
    : [];

  const { query: unseen, isUnseen } = await selectUnseenOrders(sql, companyId, scope.today, scope.customerIds);
  const uninvoiced = await unseen.select(['id', 'customerId', 'totalCents']).orderBy('document').execute();
  const recent = await sql
    .selectFrom('orders')
    .select(['document', 'id'])
    .where((eb) => eb.and({ companyId, sellerCode: scope.sellerCode }))
    .where('date', '>=', addDays(scope.today, -INVOICED_NOTICE_DAYS))
    .where('state', 'in', LIVE_ORDER_STATES)
    .where(isUnseen, 'is not', true)
    .execute();
  const invoiced = recent.sort((a, b) => a.document - b.document);

  return {
    portfolioAsOf: portfolio?.asOf ?? null,
    invoices: byCustomer(withLastingIds(invoices.map(toInvoice))),
    reductions: await recentReductions(sql, companyId, scope),
    uninvoiced: uninvoiced.map(({ id, customerId, totalCents }) => ({
      orderId: id,
      customerId,
      total: fromCents(totalCents),
    })),
    invoiced: invoiced.map(({ id }) => id),
  };
};
