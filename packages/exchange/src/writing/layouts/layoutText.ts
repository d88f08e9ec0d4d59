import type { Layout } from '@sfr/contract';

import type { FrozenOrder } from '../frozenOrder';
import type { Codes } from '../targets/target';
import { BYTE_ORDER_MARK, CRLF, delimitedText } from '../text/csv';

import { cellStyleOf, cellWriter, headingsOf, isTextKind } from './cellText';
import { type Column, columnOf, rowMaker } from './columns';

/** Figures stand to the right of their column, and everything else to the left. */
const pad = (text: string, { field, width }: Column): string =>
  isTextKind(field.kind) || field.kind === 'day' ? text.padEnd(width ?? 0) : text.padStart(width ?? 0);

/** A layout as text: how a file starts, and what each run of orders adds. */
export const layoutText = (layout: Layout, codes: Codes) => {
  const style = cellStyleOf(layout);
  const columns = layout.columns.map(columnOf);
  const rowsOf = rowMaker({ ...layout, columns }, codes, (column) => cellWriter(column, style));

  const fixedLine = (row: string[]) => columns.map((column, index) => pad(row[index] ?? '', column)).join('') + CRLF;
  const join = (rows: string[][]) =>
    layout.file === 'fixed-width' ? rows.map(fixedLine).join('') : delimitedText(rows, layout.delimiter);

  const headings = headingsOf(columns, style).map((heading, index) =>
    layout.file === 'fixed-width' ? heading.slice(0, columns[index]?.width ?? undefined) : heading,
  );
  const headingRows = layout.headingRow ? [headings] : [];
  return {
    headingRows,
    start: (layout.encoding === 'utf-8-bom' ? BYTE_ORDER_MARK : '') + join(headingRows),
    rowsOf,
    textOf: (orders: readonly FrozenOrder[]) => join(orders.flatMap(rowsOf)),
  };
};
