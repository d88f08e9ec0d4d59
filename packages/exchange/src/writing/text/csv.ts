import Papa from 'papaparse';

export const CSV_MEDIA_TYPE = 'text/csv';
export const BYTE_ORDER_MARK = '\uFEFF';
export const CRLF = '\r\n';

// Text that already has the guard's apostrophe gets another, so that taking one off always gives the original back.
const FORMULA = /^(?:'*[\t\r\n]|[' ]*[=+\-@])/;

export const looksLikeFormula = (text: string): boolean => FORMULA.test(text);

/** Puts an apostrophe before text that a spreadsheet would run. */
export const guardFormula = (text: string): string => (looksLikeFormula(text) ? `'${text}` : text);

/** Undoes `guardFormula`. */
export const unguardFormula = (text: string): string =>
  text.startsWith("'") && looksLikeFormula(text.slice(1)) ? text.slice(1) : text;

/** Rows whose figures are written out and whose text is guarded. Every row ends in CRLF. */
export const delimitedText = (rows: readonly string[][], delimiter = ','): string =>
  rows.length === 0 ? '' : Papa.unparse([...rows], { delimiter, newline: CRLF }) + CRLF;

export type CsvCell = string | number | null;

const cellText = (cell: CsvCell): string => (typeof cell === 'string' ? guardFormula(cell) : String(cell ?? ''));

/** Text is guarded; numbers never are. */
export const csvText = (rows: readonly (readonly CsvCell[])[]): string =>
  delimitedText(rows.map((row) => row.map(cellText)));
