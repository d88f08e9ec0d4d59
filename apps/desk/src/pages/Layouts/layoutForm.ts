import { type Layout, type LayoutColumn, layoutSchema } from '@sfr/contract';

import { validateWith } from '../../components';

/** An emptied number field holds an empty string. */
type Limit = number | '' | null;

export interface ColumnValues extends Omit<LayoutColumn, 'width'> {
  /** Stays with the column as it moves, so that the focus does too. */
  key: number;
  width: Limit;
}

export interface LayoutValues extends Omit<Layout, 'columns' | 'rowsPerFile' | 'ordersPerFile'> {
  columns: ColumnValues[];
  rowsPerFile: Limit;
  ordersPerFile: Limit;
}

export const valuesOf = (layout: Layout): LayoutValues => ({
  ...layout,
  columns: layout.columns.map((column, key) => ({ ...column, key })),
});

const limitOf = (limit: Limit) => (limit === '' ? null : limit);

export const layoutOf = (values: LayoutValues): Layout => ({
  ...values,
  rowsPerFile: limitOf(values.rowsPerFile),
  ordersPerFile: limitOf(values.ordersPerFile),
  columns: values.columns.map(({ key, width, ...column }) => ({ ...column, width: limitOf(width) })),
});

/** The form has no rules of its own: it shows what the backend's schema would refuse. */
export const validateLayout = validateWith(layoutSchema, layoutOf);
