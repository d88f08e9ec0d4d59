import type { Day } from '@sfr/domain';
import writeExcelFile, { type Cell, type CellObject, type SheetOptions } from 'write-excel-file/node';

export const XLSX_MEDIA_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

export const AMOUNT_FORMAT = '#,##0.00';

/** What Excel would read as an escape, and the control characters that XML cannot hold. */
const NEEDS_ESCAPE = /_(?=x[\dA-Fa-f]{4}_)|[^\P{Cc}\t\n]/gu;

const escaped = (character: string) => `_x${character.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`;

/** The library indexes text in a plain object, so a name such as "constructor" would spoil the whole workbook. */
const storedText = (text: string) =>
  text in Object.prototype ? text.replace(/^./, escaped) : text.replace(NEEDS_ESCAPE, escaped);

/** The text format stops Excel from turning a code into a number, even after someone edits the cell. */
export const textCell = (text: string): CellObject => ({ type: String, value: storedText(text), format: '@' });

export const numberCell = (value: number, format: string): CellObject => ({ type: Number, value, format });

export const dayCell = (day: Day, format = 'yyyy-mm-dd'): CellObject => ({
  type: Date,
  value: new Date(day),
  format,
  align: 'left',
});

export const headingCell = (heading: string): CellObject => ({
  ...textCell(heading),
  fontWeight: 'bold',
  textColor: '#FFFFFF',
  backgroundColor: '#18435A',
});

const ROWS_MEASURED = 200;
const NARROWEST = 12;
const WIDEST = 50;

const lengthOf = (cell: Cell): number => {
  const { value } = (cell ?? {}) as CellObject;
  if (typeof value === 'string') return value.length;
  // Leaves room for thousands marks, since a number that does not fit shows as ####.
  return typeof value === 'number' ? Math.ceil(value.toFixed(2).length * 1.3) : 0;
};

/** Widths that fit the first rows and the last, which may be the totals. */
export const columnWidths = (rows: readonly Cell[][]): { width: number }[] => {
  const measured = [...rows.slice(0, ROWS_MEASURED), ...rows.slice(-1)];
  return (rows[0] ?? []).map((_cell, index) => ({
    width: Math.min(WIDEST, Math.max(NARROWEST, ...measured.map((row) => lengthOf(row[index]) + 2))),
  }));
};

export const workbookBytes = (rows: Cell[][], options: SheetOptions<never>): Promise<Buffer> =>
  writeExcelFile(rows, options).toBuffer();
