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
import type { ExpressionBuilder } from 'kysely';

import type { Sql } from '../../db/database';
import { toInvoice, toReduction } from '../../db/entities';
import { isAnyOf } from '../../db/isAnyOf';
import type { Tables } from '../../db/tables';

import { currentPortfolio, type Portfolio, selectInvoices } from './portfolios';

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

/** The portfolio reflects an order when it covers its batch, or when it or an earlier one named it on an invoice. */
const isReflectedIn = (portfolio: Portfolio | undefined, eb: ExpressionBuilder<Tables, 'orders'>) =>
  eb.or([
    eb('batch', 'is not', null).and('batch', '<=', portfolio?.seenBatch ?? 0),
    eb('invoicedWriteNumber', 'is not', null).and('invoicedWriteNumber', '<=', portfolio?.writeNumber ?? 0),
  ]);

/** A customer's id is a UUID, which compresses only when its rows lie together. */
const byCustomer = <Row extends { customerId: string }>(rows: Row[]): Row[] =>
  [...groupBy(rows, ({ customerId }) => customerId).values()].flat();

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

  const liveOrders = sql
    .selectFrom('orders')
    .where('companyId', '=', companyId)
    .where('state', 'in', LIVE_ORDER_STATES)
    .orderBy('document');
  const uninvoiced = await liveOrders
    .select(['id', 'customerId', 'totalCents'])
    .where((eb) => eb.not(isReflectedIn(portfolio, eb)))
    .where(isAnyOf(sql, 'customerId', scope.customerIds))
    .execute();
  const invoiced = await liveOrders
    .select('id')
    .where((eb) => isReflectedIn(portfolio, eb))
    .where('sellerCode', '=', scope.sellerCode)
    .where('date', '>=', addDays(scope.today, -INVOICED_NOTICE_DAYS))
    .execute();

  return {
    portfolioAsOf: portfolio?.asOf ?? null,
    invoices: byCustomer(invoices.map(toInvoice)),
    reductions: await recentReductions(sql, companyId, scope),
    uninvoiced: uninvoiced.map(({ id, customerId, totalCents }) => ({
      orderId: id,
      customerId,
      total: fromCents(totalCents),
    })),
    invoiced: invoiced.map(({ id }) => id),
  };
};
