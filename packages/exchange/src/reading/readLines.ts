import type { Cell, ImportColumn, ImportSettings } from '@sfr/contract';

import { DATE_ORDER, DECIMAL_MARK, Evidence } from './conventions';
import { forEachPaced } from './forEachPaced';
import type { ProblemList } from './ProblemList';
import { cellReaderOf, checkNumber, type Value } from './readCell';
import { BadCell, type Convention, type DateOrder, Spelled } from './reading';

const LINES_BETWEEN_REPORTS = 5_000;
const EMPTY = new BadCell({ code: 'cell_empty' });

/** A row of cells, under the number that the user knows it by. */
export interface Line {
  row: number;
  cells: (Cell | undefined)[];
  /** Where one row is several records, which of its price lists or weekdays this is, and the cell under it. */
  across?: { label: string; cell: Cell | undefined };
}

/** How a column is read from each line. */
export interface Field {
  name: string;
  column: ImportColumn;
  /** -1 when it has no heading of its own. */
  cellIndex: number;
  /** Gives its cell, in place of the one at `cellIndex`. */
  derive?: (line: Line) => Cell | undefined;
  /** Turns the file's words into ours. */
  reword?: (written: string) => string;
  /** What a blank cell means, where that is not the column's rule. */
  blank?: Value | BadCell;
}

/** A line's values by column. A cell that could not be read is left out. */
export type RawRow = { row: number } & Partial<Record<string, Value>>;

export interface LineReading {
  settings: ImportSettings;
  problems: ProblemList;
  /** A cell's text, or undefined when the line leaves that column alone. */
  writtenIn: (cell: Cell | undefined) => string | undefined;
  /** For dates that nothing in the file settles. */
  usualDateOrder?: DateOrder;
  /** In pesos, 480.988 is never four hundred and eighty. */
  hasLargeAmounts?: boolean;
  onProgress?: (done: number, total: number) => void;
  /** Empties each line that has been read, so that a large file is not held as cells and as rows at once. */
  isLastReading?: boolean;
}

export interface ReadLines {
  rows: RawRow[];
  /** Those of the rows that have a problem. */
  faulty: Set<RawRow>;
}

export const cellIn = (line: Line, { derive, cellIndex }: Field): Cell | undefined =>
  derive ? derive(line) : line.cells[cellIndex];

export const readLines = async (lines: readonly Line[], fields: Field[], reading: LineReading) => {
  const { settings, problems, writtenIn, usualDateOrder, hasLargeAmounts, onProgress, isLastReading } = reading;
  const dates = new Evidence(DATE_ORDER, settings);
  const numbers = new Evidence(DECIMAL_MARK, settings);
  const readers = fields.map((field) => ({
    ...field,
    read: cellReaderOf(field.column),
    evidence: field.column.type === 'day' ? dates : numbers,
    /** The indexes of the lines whose cell could go either way. */
    waiting: [] as number[],
  }));
  type Reader = (typeof readers)[number];

  const rows: RawRow[] = [];
  const faulty = new Set<RawRow>();

  const usualFor = (
    { column }: Reader,
    { values: { point = 0, comma = 0 } }: Spelled<string | number>,
  ): Convention | undefined => {
    if (column.type === 'day') return usualDateOrder;
    if (!hasLargeAmounts || column.type !== 'number' || !column.isMoney) return undefined;
    return Math.abs(Number(point)) > Math.abs(Number(comma)) ? 'point' : 'comma';
  };

  /** Undefined for a cell that has to wait for the rest of the file. */
  const valueOf = (reader: Reader, cell: Cell, written: string, isLastLook: boolean): Value | BadCell | undefined => {
    const { name, column, evidence } = reader;
    const text = reader.reword?.(written) ?? written;
    const read = text === '' ? null : reader.read(text === written ? cell : text, text);
    if (!(read instanceof Spelled)) return read;

    const value = isLastLook ? evidence.settle(name, read, usualFor(reader, read)) : evidence.read(name, read);
    return column.type === 'number' && typeof value === 'number' ? checkNumber(column, value) : value;
  };

  const readCell = (index: number, reader: Reader, isLastLook: boolean) => {
    const [line, row] = [lines[index], rows[index]];
    if (!line || !row) return;
    const { name, column, blank = column.required ? EMPTY : null } = reader;
    const cell = cellIn(line, reader);
    const written = writtenIn(cell);
    if (written === undefined && !column.required) return;

    const value = written ? valueOf(reader, cell ?? null, written, isLastLook) : blank;
    if (value === undefined) reader.waiting.push(index);
    else if (value instanceof BadCell) {
      faulty.add(row);
      problems.add({ row: row.row, column: name, value: written ?? '', why: value.why, setting: value.setting });
    } else row[name] = value;
  };

  await forEachPaced(lines, ({ row, cells }) => {
    const count = rows.push({ row });
    for (const reader of readers) readCell(count - 1, reader, false);
    if (isLastReading && readers.every(({ waiting }) => waiting.at(-1) !== count - 1)) cells.length = 0;
    if (count % LINES_BETWEEN_REPORTS === 0) onProgress?.(count, lines.length);
  });
  for (const reader of readers) await forEachPaced(reader.waiting, (index) => readCell(index, reader, true));
  return { rows, faulty, dates };
};
