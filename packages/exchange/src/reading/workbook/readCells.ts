import { type Cell, IMPORT_LIMITS } from '@sfr/contract';

import { NO_CELLS, refuseLargeSheet, type Sheet, SPREADSHEET_ROWS, TOP_ROWS, UNCALCULATED, weightOf } from '../sheet';
import { UnreadableFile } from '../UnreadableFile';

import { addressOf, cornersOf } from './addresses';
import { addUpFormulas, type Formula } from './addUpFormulas';
import type { Attributes, ReadPart } from './openArchive';
import { cellTextOf, type Contents } from './readContents';

const MOST_FORMULAS = 500_000;

const cellOf = (
  { texts, numberReaders }: Contents,
  { t: type = 'n', s: style = '0' }: Attributes,
  saved: string,
): Cell => {
  if (saved === '') return null;
  if (type === 's') return texts[Number(saved)] || null;
  if (type === 'b') return saved === '1';
  if (type === 'd') return saved.slice(0, 10);
  // A failed formula stays text, such as #N/A, and is refused. As a blank it would clear what is stored.
  const number = type === 'n' ? Number(saved) : NaN;
  return Number.isNaN(number) ? cellTextOf(saved) || null : (numberReaders[Number(style)]?.(number) ?? number);
};

const padded = (cells: Cell[], width: number): Cell[] =>
  cells.length < width ? cells.concat(Array<Cell>(width - cells.length).fill(null)) : cells;

/** A value merged down a column belongs to each row beside it, though only the first one holds it. */
const fillMerged = (sheet: Sheet, range: string): void => {
  const [{ row: firstRow, column }, last] = cornersOf(range);
  const value = sheet[firstRow]?.[column] ?? null;
  for (let row = firstRow + 1; value !== null && row <= last.row; row += 1) {
    const cells = sheet[row] ?? NO_CELLS;
    if (cells.length === 0 || (cells[column] ?? null) !== null) return;
    sheet[row] = Object.assign(padded(cells, column + 1), { [column]: value });
  }
};

/** One sheet's cells, or only its first `mostRows` filled rows. A row is no wider than its last value. */
export const readCells = async (readPart: ReadPart, contents: Contents, path: string, mostRows = Infinity) => {
  const sheet: Sheet = [];
  const formulas: Formula[] = [];
  let cells: Cell[] = [];
  let [row, column, width, filledRows] = [-1, -1, 0, 0];
  let cell: Attributes = {};
  let saved = '';
  let formula: string | undefined;

  const closeCell = () => {
    const isUnsaved = formula !== undefined && saved === '' && (cell.t ?? 'n') === 'n';
    const value = isUnsaved ? UNCALCULATED : cellOf(contents, cell, saved);
    if (value === null) return;

    width = Math.max(width, column + 1);
    if (!(row >= 0 && column >= 0 && row < SPREADSHEET_ROWS)) throw new Error('A cell is outside the sheet');
    if (width * (row + 1) > IMPORT_LIMITS.workbookArea) {
      throw new UnreadableFile({ code: 'workbook_far_cell', params: { cell: cell.r ?? row + 1 } }, true);
    }
    if (column >= IMPORT_LIMITS.columns) return;
    while (cells.length < column) cells.push(null);
    cells[column] = value;
    if (formula && (isUnsaved || value === 0) && formulas.length < MOST_FORMULAS) {
      formulas.push({ row, column, text: cellTextOf(formula) });
    }
  };

  let cellCount = 0;
  const closeRow = () => {
    if (cells.length === 0) return;
    while (sheet.length < row) sheet.push(NO_CELLS);
    // A copy has no spare capacity.
    sheet[row] = cells.slice();
    refuseLargeSheet(++filledRows, (cellCount += weightOf(cells)));
    cells = [];
  };

  await readPart(path, {
    open: (name, attributes) => {
      if (name === 'c') {
        [cell, saved, formula] = [attributes, '', undefined];
        column = attributes.r ? addressOf(attributes.r).column : column + 1;
      } else if (name === 'row') [row, column] = [attributes.r ? Number(attributes.r) - 1 : row + 1, -1];
      else if (name === 'mergeCell') fillMerged(sheet, attributes.ref ?? '');
    },
    close: (name, text) => {
      if (name === 'v' || name === 't') saved += text;
      else if (name === 'c') closeCell();
      else if (name === 'f') formula = text;
      else if (name === 'row') closeRow();
    },
    isDone: () => filledRows >= mostRows,
  });

  addUpFormulas(sheet, formulas);
  // Any of the top rows may be the headings, which have to span a note beside the table.
  const headingWidth = Math.min(width, IMPORT_LIMITS.columns);
  return sheet.map((some, index) => (index < TOP_ROWS && some.length > 0 ? padded(some, headingWidth) : some));
};
