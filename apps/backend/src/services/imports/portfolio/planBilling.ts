import {
  addDays,
  type BillableOrder,
  BILLING_WINDOW_DAYS,
  type BillingRow,
  type BillingSummary,
  billOrders,
  type Day,
  fromCents,
  indexBy,
  LIVE_ORDER_STATES,
} from '@sfr/domain';

import type { Sql } from '../../../db/database';
import { isAnyOf } from '../../../db/isAnyOf';
import { markBilled } from '../../orders/markBilled';
import { getProfile } from '../../profile/profile';
import { deliveriesSince, selectUnseenOrders } from '../../receivables';
import { loadInSteps } from '../planning/loadInSteps';
import type { Planning } from '../types';

export interface Books {
  asOf: Day;
  /** The file's invoices, settled ones included. */
  invoices: BillingRow[];
  /** The customer under whom the file lists an account. */
  customerIdOf: (account: string) => string | undefined;
  /** Set when the office says that the batches up to this one are posted. */
  postedThrough: number | undefined;
}

interface Candidate extends BillableOrder {
  batch: number | null;
  isCashSale: boolean;
  isPosted: boolean;
}

const loadOrders = (sql: Sql, companyId: string, documents: Iterable<number>) =>
  loadInSteps(documents, (some) =>
    sql
      .selectFrom('orders')
      .innerJoin('customers', (join) =>
        join.onRef('customers.companyId', '=', 'orders.companyId').onRef('customers.id', '=', 'orders.customerId'),
      )
      .leftJoin('batchCustomers as frozen', (join) =>
        join
          .onRef('frozen.companyId', '=', 'orders.companyId')
          .onRef('frozen.batch', '=', 'orders.batch')
          .onRef('frozen.customerId', '=', 'orders.customerId'),
      )
      .select(['document', 'orders.id', 'number', 'exportedName', 'orders.customerId', 'date', 'orders.batch'])
      .select(['totalCents', 'lineCount', 'invoicedWriteNumber', 'invoiceNumber', 'postedWriteNumber'])
      .select(['customers.name', 'creditLimitCents', 'frozen.customer as frozen'])
      .where('orders.companyId', '=', companyId)
      .where(isAnyOf(sql, 'document', some))
      .execute(),
  );

/** What accounting was told to call the customer, where that is not the customer's own code and name. */
const accountingNamesIn = (frozen: string | null, ownName: string): string[] => {
  if (frozen === null) return [];
  const { ownCode, code, name } = (JSON.parse(frozen) as { inOrders: Record<'ownCode' | 'code' | 'name', string> })
    .inOrders;
  return [...(code === ownCode ? [] : [code]), ...(name === ownName ? [] : [name])];
};

/** The orders that still count, and the recent ones of customers with a new invoice, which may be theirs. */
const loadCandidates = async ({ sql, company, today }: Planning, books: Books, deliveries: Map<number, Day>) => {
  const { query } = await selectUnseenOrders(sql, company.id, today);
  const counting = new Set((await query.select('document').execute()).map(({ document }) => document));
  const invoiced = new Set(books.invoices.flatMap(({ isNew, customerId }) => (isNew ? customerId : [])));
  const recent = await loadInSteps(invoiced, (customerIds) =>
    sql
      .selectFrom('orders')
      .select(['document', 'state'])
      .where('companyId', '=', company.id)
      .where(isAnyOf(sql, 'customerId', customerIds))
      .where('date', '>=', addDays(today, -BILLING_WINDOW_DAYS))
      .execute(),
  );
  const live = recent
    .filter(({ state }) => LIVE_ORDER_STATES.some((live) => live === state))
    .map(({ document }) => document);
  const rows = await loadOrders(sql, company.id, new Set([...counting, ...live]));

  return rows.map(({ customerId, frozen, name, ...row }): Candidate => {
    const accounts = accountingNamesIn(frozen, name).flatMap((account) => books.customerIdOf(account) ?? []);
    return {
      ...row,
      customerIds: [...new Set([customerId, ...accounts])],
      total: fromCents(row.totalCents),
      deliveredOn: deliveries.get(row.batch ?? 0) ?? null,
      counts: counting.has(row.document),
      isBilled: row.invoicedWriteNumber !== null,
      isCashSale: row.creditLimitCents === 0,
      isPosted: row.postedWriteNumber !== null,
    };
  });
};

/** Finds the orders that these books have, and says how many are left to count against credit. */
export const planBilling = async (planning: Planning, books: Books) => {
  const { sql, company, today } = planning;
  const { asOf, postedThrough = 0 } = books;
  const deliveries = await deliveriesSince(sql, company, addDays(today, -BILLING_WINDOW_DAYS));
  const orders = await loadCandidates(planning, books, deliveries);
  const { documentPrefix } = await getProfile(sql, company.id);
  const bills = billOrders(orders, books.invoices, { asOf, documentPrefix });

  const billed = indexBy(bills, ({ order }) => order);
  const ofCompany = sql.selectFrom('orders').where('companyId', '=', company.id);
  const unbilled = orders.filter(
    (order) => order.counts && order.batch !== null && !order.isBilled && !billed.has(order),
  );
  const cashSales = unbilled.filter(({ isCashSale, deliveredOn }) => isCashSale && deliveredOn !== null);
  const billedBefore = await ofCompany
    .select('batch')
    .distinct()
    .where(isAnyOf(sql, 'batch', new Set(cashSales.flatMap(({ batch }) => batch ?? []))))
    .where('billedCents', 'is not', null)
    .execute();
  const billedBatches = new Set([...billedBefore, ...billed.keys()].map(({ batch }) => batch));
  const postedBatches = [...deliveries.keys()].filter((batch) => batch <= postedThrough);
  const inPostedBatches = await ofCompany
    .select('document')
    .where(isAnyOf(sql, 'batch', postedBatches))
    .where((eb) => eb.and({ invoicedWriteNumber: null, postedWriteNumber: null }))
    .execute();
  const posted = new Set(
    [...cashSales.filter(({ batch }) => billedBatches.has(batch)), ...inPostedBatches].map(({ document }) => document),
  );
  for (const { order } of bills) posted.delete(order.document);

  const counting = unbilled.filter(({ document }) => !posted.has(document));
  const exportedBills = bills.filter(({ order }) => order.batch !== null);
  const summary: BillingSummary = {
    exported: exportedBills.length + unbilled.length,
    billed: exportedBills.length,
    billedShort: exportedBills.filter(({ isShort }) => isShort).length,
    posted: unbilled.length - counting.length,
    counting: counting.length,
    postableBatch: counting.reduce<number | null>(
      (last, { batch, deliveredOn }) => (deliveredOn === null ? last : Math.max(last ?? 0, batch ?? 0)),
      null,
    ),
  };

  const write = (writeNumber: number) => markBilled(sql, company.id, { bills, posted, asOf }, writeNumber);
  return { summary, write, isChanged: bills.length + posted.size > 0 };
};
