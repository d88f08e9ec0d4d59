import { type Layout, type LayoutColumn, layoutSchema } from '@sfr/contract';

import { validateWith } from '../../components';

export interface ColumnValues extends LayoutColumn {
  /** Stays with the column as it moves, so that the focus does too. */
  key: number;
}

export interface LayoutValues extends Omit<Layout, 'columns'> {
  columns: ColumnValues[];
}

export const valuesOf = (layout: Layout): LayoutValues => ({
  ...layout,
  columns: layout.columns.map((column, key) => ({ ...column, key })),
});

export const layoutOf = (values: LayoutValues): Layout => ({
  ...values,
  columns: values.columns.map(({ key, ...column }) => column),
});

/** The form has no rules of its own: it shows what the backend's schema would refuse. */
export const validateLayout = validateWith(layoutSchema, layoutOf);
