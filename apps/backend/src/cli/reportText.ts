import { type Formats, isFigure, type ReportCell, type ReportTable, showReportCell, totalsColumns } from '@sfr/domain';

const GAP = '  ';

export const rowCount = (count: number): string => `${count} ${count === 1 ? 'row' : 'rows'}`;

/** A report in aligned columns, for a terminal. Control characters in users' text are not passed on to it. */
export const reportText = (table: ReportTable, formats: Formats): string => {
  const { title, subtitle, columns, rows, totals } = table;
  const heading = `${title} (${subtitle})`;
  if (rows.length === 0) return `${heading}\nNothing to report.`;

  const show = (row: readonly ReportCell[], kinds = columns) =>
    kinds.map(({ kind }, index) => showReportCell(row[index] ?? null, kind, formats).replace(/\p{Cc}/gu, ' '));
  const headings = columns.map((column) => column.heading);
  const body = rows.map((row) => show(row));
  const foot = totals ? [show(totals, totalsColumns(table))] : [];

  const everyRow = [headings, ...body, ...foot];
  const widths = columns.map((_, index) => everyRow.reduce((most, row) => Math.max(most, row[index]?.length ?? 0), 0));
  const rule = widths.map((width) => '-'.repeat(width));
  const lineOf = (cells: string[]) =>
    columns
      .map((column, index) => {
        const [cell = '', width = 0] = [cells[index], widths[index]];
        return isFigure(column) ? cell.padStart(width) : cell.padEnd(width);
      })
      .join(GAP)
      .trimEnd();

  return [heading, '', ...[headings, rule, ...body, rule, ...foot].map(lineOf)].join('\n');
};
