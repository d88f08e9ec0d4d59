import { type Cell, columnsOf, type ImportColumn, type ImportKind, type MasterRecord } from '@sfr/contract';
import writeWorkbook from 'write-excel-file/node';

import { BYTE_ORDER_MARK, type CsvCell, delimitedText } from '../writing/text/csv';

import { guardedForCsv, guardedForWorkbook } from './cellText';

const COLUMN_WIDTH = 18;
const TEXT_FORMAT = '@';

const plainCellOf = (cell: Cell | undefined): CsvCell => {
  if (typeof cell === 'boolean') return cell ? 'yes' : 'no';
  return cell ?? null;
};

/** 1.234 could be a thousand and more; 1.2340 cannot. */
const unmistakable = (value: number): string => String(value).replace(/\.\d{3}$/, '$&0');

const csvCellOf = (cell: CsvCell): string =>
  typeof cell === 'number' ? unmistakable(cell) : guardedForCsv(cell ?? '');

const workbookCellOf = (column: ImportColumn, cell: CsvCell) => {
  if (cell === null || cell === '') return null;
  const value = typeof cell === 'string' ? guardedForWorkbook(cell) : cell;
  return column.type === 'code' ? { value, format: TEXT_FORMAT } : { value };
};

/** Records as a file that the same kind's import reads back unchanged. With no records, it is that kind's template. */
export const writeTable = async (kind: ImportKind, records: MasterRecord[], format: 'csv' | 'xlsx') => {
  const columns = columnsOf(kind).filter(([name]) => records.length > 0 || name !== 'seen_batch');
  const headings = columns.map(([name]) => name);

  if (format === 'csv') {
    const rows = records.map((record) => headings.map((name) => csvCellOf(plainCellOf(record[name]))));
    return Buffer.from(BYTE_ORDER_MARK + delimitedText([headings, ...rows]));
  }
  const rows = records.map((record) =>
    columns.map(([name, column]) => workbookCellOf(column, plainCellOf(record[name]))),
  );
  return writeWorkbook([headings.map((value) => ({ value, fontWeight: 'bold' as const })), ...rows], {
    sheet: kind,
    stickyRowsCount: 1,
    columns: headings.map(() => ({ width: COLUMN_WIDTH })),
  }).toBuffer();
};
