import type { Layout } from '@sfr/contract';

import type { FrozenOrder } from '../frozenOrder';
import type { Codes } from '../targets/target';
import { BYTE_ORDER_MARK, cellQuoter, joinRows } from '../text/csv';

import { cellStyleOf, cellWriter, headingText, isTextKind } from './cellText';
import { type Column, columnOf, rowMaker } from './columns';

const asItIs = (text: string) => text;

/** Makes a column's text ready for its place in a row: padded, with figures to the right, or quoted. */
const fitterFor = ({ file, delimiter, decimalMark }: Layout, { field, width }: Column) => {
  const isFigure = !isTextKind(field.kind) && field.kind !== 'day';
  if (file === 'fixed-width') {
    return (text: string) => (isFigure ? text.padStart(width ?? 0) : text.padEnd(width ?? 0));
  }
  return file === 'workbook' || (isFigure && decimalMark !== delimiter) ? asItIs : cellQuoter(delimiter);
};

/** A layout as text: how a file starts, and what each run of orders adds. */
export const layoutText = (layout: Layout, codes: Codes) => {
  const style = cellStyleOf(layout);
  const columns = layout.columns.map(columnOf);
  const isFixed = layout.file === 'fixed-width';
  const separator = isFixed ? '' : layout.delimiter;

  const rowsOf = rowMaker({ ...layout, columns }, codes, (column) => {
    const write = cellWriter(column, style);
    const fit = fitterFor(layout, column);
    return (value) => fit(write(value));
  });

  const headings = columns.map((column) => {
    const text = headingText(column.heading, style);
    if (isFixed) return fitterFor(layout, column)(text.slice(0, column.width ?? 0));
    return layout.file === 'workbook' ? text : cellQuoter(separator)(text);
  });
  const headingRows = layout.headingRow ? [headings] : [];

  return {
    headingRows,
    rowsOf,
    start: (layout.encoding === 'utf-8-bom' ? BYTE_ORDER_MARK : '') + joinRows(headingRows, separator),
    textOf: (orders: readonly FrozenOrder[]) => orders.map((order) => joinRows(rowsOf(order), separator)).join(''),
  };
};
