import { setImmediate as letOthersRun } from 'node:timers/promises';

import {
  type BlockedOrder,
  type ExportCheck,
  type ExportRequest,
  type JobProgress,
  type OfficeCompany,
  progressOf,
} from '@sfr/contract';
import { addAmounts, type BatchKind, chunksOf, type Day } from '@sfr/domain';
import type { FormatContext } from '@sfr/exchange';
import { inEnglish } from '@sfr/messages';

import type { Sql } from '../../db/database';
import { unindexed } from '../../db/unindexed';
import { createCheckList } from '../exportCheck/createCheckList';
import { type Finding, isBlocking, toFinding } from '../exportCheck/Finding';
import { DOCUMENTS_PER_PAGE } from '../exportCheck/freezeOrders';
import { loadCreditFindings } from '../exportCheck/loadCreditFindings';
import { loadNamesakes, type Namesakes } from '../exportCheck/namesakes';
import { changedCustomerIds, type Parties } from '../exportCheck/parties';
import { addTotals, NO_ORDERS, toControlTotals } from '../orders/controlTotals';
import { readExportSetup } from '../profile/readExportSetup';

import { type CheckedDocument, CONTENTS } from './contents';

type CheckList = ReturnType<typeof createCheckList>;

export interface PlanRequest extends ExportRequest {
  /** The most documents to take. */
  limit?: number;
  /** The day to which debts are aged. */
  today: Day;
}

/** What an export would take, as of one snapshot. */
export interface ExportPlan extends Parties {
  kind: BatchKind;
  check: ExportCheck;
  context: FormatContext;
  documents: number[];
  /** Those who go in the customers file. */
  carriedIds: string[];
  /** The company's counter in the snapshot. A row with a later write number has changed since it was checked. */
  writeNumber: number;
}

const waitingDocuments = async (sql: Sql, kind: BatchKind, companyId: string, { to, seller }: ExportRequest) => {
  const { table, isWaiting } = CONTENTS[kind];
  let query = sql.selectFrom(table).where('companyId', '=', companyId).where(isWaiting);
  if (to !== undefined) query = query.where(unindexed(sql, 'date'), '<=', to);
  if (seller !== undefined) query = query.where(unindexed(sql, 'sellerCode'), '=', seller);
  return (await query.select('document').orderBy(unindexed(sql, 'document')).execute()).map(({ document }) => document);
};

/** Parts the documents that can go from those that must wait. One that waits lists only what blocks it. */
const sortOut = async (checked: AsyncIterable<CheckedDocument>, list: CheckList, limit?: number) => {
  const documents: number[] = [];
  const blocked: BlockedOrder[] = [];
  const faultyCustomerIds = new Set<string>();
  let ready = NO_ORDERS;
  let roundingDifference = 0;

  for await (const { document, number, customerId, totals, findings } of checked) {
    const blocking = findings.filter(isBlocking);
    for (const finding of blocking.length > 0 ? blocking : findings) list.add(finding, document);
    if (blocking.length > 0) {
      const whys = new Map(blocking.map(({ why }) => [inEnglish(why), why]));
      blocked.push({ document, number, reasons: [...whys.keys()], whys: [...whys.values()] });
      if (blocking.some(({ fix }) => fix?.place.startsWith('customer'))) faultyCustomerIds.add(customerId);
      continue;
    }
    roundingDifference = addAmounts(roundingDifference, ...findings.map((finding) => finding.difference ?? 0));
    ready = addTotals(ready, totals);
    if (documents.push(document) === limit) break;
  }
  return { documents, faultyCustomerIds, check: { ready: toControlTotals(ready), blocked, roundingDifference } };
};

/** A namesake of another customer would be taken for that one, whether or not it has an order to block. */
const keptBackAs = (code: string, namesakes: Namesakes): Finding | undefined => {
  const finding = namesakes.customer.get(code);
  if (!finding || !isBlocking(finding)) return undefined;
  return { ...finding, why: { code: 'customer_kept_back', params: { code, why: finding.why } } };
};

/** Runs the check over what is waiting. It only reads, so sellers sync meanwhile. */
export const planExport = async <Kind extends BatchKind>(
  sql: Sql,
  company: OfficeCompany,
  kind: Kind,
  request: PlanRequest,
  onProgress?: (progress: JobProgress) => void,
): Promise<ExportPlan> => {
  const contents = CONTENTS[kind];
  const { context, format, writeNumber } = await readExportSetup(sql, company, kind, request);
  const waiting = await waitingDocuments(sql, kind, company.id, request);
  const changedIds = contents.carriesCustomers ? await changedCustomerIds(sql, company.id) : [];
  const parties = await contents.loadParties(sql, company.id, waiting, changedIds);
  const namesakes = await loadNamesakes(sql, company.id, format);
  const credit = kind === 'orders' ? await loadCreditFindings(sql, company, request.today, parties) : undefined;

  const checking = { ...parties, companyId: company.id, profile: context.profile, format, namesakes };
  const checked = async function* () {
    for (const [index, page] of chunksOf(waiting, DOCUMENTS_PER_PAGE).entries()) {
      onProgress?.(
        progressOf({ code: 'export_checking', params: { kind } }, index * DOCUMENTS_PER_PAGE, waiting.length),
      );
      for (const document of await contents.check(sql, page, checking)) {
        const warning = credit?.get(document.customerId);
        yield warning ? { ...document, findings: [warning, ...document.findings] } : document;
      }
      await letOthersRun();
    }
  };
  const list = createCheckList();
  for (const notice of format.notices) list.add(toFinding(notice));
  const { documents, faultyCustomerIds, check } = await sortOut(checked(), list, request.limit);

  const carriedIds: string[] = [];
  for (const id of changedIds.filter((changed) => !faultyCustomerIds.has(changed))) {
    const keptBack = keptBackAs(parties.customers.get(id)?.inOrders.ownCode ?? '', namesakes);
    if (keptBack) list.add(keptBack);
    else carriedIds.push(id);
  }

  const listed = { items: list.items(), itemsLeftOut: list.itemsLeftOut() };
  return {
    ...parties,
    ...{ kind, context, documents, carriedIds, writeNumber },
    check: { format: format.name, customers: carriedIds.length, ...check, ...listed },
  };
};
