import { type OfficeCompany, type ReportFileType, type ReportQuery } from '@sfr/contract';
import { foldText, type ReportTable } from '@sfr/domain';
import { CSV_MEDIA_TYPE, reportCsv, reportPage, reportWorkbook, XLSX_MEDIA_TYPE } from '@sfr/exchange';

import { type Backend } from '../../backend';

import { readerOf, runReport } from './runReport';

type FileQuery = ReportQuery & { type: ReportFileType };

const MEDIA_TYPES: Record<ReportFileType, string> = { csv: CSV_MEDIA_TYPE, xlsx: XLSX_MEDIA_TYPE, html: 'text/html' };

const contentOf = (table: ReportTable, company: OfficeCompany, { type, locale }: FileQuery) => {
  const { t, formats } = readerOf(company, locale);
  if (type === 'xlsx') return reportWorkbook(table, company, t);
  return type === 'csv' ? reportCsv(table) : reportPage([table], company.name, formats, t.language);
};

/** Named after the company, the report and its days. A CSV is for programs, so it is the same for every reader. */
export const reportFile = async (backend: Backend, company: OfficeCompany, report: string, asked: FileQuery) => {
  const query = asked.type === 'csv' ? { ...asked, locale: undefined } : asked;
  const result = await runReport(backend, company, report, query);
  const days = result.days ?? [query.from, query.to, query.asOf].filter(Boolean);
  const name = [company.id, foldText(result.table.title), ...new Set(days)].join('-').replace(/\W+/g, '-');
  const content = await contentOf(result.table, company, query);
  return { result, file: { name: `${name}.${query.type}`, mediaType: MEDIA_TYPES[query.type], content } };
};
