import { groupingWords, reportWords, type Translator } from '@sfr/messages';

import type { DayRange } from '../days';
import type { Formats } from '../formats';
import { type Amount } from '../money';

/** A `rate` is a fraction, shown as a percentage. */
export const REPORT_CELL_KINDS = ['text', 'day', 'count', 'amount', 'rate'] as const;

export type ReportCellKind = (typeof REPORT_CELL_KINDS)[number];

/** Null is a figure that does not exist, such as a rate of nothing. */
export type ReportCell = string | number | null;

export interface ReportColumn {
  heading: string;
  kind: ReportCellKind;
}

/** Any report in one reader's words, ready to be shown, printed or written to a file. */
export interface ReportTable {
  title: string;
  subtitle: string;
  columns: ReportColumn[];
  rows: ReportCell[][];
  /** Figures, after the row's label. */
  totals: ReportCell[] | null;
  /** The same rows as tables of their own. On paper they stand in its place, each on a new page. */
  sheets?: ReportTable[];
}

export interface ReportColumnOf<Row> extends ReportColumn {
  value: (row: Row) => ReportCell;
  total?: ReportCell;
}

/** The table has a totals row when any column has a total. */
export const reportTableOf = <Row>(
  t: Translator,
  report: {
    title: string;
    subtitle: string;
    columns: readonly ReportColumnOf<Row>[];
    rows: readonly Row[];
  },
): ReportTable => {
  const { title, subtitle, columns, rows } = report;
  const totals = columns.map(({ total }, index) => total ?? (index === 0 ? t(reportWords.total) : null));
  return {
    title,
    subtitle,
    columns: columns.map(({ heading, kind }) => ({ heading, kind })),
    rows: rows.map((row) => columns.map((column) => column.value(row))),
    totals: columns.some(({ total }) => total !== undefined) ? totals : null,
  };
};

export const isFigure = ({ kind }: ReportColumn): boolean => kind !== 'text' && kind !== 'day';

/** The columns as the totals row has them: its label is text, also under a heading of days. */
export const totalsColumns = ({ columns }: ReportTable): ReportColumn[] =>
  columns.map((column) => (isFigure(column) ? column : { ...column, kind: 'text' }));

/** A cell as people read it. */
export const showReportCell = (cell: ReportCell, kind: ReportCellKind, formats: Formats): string => {
  if (cell === null) return '';
  if (typeof cell === 'string') return kind === 'day' ? formats.day(cell) : cell;
  if (kind === 'amount') return formats.money(cell);
  return kind === 'rate' ? formats.percent(cell) : formats.number(cell);
};

export const periodLabel = ({ from, to }: Partial<DayRange>, t: Translator): string => {
  if (from && to) return from === to ? t(reportWords.oneDay, { day: from }) : t(reportWords.fromTo, { from, to });
  if (from) return t(reportWords.from, { from });
  return to ? t(reportWords.upTo, { to }) : t(reportWords.allDays);
};

export type ReportGrouping = keyof typeof groupingWords;

export const REPORT_GROUPINGS = Object.keys(groupingWords) as ReportGrouping[];

/** The value for a title such as "Sales by {by}". */
export const groupedBy = (by: ReportGrouping, t: Translator) => ({ by: t(groupingWords[by]).toLowerCase() });

interface Keyed {
  key: string;
  label: string;
}

/** The columns that say which group a row is: its day, its name, or the code and name of a record. */
export const groupColumns = (by: ReportGrouping, t: Translator): ReportColumnOf<Keyed>[] => {
  const heading = t(groupingWords[by]);
  if (by === 'date') return [{ heading, kind: 'day', value: (row) => row.key }];
  const name: ReportColumnOf<Keyed> = { heading, kind: 'text', value: (row) => row.label };
  const hasCode = ['product', 'seller', 'customer', 'reason'].includes(by);
  return hasCode ? [{ heading: t(reportWords.code), kind: 'text', value: (row) => row.key }, name] : [name];
};

const CHARGE_HEADINGS = { net: reportWords.net, tax: reportWords.tax, amount: reportWords.amount };

type Charged = Record<'net' | 'tax' | 'amount', Amount>;

export const chargeColumns = (totals: Charged, t: Translator): ReportColumnOf<Charged>[] =>
  (['net', 'tax', 'amount'] as const).map((figure) => ({
    heading: t(CHARGE_HEADINGS[figure]),
    kind: 'amount',
    value: (row) => row[figure],
    total: totals[figure],
  }));
