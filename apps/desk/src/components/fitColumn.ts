import type { GridColDef, GridValidRowModel } from '@mui/x-data-grid';

const CHARACTER_WIDTH = 7;
const CELL_PADDING = 28;
const BOLD_ALLOWANCE = 8;

export const widthOfText = (length: number) => length * CHARACTER_WIDTH + CELL_PADDING;

/** Our columns' getters and formatters read only the value and the row, and none of the grid's further arguments. */
type Reader<Row> = ((value: unknown, row: Row) => unknown) | undefined;

/** A heading has two lines, and breaks at the space that shares them best. */
const widthOfHeading = (heading = '') => {
  const halves = [...heading.matchAll(/ /g)].map(({ index }) => Math.max(index, heading.length - index - 1));
  return widthOfText(Math.min(heading.length, ...halves)) + BOLD_ALLOWANCE;
};

const widthOfFigures = <Row extends GridValidRowModel>(column: GridColDef<Row>, rows: readonly Row[]) => {
  const read = (column.valueGetter as Reader<Row>) ?? ((value) => value);
  const format = (column.valueFormatter as Reader<Row>) ?? String;

  const figures = rows.map((row) => ({ row, value: Number(read(row[column.field], row)) || 0 }));
  figures.sort((a, b) => a.value - b.value);
  const extremes = [...figures.slice(0, 1), ...figures.slice(-1)];
  return Math.max(0, ...extremes.map(({ value, row }) => widthOfText(String(format(value, row)).length)));
};

/** Names wrap, but a column is wide enough for its heading and for each figure on one line. */
export const fitColumn = <Row extends GridValidRowModel>(column: GridColDef<Row>, rows: readonly Row[]) => {
  const figures = column.type === 'number' ? widthOfFigures(column, rows) : 0;
  return { ...column, minWidth: Math.max(column.minWidth ?? 0, widthOfHeading(column.headerName), figures) };
};
