import { type Cell, IMPORT_LIMITS } from '@sfr/contract';

import { UnreadableFile } from './UnreadableFile';

/** A file's rows, empty ones included, so that a row's index gives the number that a spreadsheet shows. */
export type Sheet = Cell[][];

export const textOf = (cell: Cell | undefined): string => String(cell ?? '').trim();

export const filledTextsOf = (cells: readonly (Cell | undefined)[]): string[] =>
  cells.map(textOf).filter((text) => text !== '');

export const isEmptyRow = (cells: readonly (Cell | undefined)[]): boolean => cells.every((cell) => textOf(cell) === '');

export const megabytesOf = (bytes: number): number => bytes / 1024 / 1024;

/** Room for the titles, headings and totals around the largest table. */
const SPARE_ROWS = 100;

export const refuseTooManyRows = (count: number): void => {
  if (count <= IMPORT_LIMITS.rows + SPARE_ROWS) return;
  throw new UnreadableFile(
    { code: 'file_too_many_rows', params: { rows: IMPORT_LIMITS.rows.toLocaleString('en') } },
    true,
  );
};
