import { type Cell, IMPORT_LIMITS } from '@sfr/contract';
import type { Message } from '@sfr/messages';

import { UnreadableFile } from './UnreadableFile';

/** A file's rows, empty ones included, so that a row's index gives the number that a spreadsheet shows. */
export type Sheet = Cell[][];

export interface OpenedFile {
  sheet: Sheet;
  notices: Message[];
}

/** How many columns the best row of these names, which tells the right sheet and separator from the others. */
export type FitOf = (top: Sheet) => number;

/** The headings are among these. */
export const TOP_ROWS = 50;
export const SPREADSHEET_ROWS = 1_048_576;

/** Every empty row is this one. */
export const NO_CELLS: Cell[] = [];

/** Stands for a workbook's formula that has no result. */
export const UNCALCULATED = '#UNCALCULATED!';

export const textOf = (cell: Cell | undefined): string => String(cell ?? '').trim();

export const filledTextsOf = (cells: readonly (Cell | undefined)[]): string[] =>
  cells.map(textOf).filter((text) => text !== '');

export const isEmptyRow = (cells: readonly (Cell | undefined)[]): boolean => cells.every((cell) => textOf(cell) === '');

export const megabytesOf = (bytes: number): number => bytes / 1024 / 1024;

/** Room for the titles, headings and totals around the largest table. */
const SPARE_ROWS = 100;

/** What a row counts for against the limit on cells. A blank takes a quarter of a value's memory. */
export const weightOf = (cells: readonly Cell[]): number =>
  cells.reduce<number>((weight, cell) => weight + (cell === null || cell === '' ? 1 / 4 : 1), 0);

export const refuseLargeSheet = (rows: number, cells: number): void => {
  if (cells > IMPORT_LIMITS.cells) throw new UnreadableFile({ code: 'file_too_many_cells' }, true);
  if (rows <= IMPORT_LIMITS.rows + SPARE_ROWS) return;
  throw new UnreadableFile(
    { code: 'file_too_many_rows', params: { rows: IMPORT_LIMITS.rows.toLocaleString('en') } },
    true,
  );
};
