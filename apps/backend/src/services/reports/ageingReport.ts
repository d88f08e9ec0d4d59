import type { AgeingAnswer, AgeingRow } from '@sfr/contract';
import {
  AGEING_GROUPINGS,
  type AgeingGrouping,
  ageingRowLabel,
  bandsOf,
  type ReportColumnOf,
  reportTableOf,
  groupedBy,
} from '@sfr/domain';
import { ageingWords, groupingWords, reportWords, type Translator } from '@sfr/messages';

import { ageingOf } from '../receivables/ageing';

import type { ReportDefinition } from './definition';

const columnsOf = (
  by: AgeingGrouping,
  { edges, totals, portfolioAsOf }: AgeingAnswer,
  t: Translator,
): ReportColumnOf<AgeingRow>[] => {
  const amount = (heading: string, value: (figures: typeof totals) => number): ReportColumnOf<AgeingRow> => ({
    heading,
    kind: 'amount',
    value,
    total: value(totals),
  });
  const code: ReportColumnOf<AgeingRow> = { heading: t(reportWords.code), kind: 'text', value: ({ key }) => key };

  return [
    { heading: t(groupingWords[by]), kind: 'text', value: (row) => ageingRowLabel(row, by, t) },
    ...(by === 'area' ? [] : [code]),
    ...bandsOf(totals, edges).flatMap(({ band, label }) =>
      band === 'credits'
        ? []
        : amount(t(label), ({ notDue, buckets }) => (band === 'notDue' ? notDue : (buckets[band] ?? 0))),
    ),
    amount(t(reportWords.overdue), ({ overdue }) => overdue),
    amount(t(reportWords.credits), ({ credits }) => credits),
    amount(t(reportWords.totalDue), ({ total }) => total),
    // A CSV file has no subtitle to say it.
    { heading: t(ageingWords.balancesOf), kind: 'day', value: () => portfolioAsOf },
  ];
};

export const ageingReport: ReportDefinition<AgeingGrouping> = {
  name: 'ageing',
  title: reportWords.ageing,
  description: reportWords.ageingAbout,
  groupings: AGEING_GROUPINGS,
  period: 'as-of',
  takesSeller: true,

  async run(backend, company, { by, asOf, seller, t }) {
    const ageing = await ageingOf(backend, company, { by, asOf, seller });
    const { rows, totals, portfolioAsOf } = ageing;
    const table = reportTableOf(t, {
      title: t(reportWords.ageingBy, groupedBy(by, t)),
      subtitle:
        portfolioAsOf === null
          ? t(ageingWords.noPortfolio)
          : t(ageingWords.subtitle, { day: ageing.day, asOf: portfolioAsOf }),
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
