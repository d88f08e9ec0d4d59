import {
  type Formats,
  isFigure,
  type ReportCell,
  type ReportColumn,
  type ReportTable,
  showReportCell,
  totalsColumns,
} from '@sfr/domain';
import { type Language } from '@sfr/messages';

import { type Html, html } from '../text/html';
import { printPage } from '../text/printPage';

const classOf = (column: ReportColumn) => (isFigure(column) ? 'figure' : column.kind);

/** The totals are a last row and not a footer, which would repeat on every sheet of paper. */
const reportTableHtml = (table: ReportTable, formats: Formats): Html => {
  const { columns, rows, totals } = table;
  const cellsOf = (row: readonly ReportCell[], kinds: readonly ReportColumn[]) =>
    kinds.map(
      (column, index) =>
        html`<td class="${classOf(column)}">${showReportCell(row[index] ?? null, column.kind, formats)}</td>`,
    );
  const rowOf = (row: readonly ReportCell[], kinds = columns, className = '') =>
    html`<tr class="${className}">
      ${cellsOf(row, kinds)}
    </tr>`;

  return html`<table>
    <thead>
      <tr>
        ${columns.map((column) => html`<th class="${classOf(column)}">${column.heading}</th>`)}
      </tr>
    </thead>
    <tbody>
      ${rows.map((row) => rowOf(row))}${totals && rowOf(totals, totalsColumns(table), 'total')}
    </tbody>
  </table>`;
};

/** One or more reports as a document to print. */
export const reportPage = (
  tables: readonly ReportTable[],
  companyName: string,
  formats: Formats,
  language: Language,
): string => {
  const sectionOf = (table: ReportTable) =>
    html`<h2>${table.title}</h2>
      ${table.subtitle.split('\n').map((line) => html`<p class="muted">${line}</p>`)} ${reportTableHtml(table, formats)}`;
  const sheets = tables.flatMap((table) => table.sheets ?? []);
  const pages = sheets.length > 0 ? sheets.map((sheet) => [sheet]) : [tables];

  return printPage(
    tables[0]?.title ?? companyName,
    html`${pages.map(
      (page) =>
        html`<section>
          <h1>${companyName}</h1>
          ${page.map(sectionOf)}
        </section>`,
    )}`,
    language,
  );
};
