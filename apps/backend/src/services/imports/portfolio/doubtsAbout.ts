import type { PortfolioImportSummary } from '@sfr/contract';
import type { Day } from '@sfr/domain';
import { type ReportFacts, someOf } from '@sfr/exchange';
import type { Message } from '@sfr/messages';

import type { StoredFacts } from './compareBooks';
import type { Document } from './placeDocuments';

interface Compared {
  summary: PortfolioImportSummary;
  report: ReportFacts | undefined;
  documents: Document[];
  current: (StoredFacts & { asOf: Day }) | undefined;
}

/** Signs that this is the wrong file, only part of one, or read wrongly. */
export const doubtsAbout = ({ summary, report, documents, current }: Compared): Message[] => {
  const { fileTotal, totalRead, asOf } = summary;
  const doubts: Message[] = [];

  if (fileTotal !== null && fileTotal !== totalRead) {
    doubts.push({ code: 'portfolio_total_differs', params: { read: totalRead, stated: fileTotal } });
  }
  const subtotals = (report?.wrongSubtotals ?? []).map(({ row, stated }): Message => ({
    code: 'portfolio_subtotal',
    params: { row, stated },
  }));
  if (subtotals.length > 0)
    doubts.push({ code: 'portfolio_subtotals_differ', params: { subtotals: someOf(subtotals) } });

  if (!current) return documents.length === 0 ? [...doubts, { code: 'portfolio_is_empty' }] : doubts;
  if (asOf < current.asOf) doubts.push({ code: 'portfolio_is_older', params: { asOf, current: current.asOf } });
  if (documents.length * 2 < current.count) {
    doubts.push({ code: 'portfolio_is_short', params: { count: documents.length, current: current.count } });
  }
  if (documents.length > 0 && current.hasNumbers && documents.every(({ number }) => number === '')) {
    doubts.push({ code: 'portfolio_loses_numbers' });
  }
  return doubts;
};
