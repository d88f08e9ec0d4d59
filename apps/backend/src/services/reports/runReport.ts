import type { OfficeCompany, ReportQuery, ReportSummary } from '@sfr/contract';

import type { Backend } from '../../backend';
import { invalid, notFound } from '../../errors';
import { getSeller } from '../sellers/getSeller';

import type { ReportDefinition, ReportRequest, ReportResult } from './definition';
import { REPORTS } from './registry';

export const listReports = (): ReportSummary[] =>
  REPORTS.map(({ run, groupings, ...summary }) => ({ ...summary, groupings: [...groupings] }));

/** A day or a seller that a report would ignore is refused, since its figures would be taken for narrower ones. */
const requestFor = ({ name, groupings, period, takesSeller }: ReportDefinition, query: ReportQuery): ReportRequest => {
  const { by = groupings[0], from, to, asOf, seller } = query;
  if (!groupings.includes(by))
    throw invalid(`The ${name} report is grouped by ${groupings.join(', ')}; not by "${by}"`);
  if (period === 'as-of' && (from ?? to)) throw invalid(`The ${name} report is as of one day, and takes no period`);
  if (period === 'range' && asOf) throw invalid(`The ${name} report takes a period, and no as-of day`);
  if (from && to && from > to) throw invalid(`The period starts on ${from}, after its end on ${to}`);
  if (seller !== undefined && !takesSeller) throw invalid(`The ${name} report covers all sellers, and takes none`);
  return { by, from, to, asOf, seller };
};

export const runReport = async (
  backend: Backend,
  company: OfficeCompany,
  name: string,
  query: ReportQuery,
): Promise<ReportResult> => {
  const report = REPORTS.find((candidate) => candidate.name === name);
  if (!report) throw notFound(`There is no report "${name}". Choose ${REPORTS.map((known) => known.name).join(', ')}`);
  const request = requestFor(report, query);
  const { seller: code } = request;
  if (code === undefined) return report.run(backend, company, request);

  const seller = await backend.db.read((sql) => getSeller(sql, company.id, code));
  const { table, ...figures } = await report.run(backend, company, request);
  return { ...figures, table: { ...table, title: `${table.title}, ${seller.name} (${seller.code})` } };
};
