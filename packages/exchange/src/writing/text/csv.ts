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

/**
 * Quotes a cell where RFC 4180 asks for it. Papa Parse only quotes whole rows, which would redo an order's cells for
 * each of its lines and take most of an export's time.
 */
export const cellQuoter = (delimiter: string) => {
  const needsQuotes = new RegExp(`["\\r\\n${delimiter}]|^ | $`);
  return (text: string): string => (needsQuotes.test(text) ? `"${text.replace(/"/g, '""')}"` : text);
};

/** Rows whose cells are ready as they stand. Every row ends in CRLF. */
export const joinRows = (rows: readonly string[][], delimiter: string): string =>
  rows.map((row) => row.join(delimiter) + CRLF).join('');

/** Rows whose figures are written out and whose text is guarded. */
export const delimitedText = (rows: readonly string[][], delimiter = ','): string => {
  const quote = cellQuoter(delimiter);
  return joinRows(
    rows.map((row) => row.map(quote)),
    delimiter,
  );
};

export type CsvCell = string | number | null;

const cellText = (cell: CsvCell): string => (typeof cell === 'string' ? guardFormula(cell) : String(cell ?? ''));

/** Text is guarded; numbers never are. */
export const csvText = (rows: readonly (readonly CsvCell[])[]): string =>
  delimitedText(rows.map((row) => row.map(cellText)));
