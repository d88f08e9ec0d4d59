import type { ReportQuery, ReportSummary } from '@sfr/contract';
import { firstOfMonth } from '@sfr/domain';

import { useFilters, useToday } from '../../hooks';

/** The filters stay from one report to the next, and each report is asked only with those that it takes. */
export const useReportFilters = (reports: readonly ReportSummary[] = []) => {
  const today = useToday();
  const [filters, setFilters] = useFilters({
    name: '',
    by: '',
    from: firstOfMonth(today),
    to: today,
    asOf: today,
    seller: '',
  });
  const { from, to, asOf, seller } = filters;
  const report = reports.find(({ name }) => name === filters.name) ?? reports[0];

  const query: ReportQuery = {
    by: report?.groupings.find((grouping) => grouping === filters.by) ?? report?.groupings[0],
    ...(report?.period === 'range' ? { from, to } : { asOf }),
    ...(report?.takesSeller && { seller }),
  };
  return { report, query, setFilters };
};
