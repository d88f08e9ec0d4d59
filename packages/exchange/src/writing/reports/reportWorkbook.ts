import { isFigure, type ReportCell, type ReportColumn, type ReportTable, totalsColumns } from '@sfr/domain';
import { reportWords, type Translator } from '@sfr/messages';
import type { CellObject } from 'write-excel-file/node';

import { AMOUNT_FORMAT, columnWidths, dayCell, headingCell, numberCell, textCell, workbookBytes } from '../workbook';

const NUMBER_FORMATS = { text: 'General', day: 'General', count: '#,##0', amount: AMOUNT_FORMAT, rate: '0.00%' };

const TOTALS_STYLE = { fontWeight: 'bold', topBorderStyle: 'thin' } as const;

const cellOf = (cell: ReportCell, { kind }: ReportColumn): CellObject => {
  if (cell === null || cell === '') return {};
  if (typeof cell === 'number') return numberCell(cell, NUMBER_FORMATS[kind]);
  return kind === 'day' ? dayCell(cell) : textCell(cell);
};

/** One sheet: the title, headings that stay in view, typed cells, and the totals in bold. */
export const reportWorkbook = (
  report: ReportTable,
  company: { name: string; currency: string },
  t: Translator,
): Promise<Buffer> => {
  const { columns, totals } = report;
  const cellsOf = (row: readonly ReportCell[], kinds = columns) =>
    kinds.map((column, index) => cellOf(row[index] ?? null, column));
  const titles = [
    [{ ...textCell(report.title), fontWeight: 'bold', fontSize: 14 } as const],
    [textCell(`${company.name} · ${report.subtitle} · ${company.currency}`)],
    [],
  ];
  const table: CellObject[][] = [
    columns.map((column) => ({ ...headingCell(column.heading), align: isFigure(column) ? 'right' : 'left' })),
    ...report.rows.map((row) => cellsOf(row)),
  ];
  if (totals) table.push(cellsOf(totals, totalsColumns(report)).map((cell) => ({ ...cell, ...TOTALS_STYLE })));

  return workbookBytes([...titles, ...table], {
    sheet: t(reportWords.sheet),
    columns: columnWidths(table),
    stickyRowsCount: titles.length + 1,
    orientation: 'landscape',
  });
};
