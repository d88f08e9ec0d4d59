import { setImmediate as letOthersRun } from 'node:timers/promises';

import type { BlockedOrder, ExportCheck, ExportRequest, JobProgress, OfficeCompany } from '@sfr/contract';
import { addAmounts } from '@sfr/domain';
import type { FormatContext } from '@sfr/exchange';

import type { Sql } from '../../db/database';
import { NO_ORDERS, plusOrder, toControlTotals } from '../orders/controlTotals';

import { CHECKED_ORDER_COLUMNS, checkOrders, type Finding, toFinding } from './checkOrders';
import { createCheckList } from './createCheckList';
import { ORDERS_PER_PAGE } from './freezeOrders';
import { changedCustomerIds, createPartyCollector, type Parties } from './parties';
import { readExportSetup } from './readExportSetup';

export interface PlanRequest extends ExportRequest {
  /** The most orders to take. */
  limit?: number;
}

/** What an export would take, as of one snapshot. */
export interface ExportPlan extends Parties {
  check: ExportCheck;
  context: FormatContext;
  currency: string;
  documents: number[];
  /** The company's counter in the snapshot. A row with a later position has changed since it was checked. */
  position: number;
}

const waitingOrders = (sql: Sql, companyId: string, { to, seller }: ExportRequest) => {
  let query = sql.selectFrom('orders').where('companyId', '=', companyId).where('state', '=', 'waiting');
  if (to !== undefined) query = query.where('date', '<=', to);
  if (seller !== undefined) query = query.where('sellerCode', '=', seller);
  return query;
};

const waitingPages = async function* (sql: Sql, companyId: string, request: ExportRequest) {
  const waiting = await waitingOrders(sql, companyId, request).select('document').orderBy('document').execute();
  for (let done = 0; done < waiting.length; done += ORDERS_PER_PAGE) {
    const documents = waiting.slice(done, done + ORDERS_PER_PAGE).map((order) => order.document);
    const page = await sql
      .selectFrom('orders')
      .select(CHECKED_ORDER_COLUMNS)
      .where('companyId', '=', companyId)
      .where('document', 'in', documents)
      .orderBy('document')
      .execute();
    yield { page, progress: { step: 'Checking orders', done, total: waiting.length } };
    await letOthersRun();
  }
};

const otherCurrency = (currency: string): Finding => ({
  kind: 'currency',
  level: 'blocking',
  message: `A batch has one currency. Orders in ${currency} go with the next export.`,
  fix: null,
});

/** Runs the check over the waiting orders. It only reads, so sellers sync meanwhile. */
export const planExport = async (
  sql: Sql,
  company: OfficeCompany,
  request: PlanRequest,
  onProgress?: (progress: JobProgress) => void,
): Promise<ExportPlan> => {
  const { context, format, position } = await readExportSetup(sql, company, request);
  const parties = createPartyCollector(sql, company.id);
  const checking = { ...parties, companyId: company.id, profile: context.profile, format };
  const list = createCheckList();
  for (const notice of format.notices) list.add(toFinding(notice));

  const documents: number[] = [];
  const blocked: BlockedOrder[] = [];
  let ready = NO_ORDERS;
  let roundingDifference = 0;
  let currency: string | undefined;

  for await (const { page, progress } of waitingPages(sql, company.id, request)) {
    onProgress?.(progress);
    await parties.addOrders(page);
    for (const { order, findings } of await checkOrders(sql, page, checking)) {
      if (documents.length === request.limit) break;
      if (currency !== undefined && order.currency !== currency) findings.push(otherCurrency(order.currency));
      const blocking = findings.filter((finding) => finding.level === 'blocking');
      if (blocking.length > 0) {
        const reasons = [...new Set(blocking.map((finding) => finding.message))];
        blocked.push({ document: order.document, number: order.number, reasons });
        for (const finding of blocking) list.add(finding, order.document);
        continue;
      }
      for (const finding of findings) list.add(finding, order.document);
      roundingDifference = addAmounts(roundingDifference, ...findings.map((finding) => finding.difference ?? 0));
      documents.push(order.document);
      ready = plusOrder(ready, order);
      currency = order.currency;
    }
    if (documents.length === request.limit) break;
  }

  const changed = await changedCustomerIds(sql, company.id);
  await parties.addCustomers(changed);
  const check: ExportCheck = {
    format: format.name,
    ready: toControlTotals(ready),
    customers: changed.length,
    items: list.items(),
    itemsLeftOut: list.itemsLeftOut(),
    blocked,
    roundingDifference,
  };
  const { customers, products } = parties;
  return { check, context, currency: currency ?? company.currency, documents, position, customers, products };
};
