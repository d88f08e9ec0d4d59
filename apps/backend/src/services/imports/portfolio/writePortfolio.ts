import { type Day, type Reduction, toCents } from '@sfr/domain';

import { insertRows } from '../../../db/insertRows';
import type { Portfolio } from '../../receivables/portfolios';
import type { Planning } from '../types';

import { prunePortfolios } from './keptPortfolios';
import type { Document } from './placeDocuments';

export interface Replacement {
  asOf: Day;
  seenBatch: number;
  documents: Document[];
  current: Portfolio | undefined;
  reductions: Reduction[];
  /** JSON. */
  parked: string | null;
}

/** Stores the documents beside the current ones and makes them current. */
export const writePortfolio = async (
  planning: Planning,
  replacement: Replacement,
  writeNumber: number,
): Promise<void> => {
  const { sql, company, today, now } = planning;
  const { asOf, seenBatch, documents, current, parked } = replacement;
  const companyId = company.id;
  const portfolioId = String(writeNumber);

  if (current) await prunePortfolios(sql, current, today);
  await sql
    .insertInto('portfolios')
    .values({
      companyId,
      id: portfolioId,
      asOf,
      seenBatch,
      parked,
      previousId: current?.id,
      importedAt: now,
      writeNumber,
    })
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

  const reductions = replacement.reductions.map((reduction, index) => ({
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

  await sql.updateTable('companies').set({ portfolioId }).where('id', '=', companyId).execute();
};
