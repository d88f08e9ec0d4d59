import type { Layout } from '@sfr/contract';
import type { Cell } from 'write-excel-file/node';

import { cellStyleOf, cellWriter, isTextKind } from '../layouts/cellText';
import { type Column, columnOf, rowMaker } from '../layouts/columns';
import type { FieldValue } from '../layouts/fields';
import type { FileWriter } from '../orderFormat';
import type { Codes } from '../targets/target';
import { AMOUNT_FORMAT, columnWidths, dayCell, headingCell, numberCell, textCell, workbookBytes } from '../workbook';

/** A workbook is built in memory, so it holds far fewer rows than Excel's own 1,048,576. */
export const WORKBOOK_ROWS = 25_000;

const NUMBER_FORMATS = { count: '0', amount: AMOUNT_FORMAT, price: `${AMOUNT_FORMAT}#####`, percent: '0.00##' };

const workbookCellMaker = (column: Column, layout: Layout) => {
  const { kind } = column.field;
  const textOf = cellWriter(column, cellStyleOf(layout));
  return (value: FieldValue): Cell => {
    if (value === '') return null;
    if (isTextKind(kind)) return textCell(textOf(value));
    if (kind === 'day') return dayCell(String(value), layout.dateStyle.toLowerCase());
    return numberCell(Number(value), NUMBER_FORMATS[kind]);
  };
};

export const openWorkbookFile = (layout: Layout, codes: Codes): FileWriter => {
  const columns = layout.columns.map(columnOf);
  const rowsOf = rowMaker({ ...layout, columns }, codes, (column) => workbookCellMaker(column, layout));
  const rows: Cell[][] = layout.headingRow ? [columns.map(({ heading }) => headingCell(heading))] : [];
  return {
    add: (orders) => {
      for (const order of orders) rows.push(...rowsOf(order));
      return Buffer.alloc(0);
    },
    close: () =>
      workbookBytes(rows, {
        sheet: 'Orders',
        columns: columnWidths(rows),
        stickyRowsCount: layout.headingRow ? 1 : undefined,
      }),
  };
};
