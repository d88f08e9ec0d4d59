import type { GridColDef, GridValidRowModel } from '@mui/x-data-grid';
import { useMemo } from 'react';

import { useFormats } from '../hooks';

import { widthOfText } from './fitColumn';

/** Days differ in length by language, so their columns are measured by one. */
const LONG_DAY = '2026-09-28';

/** Makers of table columns that read the same on every page. An empty cell shows a dash. */
export const useColumns = <Row extends GridValidRowModel>() => {
  const formats = useFormats();

  return useMemo(() => {
    const column =
      <Value>(format: (value: Value) => string, shape: Partial<GridColDef<Row>>) =>
      (field: string, headerName: string, overrides?: Partial<GridColDef<Row>>) =>
        ({
          field,
          headerName,
          valueFormatter: (value: Value | null | undefined) =>
            value === null || value === undefined ? '–' : format(value),
          ...shape,
          ...overrides,
        }) as GridColDef<Row>;

    return {
      text: column(String, { flex: 1, minWidth: 125 }),
      code: column(String, { width: 110 }),
      money: column(formats.money, { type: 'number', width: 130 }),
      price: column(formats.price, { type: 'number', width: 110 }),
      number: column(formats.number, { type: 'number', width: 90 }),
      percent: column(formats.percent, { type: 'number', width: 100 }),
      day: column(formats.day, { minWidth: widthOfText(formats.day(LONG_DAY).length) }),
      moment: column(formats.moment, { minWidth: widthOfText(formats.moment(`${LONG_DAY}T22:00:00Z`).length) }),
    };
  }, [formats]);
};
