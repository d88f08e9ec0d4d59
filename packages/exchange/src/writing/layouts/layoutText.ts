import type { FrozenDocument } from '../frozen';
import type { Codes } from '../targets/target';
import { BYTE_ORDER_MARK, CRLF, delimitedText } from '../text/csv';

import { cellStyleOf, cellWriter, cutTo, headingText, isTextKind, widthOf } from './cellText';
import { rowMaker, type Table } from './columns';
import { type ColumnFacts } from './fields';

/** A table as text: how a file starts, and what each run of documents adds. */
export const layoutText = <Frozen extends FrozenDocument>(table: Table<Frozen>, codes: Codes) => {
  const style = cellStyleOf(table);
  const isFixed = table.file === 'fixed-width';

  /** Figures go to the right. */
  const padded = (text: string, { field, width }: ColumnFacts) => {
    const padding = ' '.repeat(Math.max(0, (width ?? 0) - widthOf(text, style)));
    return isTextKind(field.kind) || field.kind === 'day' ? text + padding : padding + text;
  };
  const joined = (rows: string[][]) =>
    isFixed ? rows.map((row) => row.join('') + CRLF).join('') : delimitedText(rows, table.delimiter);

  const rowsOf = rowMaker(table, codes, (column) => {
    const write = cellWriter(column, style);
    return isFixed ? (value) => padded(write(value), column) : write;
  });
  const headings = table.columns.map((column) => {
    const text = headingText(column.heading, style);
    return isFixed ? padded(cutTo(text, column.width ?? 0, style), column) : text;
  });
  const headingRows = table.headingRow ? [headings] : [];

  return {
    headingRows,
    rowsOf,
    joined,
    start: (table.encoding === 'utf-8-bom' ? BYTE_ORDER_MARK : '') + joined(headingRows),
    textOf: (documents: readonly Frozen[]) => joined(documents.flatMap(rowsOf)),
  };
};
