import type { Layout } from '@sfr/contract';
import type { Cell } from 'write-excel-file/node';

import type { FileWriter } from '../exportFormat';
import { type FrozenDocument } from '../frozen';
import { cellStyleOf, cellWriter, isTextKind } from '../layouts/cellText';
import { rowMaker, type Table } from '../layouts/columns';
import { type FieldValue, type ColumnFacts } from '../layouts/fields';
import type { Codes } from '../targets/target';
import { AMOUNT_FORMAT, columnWidths, dayCell, headingCell, numberCell, textCell, workbookBytes } from '../workbook';

/** A workbook is built in memory, so it holds far fewer rows than Excel's own 1,048,576. */
export const WORKBOOK_ROWS = 25_000;

const NUMBER_FORMATS = { count: '0', amount: AMOUNT_FORMAT, price: `${AMOUNT_FORMAT}#####`, percent: '0.00##' };

const workbookCellMaker = (column: ColumnFacts, layout: Omit<Layout, 'columns'>) => {
  const { kind } = column.field;
  const textOf = cellWriter(column, cellStyleOf(layout));
  return (value: FieldValue): Cell => {
    if (value === '') return null;
    if (isTextKind(kind)) return textCell(textOf(value));
    if (kind === 'day') return dayCell(String(value), layout.dateStyle.toLowerCase());
    return numberCell(Number(value), NUMBER_FORMATS[kind]);
  };
};

export const openWorkbookFile = <Frozen extends FrozenDocument>(
  layout: Table<Frozen>,
  codes: Codes,
): FileWriter<Frozen> => {
  const rowsOf = rowMaker(layout, codes, (column) => workbookCellMaker(column, layout));
  const rows: Cell[][] = layout.headingRow ? [layout.columns.map(({ heading }) => headingCell(heading))] : [];
  return {
    add: (documents) => {
      for (const document of documents) rows.push(...rowsOf(document));
      return Buffer.alloc(0);
    },
    close: () =>
      workbookBytes(rows, {
        sheet: layout.sheet || (layout.kind === 'orders' ? 'Orders' : 'Payments'),
        columns: columnWidths(rows),
        stickyRowsCount: layout.headingRow ? 1 : undefined,
      }),
  };
};
