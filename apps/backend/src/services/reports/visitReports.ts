import {
  type Loss,
  LOSS_GROUPINGS,
  type LossGrouping,
  NO_SALE_GROUPINGS,
  type ReportCellKind,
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
import { reportWords, type Translator, visitWords, type Wording } from '@sfr/messages';

import { countNoSales } from '../visitAnalysis/countNoSales';
import { lostSales } from '../visitAnalysis/lostSales';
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
      rows: request.by === 'area' ? rows.map((row) => ({ ...row, label: row.key || t(visitWords.noArea) })) : rows,
    });
    return { rows, totals, table };
  },
};

type Figure<Row> = [field: keyof Row, heading: Wording, kind: ReportCellKind];

const figureColumns = <Row extends Record<keyof Row, number | null>>(
  figures: Figure<Row>[],
  totals: Row,
  t: Translator,
) =>
  figures.map(([field, heading, kind]): ReportColumnOf<Row> => ({
    heading: t(heading),
    kind,
    value: (row) => row[field],
    total: totals[field],
  }));

const LOSS_COLUMNS: Figure<Loss>[] = [
  ['count', reportWords.noSales, 'count'],
  ['lost', reportWords.lost, 'amount'],
  ['unvalued', reportWords.unvalued, 'count'],
  ['shops', reportWords.shops, 'count'],
  ['shopsBack', reportWords.shopsBack, 'count'],
];

export const lostSalesReport: ReportDefinition<LossGrouping> = {
  name: 'lost-sales',
  title: reportWords.lostSales,
  description: reportWords.lostSalesAbout,
  groupings: LOSS_GROUPINGS,
  period: 'range',
  takesSeller: true,
  run: async (backend, company, request) => {
    const { t } = request;
    const { rows, totals } = await lostSales(backend, company, request);
    const table = reportTableOf(t, {
      title: t(reportWords.lostSalesBy, groupedBy(request.by, t)),
      subtitle: periodLabel(request, t),
      columns: [...groupColumns(request.by, t), ...figureColumns(LOSS_COLUMNS, totals, t)],
      rows,
    });
    return { rows, totals, table };
  },
};

const RATE_COLUMNS: Figure<VisitRates>[] = [
  ['planned', reportWords.planned, 'count'],
  ['made', reportWords.made, 'count'],
  ['ordered', reportWords.ordered, 'count'],
  ['noSale', reportWords.noSale, 'count'],
  ['missed', reportWords.missed, 'count'],
  ['notSynced', reportWords.notSynced, 'count'],
  ['strikeRate', reportWords.strikeRate, 'rate'],
  ['compliance', reportWords.compliance, 'rate'],
  ['coverage', reportWords.coverage, 'rate'],
  ['averageOrder', reportWords.averageOrder, 'amount'],
  ['linesPerOrder', reportWords.linesPerOrder, 'count'],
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
    const table = reportTableOf(t, {
      title: t(reportWords.visitsBy, groupedBy(request.by, t)),
      subtitle: periodLabel(request, t),
      columns: [...groupColumns(request.by, t), ...figureColumns(RATE_COLUMNS, totals, t)],
      rows,
    });
    return { rows, totals, table };
  },
};
