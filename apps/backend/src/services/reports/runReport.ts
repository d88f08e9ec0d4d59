import type { OfficeCompany, ReportQuery, ReportSummary } from '@sfr/contract';

import type { Backend } from '../../backend';
import { invalid, notFound } from '../../errors';

import type { ReportDefinition, ReportRequest, ReportResult } from './definition';
import { REPORTS } from './registry';

export const listReports = (): ReportSummary[] =>
  REPORTS.map(({ name, title, description, groupings, period }) => ({
    name,
    title,
    description,
    groupings: [...groupings],
    period,
  }));

/** A day that a report would ignore is refused, since its figures would be taken for that period's. */
const requestFor = ({ name, groupings, period }: ReportDefinition, query: ReportQuery): ReportRequest => {
  const { by = groupings[0], from, to, asOf } = query;
  if (!groupings.includes(by))
    throw invalid(`The ${name} report is grouped by ${groupings.join(', ')}; not by "${by}"`);
  if (period === 'as-of' && (from ?? to)) throw invalid(`The ${name} report is as of one day, and takes no period`);
  if (period === 'range' && asOf) throw invalid(`The ${name} report takes a period, and no as-of day`);
  if (from && to && from > to) throw invalid(`The period starts on ${from}, after its end on ${to}`);
  return { by, from, to, asOf };
};

export const runReport = async (
  backend: Backend,
  company: OfficeCompany,
  name: string,
  query: ReportQuery,
): Promise<ReportResult> => {
  const report = REPORTS.find((candidate) => candidate.name === name);
  if (!report) throw notFound(`There is no report "${name}". Choose ${REPORTS.map((known) => known.name).join(', ')}`);
  return report.run(backend, company, requestFor(report, query));
};
