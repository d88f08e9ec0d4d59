import type { DayRange } from '../days';
import type { Formats } from '../formats';

/** A `rate` is a fraction, shown as a percentage. */
export const REPORT_CELL_KINDS = ['text', 'day', 'count', 'amount', 'rate'] as const;

export type ReportCellKind = (typeof REPORT_CELL_KINDS)[number];

/** Null is a figure that does not exist, such as a rate of nothing. */
export type ReportCell = string | number | null;

export interface ReportColumn {
  heading: string;
  kind: ReportCellKind;
}

/** Any report, ready to be shown, printed or written to a file. */
export interface ReportTable {
  title: string;
  subtitle: string;
  columns: ReportColumn[];
  rows: ReportCell[][];
  totals: ReportCell[] | null;
}

export interface ReportColumnOf<Row> extends ReportColumn {
  value: (row: Row) => ReportCell;
  total?: ReportCell;
}

export const TOTAL_LABEL = 'Total';

/** The table has a totals row when any column has a total. */
export const reportTableOf = <Row>(report: {
  title: string;
  subtitle: string;
  columns: readonly ReportColumnOf<Row>[];
  rows: readonly Row[];
}): ReportTable => {
  const { title, subtitle, columns, rows } = report;
  const totals = columns.map(({ total }, index) => total ?? (index === 0 ? TOTAL_LABEL : null));
  return {
    title,
    subtitle,
    columns: columns.map(({ heading, kind }) => ({ heading, kind })),
    rows: rows.map((row) => columns.map((column) => column.value(row))),
    totals: columns.some(({ total }) => total !== undefined) ? totals : null,
  };
};

export const isFigure = ({ kind }: ReportColumn): boolean => kind !== 'text' && kind !== 'day';

/** A cell as people read it. */
export const showReportCell = (cell: ReportCell, kind: ReportCellKind, formats: Formats): string => {
  if (cell === null) return '';
  if (typeof cell === 'string') return kind === 'day' && cell !== TOTAL_LABEL ? formats.day(cell) : cell;
  if (kind === 'amount') return formats.money(cell);
  return kind === 'rate' ? formats.percent(cell) : formats.number(cell);
};

/** Finds the days that a subtitle names. */
export const DAYS_IN_TEXT = /\d{4}-\d{2}-\d{2}/g;

export const periodLabel = ({ from, to }: Partial<DayRange>): string => {
  if (from && to) return from === to ? from : `${from} to ${to}`;
  if (from) return `From ${from}`;
  return to ? `Up to ${to}` : 'All days';
};
