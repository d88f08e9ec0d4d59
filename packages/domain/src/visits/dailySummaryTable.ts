import { groupingWords, reportWords, type Translator } from '@sfr/messages';

import type { DayRange } from '../days';
import { periodLabel, type ReportTable, reportTableOf } from '../reports/table';

import type { DaySummary } from './tally';

const reasonsText = ({ reasons }: DaySummary) => reasons.map(({ label, count }) => `${label}: ${count}`).join('; ');

export const dailySummaryTable = (days: readonly DaySummary[], period: DayRange, t: Translator): ReportTable =>
  reportTableOf(t, {
    title: t(reportWords.dailySummary),
    subtitle: periodLabel(period, t),
    columns: [
      { heading: t(groupingWords.date), kind: 'day', value: (day) => day.date },
      { heading: t(reportWords.planned), kind: 'count', value: (day) => day.planned },
      { heading: t(reportWords.visited), kind: 'count', value: (day) => day.made },
      { heading: t(reportWords.ordered), kind: 'count', value: (day) => day.ordered },
      { heading: t(reportWords.noSale), kind: 'count', value: (day) => day.noSale },
      { heading: t(reportWords.strikeRateOfVisited), kind: 'rate', value: (day) => day.strikeRate },
      { heading: t(reportWords.reasons), kind: 'text', value: reasonsText },
    ],
    rows: days,
  });
