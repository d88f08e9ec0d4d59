import { isConstantField, type LayoutColumn } from '@sfr/contract';

import type { FrozenOrder } from '../frozenOrder';
import type { Codes } from '../targets/target';

import { type Field, FIELDS, type FieldValue } from './fields';

export interface Column extends Pick<LayoutColumn, 'heading' | 'width' | 'matched'> {
  field: Field;
}

/** The rows that a table has for each order. */
export interface RowShape {
  columns: readonly Column[];
  rowPer: 'line' | 'order';
  orderCells: 'repeated' | 'blank';
}

export const columnOf = ({ heading, field, value, width, matched }: LayoutColumn): Column => ({
  heading,
  width,
  matched,
  field: isConstantField(field) ? { ...FIELDS[field], read: () => value } : FIELDS[field],
});

/**
 * Lays an order out as rows. `cellMaker` is asked once for each column, and what it returns makes that column's
 * cells. An order's own cells are made once, however many lines it has.
 */
export const rowMaker = <Cell>(
  { columns, rowPer, orderCells }: RowShape,
  codes: Codes,
  cellMaker: (column: Column) => (value: FieldValue) => Cell,
): ((order: FrozenOrder) => Cell[][]) => {
  const makers = columns.map((column, index) => {
    const cellOf = cellMaker(column);
    return { index, field: column.field, cellOf, blank: cellOf('') };
  });
  const lineMakers = makers.flatMap(({ index, field, cellOf }) =>
    field.scope === 'line' ? [{ index, read: field.read, cellOf }] : [],
  );

  return (order) => {
    const first = makers.map(({ field, cellOf, blank }) =>
      field.scope === 'line' ? blank : cellOf(field.read(order, codes)),
    );
    if (rowPer === 'order') return [first];

    const later =
      orderCells === 'repeated'
        ? first
        : makers.map(({ index, field, blank }) => (field.scope === 'order' ? blank : (first[index] ?? blank)));
    return order.lines.map((line, lineIndex) => {
      const row = (lineIndex === 0 ? first : later).slice();
      for (const { index, read, cellOf } of lineMakers) row[index] = cellOf(read(line, order, codes));
      return row;
    });
  };
};
