import { type Day, groupBy, type Reduction, reductionsBetween, toCents } from '@sfr/domain';
import { forEachPaced } from '@sfr/exchange';

import { insertRows } from '../../../db/insertRows';
import { isAnyOf } from '../../../db/isAnyOf';
import type { Portfolio } from '../../receivables/portfolios';
import type { Planning } from '../types';

import { prunePortfolios } from './keptPortfolios';
import type { Document } from './placeDocuments';

export interface Replacement {
  asOf: Day;
  seenBatch: number;
  documents: Document[];
  current: Portfolio | undefined;
  currentDocuments: Document[];
  invoicedOrders: number[];
}

const comparable = (documents: Document[]) =>
  documents.map(({ customerId, number, due_date: dueDate, balance }) => ({ customerId, number, dueDate, balance }));

const reductionsOf = async ({ asOf, documents, current, currentDocuments }: Replacement): Promise<Reduction[]> => {
  // What an older file lacks had not been invoiced yet; it was not paid.
  if (!current || asOf < current.asOf) return [];

  const byCustomer = (some: Document[]) => groupBy(some, ({ customerId }) => customerId);
  const remaining = byCustomer(documents);
  const reductions: Reduction[][] = [];
  await forEachPaced(byCustomer(currentDocuments), ([customerId, before]) =>
    reductions.push(reductionsBetween(comparable(before), comparable(remaining.get(customerId) ?? []), asOf)),
  );
  return reductions.flat();
};

/** Stores the documents beside the current ones and makes them current. */
export const writePortfolio = async (
  planning: Planning,
  replacement: Replacement,
  writeNumber: number,
): Promise<void> => {
  const { sql, company, today, now } = planning;
  const { asOf, seenBatch, documents, current, invoicedOrders } = replacement;
  const companyId = company.id;
  const portfolioId = String(writeNumber);

  if (current) await prunePortfolios(sql, current, today);
  await sql
    .insertInto('portfolios')
    .values({ companyId, id: portfolioId, asOf, seenBatch, previousId: current?.id, importedAt: now, writeNumber })
    .execute();
  const invoices = documents.map((document, index) => ({
    companyId,
    portfolioId,
    line: index + 1,
    customerId: document.customerId,
    number: document.number,
    kind: document.kind,
    issueDate: document.issue_date,
    dueDate: document.due_date,
    amountCents: document.amount === null ? null : toCents(document.amount),
    balanceCents: toCents(document.balance),
    orderReference: document.order,
  }));
  await insertRows(sql, 'invoices', invoices);

  const reductions = (await reductionsOf(replacement)).map((reduction, index) => ({
    companyId,
    portfolioId,
    line: index + 1,
    customerId: reduction.customerId,
    number: reduction.number,
    dueDate: reduction.dueDate,
    previousBalanceCents: toCents(reduction.previousBalance),
    balanceCents: toCents(reduction.balance),
    noticedOn: reduction.noticedOn,
  }));
  await insertRows(sql, 'reductions', reductions);

  await sql
    .updateTable('orders')
    .set({ invoicedWriteNumber: writeNumber })
    .where('companyId', '=', companyId)
    .where(isAnyOf(sql, 'document', invoicedOrders))
    .execute();
  await sql.updateTable('companies').set({ portfolioId }).where('id', '=', companyId).execute();
};
