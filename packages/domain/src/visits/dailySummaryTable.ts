import type { DayRange } from '../days';
import { periodLabel, type ReportTable, reportTableOf } from '../reports/table';

import type { DaySummary } from './tally';

const reasonsText = ({ reasons }: DaySummary) => reasons.map(({ label, count }) => `${label}: ${count}`).join('; ');

export const dailySummaryTable = (days: readonly DaySummary[], period: DayRange): ReportTable =>
  reportTableOf({
    title: 'Daily summary',
    subtitle: periodLabel(period),
    columns: [
      { heading: 'Date', kind: 'day', value: (day) => day.date },
      { heading: 'Planned', kind: 'count', value: (day) => day.planned },
      { heading: 'Visited', kind: 'count', value: (day) => day.made },
      { heading: 'Ordered', kind: 'count', value: (day) => day.ordered },
      { heading: 'No sale', kind: 'count', value: (day) => day.noSale },
      { heading: 'Strike rate (of visited)', kind: 'rate', value: (day) => day.strikeRate },
      { heading: 'Reasons', kind: 'text', value: reasonsText },
    ],
    rows: days,
  });
