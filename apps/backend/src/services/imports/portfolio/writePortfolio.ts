import { type Day, type Reduction, toCents } from '@sfr/domain';

import type { Portfolio } from '../../receivables/portfolios';
import { storePortfolio } from '../../receivables/storePortfolio';
import { ROWS_PER_STEP } from '../planning/loadInSteps';
import type { Planning } from '../types';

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

const mapInSteps = function* <Item, Row>(items: Item[], rowOf: (item: Item, index: number) => Row): Generator<Row[]> {
  for (let start = 0; start < items.length; start += ROWS_PER_STEP) {
    yield items.slice(start, start + ROWS_PER_STEP).map((item, offset) => rowOf(item, start + offset));
  }
};

export const writePortfolio = async (
  planning: Planning,
  replacement: Replacement,
  writeNumber: number,
): Promise<void> => {
  const { sql, company, today, now } = planning;
  const { asOf, seenBatch, documents, current, parked } = replacement;
  const companyId = company.id;
  const portfolioId = String(writeNumber);

  const portfolio = { companyId, id: portfolioId, asOf, seenBatch, parked, importedAt: now, writeNumber };
  const invoices = mapInSteps(documents, (document, index) => ({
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
  const reductions = mapInSteps(replacement.reductions, (reduction, index) => ({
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
  await storePortfolio(sql, { portfolio, invoices, reductions }, current, today);
};
