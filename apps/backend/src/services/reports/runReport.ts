import type { OfficeCompany, ReportQuery, ReportSummary } from '@sfr/contract';
import { createFormats } from '@sfr/domain';
import { createTranslator, inEnglish, languageOf, type Translator } from '@sfr/messages';

import type { Backend } from '../../backend';
import { invalid, notFound } from '../../errors';
import { getSeller } from '../sellers/getSeller';

import type { ReportDefinition, ReportRequest, ReportResult } from './definition';
import { REPORTS } from './registry';

/** A program or a command names no locale, and gets English with days as they are on the wire. */
export const readerOf = ({ currency, timeZone }: OfficeCompany, locale?: string) => {
  const formats = createFormats(currency, locale, timeZone);
  return { formats, t: locale === undefined ? inEnglish : createTranslator(languageOf(locale), formats) };
};

export const listReports = (t: Translator = inEnglish): ReportSummary[] =>
  REPORTS.map(({ run, title, description, groupings, ...summary }) => ({
    ...summary,
    title: t(title),
    description: t(description),
    groupings: [...groupings],
  }));

/** A day or a seller that a report would ignore is refused, since its figures would be taken for narrower ones. */
const requestFor = (report: ReportDefinition, query: ReportQuery, t: Translator): ReportRequest => {
  const { name, groupings, period, takesSeller } = report;
  const { by: asked = groupings[0], from, to, asOf, seller, batch } = query;
  const by = groupings.find((grouping) => grouping === asked);
  if (!by) throw invalid({ code: 'report_grouping', params: { name, groupings, by: asked } });
  if (period === 'as-of' && (from ?? to)) throw invalid({ code: 'report_takes_no_period', params: { name } });
  if (period === 'range' && asOf) throw invalid({ code: 'report_takes_no_day', params: { name } });
  if (period === 'batch' && (from ?? to ?? asOf)) throw invalid({ code: 'report_takes_only_batch', params: { name } });
  if (period !== 'batch' && batch !== undefined) throw invalid({ code: 'report_takes_no_batch', params: { name } });
  if (from && to && from > to) throw invalid({ code: 'period_reversed', params: { from, to } });
  if (seller !== undefined && !takesSeller) throw invalid({ code: 'report_takes_no_seller', params: { name } });
  return { by, from, to, asOf, seller, batch, t };
};

export const runReport = async (
  backend: Backend,
  company: OfficeCompany,
  name: string,
  query: ReportQuery,
): Promise<ReportResult> => {
  const report = REPORTS.find((candidate) => candidate.name === name);
  if (!report) throw notFound({ code: 'no_such_report', params: { name, known: REPORTS.map((known) => known.name) } });
  const request = requestFor(report, query, readerOf(company, query.locale).t);
  const { seller: code } = request;
  if (code === undefined) return report.run(backend, company, request);

  const seller = await backend.db.read((sql) => getSeller(sql, company.id, code));
  const { table, ...figures } = await report.run(backend, company, request);
  return { ...figures, table: { ...table, title: `${table.title}, ${seller.name} (${seller.code})` } };
};
