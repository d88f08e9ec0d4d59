import {
  NO_SALE_GROUPINGS,
  type NoSaleGrouping,
  periodLabel,
  type ReportColumnOf,
  reportTableOf,
  VISIT_GROUPINGS,
  type VisitGrouping,
  type VisitRates,
} from '@sfr/domain';

import { countNoSales } from '../visitAnalysis/countNoSales';
import type { Named } from '../visitAnalysis/directory';
import { rateVisits } from '../visitAnalysis/rateVisits';

import type { ReportDefinition } from './definition';

const name = (heading: string): ReportColumnOf<Named> => ({ heading, kind: 'text', value: (row) => row.label });

const CODE: ReportColumnOf<Named> = { heading: 'Code', kind: 'text', value: (row) => row.key };

const KEY_COLUMNS: Record<NoSaleGrouping, ReportColumnOf<Named>[]> = {
  reason: [CODE, name('Reason')],
  category: [name('Category')],
  seller: [CODE, name('Seller')],
  customer: [CODE, name('Customer')],
  area: [name('Area')],
  date: [{ heading: 'Date', kind: 'day', value: (row) => row.key }],
};

export const noSalesReport: ReportDefinition<NoSaleGrouping> = {
  name: 'no-sales',
  title: 'No-sales',
  description: 'Visits that ended without an order, and the share that each group has of them.',
  groupings: NO_SALE_GROUPINGS,
  period: 'range',
  takesSeller: true,
  run: async (backend, company, request) => {
    const { rows, totals } = await countNoSales(backend, company, request);
    const table = reportTableOf({
      title: `No-sales by ${request.by}`,
      subtitle: periodLabel(request),
      columns: [
        ...KEY_COLUMNS[request.by],
        { heading: 'No-sales', kind: 'count', value: (row) => row.count, total: totals.count },
        { heading: 'Share of all no-sales', kind: 'rate', value: (row) => row.share, total: totals.share },
      ],
      rows,
    });
    return { rows, totals, table };
  },
};

const RATE_COLUMNS: [field: keyof VisitRates, heading: string, kind: 'count' | 'rate'][] = [
  ['planned', 'Planned', 'count'],
  ['made', 'Made', 'count'],
  ['ordered', 'Ordered', 'count'],
  ['noSale', 'No sale', 'count'],
  ['missed', 'Missed', 'count'],
  ['notSynced', 'Not synced', 'count'],
  ['strikeRate', 'Strike rate (of visits made)', 'rate'],
  ['compliance', 'Compliance (of visits planned)', 'rate'],
  ['coverage', 'Coverage (of assigned customers)', 'rate'],
];

export const visitsReport: ReportDefinition<VisitGrouping> = {
  name: 'visits',
  title: 'Visits',
  description: 'Visits planned, made and missed, with strike rate, compliance and coverage.',
  groupings: VISIT_GROUPINGS,
  period: 'range',
  takesSeller: true,
  run: async (backend, company, request) => {
    const { rows, totals } = await rateVisits(backend, company, request);
    const figures = RATE_COLUMNS.map(([field, heading, kind]): ReportColumnOf<VisitRates> => ({
      heading,
      kind,
      value: (row) => row[field],
      total: totals[field],
    }));
    const table = reportTableOf({
      title: `Visits by ${request.by}`,
      subtitle: periodLabel(request),
      columns: [...KEY_COLUMNS[request.by], ...figures],
      rows,
    });
    return { rows, totals, table };
  },
};
