import { setImmediate as letOthersRun } from 'node:timers/promises';

import type { BlockedOrder, ExportCheck, ExportRequest, JobProgress, OfficeCompany } from '@sfr/contract';
import { addAmounts, chunksOf } from '@sfr/domain';
import type { FormatContext } from '@sfr/exchange';
import { inEnglish } from '@sfr/messages';

import type { Sql } from '../../db/database';
import { type CheckedOrder, type CheckingContext, checkOrders } from '../exportCheck/checkOrders';
import { createCheckList } from '../exportCheck/createCheckList';
import { type Finding, isBlocking, toFinding } from '../exportCheck/Finding';
import { ORDERS_PER_PAGE } from '../exportCheck/freezeOrders';
import { loadNamesakes } from '../exportCheck/namesakes';
import { changedCustomerIds, loadParties, type Parties } from '../exportCheck/parties';
import { NO_ORDERS, plusOrder, toControlTotals } from '../orders/controlTotals';
import { readExportSetup } from '../profile/readExportSetup';

type OnProgress = (progress: JobProgress) => void;

export interface PlanRequest extends ExportRequest {
  /** The most orders to take. */
  limit?: number;
}

/** What an export would take, as of one snapshot. */
export interface ExportPlan extends Parties {
  check: ExportCheck;
  context: FormatContext;
  documents: number[];
  /** The company's counter in the snapshot. A row with a later write number has changed since it was checked. */
  writeNumber: number;
}

const waitingDocuments = async (sql: Sql, companyId: string, { to, seller }: ExportRequest): Promise<number[]> => {
  let query = sql.selectFrom('orders').where('companyId', '=', companyId).where('state', '=', 'waiting');
  if (to !== undefined) query = query.where('date', '<=', to);
  if (seller !== undefined) query = query.where('sellerCode', '=', seller);
  return (await query.select('document').orderBy('document').execute()).map((order) => order.document);
};

const checkedOrders = async function* (sql: Sql, waiting: number[], context: CheckingContext, onProgress?: OnProgress) {
  for (const [index, documents] of chunksOf(waiting, ORDERS_PER_PAGE).entries()) {
    onProgress?.({ step: 'Checking orders', done: index * ORDERS_PER_PAGE, total: waiting.length });
    yield* await checkOrders(sql, documents, context);
    await letOthersRun();
  }
};

/** Parts the orders that can go from those that must wait. A waiting order lists only what blocks it. */
const sortOut = async (orders: AsyncIterable<CheckedOrder>, notices: readonly Finding[], limit?: number) => {
  const list = createCheckList();
  for (const notice of notices) list.add(notice);
  const documents: number[] = [];
  const blocked: BlockedOrder[] = [];
  let ready = NO_ORDERS;
  let roundingDifference = 0;

  for await (const { order, findings } of orders) {
    const blocking = findings.filter(isBlocking);
    for (const finding of blocking.length > 0 ? blocking : findings) list.add(finding, order.document);
    if (blocking.length > 0) {
      const whys = new Map(blocking.map(({ why }) => [inEnglish(why), why]));
      blocked.push({
        document: order.document,
        number: order.number,
        reasons: [...whys.keys()],
        whys: [...whys.values()],
      });
      continue;
    }
    roundingDifference = addAmounts(roundingDifference, ...findings.map((finding) => finding.difference ?? 0));
    ready = plusOrder(ready, order);
    if (documents.push(order.document) === limit) break;
  }

  const listed = { items: list.items(), itemsLeftOut: list.itemsLeftOut() };
  return { documents, check: { ready: toControlTotals(ready), ...listed, blocked, roundingDifference } };
};

/** Runs the check over the waiting orders. It only reads, so sellers sync meanwhile. */
export const planExport = async (
  sql: Sql,
  company: OfficeCompany,
  request: PlanRequest,
  onProgress?: OnProgress,
): Promise<ExportPlan> => {
  const { context, format, writeNumber } = await readExportSetup(sql, company, request);
  const waiting = await waitingDocuments(sql, company.id, request);
  const changed = await changedCustomerIds(sql, company.id);
  const parties = await loadParties(sql, company.id, waiting, changed);
  const namesakes = await loadNamesakes(sql, company.id, format);

  const checking = { ...parties, companyId: company.id, profile: context.profile, format, namesakes };
  const orders = checkedOrders(sql, waiting, checking, onProgress);
  const { documents, check } = await sortOut(orders, format.notices.map(toFinding), request.limit);
  return {
    ...parties,
    check: { format: format.name, customers: changed.length, ...check },
    context,
    documents,
    writeNumber,
  };
};
