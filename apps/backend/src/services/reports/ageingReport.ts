import type { AgeingAnswer, AgeingRow } from '@sfr/contract';
import {
  AGEING_GROUPINGS,
  type AgeingGrouping,
  bucketLabels,
  type ReportColumnOf,
  reportTableOf,
  groupedBy,
} from '@sfr/domain';
import { groupingWords, reportWords, type Translator } from '@sfr/messages';

import { ageingOf } from '../receivables/ageing';

import type { ReportDefinition } from './definition';

const subtitleOf = ({ day, portfolioAsOf }: AgeingAnswer): string => {
  if (portfolioAsOf === null) return 'No portfolio loaded';
  const balances = `Days counted to ${day}; balances of ${portfolioAsOf}`;
  return portfolioAsOf > day ? `${balances}, since no earlier portfolio is kept` : balances;
};

const columnsOf = (by: AgeingGrouping, { edges, totals }: AgeingAnswer, t: Translator): ReportColumnOf<AgeingRow>[] => {
  const amount = (heading: string, value: (figures: typeof totals) => number): ReportColumnOf<AgeingRow> => ({
    heading,
    kind: 'amount',
    value,
    total: value(totals),
  });
  const code: ReportColumnOf<AgeingRow> = { heading: t(reportWords.code), kind: 'text', value: ({ key }) => key };

  return [
    { heading: t(groupingWords[by]), kind: 'text', value: ({ label }) => label },
    ...(by === 'area' ? [] : [code]),
    amount(t(reportWords.notDue), ({ notDue }) => notDue),
    ...bucketLabels(edges).map((label, bucket) => amount(label, ({ buckets }) => buckets[bucket] ?? 0)),
    amount(t(reportWords.overdue), ({ overdue }) => overdue),
    amount(t(reportWords.credits), ({ credits }) => credits),
    amount(t(reportWords.totalDue), ({ total }) => total),
  ];
};

export const ageingReport: ReportDefinition<AgeingGrouping> = {
  name: 'ageing',
  title: reportWords.ageing,
  description: reportWords.ageingAbout,
  groupings: AGEING_GROUPINGS,
  period: 'as-of',

  async run(backend, company, { by, asOf, t }) {
    const ageing = await ageingOf(backend, company, { by, asOf });
    const { rows, totals, portfolioAsOf } = ageing;
    const table = reportTableOf(t, {
      title: t(reportWords.ageingBy, groupedBy(by, t)),
      subtitle: subtitleOf(ageing),
      columns: columnsOf(by, ageing, t),
      rows,
    });
    return {
      rows,
      totals: { ...totals, portfolioAsOf },
      table,
      days: portfolioAsOf === null ? [] : [ageing.day, portfolioAsOf],
    };
  },
};
