import type { ReportCell, ReportCellKind, ReportTable } from '@sfr/domain';

import { BYTE_ORDER_MARK, delimitedText, guardFormula } from '../text/csv';
import { amountText, decimalText } from '../text/decimalText';

const FIGURE_DECIMALS = 6;

/** A cell as programs read it: ISO days, a decimal point, and rates as fractions. */
const cellText = (cell: ReportCell, kind: ReportCellKind): string => {
  if (typeof cell !== 'number') return guardFormula(cell ?? '');
  return kind === 'amount' ? amountText(cell) : decimalText(cell, 0, FIGURE_DECIMALS);
};

/** Headings and rows only, so that a column can be summed. The byte order mark tells Excel that it is UTF-8. */
export const reportCsv = ({ columns, rows }: ReportTable): string =>
  BYTE_ORDER_MARK +
  delimitedText([
    columns.map(({ heading }) => guardFormula(heading)),
    ...rows.map((row) => columns.map(({ kind }, index) => cellText(row[index] ?? null, kind))),
  ]);
