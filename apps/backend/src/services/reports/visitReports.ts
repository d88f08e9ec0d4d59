import {
  NO_SALE_GROUPINGS,
  type NoSaleGrouping,
  periodLabel,
  type ReportColumnOf,
  reportTableOf,
  VISIT_GROUPINGS,
  type VisitGrouping,
  type VisitRates,
  groupColumns,
  groupedBy,
} from '@sfr/domain';
import { reportWords, type Wording } from '@sfr/messages';

import { countNoSales } from '../visitAnalysis/countNoSales';
import { rateVisits } from '../visitAnalysis/rateVisits';

import type { ReportDefinition } from './definition';

export const noSalesReport: ReportDefinition<NoSaleGrouping> = {
  name: 'no-sales',
  title: reportWords.noSales,
  description: reportWords.noSalesAbout,
  groupings: NO_SALE_GROUPINGS,
  period: 'range',
  takesSeller: true,
  run: async (backend, company, request) => {
    const { t } = request;
    const { rows, totals } = await countNoSales(backend, company, request);
    const table = reportTableOf(t, {
      title: t(reportWords.noSalesBy, groupedBy(request.by, t)),
      subtitle: periodLabel(request, t),
      columns: [
        ...groupColumns(request.by, t),
        { heading: t(reportWords.noSales), kind: 'count', value: (row) => row.count, total: totals.count },
        { heading: t(reportWords.shareOfNoSales), kind: 'rate', value: (row) => row.share, total: totals.share },
      ],
      rows,
    });
    return { rows, totals, table };
  },
};

const RATE_COLUMNS: [field: keyof VisitRates, heading: Wording, kind: 'count' | 'rate'][] = [
  ['planned', reportWords.planned, 'count'],
  ['made', reportWords.made, 'count'],
  ['ordered', reportWords.ordered, 'count'],
  ['noSale', reportWords.noSale, 'count'],
  ['missed', reportWords.missed, 'count'],
  ['notSynced', reportWords.notSynced, 'count'],
  ['strikeRate', reportWords.strikeRate, 'rate'],
  ['compliance', reportWords.compliance, 'rate'],
  ['coverage', reportWords.coverage, 'rate'],
];

export const visitsReport: ReportDefinition<VisitGrouping> = {
  name: 'visits',
  title: reportWords.visits,
  description: reportWords.visitsAbout,
  groupings: VISIT_GROUPINGS,
  period: 'range',
  takesSeller: true,
  run: async (backend, company, request) => {
    const { t } = request;
    const { rows, totals } = await rateVisits(backend, company, request);
    const figures = RATE_COLUMNS.map(([field, heading, kind]): ReportColumnOf<VisitRates> => ({
      heading: t(heading),
      kind,
      value: (row) => row[field],
      total: totals[field],
    }));
    const table = reportTableOf(t, {
      title: t(reportWords.visitsBy, groupedBy(request.by, t)),
      subtitle: periodLabel(request, t),
      columns: [...groupColumns(request.by, t), ...figures],
      rows,
    });
    return { rows, totals, table };
  },
};
