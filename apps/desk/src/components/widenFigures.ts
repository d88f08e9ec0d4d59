import type { GridColDef, GridValidRowModel } from '@mui/x-data-grid';

const CHARACTER_WIDTH = 7;
const CELL_PADDING = 28;

export const widthOfText = (length: number) => length * CHARACTER_WIDTH + CELL_PADDING;

/** Our columns' getters and formatters read only the value and the row, and none of the grid's further arguments. */
type Reader<Row> = ((value: unknown, row: Row) => unknown) | undefined;

/** A name may be cut short, but a figure with its end cut off reads as another figure. */
export const widenFigures = <Row extends GridValidRowModel>(column: GridColDef<Row>, rows: readonly Row[]) => {
  if (column.type !== 'number') return column;
  const read = (column.valueGetter as Reader<Row>) ?? ((value) => value);
  const format = (column.valueFormatter as Reader<Row>) ?? String;

  const figures = rows.map((row) => ({ row, value: Number(read(row[column.field], row)) || 0 }));
  figures.sort((a, b) => a.value - b.value);
  const extremes = [...figures.slice(0, 1), ...figures.slice(-1)];
  const widths = extremes.map(({ value, row }) => widthOfText(String(format(value, row)).length));
  return { ...column, minWidth: Math.max(column.minWidth ?? 0, ...widths) };
};
