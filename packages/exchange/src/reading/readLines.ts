import type { Cell, ImportColumn, ImportProblem, ImportSettings } from '@sfr/contract';

import { DATE_ORDER, DECIMAL_MARK, Evidence } from './conventions';
import { forEachPaced } from './forEachPaced';
import type { ProblemList } from './ProblemList';
import { cellReaderOf, checkNumber, type Value } from './readCell';
import { BadCell, Spelled } from './reading';

const LINES_BETWEEN_REPORTS = 5_000;
const EMPTY = new BadCell({ code: 'cell_empty' });

type Setting = ImportProblem['setting'];

/** A row of cells, under the number that the user knows it by. */
export interface Line {
  row: number;
  cells: readonly (Cell | undefined)[];
}

/** Where a column is in each line. */
export interface Field {
  name: string;
  column: ImportColumn;
  cellIndex: number;
  isNegated?: boolean;
}

/** A line's values by column. A cell that could not be read is left out. */
export type RawRow = { row: number } & Partial<Record<string, Value>>;

export interface LineReading {
  settings: ImportSettings;
  problems: ProblemList;
  /** A cell's text, or undefined when the line leaves that column alone. */
  writtenIn: (cell: Cell | undefined) => string | undefined;
  onProgress?: (done: number, total: number) => void;
}

export interface ReadLines {
  rows: RawRow[];
  /** Those of the rows that have a problem. */
  faulty: Set<RawRow>;
}

export const readLines = async (lines: readonly Line[], fields: Field[], reading: LineReading) => {
  const { settings, problems, writtenIn, onProgress } = reading;
  const dates = new Evidence(DATE_ORDER, settings);
  const numbers = new Evidence(DECIMAL_MARK, settings);
  const readers = fields.map(({ name, column, cellIndex, isNegated = false }) => ({
    name,
    column,
    cellIndex,
    read: cellReaderOf(column, isNegated),
    evidence: column.type === 'day' ? dates : numbers,
  }));
  type Reader = (typeof readers)[number];

  const rows: RawRow[] = [];
  const faulty = new Set<RawRow>();
  const waiting: { row: RawRow; reader: Reader; written: string; spelled: Spelled<string | number> }[] = [];

  const put = (row: RawRow, { name }: Reader, written: string, value: Value | BadCell, setting?: Setting) => {
    if (value instanceof BadCell) {
      faulty.add(row);
      problems.add({ row: row.row, column: name, value: written, why: value.why, setting });
    } else {
      row[name] = value;
    }
  };

  const putSpelled = (row: RawRow, reader: Reader, written: string, value: string | number | BadCell) => {
    const { column, evidence } = reader;
    if (value instanceof BadCell) put(row, reader, written, value, evidence.question.setting);
    else put(row, reader, written, column.type === 'number' ? checkNumber(column, Number(value)) : value);
  };

  const readCell = (row: RawRow, reader: Reader, cell: Cell | undefined) => {
    const written = writtenIn(cell);
    if (!written) {
      if (reader.column.required) put(row, reader, '', EMPTY);
      else if (written === '') row[reader.name] = null;
      return;
    }
    const value = reader.read(cell ?? null, written);
    if (!(value instanceof Spelled)) return put(row, reader, written, value);

    const plain = reader.evidence.read(reader.name, value);
    if (plain === undefined) waiting.push({ row, reader, written, spelled: value });
    else putSpelled(row, reader, written, plain);
  };

  await forEachPaced(lines, (line) => {
    const row: RawRow = { row: line.row };
    for (const reader of readers) readCell(row, reader, line.cells[reader.cellIndex]);
    if (rows.push(row) % LINES_BETWEEN_REPORTS === 0) onProgress?.(rows.length, lines.length);
  });
  for (const { row, reader, written, spelled } of waiting) {
    putSpelled(row, reader, written, reader.evidence.settle(reader.name, spelled));
  }
  return { rows, faulty, dates };
};
