import type { PortfolioImportSummary } from '@sfr/contract';
import { type Amount, AMOUNT_DECIMALS, countOf, type Day } from '@sfr/domain';
import type { ReportFacts } from '@sfr/exchange';

import { listed } from '../planning/references';

const shown = (amount: Amount) => amount.toLocaleString('en', { minimumFractionDigits: AMOUNT_DECIMALS });

interface Compared {
  summary: PortfolioImportSummary;
  report: ReportFacts | undefined;
  documents: number;
  current: { asOf: Day; documents: number } | undefined;
}

/** Signs that this is the wrong file, or only part of one. */
export const doubtsAbout = ({ summary, report, documents, current }: Compared): string[] => {
  const { fileTotal, totalRead, asOf } = summary;
  const doubts: string[] = [];

  if (fileTotal !== null && fileTotal !== totalRead) {
    doubts.push(`The documents add up to ${shown(totalRead)}, but the file's own total is ${shown(fileTotal)}.`);
  }
  const subtotals = report?.wrongSubtotals.map(({ row, stated }) => `row ${row} says ${shown(stated)}`) ?? [];
  if (subtotals.length > 0) doubts.push(`Subtotals differ from the documents above them: ${listed(subtotals)}.`);

  if (current && asOf < current.asOf) {
    doubts.push(`The file is as of ${asOf}, which is older than the current portfolio, of ${current.asOf}.`);
  }
  if (current && documents * 2 < current.documents) {
    doubts.push(`The file has ${countOf(documents, 'document')}, under half of the current ${current.documents}.`);
  }
  if (!current && documents === 0) doubts.push('The file has no documents, so every customer would owe nothing.');
  return doubts;
};
