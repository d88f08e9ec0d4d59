import { isConstantField, type Layout, type LayoutField } from '@sfr/contract';
import type { BatchKind } from '@sfr/domain';

import type { FrozenByKind, FrozenDocument } from '../frozen';
import { partsByRate } from '../lineFigures';
import type { Codes } from '../targets/target';

import { type Field, type FieldValue, type ColumnFacts } from './fields';
import { ORDER_FIELDS } from './orderFields';
import { PAYMENT_FIELDS } from './paymentFields';

export interface Column<Frozen extends FrozenDocument> extends ColumnFacts {
  field: Field<Frozen>;
}

/** The rows that a table has for each document. */
export interface RowShape<Frozen extends FrozenDocument> extends Pick<Layout, 'rowPer' | 'orderCells'> {
  columns: readonly Column<Frozen>[];
  /** Where rows are not lines, each of these parts has one. Without it, the whole document has one. */
  partsOf?: (document: Frozen) => Frozen[];
}

/** A layout whose columns can read their values. */
export type Table<Frozen extends FrozenDocument> = Omit<Layout, 'columns'> & RowShape<Frozen>;

const FIELDS: { [Kind in BatchKind]: Partial<Record<LayoutField, Field<FrozenByKind[Kind]>>> } = {
  orders: ORDER_FIELDS,
  payments: PAYMENT_FIELDS,
};

const PARTS_BY_RATE: { [Kind in BatchKind]: RowShape<FrozenByKind[Kind]>['partsOf'] } = {
  orders: partsByRate,
  payments: undefined,
};

export const fieldOf = <Kind extends BatchKind>(kind: Kind, name: LayoutField): Field<FrozenByKind[Kind]> => {
  const field = FIELDS[kind][name];
  if (!field) throw new Error(`A layout of ${kind} has no field ${name}`);
  return field;
};

/** A constant of a line stands where that line has a value. */
const holding = <Frozen extends FrozenDocument>(text: string, { readLine, ...field }: Field<Frozen>): Field<Frozen> =>
  readLine
    ? { ...field, readLine: (...read) => (readLine(...read) === '' ? '' : text) }
    : { ...field, read: () => text };

export const tableOf = <Kind extends BatchKind>(kind: Kind, layout: Layout): Table<FrozenByKind[Kind]> => ({
  ...layout,
  partsOf: layout.rowPer === 'rate' ? PARTS_BY_RATE[kind] : undefined,
  columns: layout.columns.map(({ field: name, value, ...column }) => {
    const field = fieldOf(kind, name);
    return { ...column, field: isConstantField(name) ? holding(value, field) : field };
  }),
});

/** Columns by their headings, for a format that is not a layout. A field with a width is one that the target looks up. */
export type Cells<Frozen extends FrozenDocument> = Record<
  string,
  Field<Frozen> | [Field<Frozen>, width: number | null]
>;

export const columnsOf = <Frozen extends FrozenDocument>(cells: Cells<Frozen>): Column<Frozen>[] =>
  Object.entries(cells).map(([heading, cell]) =>
    Array.isArray(cell)
      ? { heading, field: cell[0], width: cell[1], matched: true }
      : { heading, field: cell, width: null, matched: false },
  );

/**
 * Lays a document out as rows. `cellMaker` is asked once for each column, and what it returns makes that column's
 * cells. A document's own cells are made once, however many lines it has.
 */
export const rowMaker = <Frozen extends FrozenDocument, Cell>(
  { columns, rowPer, orderCells, partsOf }: RowShape<Frozen>,
  codes: Codes,
  cellMaker: (column: ColumnFacts) => (value: FieldValue) => Cell,
): ((document: Frozen) => Cell[][]) => {
  const makers = columns.map((column, index) => {
    const cellOf = cellMaker(column);
    return { index, ...column.field, cellOf, blank: cellOf('') };
  });
  const lineMakers = makers.flatMap(({ index, readLine, cellOf }) => (readLine ? [{ index, readLine, cellOf }] : []));
  const hasValue = (row: Cell[]) => makers.some(({ index, blank }) => row[index] !== blank);
  const rowOf = (whole: Frozen) => makers.map(({ read, cellOf, blank }) => (read ? cellOf(read(whole, codes)) : blank));
  if (rowPer !== 'line') return (document) => (partsOf?.(document) ?? [document]).map(rowOf);

  return (document) => {
    const first = rowOf(document);
    const later =
      orderCells === 'repeated'
        ? first
        : makers.map(({ index, scope, blank }) => (scope === 'document' ? blank : (first[index] ?? blank)));
    const rows = document.lines.map((line, lineIndex) => {
      const row = (lineIndex === 0 ? first : later).slice();
      for (const { index, readLine, cellOf } of lineMakers) row[index] = cellOf(readLine(line, document, codes));
      return row;
    });
    return orderCells === 'repeated' ? rows : rows.filter(hasValue);
  };
};
