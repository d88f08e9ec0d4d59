import { type Day, reductionsBetween, toCents } from '@sfr/domain';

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

/** Stores the documents beside the current ones and makes them current. */
export const writePortfolio = async (planning: Planning, replacement: Replacement, position: number): Promise<void> => {
  const { sql, company, today, now } = planning;
  const { asOf, seenBatch, documents, current, currentDocuments, invoicedOrders } = replacement;
  const companyId = company.id;
  const portfolioId = String(position);

  if (current) await prunePortfolios(sql, current, today);
  await sql
    .insertInto('portfolios')
    .values({ companyId, id: portfolioId, asOf, seenBatch, previousId: current?.id, importedAt: now, position })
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

  // What an older file lacks had not been invoiced yet; it was not paid.
  const isLater = current !== undefined && asOf >= current.asOf;
  const reduced = isLater ? reductionsBetween(comparable(currentDocuments), comparable(documents), asOf) : [];
  const reductions = reduced.map(({ previousBalance, balance, ...reduction }, index) => ({
    companyId,
    portfolioId,
    line: index + 1,
    previousBalanceCents: toCents(previousBalance),
    balanceCents: toCents(balance),
    ...reduction,
  }));
  await insertRows(sql, 'reductions', reductions);

  await sql
    .updateTable('orders')
    .set({ invoicedPosition: position })
    .where('companyId', '=', companyId)
    .where(isAnyOf(sql, 'document', invoicedOrders))
    .execute();
  await sql.updateTable('companies').set({ portfolioId }).where('id', '=', companyId).execute();
};
