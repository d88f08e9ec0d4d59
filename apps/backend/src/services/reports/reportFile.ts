import type { OfficeCompany, ReportFileType } from '@sfr/contract';
import { createFormats, DAYS_IN_TEXT, foldText, type ReportTable } from '@sfr/domain';
import { CSV_MEDIA_TYPE, reportCsv, reportPage, reportWorkbook, XLSX_MEDIA_TYPE } from '@sfr/exchange';

const MEDIA_TYPES: Record<ReportFileType, string> = { csv: CSV_MEDIA_TYPE, xlsx: XLSX_MEDIA_TYPE, html: 'text/html' };

const contentOf = (table: ReportTable, company: OfficeCompany, type: ReportFileType) => {
  if (type === 'xlsx') return reportWorkbook(table, company);
  return type === 'csv' ? reportCsv(table) : reportPage([table], company.name, createFormats(company.currency));
};

/** Named after the company, the report and its days. */
export const reportFile = async (table: ReportTable, company: OfficeCompany, type: ReportFileType) => {
  const days = table.subtitle.match(DAYS_IN_TEXT) ?? [];
  const name = [company.id, foldText(table.title), ...new Set(days)].join('-').replace(/\W+/g, '-');
  return { name: `${name}.${type}`, mediaType: MEDIA_TYPES[type], content: await contentOf(table, company, type) };
};
