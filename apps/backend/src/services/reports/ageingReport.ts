import type { AgeingAnswer, AgeingRow } from '@sfr/contract';
import {
  AGEING_GROUPING_LABELS,
  AGEING_GROUPINGS,
  type AgeingGrouping,
  bucketLabels,
  type ReportColumnOf,
  reportTableOf,
} from '@sfr/domain';

import { ageingOf } from '../receivables/ageing';

import type { ReportDefinition } from './definition';

const subtitleOf = ({ day, portfolioAsOf }: AgeingAnswer): string => {
  if (portfolioAsOf === null) return 'No portfolio loaded';
  const balances = `Days counted to ${day}; balances of ${portfolioAsOf}`;
  return portfolioAsOf > day ? `${balances}, since no earlier portfolio is kept` : balances;
};

const columnsOf = (by: AgeingGrouping, { edges, totals }: AgeingAnswer): ReportColumnOf<AgeingRow>[] => {
  const amount = (heading: string, value: (figures: typeof totals) => number): ReportColumnOf<AgeingRow> => ({
    heading,
    kind: 'amount',
    value,
    total: value(totals),
  });
  const code: ReportColumnOf<AgeingRow> = { heading: 'Code', kind: 'text', value: ({ key }) => key };

  return [
    { heading: AGEING_GROUPING_LABELS[by], kind: 'text', value: ({ label }) => label },
    ...(by === 'area' ? [] : [code]),
    amount('Not due', ({ notDue }) => notDue),
    ...bucketLabels(edges).map((label, bucket) => amount(label, ({ buckets }) => buckets[bucket] ?? 0)),
    amount('Overdue', ({ overdue }) => overdue),
    amount('Credits', ({ credits }) => credits),
    amount('Total due', ({ total }) => total),
  ];
};

export const ageingReport: ReportDefinition<AgeingGrouping> = {
  name: 'ageing',
  title: 'Ageing',
  description: 'What customers owe, by how long it is overdue.',
  groupings: AGEING_GROUPINGS,
  period: 'as-of',

  async run(backend, company, { by, asOf }) {
    const ageing = await ageingOf(backend, company, { by, asOf });
    const { rows, totals, portfolioAsOf } = ageing;
    const table = reportTableOf({
      title: `Ageing by ${by}`,
      subtitle: subtitleOf(ageing),
      columns: columnsOf(by, ageing),
      rows,
    });
    return { rows, totals: { ...totals, portfolioAsOf }, table };
  },
};
